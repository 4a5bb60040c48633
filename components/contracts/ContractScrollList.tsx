import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getVisibleData,
  InlineList,
  type QueryResult,
  ScrollList,
  SectionHeader,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { spacing } from '@/lib/theme';
import { usePagedQuery } from '@/store/api/paging';

import { ContractCard } from './ContractCard';

const PAGE_SIZE = 10;

interface ContractScrollListProps {
  filter: { partyId: string } | { unitId: string };
  /** The query of the party or unit. */
  query: QueryResult<unknown>;
  /** The cards above the contracts. */
  children: ReactNode;
  footer: ReactNode;
}

/** The body of a party's or unit's detail, with its contracts if the user may view them. */
export function ContractScrollList({ filter, query, children, footer }: ContractScrollListProps) {
  const { t } = useTranslation();
  const { canView, canCreate } = usePermission('contracts');
  const contractsQuery = usePagedQuery(
    'listContracts',
    canView ? { ...filter, limit: PAGE_SIZE } : skipToken,
  );

  return (
    <ScrollList
      query={query}
      header={
        <>
          {children}
          {canView && (
            <SectionHeader
              title={t('contracts.title')}
              action={
                canCreate && {
                  label: t('contracts.new'),
                  icon: 'add',
                  onPress: () => router.push({ pathname: '/contracts/new', params: filter }),
                }
              }
            />
          )}
        </>
      }
      items={getVisibleData(contractsQuery) ?? []}
      renderItem={(contract) => (
        <View style={styles.item}>
          <ContractCard contract={contract} />
        </View>
      )}
      footer={
        <>
          {canView && (
            <InlineList
              query={contractsQuery}
              emptyState={{ icon: 'document-text-outline', title: t('contracts.empty.title') }}
            />
          )}
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
