import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UnitRow } from '@/components/properties/UnitRow';
import { InlineList, RowGroup, SectionHeader } from '@/components/ui';
import { usePagedQuery } from '@/store/api/paging';

const PAGE_SIZE = 5;

export function RenewingUnits() {
  const { t } = useTranslation();
  const query = usePagedQuery('listUnits', { status: 'renewing', limit: PAGE_SIZE });

  return (
    <>
      <SectionHeader
        title={t('home.renewals.title')}
        action={
          !!query.currentData?.length && {
            label: t('common.actions.seeAll'),
            isAvailableOffline: true,
            onPress: () => router.navigate('/properties?status=renewing'),
          }
        }
      />
      <InlineList
        query={query}
        emptyState={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: t('home.renewals.emptyTitle'),
          message: t('home.renewals.emptyMessage'),
        }}
      >
        {(units) => (
          <RowGroup>
            {units.map((unit) => (
              <UnitRow key={unit.id} unit={unit} />
            ))}
          </RowGroup>
        )}
      </InlineList>
    </>
  );
}
