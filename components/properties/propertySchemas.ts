import { z } from 'zod';

import {
  createIdentifierSchema,
  createIntegerSchema,
  createOptionalSchema,
  createTextSchema,
  recordIdSchema,
} from '@/lib/validation';

export const UNIT_TYPES = ['flat', 'villa', 'office', 'shop', 'warehouse', 'other'] as const;

export const floorBatchSchema = z.object({
  floorCount: createIntegerSchema(1, 100),
  unitsPerFloor: createIntegerSchema(0, 50),
  firstLevel: createIntegerSchema(0, 300),
  unitType: z.enum(UNIT_TYPES),
});

export const buildingSchema = z.object({
  name: createTextSchema(),
  address: createOptionalSchema(createTextSchema()),
});

export const newBuildingSchema = z.discriminatedUnion('hasFloors', [
  buildingSchema.extend({ hasFloors: z.literal(true), ...floorBatchSchema.shape }),
  buildingSchema.extend({ hasFloors: z.literal(false) }),
]);

export const floorSchema = z.object({ label: createIdentifierSchema() });

export const unitSchema = z.object({
  buildingId: recordIdSchema,
  floorId: recordIdSchema,
  code: createIdentifierSchema(),
  type: z.enum(UNIT_TYPES),
});

type FloorBatchFormInput = z.input<typeof floorBatchSchema>;
export type FloorBatchValues = z.output<typeof floorBatchSchema>;
export type BuildingValues = z.output<typeof buildingSchema>;
export type NewBuildingValues = z.output<typeof newBuildingSchema>;
export type FloorValues = z.output<typeof floorSchema>;
export type UnitFormInput = z.input<typeof unitSchema>;
export type UnitValues = z.output<typeof unitSchema>;

export const EMPTY_FLOOR_BATCH: FloorBatchFormInput = {
  floorCount: '',
  unitsPerFloor: '',
  firstLevel: '1',
  unitType: 'flat',
};

export const EMPTY_UNIT: UnitFormInput = {
  buildingId: null,
  floorId: null,
  code: '',
  type: 'flat',
};
