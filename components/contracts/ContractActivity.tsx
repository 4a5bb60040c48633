import { ActivityLog } from '@/components/audit/ActivityLog';
import { usePagedQuery } from '@/store/api/paging';

export function ContractActivity({ contractId }: { contractId: string }) {
  return <ActivityLog query={usePagedQuery('listContractActivity', { id: contractId })} />;
}
