import { screen, waitFor } from '@testing-library/react-native';

import { failNextRequest, recordRequests } from '@/tests/server';
import { bankAccounts } from '@/tests/server/handlers/cheques';
import {
  addLease,
  charges,
  createLeaseCheque,
  leaseAccount,
  receipts,
  settlementPreview,
  terminationPreview,
} from '@/tests/server/handlers/rent';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import { fillField, press, pressChip, pressMenuAction } from '@/tests/support/interactions';

describe('lease detail', () => {
  it('shows each charge with its state and cheque', async () => {
    const lease = addLease();
    charges.add({ cheques: [createLeaseCheque({ status: 'bounced' })] });

    await renderScreen(`/contracts/${lease.id}`);

    expect(
      await screen.findByRole('button', { name: 'Cheque 004127 · Bounced' }),
    ).toHaveTextContent(/Overdue$/);
  });

  it('shows no figures to a member who cannot view payments', async () => {
    setMemberAccess({ contracts: 'view' });
    const requests = recordRequests('get', '/contracts/:id/account');

    await renderScreen(`/contracts/${addLease().id}`);
    await screen.findByText('Contract C-0001');

    expect(screen.queryByRole('tab', { name: 'Payments' })).toBeNull();
    expect(requests).toEqual([]);
  });

  it('lists a new fee after saving it', async () => {
    await renderScreen(`/contracts/${addLease().id}`);
    await screen.findByText('Deposit held');

    await pressMenuAction('Add fee');
    await fillField('Amount', '25');
    await pressChip('Late payment');
    await press('Save');

    await screen.findByText('Fee added');
    expect(await screen.findByText('Late payment')).toBeVisible();
  });

  it('voids a fee with a reason', async () => {
    const lease = addLease();
    charges.add({ kind: 'fee', description: 'Damage' });
    await renderScreen(`/contracts/${lease.id}`);

    await press(/Damage/);
    await fillField('Reason', 'Waived');
    await press('Void fee');

    expect(await screen.findByText('Damage · Waived')).toBeVisible();
  });
});

describe('receipts', () => {
  it("takes the purpose from a bounced deposit cheque's link", async () => {
    await renderScreen(`/receipts/new?contractId=${addLease().id}&amount=450&purpose=deposit`);

    await press('Save');

    await screen.findByText('Receipt RV-0001');
    expect(receipts.list()).toMatchObject([{ purpose: 'deposit' }]);
  });

  it("preselects the company's only bank account", async () => {
    bankAccounts.add({ name: 'Rent collections' });

    await renderScreen(`/receipts/new?contractId=${addLease().id}`);

    expect(await screen.findByText('Rent collections')).toBeVisible();
  });

  it('suggests the balance and opens the new receipt', async () => {
    leaseAccount.set({ balance: '240.500' });
    await renderScreen(`/receipts/new?contractId=${addLease().id}`);

    await press('Save');

    expect(await screen.findByText('Receipt RV-0001')).toBeVisible();
    expect(receipts.list()).toMatchObject([{ amount: '240.500', purpose: 'rent' }]);
  });

  it('suggests the missing deposit for a deposit receipt', async () => {
    leaseAccount.set({ balance: '240.500', depositDue: '450.000' });
    await renderScreen(`/receipts/new?contractId=${addLease().id}`);

    await pressChip('Deposit');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('450.000');
  });

  it('shares the voucher', async () => {
    const shareFile = jest.fn();
    await renderScreen(`/receipts/${receipts.add().id}`, { services: { shareFile } });

    await press('Share voucher');

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'RV-0001.pdf' })),
    );
  });

  it('names the cause when a void is refused', async () => {
    failNextRequest('post', '/receipts/:id/void', 409, 'invalid_transition', {
      params: { reason: 'deposit_released' },
    });
    await renderScreen(`/receipts/${receipts.add().id}`);

    await pressMenuAction('Void receipt');
    await fillField('Reason', 'Mistake');
    await press('Void receipt');

    expect(await screen.findByText(/already applied or moved/)).toBeVisible();
  });

  it("hides the void of a cheque's receipt from a member", async () => {
    setMemberAccess({ payments: 'edit' });

    await renderScreen(`/receipts/${receipts.add({ chequeId: 'cheque-1', reference: '17' }).id}`);
    await press('More actions');

    await screen.findByText('Edit receipt');
    expect(screen.queryByText('Void receipt')).toBeNull();
  });

  it('corrects the reference of a receipt', async () => {
    await renderScreen(`/receipts/${receipts.add({ reference: 'TRF-1' }).id}`);

    await pressMenuAction('Edit receipt');
    await fillField('Reference', 'TRF-7');
    await press('Save');

    expect(await screen.findByText(/TRF-7/)).toBeVisible();
  });

  it("offers only the notes of a cheque's receipt for editing", async () => {
    await renderScreen(`/receipts/${receipts.add({ chequeId: 'cheque-1', reference: '17' }).id}`);

    await pressMenuAction('Edit receipt');

    await screen.findByLabelText(/^Notes/);
    expect(screen.queryByLabelText(/^Reference/)).toBeNull();
  });

  it('offers no edit of a voided receipt', async () => {
    await renderScreen(`/receipts/${receipts.add({ voidedAt: '2027-01-10T06:41:00Z' }).id}`);

    await press('More actions');

    await screen.findByText('History');
    expect(screen.queryByText('Edit receipt')).toBeNull();
  });

  it('asks for the lease when a payment starts from the list', async () => {
    addLease();
    await renderScreen('/receipts');

    await press('Record payment');
    await press(/Dana Trading/);

    expect(await screen.findByLabelText('Amount')).toBeVisible();
  });
});

