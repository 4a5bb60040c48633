/** Schemas for the values of the kit's fields. Each output is what the API expects. */
import Big from 'big.js';
import { z } from 'zod';

import { removeDirectionMarks } from '@/lib/format/bidi';
import { parseDecimalInput, toWesternDigits } from '@/lib/format/digits';
import type { TranslationKey } from '@/lib/i18n';

const MAX_AMOUNT = '999999999999';
const MAX_LONG_TEXT_LENGTH = 4000;

/** Type-checks a translation key that a schema uses as its error message. */
export function toMessageKey(key: TranslationKey): string {
  return key;
}

const REQUIRED = toMessageKey('errors.fieldErrorCodes.required');
const TOO_LONG = toMessageKey('errors.fieldErrorCodes.too_long');

export function createTextSchema(maxLength = 200) {
  return z.string().trim().min(1, REQUIRED).max(maxLength, TOO_LONG);
}

/** Accepts blank text as null, and validates any other text with `schema`. */
export function createOptionalSchema<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

/** For notes, descriptions, comments and reasons. */
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

export const optionalLongTextSchema = createOptionalSchema(longTextSchema);

/** For a code or number that is stored with Western digits and its leading zeros. */
export function createIdentifierSchema(maxLength = 40) {
  return z
    .string()
    .transform((text) => toWesternDigits(removeDirectionMarks(text)))
    .pipe(createTextSchema(maxLength));
}

export const emailSchema = createIdentifierSchema(254).pipe(
  z.email(toMessageKey('errors.fieldErrorCodes.invalid_email')),
);

/** A number copied from a contact has non-breaking spaces and hyphens. */
export const phoneSchema = createIdentifierSchema(30)
  .transform((text) => text.replace(/\s/g, ' ').replace(/\u2011/g, '-'))
  .pipe(
    z.string().regex(/^\+?[\d\s()-]{5,}$/, toMessageKey('errors.fieldErrorCodes.invalid_phone')),
  );

/** For `DateField`, `TimeField` and `SelectField`, whose empty value is ''. */
export const selectionSchema = z.string().min(1, REQUIRED);

const decimalSchema = createTextSchema(30)
  .transform(parseDecimalInput)
  .pipe(z.string(toMessageKey('errors.fieldErrorCodes.invalid_number')));

/** Outputs a decimal string with exactly `decimals` fraction digits. */
export function createAmountSchema(decimals: number, { allowZero = false } = {}) {
  return decimalSchema.pipe(
    z
      .string()
      .refine(
        (amount) => (allowZero ? Big(amount).gte(0) : Big(amount).gt(0)),
        toMessageKey(
          allowZero ? 'errors.validation.negative' : 'errors.fieldErrorCodes.not_positive',
        ),
      )
      .refine(
        (amount) => Big(amount).lte(MAX_AMOUNT),
        toMessageKey('errors.fieldErrorCodes.too_large'),
      )
      .refine(
        (amount) => Big(amount).round(decimals).eq(amount),
        toMessageKey(
          decimals === 3 ? 'errors.validation.threeDecimals' : 'errors.validation.twoDecimals',
        ),
      )
      .transform((amount) => Big(amount).toFixed(decimals)),
  );
}

export function createIntegerSchema(minimum: number, maximum: number) {
  return decimalSchema
    .transform(Number)
    .pipe(
      z
        .int(toMessageKey('errors.validation.integer'))
        .min(minimum, toMessageKey('errors.fieldErrorCodes.too_small'))
        .max(maximum, toMessageKey('errors.fieldErrorCodes.too_large')),
    );
}

const recordOptionSchema = z.object({
  id: z.string(),
  label: z.string(),
  description: z.string().optional(),
});

/** The value of a `RecordPickerField`: a record's id and the text that stands for it. */
export type RecordOption = z.infer<typeof recordOptionSchema>;

export const optionalRecordIdSchema = recordOptionSchema
  .nullable()
  .transform((option) => option?.id ?? null);

export const recordIdSchema = optionalRecordIdSchema.pipe(z.string(REQUIRED));

export const recordIdListSchema = z
  .array(recordOptionSchema)
  .transform((options) => options.map((option) => option.id));
