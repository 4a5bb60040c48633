import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeaseChargeRow } from '@/components/rent/LeaseChargeRow';
import { LeaseReceiptRow } from '@/components/rent/LeaseReceiptRow';
import { formatLocation } from '@/components/requests/requestLabels';
import {
  Button,
  InlineList,
  RetryBanner,
  Row,
  RowGroup,
  ScrollContent,
  SectionHeader,
  FilterChips,
  type QueryResult,
} from '@/components/ui';
import { VisitRows } from '@/components/visits/VisitRows';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import type { CustomerLease } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { BalanceCard } from './BalanceCard';
import { LeaseCard } from './LeaseCard';

const VISIT_COUNT = 3;
const RECEIPT_PAGE_SIZE = 6;
const CHARGE_PAGE_SIZE = 12;

interface LeaseOverviewProps {
  lease: CustomerLease;
  /** All of the customer's leases. Chips switch between them when there are several. */
  leaseQuery: QueryResult<CustomerLease[]>;
  onSelectLease: (leaseId: string) => void;
}

export function LeaseOverview({ lease, leaseQuery, onSelectLease }: LeaseOverviewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useActiveCompany();
  const leases = leaseQuery.currentData ?? [];
  const receiptQuery = usePagedQuery('listReceipts', {
    contractId: lease.id,
    limit: RECEIPT_PAGE_SIZE,
  });
  const chargeQuery = usePagedQuery('listCharges', {
    contractId: lease.id,
    limit: CHARGE_PAGE_SIZE,
  });
  const visitQuery = usePagedQuery('listVisits', {
    dateFrom: today,
    isBooked: true,
    limit: VISIT_COUNT,
  });

  function refetchAll() {
    return Promise.all(
      [leaseQuery, receiptQuery, chargeQuery, visitQuery].map((query) => query.refetch()),
    );
  }

  return (
    <ScrollContent onRefresh={refetchAll}>
      {!leaseQuery.isFetching && <RetryBanner error={leaseQuery.error} onRetry={refetchAll} />}
      {leases.length > 1 && (
        <FilterChips
          options={leases.map((item) => ({
            value: item.id,
            label: formatLocation(formatter, item),
          }))}
          value={lease.id}
          onChange={onSelectLease}
        />
      )}
      <LeaseCard lease={lease} />
      <Row>
        <Button
          label={t('requests.new')}
          icon="construct-outline"
          onPress={() => router.push(`/requests/new?targetId=${lease.unitId}`)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t('visits.new')}
          icon="calendar-outline"
          onPress={() => router.push(`/visits/new?targetId=${lease.unitId}`)}
          style={styles.action}
        />
      </Row>
      <BalanceCard lease={lease} />
      {!!visitQuery.currentData?.length && (
        <>
          <SectionHeader title={t('customer.nextVisits')} />
          <VisitRows visits={visitQuery.currentData} />
        </>
      )}
      <SectionHeader title={t('customer.receipts')} />
      <InlineList
        query={receiptQuery}
        emptyState={{ icon: 'receipt-outline', title: t('customer.noReceipts') }}
      >
        {(receipts) => (
          <RowGroup>
            {receipts.map((receipt) => (
              <LeaseReceiptRow key={receipt.id} receipt={receipt} />
            ))}
          </RowGroup>
        )}
      </InlineList>
      <SectionHeader title={t('customer.charges')} />
      <InlineList
        query={chargeQuery}
        emptyState={{ icon: 'cash-outline', title: t('customer.noCharges') }}
      >
        {(charges) => (
          <RowGroup>
            {charges.map((charge) => (
              <LeaseChargeRow key={charge.id} charge={{ ...charge, cheques: [] }} />
            ))}
          </RowGroup>
        )}
      </InlineList>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
