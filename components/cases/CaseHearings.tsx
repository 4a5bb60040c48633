import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionSheet,
  InlineList,
  ListRow,
  type OptionalAction,
  RowGroup,
  StatusChip,
  Text,
  useDeleteAction,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import { splitTimestamp } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import { type HearingResponse, useDeleteHearingMutation } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { HearingSheet } from './HearingSheet';

export function CaseHearings({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const query = usePagedQuery('listHearings', { caseId });

  return (
    <InlineList
      query={query}
      emptyState={{
        icon: 'calendar-outline',
        tone: 'accent',
        title: t('cases.hearings.emptyTitle'),
        message: t('cases.hearings.emptyMessage'),
      }}
    >
      {(hearings) => (
        <RowGroup>
          {hearings.map((hearing) => (
            <HearingRow key={hearing.id} hearing={hearing} />
          ))}
        </RowGroup>
      )}
    </InlineList>
  );
}

function HearingRow({ hearing }: { hearing: HearingResponse }) {
  const { t } = useTranslation();
  const { formatName, formatTimestamp } = useFormatter();
  const { company, today } = useActiveCompany();
  const { canEdit, canDelete } = usePermission('cases');
  const [deleteHearing] = useDeleteHearingMutation();
  const [sheet, setSheet] = useState<'menu' | 'form'>();
  const time = formatTimestamp(hearing.dateTime);
  const isUpcoming = splitTimestamp(hearing.dateTime, company.utcOffsetMinutes).date >= today;
  const closeSheet = () => setSheet(undefined);

  const deleteAction = useDeleteAction({
    label: t('cases.hearings.delete.action'),
    title: t('cases.hearings.delete.title', { time }),
    message: t('cases.hearings.delete.message'),
    successMessage: t('cases.hearings.delete.success'),
    request: () => deleteHearing({ id: hearing.id }).unwrap(),
  });
  const actions: OptionalAction[] = [
    canEdit && {
      label: t('cases.hearings.edit'),
      icon: 'create-outline',
      onPress: () => setSheet('form'),
    },
    canDelete && deleteAction,
  ];

  return (
    <>
      <ListRow
        icon="calendar-outline"
        tone={isUpcoming ? 'accent' : 'neutral'}
        title={time}
        subtitle={hearing.court}
        trailing={
          isUpcoming ? <StatusChip label={t('cases.hearings.upcoming')} tone="accent" /> : undefined
        }
        onPress={canEdit || canDelete ? () => setSheet('menu') : undefined}
      />
      {!!hearing.notes && (
        <Text selectable style={styles.notes}>
          {formatName(hearing.notes)}
        </Text>
      )}
      {sheet === 'menu' && <ActionSheet title={time} actions={actions} onClose={closeSheet} />}
      {sheet === 'form' && (
        <HearingSheet caseId={hearing.caseId} hearing={hearing} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingStart: 68, paddingEnd: spacing.lg, paddingBottom: spacing.md },
});
