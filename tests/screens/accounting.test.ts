import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { server } from '@/tests/server';
import { jobs } from '@/tests/server/handlers/jobs';
import { accounts, getLedgerSettings, journalEntries } from '@/tests/server/handlers/ledger';
import { ledgerRows } from '@/tests/server/handlers/reports';
import { API_URL } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  confirmDialog,
  fillField,
  pickDateTime,
  press,
  pressMenuAction,
  selectOption,
} from '@/tests/support/interactions';
import { addDraft, addEntry } from '@/tests/support/journalEntries';

describe('setting up books', () => {
  it('shows the new chart', async () => {
    await renderScreen('/accounting');

    await press('Set up books');
    await press('Set up books');

    expect(await screen.findByText('Cash')).toBeVisible();
  });

  it('follows the backfill job to its end', async () => {
    const job = jobs.add({ progressPercent: 40 });
    server.use(
      http.post(`${API_URL}/ledger/initialize`, () =>
        HttpResponse.json({ jobId: job.id }, { status: 202 }),
      ),
    );
    await renderScreen('/accounting');

    await press('Set up books');
    await press('Set up books');
    await screen.findByText('40%');
    job.status = 'succeeded';

    expect(await screen.findByText('Your books are ready')).toBeOnTheScreen();
  });

  it('can start with one account instead', async () => {
    await renderScreen('/accounting');

    await press('New account');
    await fillField('Code', '١١٢١');
    await fillField('Name', 'NBK current');
    await press('Save');

    expect(await screen.findByText('1121')).toBeVisible();
  });
});

describe('journal', () => {
  it('allows no line break inside a record number of a memo', async () => {
    addEntry({ memo: 'Rent earned · C-0010' });
    await renderScreen('/accounting');

    expect(await screen.findByText('Rent earned · C-\u20600010')).toBeVisible();
  });

  it('keeps the selectable memo of an entry as it is stored', async () => {
    const { id, memo } = addEntry({ memo: 'Rent earned · C-0010' });
    await renderScreen(`/journal-entries/${id}`);

    expect(await screen.findByText(memo)).toHaveProp('selectable', true);
  });

  it('can list only drafts', async () => {
    addEntry({ memo: 'Posted rent' });
    journalEntries.add({ memo: 'Draft rent', posted: false, number: null });
    await renderScreen('/accounting');
    await screen.findByText('Posted rent');

    await press('Drafts', 'checkbox');

    await waitFor(() => expect(screen.queryByText('Posted rent')).toBeNull());
    expect(await screen.findByText('Draft rent')).toBeVisible();
  });

  it('posts a draft after confirmation', async () => {
    await renderScreen(`/journal-entries/${addDraft().id}`);

    await press('Post');
    await confirmDialog('Post');

    expect(await screen.findByText('JE-0001')).toBeVisible();
  });

  it('marks an entry as reversed', async () => {
    await renderScreen(`/journal-entries/${addEntry().id}`);

    await pressMenuAction('Reverse entry');
    await press('Reverse entry');

    expect(await screen.findByText('Reversed')).toBeVisible();
  });

  it('reverses an opening entry on its own date', async () => {
    getLedgerSettings().ledgerStartDate = '2026-01-01';
    const entry = addEntry({ date: '2025-12-31' });
    await renderScreen(`/journal-entries/${entry.id}`);

    await pressMenuAction('Reverse entry');
    await press('Reverse entry');

    await screen.findByText('Reversed');
    expect(journalEntries.get(entry.reversalEntryId).date).toBe('2025-12-31');
  });

  it('does not offer to reverse an automatic entry', async () => {
    await renderScreen(
      `/journal-entries/${addEntry({ sourceType: 'contract', sourceId: 'c' }).id}`,
    );

    await press('More actions');

    await screen.findByText('History');
    expect(screen.queryByText('Reverse entry')).toBeNull();
  });
});

describe('account', () => {
  it('opens the entry of a ledger row', async () => {
    const entry = addEntry();
    ledgerRows.add({ entryId: entry.id });
    await renderScreen(`/accounts/${entry.lines[0].accountId}`);

    await press(/Lift service/);

    expect(await screen.findByRole('heading', { name: 'JE-0001' })).toBeVisible();
  });

  it('is archived after confirmation', async () => {
    const account = accounts.add();
    await renderScreen(`/accounts/${account.id}`);

    await pressMenuAction('Archive account');
    await confirmDialog('Archive');

    await waitFor(() => expect(account.isArchived).toBe(true));
  });
});

it('offers the import of opening balances', async () => {
  await renderScreen('/accounting');

  await pressMenuAction('Import opening balances');

  expect(await screen.findByText('Account code, Debit and Credit.')).toBeVisible();
});

it('saves the lock date and the start of the fiscal year', async () => {
  await renderScreen('/accounting-settings');

  await pickDateTime('Lock date', '2025-12-31');
  await selectOption('Fiscal year starts in', 4);
  await press('Save');

  await waitFor(() =>
    expect(getLedgerSettings()).toMatchObject({ lockDate: '2025-12-31', fiscalYearStartMonth: 4 }),
  );
});
