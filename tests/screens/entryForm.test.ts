import { screen, waitFor } from '@testing-library/react-native';

import { failNextRequest } from '@/tests/server';
import { accounts, createJournalLine, journalEntries } from '@/tests/server/handlers/ledger';
import { buildings } from '@/tests/server/handlers/properties';
import { setMemberAccess, user } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import { fillField, pickRecord, press } from '@/tests/support/interactions';
import { addAccounts, addDraft } from '@/tests/support/journalEntries';

describe('entry form', () => {
  async function fillEntry(debit: string, credit: string) {
    addAccounts();
    await renderScreen('/journal-entries/new');
    await pickRecord('Account of line 1', /Maintenance/);
    await fillField('Debit of line 1', debit);
    await pickRecord('Account of line 2', /Bank/);
    await fillField('Credit of line 2', credit);
  }

  it('shows that equal sides in different digits balance', async () => {
    await fillEntry('١٢٥٠٫٧٥٠', '1,250.75');

    expect(await screen.findByText('Balanced')).toBeVisible();
  });

  it('posts the lines with their building', async () => {
    const building = buildings.add();
    await fillEntry('100', '100');

    await pickRecord('Building of line 1', /Salmiya Tower/);
    await press('Post');

    await screen.findByText('Posted');
    expect(journalEntries.list()[0].lines).toMatchObject([
      { debit: '100.000', credit: '0', buildingId: building.id },
      { debit: '0', credit: '100.000', buildingId: null },
    ]);
  });

  it('saves unequal sides as a draft', async () => {
    await fillEntry('100', '90');

    await press('Save draft');

    expect(await screen.findByText('Draft')).toBeVisible();
  });

  it('starts a new line with the missing amount', async () => {
    await fillEntry('100', '90');

    await press('Add line');

    expect(await screen.findByLabelText('Credit of line 3')).toHaveDisplayValue('10');
  });

  it('refuses a line with both sides', async () => {
    await fillEntry('100', '100');

    await fillField('Credit of line 1', '5');
    await press('Post');

    expect(await screen.findByText('Fill one side only.')).toBeVisible();
  });

  it('shows a locked period under the date', async () => {
    await fillEntry('100', '100');
    failNextRequest('post', '/journal-entries', 422, 'period_locked', {
      fields: [{ field: 'date', code: 'period_locked' }],
      params: { lockDate: '2026-12-31' },
    });

    await press('Post');

    expect(await screen.findByText(/locked through 31 Dec 2026/)).toBeVisible();
  });

  it('posts an edited draft on the second attempt after a refusal', async () => {
    const draft = addDraft();
    failNextRequest('post', '/journal-entries/:id/post', 422, 'unbalanced_entry', {
      params: { difference: '1' },
    });
    await renderScreen(`/journal-entries/${draft.id}/edit`);

    await press('Post');
    await screen.findByText(/Not posted/);
    await press('Post');

    await waitFor(() => expect(draft.posted).toBe(true));
  });

  it('offers only a draft to a member who cannot edit', async () => {
    setMemberAccess({ accounting: 'view' });
    user.memberships[0].permissions.find(({ screen }) => screen === 'accounting').canCreate = true;

    await renderScreen('/journal-entries/new');

    expect(await screen.findByRole('button', { name: 'Save draft' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Post' })).toBeNull();
  });
});

describe('entry form with unmounted lines', () => {
  async function openLongDraft(lineCount: number) {
    const line = createJournalLine({ accountId: accounts.add().id, debit: '1.000' });
    const draft = journalEntries.add({ posted: false, lines: Array(lineCount).fill(line) });
    await renderScreen(`/journal-entries/${draft.id}/edit`);
    return draft;
  }

  it('saves every line', async () => {
    const draft = await openLongDraft(200);

    await fillField('Debit of line 1', '5');
    await press('Save draft');

    await waitFor(() => expect(draft.version).toBe(2));
    expect(draft.lines.map(({ debit }) => debit)).toEqual(['5.000', ...Array(199).fill('1.000')]);
  });

  it('moves the later lines up when a line is removed', async () => {
    const draft = await openLongDraft(200);
    await fillField('Debit of line 2', '5');

    await press('Remove line 1');
    await fillField('Debit of line 2', '7');
    await press('Save draft');

    await waitFor(() => expect(draft.version).toBe(2));
    expect(draft.lines.map(({ debit }) => debit)).toEqual([
      '5.000',
      '7.000',
      ...Array(197).fill('1.000'),
    ]);
  });

  it('keeps a cleared amount empty when its line is mounted again', async () => {
    await openLongDraft(200);
    await fillField('Debit of line 1', '');
    await press('Add line');
    await waitFor(() => expect(screen.queryByLabelText('Debit of line 1')).toBeNull());

    await press('Save draft');

    expect(await screen.findByLabelText('Debit of line 1')).toHaveDisplayValue('');
  });

  it('removes the errors of a removed line with it', async () => {
    await openLongDraft(200);
    await fillField('Credit of line 1', '5');
    await press('Save draft');
    await screen.findByText('Fill one side only.');

    await press('Remove line 1');

    await waitFor(() => expect(screen.queryByText('Fill one side only.')).toBeNull());
  });

  it("scrolls to the server's error on a line", async () => {
    await openLongDraft(200);
    failNextRequest('patch', '/journal-entries/:id', 422, 'validation_error', {
      fields: [{ field: 'lines.149.accountId', code: 'required' }],
    });

    await press('Save draft');

    expect(await screen.findByLabelText('Account of line 150')).toBeVisible();
  });

  it("offers no line beyond the server's limit", async () => {
    await openLongDraft(1000);

    expect(await screen.findByText('An entry can have up to 1,000 lines.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add line' })).toBeNull();
  });
});
