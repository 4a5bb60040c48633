import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, ListRow, PagedList, SearchField, StatusChip } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { TargetResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { useMaintenanceAccess } from './useMaintenanceAccess';

interface TargetSheetProps {
  selectedId?: string;
  onSelect: (target: TargetResponse) => void;
  onClose: () => void;
}

/** The unit list, in which each building is a tagged row above its units. */
export function TargetSheet({ selectedId, onSelect, onClose }: TargetSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isCustomer } = useMaintenanceAccess();
  const [search, setSearch] = useState('');
  const query = usePagedQuery('listTargets', { search: search || undefined });

  function renderTarget(target: TargetResponse) {
    const { buildingName, unitCode, unitType } = target;
    const unitName =
      unitType &&
      unitCode &&
      `${t(`properties.unitTypes.${unitType}`)} ${formatter.formatIdentifier(unitCode)}`;
    return (
      <ListRow
        icon={unitType ? 'key-outline' : 'business-outline'}
        tone={unitType ? 'neutral' : 'info'}
        title={unitName ?? buildingName}
        subtitle={unitName ? buildingName : t('requests.target.wholeBuilding')}
        trailing={!unitType && <StatusChip label={t('requests.target.building')} tone="info" />}
        isSelected={target.id === selectedId}
        onPress={() => onSelect(target)}
      />
    );
  }

  return (
    <BottomSheet title={t('requests.fields.target')} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField placeholder={t('requests.target.searchPlaceholder')} onSearch={setSearch} />
      </View>
      <PagedList
        variant="plain"
        query={query}
        renderItem={renderTarget}
        isFiltered={search !== ''}
        emptyState={{
          icon: 'business-outline',
          title: t(isCustomer ? 'customer.empty.title' : 'requests.target.emptyTitle'),
          message: t(isCustomer ? 'customer.empty.message' : 'requests.target.emptyMessage'),
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
