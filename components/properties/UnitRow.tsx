import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeEndDate } from '@/components/contracts/contractTerm';
import { ListRow } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import type { UnitResponse } from '@/store/api';

import { toUnitOption } from './unitOption';
import { UNIT_STATUS_TONES } from './unitStatus';
import { UnitStatusChip } from './UnitStatusChip';

export function UnitRow({ unit }: { unit: UnitResponse }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useActiveCompany();

  return (
    <ListRow
      icon="key-outline"
      tone={UNIT_STATUS_TONES[unit.status]}
      title={toUnitOption(formatter, unit).label}
      subtitle={formatter.joinDetails(
        unit.tenantName ?? t(`properties.unitTypes.${unit.type}`),
        unit.contractEndDate && describeEndDate(t, unit.contractEndDate, today),
      )}
      trailing={<UnitStatusChip status={unit.status} />}
      onPress={() => router.push(`/units/${unit.id}`)}
    />
  );
}
