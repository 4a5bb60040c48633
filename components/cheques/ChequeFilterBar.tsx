import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, FilterChips, IconButton, Row, SearchField } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { addCalendarDays, getEndDate, getMonthStart } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';

import { ChequeFilterSheet, describeStatusFilter } from './ChequeFilterSheet';
import type { ChequeFilter } from './useChequeFilter';

const PERIODS = ['all', 'week', 'month'] as const;
type Period = (typeof PERIODS)[number];

function getPeriodRanges(today: string): Record<Period, Pick<ChequeFilter, 'dueFrom' | 'dueTo'>> {
  const monthStart = getMonthStart(today);
  return {
    all: { dueFrom: undefined, dueTo: undefined },
    week: { dueFrom: today, dueTo: addCalendarDays(today, 7) },
    month: { dueFrom: monthStart, dueTo: getEndDate(monthStart, 1) },
  };
}

interface ChequeFilterBarProps {
  filter: ChequeFilter;
  onChange: (changes: Partial<ChequeFilter>) => void;
  onSearch: (search: string) => void;
}

export function ChequeFilterBar({ filter, onChange, onSearch }: ChequeFilterBarProps) {
  const { status, bank, dueFrom, dueTo, contractId, partyId } = filter;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ranges = getPeriodRanges(useActiveCompany().today);
  const period = PERIODS.find((p) => ranges[p].dueFrom === dueFrom && ranges[p].dueTo === dueTo);

  // Each chip names a filter that the period chips do not show, and a press resets it.
  const activeFilters: [label: string | false | undefined, reset: Partial<ChequeFilter>][] = [
    [status !== 'open' && describeStatusFilter(t, filter), { status: 'open' }],
    [bank, { bank: undefined }],
    [
      !period && dueFrom && `${t('cheques.filters.from')} ${formatDate(dueFrom)}`,
      { dueFrom: undefined },
    ],
    [!period && dueTo && `${t('cheques.filters.to')} ${formatDate(dueTo)}`, { dueTo: undefined }],
    [contractId && t('cheques.filters.oneContract'), { contractId: undefined }],
    [partyId && t('cheques.filters.oneParty'), { partyId: undefined }],
  ];

  return (
    <>
      <Row style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField placeholder={t('cheques.searchPlaceholder')} onSearch={onSearch} />
        </View>
        <IconButton
          icon="options-outline"
          label={t('cheques.filters.title')}
          isRaised
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <FilterChips<Period | undefined>
        value={period}
        onChange={(value) => (value ? onChange(ranges[value]) : setIsSheetOpen(true))}
        options={[
          ...PERIODS.map((value) => ({ value, label: t(`cheques.filters.periods.${value}`) })),
          { value: undefined, label: t('cheques.filters.periods.custom') },
        ]}
      />
      {activeFilters.some(([label]) => label) && (
        <View style={styles.activeFilters}>
          {activeFilters.map(
            ([label, reset]) =>
              !!label && (
                <Chip key={label} icon="close" label={label} onPress={() => onChange(reset)} />
              ),
          )}
        </View>
      )}
      {isSheetOpen && (
        <ChequeFilterSheet
          filter={filter}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { gap: spacing.sm },
  search: { flex: 1 },
  activeFilters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
