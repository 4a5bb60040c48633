import { screen, waitFor } from '@testing-library/react-native';

import { failNextRequest } from '@/tests/server';
import { cases } from '@/tests/server/handlers/cases';
import { cheques } from '@/tests/server/handlers/cheques';
import { parties } from '@/tests/server/handlers/parties';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import { fillField, press } from '@/tests/support/interactions';

const typeSearch = (text: string) => fillField('Name, phone, unit or number', text);

it("opens from a tab's header", async () => {
  await renderScreen('/more');

  await press('Search all records');

  expect(await screen.findByText('Find any record')).toBeVisible();
});

it('has no button for a user who can view no searchable record', async () => {
  setMemberAccess({ requests: 'edit' });
  await renderScreen('/more');

  expect(screen.queryByRole('button', { name: 'Search all records' })).toBeNull();
});

it('groups the matches by kind of record', async () => {
  parties.add({ name: 'Dana Trading' });
  cheques.add({ partyName: 'Dana Trading' });
  await renderScreen('/search');

  await typeSearch('Dana');

  expect(await screen.findByRole('heading', { name: 'Parties' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Cheques' })).toBeVisible();
});

it('opens a match', async () => {
  cases.add({ title: 'Eviction' });
  await renderScreen('/search');

  await typeSearch('Evict');
  await press(/Eviction/);

  expect(await screen.findByRole('button', { name: 'Add hearing' })).toBeVisible();
});

it('shows the rest of a truncated group', async () => {
  Array.from({ length: 7 }, () => parties.add({ name: 'Dana Trading' }));
  await renderScreen('/search');

  await typeSearch('Dana');
  await press('See all');

  await waitFor(() => expect(screen.getAllByText('Dana Trading')).toHaveLength(7));
});

it('says so when nothing matches', async () => {
  await renderScreen('/search');

  await typeSearch('Zayed');

  expect(await screen.findByText('No matches')).toBeVisible();
});

it('does not show a failed search as one without matches', async () => {
  failNextRequest('get', '/search', 500, 'internal_error');
  await renderScreen('/search');

  await typeSearch('Zayed');

  expect(await screen.findByText('Could not load')).toBeVisible();
});
