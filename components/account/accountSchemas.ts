import { z } from 'zod';

import {
  codeSchema,
  currentPasswordSchema,
  newPasswordSchema,
} from '@/components/auth/authSchemas';
import { createTextSchema, emailSchema } from '@/lib/validation';

export const nameSchema = z.object({ displayName: createTextSchema() });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const emailChangeSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const accountDeletionSchema = z.object({ password: currentPasswordSchema });

export const verificationSchema = z.object({ code: codeSchema });
