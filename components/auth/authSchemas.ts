import { z } from 'zod';

import { createTextSchema, emailSchema, toMessageKey } from '@/lib/validation';

export const CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const currentPasswordSchema = z
  .string()
  .min(1, toMessageKey('errors.fieldErrorCodes.required'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, toMessageKey('auth.validation.passwordTooShort'))
  .max(MAX_PASSWORD_LENGTH, toMessageKey('errors.fieldErrorCodes.too_long'));

export const codeSchema = z.string().length(CODE_LENGTH, toMessageKey('account.code.incomplete'));

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({
  displayName: createTextSchema(),
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export type PasswordResetValues = z.output<typeof passwordResetSchema>;
export type SignInValues = z.output<typeof signInSchema>;
export type SignUpValues = z.output<typeof signUpSchema>;
