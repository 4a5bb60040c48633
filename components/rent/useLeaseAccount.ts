import { skipToken } from '@reduxjs/toolkit/query';

import { usePermission } from '@/hooks/usePermission';
import { type ContractResponse, useGetLeaseAccountQuery } from '@/store/api';

/** Returns the query of a lease's figures, or undefined if there are none for this user. */
export function useLeaseAccount(contract: ContractResponse | undefined) {
  const { canView } = usePermission('payments');
  const id = canView && contract?.unitId ? contract.id : undefined;
  const query = useGetLeaseAccountQuery(id ? { id } : skipToken);
  return id ? query : undefined;
}
