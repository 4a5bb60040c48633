import { screen } from '@testing-library/react-native';

import { failNextRequest, recordRequests } from '@/tests/server';
import { bankAccounts, cheques } from '@/tests/server/handlers/cheques';
import { renderScreen } from '@/tests/server/renderScreen';
import { fillField, press, pressChip } from '@/tests/support/interactions';

describe('deposit batch', () => {
  it('adds up the selected cheques exactly', async () => {
    cheques.add({ amount: '100.100' });
    cheques.add({ amount: '200.200' });
    await renderScreen('/cheques/deposit');

    await press('Select all');

    expect(screen.getByText('KWD 300.300')).toBeVisible();
  });

  it('deposits the selected cheques into the only bank account, and offers the slip', async () => {
    const bankAccount = bankAccounts.add();
    const selected = cheques.add({ number: '1' });
    cheques.add({ number: '2' });
    const requests = recordRequests('post', '/deposit-batches');
    await renderScreen('/cheques/deposit');

    await press('Cheque 1', 'checkbox');
    await press('Deposit');
    await press('Confirm deposit');

    expect(await screen.findByRole('button', { name: 'Share slip' })).toBeEnabled();
    expect(await requests[0].json()).toMatchObject({
      chequeIds: [selected.id],
      bankAccountId: bankAccount.id,
    });
  });

  it('needs a bank account', async () => {
    cheques.add();
    await renderScreen('/cheques/deposit');

    await press('Select all');
    await press('Deposit');
    await press('Confirm deposit');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  });
});

describe('batch clearing', () => {
  it('clears the selected cheques after confirmation', async () => {
    cheques.add({ status: 'deposited' });
    cheques.add({ status: 'deposited' });
    await renderScreen('/cheques/clear');

    await press('Select all');
    await press('Mark cleared');
    await press('Confirm clearing');

    await screen.findByText('Cheques cleared');
    expect(cheques.list().map(({ status }) => status)).toEqual(['cleared', 'cleared']);
  });
});

describe('bank accounts', () => {
  async function submitBankAccount() {
    await press('New bank account');
    await fillField('Account name', 'Rent collections');
    await pressChip('NBK');
    await fillField('IBAN', 'KW81CBKU0000000000001234560101');
    await press('Save');
  }

  it('lists a new bank account with its IBAN in groups', async () => {
    await renderScreen('/bank-accounts');

    await submitBankAccount();

    expect(await screen.findByText(/KW81 CBKU 0000 0000 0000 1234 5601 01/)).toBeVisible();
  });

  it('shows a refused IBAN under its field', async () => {
    const fields = [{ field: 'iban', code: 'invalid_iban' as const }];
    failNextRequest('post', '/bank-accounts', 422, 'validation_error', { fields });
    await renderScreen('/bank-accounts');

    await submitBankAccount();

    expect(await screen.findByText(/This IBAN is not valid/)).toBeOnTheScreen();
  });
});
