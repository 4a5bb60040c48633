import { createAmountSchema, emailSchema, phoneSchema } from '@/lib/validation';

describe('createAmountSchema', () => {
  it('keeps three decimals of a dinar amount', () => {
    expect(createAmountSchema(3).parse('333.335')).toBe('333.335');
  });

  it.each([
    ['100.005', 'errors.validation.twoDecimals'],
    ['0', 'errors.fieldErrorCodes.not_positive'],
    ['ten', 'errors.fieldErrorCodes.invalid_number'],
    ['', 'errors.fieldErrorCodes.required'],
  ])('rejects "%s" for a dirham amount', (text, expectedMessage) => {
    expect(createAmountSchema(2).safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});

describe('pasted text', () => {
  it('accepts a phone number copied from a contact', () => {
    expect(phoneSchema.parse('\u202A+965\u00A05550\u20111201\u202C')).toBe('+965 5550-1201');
  });

  it('accepts an email address copied from a right-to-left screen', () => {
    expect(emailSchema.parse('\u2066dana@example.com\u2069 ')).toBe('dana@example.com');
  });
});
