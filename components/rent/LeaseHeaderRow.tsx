import { skipToken } from '@reduxjs/toolkit/query';

import { formatContractLabel } from '@/components/contracts/contractLabel';
import { ListRow, RowGroup } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { useGetContractQuery } from '@/store/api';

/** Names the lease that a form acts on, for a user who may view contracts. */
export function LeaseHeaderRow({ contractId }: { contractId: string }) {
  const formatter = useFormatter();
  const { canView } = usePermission('contracts');
  const { currentData: contract } = useGetContractQuery(canView ? { id: contractId } : skipToken);
  if (!contract) return null;

  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        title={contract.tenantName}
        subtitle={formatContractLabel(formatter, contract)}
      />
    </RowGroup>
  );
}
