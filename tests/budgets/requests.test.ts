import { screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { listRoutes } from '@/e2e/support/routes';
import { server } from '@/tests/server';
import { API_URL } from '@/tests/server/http';

import { launchAppFor, navigateTo } from './routes';

const MAX_REQUEST_COUNT = 2;
const FAILURE_TITLE = /^(Could not load|Not found|No access|Something went wrong)$/;

/**
 * The screens that also load secondary sections, each with a text of its main content and the
 * paths that this content comes from. Every other screen must load completely.
 */
const MAIN_CONTENT: Record<string, { text: RegExp; paths: RegExp }> = {
  '/accounting': { text: /Lift service/, paths: /^\/(accounts|journal-entries)$/ },
  '/accounts/[id]': { text: /Lift service/, paths: /^\/accounts\// },
  '/contracts/[id]': { text: /Deposit held/, paths: /^\/contracts\// },
  '/contracts/[id]/edit': { text: /Start date/, paths: /^\/contracts\// },
  '/contracts/[id]/renew': { text: /Start date/, paths: /^\/contracts\// },
  '/my-unit': { text: /Salmiya Tower/, paths: /^\/customer-leases$/ },
  '/parties/[id]': { text: /Party 1/, paths: /^\/parties\// },
  '/properties': { text: /^101$/, paths: /^\/(buildings|units\/grid)$/ },
  '/units/[id]': { text: /Salmiya Tower/, paths: /^\/units\// },
  '/visits': { text: /Salmiya Tower/, paths: /^\/visits/ },
};

/** Answers the first requests to `paths`, and leaves all others pending. */
function limitResponses(paths = /./) {
  let responseCount = 0;
  server.use(
    http.get(`${API_URL}/*`, async ({ request }) => {
      const { pathname } = new URL(request.url);
      // The app refreshes its stored user once at launch, for no screen.
      if (pathname === '/me') return;
      if (paths.test(pathname) && responseCount < MAX_REQUEST_COUNT) responseCount += 1;
      else await new Promise(() => {});
    }),
  );
}

const routes = listRoutes().filter((route) => route !== '/+not-found');

it.each(routes.filter((route) => !MAIN_CONTENT[route]))(
  '%s loads with at most two requests',
  async (route) => {
    await launchAppFor(route);
    limitResponses();

    await navigateTo(route);

    await waitFor(() => expect(screen.queryAllByTestId('skeleton').length).toBe(0));
    expect(screen.queryAllByText(FAILURE_TITLE).length).toBe(0);
  },
);

it.each(Object.keys(MAIN_CONTENT))(
  '%s shows its main content after at most two requests',
  async (route) => {
    const { text, paths } = MAIN_CONTENT[route];
    await launchAppFor(route);
    limitResponses(paths);

    await navigateTo(route);

    expect((await screen.findAllByText(text))[0]).toBeVisible();
  },
);
