import { z } from 'zod';

import { longTextSchema, toMessageKey } from '@/lib/validation';
import type { TargetResponse } from '@/store/api';

export const REQUEST_TYPES = ['maintenance', 'material', 'other'] as const;

/** The value of a `TargetField`. */
export type Target = Pick<TargetResponse, 'id' | 'targetType' | 'buildingName' | 'unitCode'>;

export const targetSchema = z
  .custom<Target | null>()
  .pipe(z.custom<Target>(Boolean, toMessageKey('errors.fieldErrorCodes.required')));

export const requestEditSchema = z.object({
  type: z.enum(REQUEST_TYPES),
  description: longTextSchema,
});

export const requestSchema = requestEditSchema.extend({
  targetId: targetSchema,
  shareWithTenant: z.boolean(),
});

export const commentSchema = z.object({ text: longTextSchema, isShared: z.boolean() });

export type RequestValues = z.output<typeof requestSchema>;
export type RequestEditValues = z.output<typeof requestEditSchema>;
export type CommentValues = z.output<typeof commentSchema>;
