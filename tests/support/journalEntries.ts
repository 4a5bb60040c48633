import { accounts, createJournalLine, journalEntries } from '@/tests/server/handlers/ledger';

export function addAccounts() {
  return [accounts.add({ name: 'Maintenance', type: 'expense' }), accounts.add({ name: 'Bank' })];
}

export function addEntry(fields = {}) {
  const [expense, bank] = addAccounts();
  const lines = [
    createJournalLine({ accountId: expense.id, debit: '100.000' }),
    createJournalLine({ accountId: bank.id, credit: '100.000' }),
  ];
  return journalEntries.add({ lines, ...fields });
}

export const addDraft = () => addEntry({ posted: false, number: null });
