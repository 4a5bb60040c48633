import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, type Option, RecordPickerSheet } from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { RecordOption } from '@/lib/validation';

import { DateFilterSheet, type DateRange } from './DateFilterSheet';
import { EntityFilterSheet } from './EntityFilterSheet';

export interface AuditFilter {
  entity?: Option<string>;
  user?: RecordOption;
  dates?: DateRange;
}

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps) {
  const { entity, user, dates } = filter;
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<keyof AuditFilter>();
  const closeSheet = () => setOpenSheet(undefined);

  function applyFilter(changes: AuditFilter) {
    closeSheet();
    onChange({ ...filter, ...changes });
  }

  function formatDates({ dateFrom, dateTo }: DateRange): string {
    if (dateFrom && dateTo) return t('common.dateRange', { start: dateFrom, end: dateTo });
    return t(dateFrom ? 'audit.filters.since' : 'audit.filters.until', {
      date: dateFrom ?? dateTo,
    });
  }

  return (
    <View style={styles.chips}>
      <Chip
        icon="albums-outline"
        label={entity?.label ?? t('audit.filters.entity')}
        isSelected={Boolean(entity)}
        onPress={() => setOpenSheet('entity')}
      />
      <Chip
        icon="person-outline"
        label={user?.label ?? t('audit.filters.user')}
        isSelected={Boolean(user)}
        onPress={() => setOpenSheet('user')}
      />
      <Chip
        icon="calendar-outline"
        label={dates ? formatDates(dates) : t('audit.filters.date')}
        isSelected={Boolean(dates)}
        onPress={() => setOpenSheet('dates')}
      />
      {(entity ?? user ?? dates) && (
        <Chip icon="close" label={t('audit.filters.clear')} onPress={() => onChange({})} />
      )}
      {openSheet === 'entity' && (
        <EntityFilterSheet
          selectedEntity={entity?.value}
          onSelect={(option) => applyFilter({ entity: option })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'user' && (
        <RecordPickerSheet
          title={t('audit.filters.user')}
          source={{
            endpointName: 'listAuditAuthors',
            icon: 'person-outline',
            toOption: ({ id, displayName }) => ({ id, label: displayName }),
          }}
          selectedIds={user && [user.id]}
          onSelect={(option) => applyFilter({ user: option.id === user?.id ? undefined : option })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dates' && (
        <DateFilterSheet
          dates={dates}
          onApply={(range) => applyFilter({ dates: range })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
