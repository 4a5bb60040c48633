import type { AxiosInstance } from 'axios';

/** Creates a draft entry whose lines each debit 10, and returns its id. */
export async function createLongDraft(client: AxiosInstance, lineCount: number): Promise<string> {
  const [account] = (await client.get('/accounts?search=1120')).data.items;
  const lines = Array(lineCount).fill({ accountId: account.id, debit: '10', credit: '0' });
  const date = new Date().toISOString().slice(0, 10);
  return (await client.post('/journal-entries', { date, posted: false, lines })).data.id;
}
