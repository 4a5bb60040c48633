import { screen, waitFor } from '@testing-library/react-native';

import { recordRequests } from '@/tests/server';
import { contractEvents, contracts } from '@/tests/server/handlers/contracts';
import { accounts, createJournalLine, journalEntries } from '@/tests/server/handlers/ledger';
import { visits } from '@/tests/server/handlers/maintenance';
import { parties } from '@/tests/server/handlers/parties';
import { buildings, floors, units } from '@/tests/server/handlers/properties';
import { renderScreen } from '@/tests/server/renderScreen';
import { press, pressTab } from '@/tests/support/interactions';

/** The test viewport and its draw distance hold about 42 items. */
const MAX_MOUNTED_ITEM_COUNT = 45;
const UNIT_COUNT = 2000;
const FLOOR_PAGE_SIZE = 50;

async function countMounted(text: string | RegExp): Promise<number> {
  return (await screen.findAllByText(text)).length;
}

/** Presses "Show more" until `requests` has all `pageCount` pages of a section. */
async function loadPages(requests: Request[], pageCount: number) {
  while (requests.length < pageCount) {
    const requestCount = requests.length;
    await press('Show more');
    await waitFor(() => expect(requests.length).toBeGreaterThan(requestCount));
  }
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull());
}

it.each([
  { path: '/buildings/building-1', floorCount: 1, unitsPerItem: 12 },
  { path: '/properties', floorCount: 500, unitsPerItem: 4 },
])(
  '$path mounts only the visible units of 2,000 on $floorCount floors',
  async ({ path, floorCount, unitsPerItem }) => {
    buildings.add({ id: 'building-1' });
    const floorIds = Array.from({ length: floorCount }, () => floors.add().id);
    for (let index = 0; index < UNIT_COUNT; index++) {
      units.add({ code: `U${index}`, floorId: floorIds[index % floorCount] });
    }
    const pageCount = Math.ceil(floorCount / FLOOR_PAGE_SIZE);
    const pageRequests = recordRequests('get', '/units/grid');
    await renderScreen(path);

    await waitFor(() => expect(pageRequests).toHaveLength(pageCount), {
      timeout: 60_000,
    });

    expect(await countMounted(/^U\d+$/)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT * unitsPerItem);
  },
);

it.each(['trial-balance', 'income-statement', 'balance-sheet'])(
  'mounts only the visible accounts of the %s',
  async (report) => {
    Array.from({ length: 200 }, () => [accounts.add(), accounts.add({ type: 'income' })]);
    await renderScreen(`/reports/${report}`);

    expect(await countMounted(/Account \d+/)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
  },
);

it('mounts only the visible lines of a journal entry', async () => {
  const line = createJournalLine({ accountId: accounts.add({ name: 'Rent' }).id, debit: '1' });
  const entry = journalEntries.add({ lines: Array(1000).fill(line) });
  await renderScreen(`/journal-entries/${entry.id}`);

  expect(await countMounted('Rent')).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
});

it('mounts only the visible lines of the entry form', async () => {
  const line = createJournalLine({ accountId: accounts.add({ name: 'Rent' }).id, debit: '1' });
  const entry = journalEntries.add({ posted: false, lines: Array(1000).fill(line) });
  await renderScreen(`/journal-entries/${entry.id}/edit`);

  expect(await countMounted(/Rent/)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
});

it("mounts only the visible visits of the calendar's day", async () => {
  Array.from({ length: 200 }, () => visits.add({ technicianName: 'Ravi' }));
  await renderScreen('/visits');

  expect(await countMounted(/Ravi/)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
});

it('mounts only the visible rows of a paged list', async () => {
  Array.from({ length: 200 }, () => parties.add({ name: 'Dana Trading' }));
  await renderScreen('/parties');

  expect(await countMounted('Dana Trading')).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
});

it('mounts only the visible contracts of a party', async () => {
  const { id } = parties.add();
  Array.from({ length: 70 }, () => contracts.add({ tenantName: 'Noor Clinic' }));
  const pageRequests = recordRequests('get', '/contracts');
  await renderScreen(`/parties/${id}`);
  await screen.findAllByText(/Noor Clinic/);

  await loadPages(pageRequests, 7);

  expect(await countMounted(/Noor Clinic/)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
});

it("mounts only the visible events of a contract's activity", async () => {
  const { id } = contracts.add();
  Array.from({ length: 100 }, () => contractEvents.add({ userName: 'Huda' }));
  const pageRequests = recordRequests('get', '/contracts/:id/activity');
  await renderScreen(`/contracts/${id}`);
  await pressTab('Activity');
  await screen.findAllByText(/Huda/);

  await loadPages(pageRequests, 2);

  expect(await countMounted(/Huda/)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
});
