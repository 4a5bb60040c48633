import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountText, ListRow, RowGroup } from '@/components/ui';
import type { Dashboard } from '@/store/api';

import { CollectionChart } from './CollectionChart';

export function RentCard({ dashboard }: { dashboard: Dashboard }) {
  const { monthlyCollections, overdueAmount, overdueLeaseCount } = dashboard;
  const { t } = useTranslation();
  if (!monthlyCollections || overdueAmount === null) return null;

  const hasArrears = Big(overdueAmount).gt(0);

  return (
    <RowGroup>
      <CollectionChart months={monthlyCollections} />
      <ListRow
        icon="cash-outline"
        tone={hasArrears ? 'danger' : 'success'}
        title={t('home.rent.overdue')}
        subtitle={
          hasArrears
            ? t('home.rent.leaseCount', { count: overdueLeaseCount ?? 0 })
            : t('home.rent.noArrears')
        }
        trailing={<AmountText amount={overdueAmount} color={hasArrears ? 'danger' : 'text'} />}
        onPress={hasArrears ? () => router.push('/action-items?kind=arrears') : undefined}
      />
    </RowGroup>
  );
}
