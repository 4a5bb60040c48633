import { launchApp, type LaunchOptions } from '@/tests/support/renderApp';

import { TOKEN, user } from './handlers/session';
import { API_URL } from './http';

/** Opens `path` against the in-memory server, as its signed-in user. */
export function renderScreen(path: string, options: Partial<LaunchOptions> = {}) {
  return launchApp({ apiUrl: API_URL, path, token: TOKEN, user, ...options });
}

export function renderSignedOut(path = '/', options: Partial<LaunchOptions> = {}) {
  return launchApp({ apiUrl: API_URL, path, ...options });
}
