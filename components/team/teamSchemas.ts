import { z } from 'zod';

import type { PermissionScreen } from '@/lib/permissions';
import { emailSchema, optionalRecordIdSchema, toMessageKey } from '@/lib/validation';

import { ROLES } from './roles';

export const PRESET_NAMES = [
  'basic',
  'accountant',
  'leasing',
  'legal',
  'maintenance',
  'technician',
] as const;

export const roleSchema = z
  .object({
    role: z.enum(ROLES),
    partyId: optionalRecordIdSchema,
    isSupervisor: z.boolean(),
    isTechnician: z.boolean(),
  })
  .refine(({ role, partyId }) => role !== 'customer' || partyId !== null, {
    path: ['partyId'],
    message: toMessageKey('errors.fieldErrorCodes.required'),
  });

export const invitationSchema = roleSchema.safeExtend({
  email: emailSchema,
  permissionPreset: z.enum(PRESET_NAMES),
});

export const matrixSchema = z.object({
  items: z.array(
    z.object({
      screen: z.custom<PermissionScreen>(),
      canView: z.boolean(),
      canCreate: z.boolean(),
      canEdit: z.boolean(),
      canDelete: z.boolean(),
    }),
  ),
  version: z.number(),
});

export type RoleFormInput = z.input<typeof roleSchema>;
export type RoleValues = z.output<typeof roleSchema>;
export type InvitationValues = z.output<typeof invitationSchema>;

/** Drops the values of the fields that the chosen role hides. */
export function toRoleFields({
  role,
  partyId,
  isSupervisor,
  isTechnician,
}: RoleValues): RoleValues {
  return role === 'customer'
    ? { role, partyId, isSupervisor: false, isTechnician: false }
    : { role, partyId: null, isSupervisor, isTechnician };
}
