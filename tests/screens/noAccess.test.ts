import { screen } from '@testing-library/react-native';
import { http } from 'msw';

import { server } from '@/tests/server';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { API_URL, createErrorResponse } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';

const TAB_BAR_LABELS = ['Home', 'More'];

function listControlLabels(): string[] {
  return [
    ...screen.queryAllByRole('tab'),
    ...screen.queryAllByRole('radio'),
    ...screen.queryAllByRole('button', { name: /Export|More actions|Tenant/ }),
  ]
    .map(({ props }) => props.accessibilityLabel)
    .filter((label) => !TAB_BAR_LABELS.includes(label));
}

it.each([
  '/cheques',
  '/contracts',
  '/properties',
  '/visits',
  '/reports/ageing',
  '/reports/balance-sheet',
  '/reports/cheques-on-hand',
  '/reports/income-statement',
  '/reports/rent-roll',
  '/reports/tenant-statement',
  '/reports/trial-balance',
])('%s shows "No access" without its tabs, filters and actions', async (path) => {
  setMemberAccess({});
  server.use(http.get(`${API_URL}/reports/*`, () => createErrorResponse(403, 'permission_denied')));

  await renderScreen(path);

  await screen.findByText('No access');
  expect(listControlLabels()).toEqual([]);
});
