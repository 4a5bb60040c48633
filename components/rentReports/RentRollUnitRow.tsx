import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountText, ListRow, StatusChip, Text } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { RentRollRow } from '@/store/api';

/** A leased unit opens its tenant's statement, and a vacant one opens the unit. */
export function RentRollUnitRow({ unit }: { unit: RentRollRow }) {
  const { contractId, tenantName, endDate, monthlyRent, balance } = unit;
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();
  const canViewUnit = usePermission('properties').canView;
  const unitName = `${t(`properties.unitTypes.${unit.unitType}`)} ${formatIdentifier(unit.unitCode)}`;

  if (!contractId || !tenantName || !monthlyRent) {
    return (
      <ListRow
        title={unitName}
        titleColor="muted"
        trailing={<StatusChip tone="neutral" label={t('rentReports.rentRoll.vacant')} />}
        onPress={canViewUnit ? () => router.push(`/units/${unit.id}`) : undefined}
      />
    );
  }
  return (
    <ListRow
      title={tenantName}
      subtitle={joinDetails(unitName, t('rentReports.rentRoll.until', { endDate }))}
      trailing={
        <>
          <AmountText amount={monthlyRent} hideCurrency />
          {!!balance && Big(balance).gt(0) && (
            <Text variant="caption" color="danger">
              {t('rentReports.rentRoll.owes')}{' '}
              <AmountText amount={balance} variant="caption" color="danger" hideCurrency />
            </Text>
          )}
        </>
      }
      onPress={() => router.push(`/reports/tenant-statement?contractId=${contractId}`)}
    />
  );
}
