import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AsOfChips } from '@/components/reports/AsOfChips';
import { PickerBox, RecordPickerSheet } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import type { RecordOption } from '@/lib/validation';

/** Returns the building and date controls of a report on all leases, and its query parameters. */
export function usePortfolioFilter() {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const canViewBuildings = usePermission('properties').canView;
  const [dateTo, setDateTo] = useState(today);
  const [building, setBuilding] = useState<RecordOption>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const filters = (
    <>
      {canViewBuildings && (
        <PickerBox
          label={t('rentReports.building')}
          text={building?.label}
          placeholder={t('rentReports.allBuildings')}
          onPress={() => setIsPickerOpen(true)}
          onClear={() => setBuilding(undefined)}
        />
      )}
      <AsOfChips date={dateTo} onChange={(date) => setDateTo(date < today ? date : today)} />
      {isPickerOpen && (
        <RecordPickerSheet
          title={t('rentReports.building')}
          source={{
            endpointName: 'listBuildings',
            icon: 'business-outline',
            toOption: ({ id, name }) => ({ id, label: name }),
          }}
          selectedIds={building && [building.id]}
          onSelect={(option) => {
            setBuilding(option);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );

  return { filters, params: { dateTo, buildingId: building?.id } };
}
