import { createFormatter } from '@/lib/format';
import { createI18n, translateCode } from '@/lib/i18n';
import { resources } from '@/lib/i18n/resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], ar: ['zero', 'one', 'two', 'few', 'many', 'other'] };

function flattenTexts(node, prefix = ''): [string, string][] {
  if (typeof node === 'string') return [[prefix, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    flattenTexts(child, prefix ? `${prefix}.${key}` : key),
  );
}

const texts = {
  en: new Map(flattenTexts(resources.en.translation)),
  ar: new Map(flattenTexts(resources.ar.translation)),
};

/** A key is plural when it has both of the English forms. */
function getPluralBase(key: string): string | undefined {
  const base = key.replace(PLURAL_SUFFIX, '');
  return base !== key && PLURAL_FORMS.en.every((form) => texts.en.has(`${base}_${form}`))
    ? base
    : undefined;
}

function listPlaceholders(text = ''): string[] {
  return [...new Set(text.match(/(?<={{)\w+/g))].sort();
}

describe('locale files', () => {
  it('give Arabic every English key, with all six plural forms', () => {
    const expectedKeys = [...texts.en.keys()].flatMap((key) => {
      const base = getPluralBase(key);
      return base ? PLURAL_FORMS.ar.map((form) => `${base}_${form}`) : [key];
    });

    expect(expectedKeys.filter((key) => !texts.ar.get(key))).toEqual([]);
  });

  it('have no Arabic key that English lacks', () => {
    expect([...texts.ar.keys()].filter((key) => !texts.en.has(key) && !getPluralBase(key))).toEqual(
      [],
    );
  });

  it('use the same placeholders in both languages', () => {
    const mismatchedKeys = [...texts.en]
      .filter(([key]) => !getPluralBase(key) || key.endsWith('_other'))
      .filter(
        ([key, text]) =>
          String(listPlaceholders(text)) !== String(listPlaceholders(texts.ar.get(key))),
      )
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });

  it('format every count as a number', () => {
    expect([...texts.en, ...texts.ar].filter(([, text]) => text.includes('{{count}}'))).toEqual([]);
  });

  it('have no middle dot in Arabic, where it reads as a zero', () => {
    expect([...texts.ar].filter(([, text]) => text.includes('·'))).toEqual([]);
  });
});

describe('Arabic translation', () => {
  const { t } = createI18n(createFormatter({ language: 'ar', country: 'KW' }));

  it.each([
    [2, 'وحدتان'],
    [3, '٣ وحدات'],
    [11, '١١ وحدة'],
  ])('picks the plural form and digits for %i', (count, expectedText) => {
    expect(t('properties.unitCount', { count })).toBe(expectedText);
  });

  it("finds a server code in any feature's file", () => {
    expect(translateCode(t, 'auditValues.contract.status', { value: 'active' })).toBe('ساري');
  });

  it('returns undefined for an unknown server code', () => {
    expect(translateCode(t, 'errorCodes.unknown_code')).toBeUndefined();
  });
});
