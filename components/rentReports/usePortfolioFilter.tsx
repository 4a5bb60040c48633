import { useState } from 'react';

import { AsOfChips } from '@/components/reports/AsOfChips';
import { BuildingFilter } from '@/components/reports/BuildingFilter';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import type { RecordOption } from '@/lib/validation';

/** Returns the building and date controls of a report on all leases, and its query parameters. */
export function usePortfolioFilter() {
  const { today } = useActiveCompany();
  const [dateTo, setDateTo] = useState(today);
  const [building, setBuilding] = useState<RecordOption | null>(null);

  const filters = (
    <>
      <AsOfChips date={dateTo} onChange={(date) => setDateTo(date < today ? date : today)} />
      <BuildingFilter building={building} onChange={setBuilding} />
    </>
  );

  return { filters, params: { dateTo, buildingId: building?.id } };
}
