import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips, SearchField } from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { UnitCounts } from '@/store/api';

import { getStatusCount, UNIT_STATUSES, type UnitStatus } from './unitStatus';

interface UnitFiltersProps {
  counts?: UnitCounts;
  status?: UnitStatus;
  onStatusChange: (status?: UnitStatus) => void;
  onSearch: (search: string) => void;
}

export function UnitFilters({ counts, status, onStatusChange, onSearch }: UnitFiltersProps) {
  const { t } = useTranslation();

  function getLabel(value?: UnitStatus): string {
    const label = value ? t(`properties.statuses.${value}`) : t('common.all');
    if (!counts) return label;
    const total = value ? getStatusCount(counts, value) : counts.unitCount;
    return t('properties.filterLabel', { label, total });
  }

  return (
    <View style={styles.filters}>
      <SearchField placeholder={t('properties.searchPlaceholder')} onSearch={onSearch} />
      <FilterChips
        options={[undefined, ...UNIT_STATUSES].map((value) => ({ value, label: getLabel(value) }))}
        value={status}
        onChange={onStatusChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
