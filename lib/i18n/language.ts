import { getLocales } from 'expo-localization';

export const LANGUAGES = ['ar', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ar' ? 'ar' : 'en';
}
