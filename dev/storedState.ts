import type { CurrentUser } from '@/store/api';
import type { PreferencesState } from '@/store/preferencesSlice';

export interface StoredStateOptions extends Partial<PreferencesState> {
  user?: CurrentUser | null;
  /** Defaults to the user's first company. Null leaves no company open. */
  companyId?: string | null;
}

function serializeSlice(state: object): string {
  const entries = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

/** Returns the storage entries with which the app starts as a returning user's. */
export function createStoredState({
  user = null,
  companyId = user?.memberships[0]?.companyId ?? null,
  language = 'en',
  appearance = 'light',
  forceWesternDigits = false,
}: StoredStateOptions): Record<string, string> {
  return {
    'persist:session': serializeSlice({ user, companyId }),
    'persist:preferences': serializeSlice({ language, appearance, forceWesternDigits }),
  };
}
