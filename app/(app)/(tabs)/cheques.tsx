import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChequeList } from '@/components/cheques/ChequeList';
import { CHEQUE_DIRECTIONS } from '@/components/cheques/chequeRules';
import { toFilterArgs, useChequeFilter } from '@/components/cheques/useChequeFilter';
import { ListMenu } from '@/components/imports/ListMenu';
import { TabScreen } from '@/components/shell/TabScreen';
import { type OptionalAction, SegmentedTabs } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { spacing } from '@/lib/theme';

/** Takes `direction`, `state` or `status`, `bank`, `dueFrom`, `dueTo`, `contractId` and `partyId`. */
export default function ChequeListScreen() {
  const { t } = useTranslation();
  const { canView, canEdit } = usePermission('cheques');
  const { filter, updateFilter } = useChequeFilter();
  const [search, setSearch] = useState('');
  const { direction } = filter;

  const menuActions: OptionalAction[] = [
    canEdit && {
      label: t('cheques.batchDeposit.title'),
      icon: 'enter-outline',
      onPress: () => router.push('/cheques/deposit'),
    },
    canEdit && {
      label: t(`cheques.batchClearing.title.${direction}`),
      icon: 'checkmark-done-outline',
      onPress: () => router.push({ pathname: '/cheques/clear', params: { direction } }),
    },
    {
      label: t('cheques.batches.title'),
      icon: 'receipt-outline',
      isAvailableOffline: true,
      onPress: () => router.push('/deposit-batches'),
    },
    {
      label: t('rentReports.chequesOnHand.title'),
      icon: 'bar-chart-outline',
      isAvailableOffline: true,
      onPress: () => router.push('/reports/cheques-on-hand'),
    },
    {
      label: t('cheques.bankAccounts.title'),
      icon: 'card-outline',
      isAvailableOffline: true,
      onPress: () => router.push('/bank-accounts'),
    },
  ];

  return (
    <TabScreen
      title={t('cheques.title')}
      hasAccess={canView}
      headerActions={
        <ListMenu
          title={t('cheques.title')}
          kind="cheques"
          filter={{ ...toFilterArgs(filter), search: search || undefined }}
          actions={menuActions}
        />
      }
    >
      <View style={styles.tabs}>
        <SegmentedTabs
          value={direction}
          onChange={(value) => updateFilter({ direction: value })}
          options={CHEQUE_DIRECTIONS.map((value) => ({ value, label: t(`cheques.tabs.${value}`) }))}
        />
      </View>
      <ChequeList
        filter={filter}
        onFilterChange={updateFilter}
        search={search}
        onSearch={setSearch}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
