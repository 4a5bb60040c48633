import { screen, waitFor } from '@testing-library/react-native';

import { failNextRequest, getLastParams, recordRequests } from '@/tests/server';
import { cheques, dueGroupTotals } from '@/tests/server/handlers/cheques';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  confirmDialog,
  fillField,
  pickDateTime,
  press,
  pressChip,
  pressMenuAction,
  pressTab,
} from '@/tests/support/interactions';

const BOUNCED_RENT = {
  status: 'bounced',
  purpose: 'rent',
  contractId: 'contract-1',
  contractNumber: 42,
  unitCode: '504',
} as const;

describe('cheque list', () => {
  it('offers to create the first cheque', async () => {
    await renderScreen('/cheques');

    expect(await screen.findByText('No inward cheques yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'New cheque' })).toBeEnabled();
  });

  it('heads each group with its total', async () => {
    cheques.add({ dueGroup: '2027-03' });
    dueGroupTotals.add({ dueGroup: '2027-03', amount: '2250.500' });
    await renderScreen('/cheques');

    expect(await screen.findByText('March 2027')).toBeVisible();
    expect(await screen.findByText('KWD 2,250.500')).toBeVisible();
  });

  it('shows a pending cheque past its date as overdue', async () => {
    cheques.add({ dueDate: '2020-01-01', dueGroup: 'overdue' });
    await renderScreen('/cheques');

    expect(await screen.findByText('Overdue')).toBeVisible();
  });

  it('lists outward cheques in their own tab', async () => {
    cheques.add({ partyName: 'Dana Trading' });
    cheques.add({ partyName: 'Al Safa Cleaning', direction: 'out' });
    await renderScreen('/cheques');

    await pressTab('Outward');

    expect(await screen.findByText('Al Safa Cleaning')).toBeVisible();
    expect(screen.queryByText('Dana Trading')).toBeNull();
  });

  it('opens with the filter of its link', async () => {
    const requests = recordRequests('get', '/cheques');

    await renderScreen('/cheques?state=needs_action');

    await screen.findByRole('button', { name: 'Needs action' });
    await waitFor(() => expect(getLastParams(requests)).toMatchObject({ state: 'needs_action' }));
  });

  it('replaces the filter of a link with the chosen status and bank', async () => {
    cheques.add({ bank: 'Burgan' });
    const requests = recordRequests('get', '/cheques');
    await renderScreen('/cheques?state=due_soon');

    await press('Filter cheques');
    await pressChip('Cleared');
    await pressChip('Burgan');
    await press('Show cheques');

    const expectedParams = { direction: 'in', status: 'cleared', bank: 'Burgan', order: 'desc' };
    await waitFor(() => expect(getLastParams(requests)).toEqual(expectedParams));
  });
});

describe('cheque form', () => {
  it('saves Arabic-Indic digits as Western ones, with a suggested bank', async () => {
    await renderScreen('/cheques/new');

    await fillField('Cheque number', '٠٠٠٤١٧');
    await pressChip('Gulf Bank');
    await fillField('Amount', '١٢٥٠٫٧٥٠');
    await press('Save');

    await screen.findByText('Cheque saved');
    expect(cheques.list()).toMatchObject([
      { number: '000417', bank: 'Gulf Bank', amount: '1250.750' },
    ]);
  });

  it('warns of a repeated number', async () => {
    cheques.add({ number: '000417' });
    await renderScreen('/cheques/new');

    await fillField('Cheque number', '000417');
    await fillField('Bank', 'Gulf Bank');

    expect(await screen.findByText(/000417 of this bank is already recorded/)).toBeVisible();
  });

  it('warns of a stale date', async () => {
    await renderScreen('/cheques/new');

    await pickDateTime('Due date', '2020-01-01');

    expect(await screen.findByText(/more than six months old/)).toBeVisible();
  });

  it('keeps the due date through an edit', async () => {
    const { id } = cheques.add({ dueDate: '2027-03-01' });
    await renderScreen(`/cheques/${id}/edit`);

    await fillField('Amount', '500');
    await press('Save');

    await screen.findByText('Cheque saved');
    expect(cheques.get(id)).toMatchObject({ amount: '500.000', dueDate: '2027-03-01' });
  });
});

describe('cheque detail', () => {
  it.each([
    ['pending', ['Deposit']],
    ['deposited', ['Mark cleared', 'Mark bounced']],
    ['cleared', []],
  ] as const)('offers only the transitions of a %s cheque', async (status, expectedNames) => {
    await renderScreen(`/cheques/${cheques.add({ status }).id}`);
    await screen.findByText('Timeline');

    const offeredNames = ['Deposit', 'Mark cleared', 'Mark bounced'].filter((name) =>
      screen.queryByRole('button', { name }),
    );

    expect(offeredNames).toEqual(expectedNames);
  });

  it('offers no transition to a member who can only view', async () => {
    setMemberAccess({ cheques: 'view' });
    await renderScreen(`/cheques/${cheques.add().id}`);
    await screen.findByText('Timeline');

    expect(screen.queryByRole('button', { name: 'Deposit' })).toBeNull();
  });

  it('asks before a final transition', async () => {
    const { id } = cheques.add({ status: 'deposited' });
    await renderScreen(`/cheques/${id}`);

    await press('Mark cleared');

    expect(await screen.findByText(/This is final/)).toBeOnTheScreen();
    expect(cheques.get(id).status).toBe('deposited');
  });

  it('names the cause of a refused transition', async () => {
    const { id, number } = cheques.add({ status: 'deposited' });
    const params = { reason: 'cheque_status_changed', number };
    failNextRequest('post', '/cheques/:id/clear', 409, 'invalid_transition', { params });
    await renderScreen(`/cheques/${id}`);

    await press('Mark cleared');
    await press('Confirm clearing');

    expect(await screen.findByText(/The status of cheque 004120 has changed/)).toBeOnTheScreen();
  });

  it('asks for the bank account of a deposit when the server has no default', async () => {
    failNextRequest('post', '/cheques/:id/deposit', 422, 'validation_error', {
      fields: [{ field: 'bankAccountId', code: 'required' }],
    });
    await renderScreen(`/cheques/${cheques.add().id}`);

    await press('Deposit');
    await press('Confirm deposit');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  });

  it('offers the follow-ups right after a bounce', async () => {
    await renderScreen(`/cheques/${cheques.add({ ...BOUNCED_RENT, status: 'deposited' }).id}`);

    await press('Mark bounced');
    await press('Confirm bounce');

    for (const name of [
      'Add a replacement cheque',
      'Record a payment',
      'Add a fee',
      'Open a case',
    ]) {
      expect(await screen.findByRole('button', { name })).toBeEnabled();
    }
  });

  it('prefills a replacement from the bounced cheque', async () => {
    const bounced = cheques.add({ ...BOUNCED_RENT, amount: '1350.000' });
    await renderScreen(`/cheques/${bounced.id}`);

    await press('Add a replacement cheque');
    await fillField('Cheque number', '004200');
    await press('Save');

    await screen.findByText('Cheque saved');
    expect(cheques.list()[1]).toMatchObject({
      replacedChequeId: bounced.id,
      contractId: 'contract-1',
      amount: '1350.000',
    });
  });

  it('stops asking for action once the bounce is dismissed', async () => {
    await renderScreen(`/cheques/${cheques.add(BOUNCED_RENT).id}`);

    await pressMenuAction('Dismiss the bounce');
    await confirmDialog('Dismiss');

    expect(await screen.findByText('This bounce was dismissed.')).toBeVisible();
  });
});
