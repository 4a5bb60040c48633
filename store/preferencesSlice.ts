import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage, type Language } from '@/lib/i18n/language';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface PreferencesState {
  language: Language;
  forceWesternDigits: boolean;
  appearance: AppearancePreference;
  /** The route to open after the reload that changes the layout direction. */
  reloadPath: string | null;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    language: getDeviceLanguage(),
    forceWesternDigits: false,
    appearance: 'system',
    reloadPath: null,
  }),
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
