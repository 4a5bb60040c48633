import type { RecordOption } from '@/lib/validation';
import { useListBankAccountsQuery } from '@/store/api';

/** Returns the company's bank account if it has exactly one, as the default of a picker. */
export function useOnlyBankAccount(): RecordOption | null {
  const [first, second] = useListBankAccountsQuery({ limit: 2 }).data?.items ?? [];
  return first && !second ? { id: first.id, label: first.name } : null;
}
