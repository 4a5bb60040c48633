import { waitFor } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';
import { recordRequests } from '@/tests/server';
import { renderScreen } from '@/tests/server/renderScreen';
import { press, pressChip } from '@/tests/support/interactions';

const DECEMBER = { dateFrom: '2026-12-01', dateTo: '2026-12-31' };

/** Opens the list as Home links to it. Returns a function that reads its last query. */
async function openCollectedRent() {
  const requests = recordRequests('get', '/receipts');
  await renderScreen(`/receipts?${new URLSearchParams({ ...DECEMBER, state: 'collected' })}`);
  return () => Object.fromEntries(new URL(requests.at(-1).url).searchParams);
}

it('lists the receipts of a chosen period', async () => {
  const getLastQuery = await openCollectedRent();

  await pressChip('This month');

  await waitFor(() => expect(getLastQuery().dateFrom).toBe(`${getToday(180).slice(0, 7)}-01`));
});

it('drops the period for all dates', async () => {
  const getLastQuery = await openCollectedRent();

  await pressChip('All dates');

  await waitFor(() => expect(getLastQuery()).toEqual({ state: 'collected' }));
});

it("lists all of the period's receipts once the collected rent filter is removed", async () => {
  const getLastQuery = await openCollectedRent();

  await press('Collected rent only');

  await waitFor(() => expect(getLastQuery()).toEqual(DECEMBER));
});