describe('termination', () => {
  it('cancels the rent cheques that stay selected', async () => {
    terminationPreview.set({
      pendingCheques: [
        createLeaseCheque({ id: 'first', number: '1', dueDate: '2099-01-01' }),
        createLeaseCheque({ id: 'second', number: '2', dueDate: '2099-02-01' }),
        createLeaseCheque({
          id: 'guarantee',
          number: '3',
          dueDate: '2099-03-01',
          purpose: 'guarantee',
        }),
      ],
    });
    const requests = recordRequests('post', '/contracts/:id/terminate');
    await renderScreen(`/contracts/${addLease().id}/terminate`);

    await press('Cheque 1', 'checkbox');
    await press('Terminate contract');

    await screen.findByText('Contract terminated');
    expect(await requests[0].json()).toMatchObject({ cancelChequeIds: ['second'] });
  });

  it('does not select a cheque for rent that is already due', async () => {
    terminationPreview.set({ pendingCheques: [createLeaseCheque({ dueDate: '2020-01-01' })] });

    await renderScreen(`/contracts/${addLease().id}/terminate`);

    expect(await screen.findByRole('checkbox', { name: 'Cheque 004127' })).not.toBeChecked();
  });
});

describe('settlement', () => {
  it('confirms the figures that it showed', async () => {
    leaseAccount.set({ hasEnded: true });
    const requests = recordRequests('post', '/contracts/:id/settle');
    await renderScreen(`/contracts/${addLease({ status: 'expired' }).id}`);

    await press('Settle');
    await screen.findByText('KWD 2,600.000');
    await press('Confirm settlement');

    await screen.findByText('Settlement recorded');
    expect(await requests[0].json()).toMatchObject({ expectedNetBalance: '-2600.000' });
  });

  it('offers a write-off and no refund for a debt', async () => {
    settlementPreview.set({ netBalance: '100.000', refundAmount: '0.000', debtAmount: '100.000' });

    await renderScreen(`/contracts/${addLease().id}/settle`);

    expect(await screen.findByText('Write off the debt')).toBeVisible();
    expect(screen.queryByText('Refund by')).toBeNull();
  });
});
