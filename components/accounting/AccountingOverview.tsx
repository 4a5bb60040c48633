import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  getVisibleData,
  Notice,
  QueryContent,
  ScrollContent,
  SegmentedTabs,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { spacing } from '@/lib/theme';
import { useGetLedgerSettingsQuery, useListAccountsQuery } from '@/store/api';

import { AccountList } from './AccountList';
import { AccountSheet } from './AccountSheet';
import { InitializeLedgerSheet } from './InitializeLedgerSheet';
import { JournalList } from './JournalList';

const TABS = ['journal', 'accounts'] as const;

/** The journal and the chart of accounts, or the offer to set up books while there are none. */
export function AccountingOverview() {
  const { t } = useTranslation();
  const { canCreate } = usePermission('accounting');
  const [tab, setTab] = useState<(typeof TABS)[number]>('journal');
  const [openSheet, setOpenSheet] = useState<'initialize' | 'account' | null>(null);
  const firstAccountQuery = useListAccountsQuery({ limit: 1 });
  const { currentData: settings } = useGetLedgerSettingsQuery();
  const hasAccounts = Boolean(getVisibleData(firstAccountQuery)?.items.length);

  const initializeAction = canCreate && {
    label: t('accounting.setup.action'),
    onPress: () => setOpenSheet('initialize'),
  };
  const createAccountAction = canCreate && {
    label: t('accounting.account.new'),
    onPress: () => setOpenSheet('account'),
  };

  function showAccounts() {
    setOpenSheet(null);
    setTab('accounts');
  }

  return (
    <>
      {hasAccounts && (
        <View style={styles.tabs}>
          <SegmentedTabs
            value={tab}
            onChange={setTab}
            options={TABS.map((value) => ({ value, label: t(`accounting.tabs.${value}`) }))}
          />
        </View>
      )}
      {hasAccounts && tab === 'journal' && <JournalList />}
      {hasAccounts && tab === 'accounts' && (
        <AccountList
          createAction={createAccountAction}
          header={
            settings?.ledgerStartDate === null && (
              <Notice message={t('accounting.setup.notice')} action={initializeAction} />
            )
          }
        />
      )}
      {!hasAccounts && (
        <ScrollContent onRefresh={firstAccountQuery.refetch}>
          <QueryContent query={firstAccountQuery}>
            {() => (
              <EmptyState
                icon="book-outline"
                title={t('accounting.setup.emptyTitle')}
                message={t('accounting.setup.emptyMessage')}
                action={initializeAction}
                secondaryAction={createAccountAction}
              />
            )}
          </QueryContent>
        </ScrollContent>
      )}
      {openSheet === 'initialize' && <InitializeLedgerSheet onClose={showAccounts} />}
      {openSheet === 'account' && (
        <AccountSheet onSaved={showAccounts} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
