import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BUILDING_SOURCE } from '@/components/properties/buildingSource';
import { PickerBox, RecordPickerSheet } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import type { RecordOption } from '@/lib/validation';

interface BuildingFilterProps {
  building: RecordOption | null;
  onChange: (building: RecordOption | null) => void;
}

export function BuildingFilter({ building, onChange }: BuildingFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('accounting.entry.fields.building');

  if (!usePermission('properties').canView) return null;
  return (
    <>
      <PickerBox
        label={label}
        text={building?.label}
        placeholder={t('reports.incomeStatement.allBuildings')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <RecordPickerSheet
          title={label}
          source={BUILDING_SOURCE}
          selectedIds={building ? [building.id] : []}
          onClose={() => setIsOpen(false)}
          onSelect={(option) => {
            setIsOpen(false);
            onChange(option);
          }}
        />
      )}
    </>
  );
}
