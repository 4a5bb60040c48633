import { z } from 'zod';

import { createTextSchema, emailSchema, toMessageKey } from '@/lib/validation';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const currentPasswordSchema = z
  .string()
  .min(1, toMessageKey('errors.fieldErrorCodes.required'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, toMessageKey('auth.validation.passwordTooShort'))
  .max(MAX_PASSWORD_LENGTH, toMessageKey('errors.fieldErrorCodes.too_long'));

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({
  displayName: createTextSchema(),
  email: emailSchema,
  password: newPasswordSchema,
});

export type SignInValues = z.output<typeof signInSchema>;
export type SignUpValues = z.output<typeof signUpSchema>;
