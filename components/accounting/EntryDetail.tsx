import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { useHistoryAction } from '@/components/audit/useHistoryAction';
import {
  type Action,
  AmountText,
  Card,
  goBack,
  GroupedCell,
  type QueryResult,
  Row,
  ScrollList,
  StackScreen,
  Text,
  useAction,
  useDeleteAction,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import {
  type JournalEntryResponse,
  useDeleteJournalEntryMutation,
  useGetLedgerSettingsQuery,
  usePostJournalEntryMutation,
} from '@/store/api';

import { EntryLineRow } from './EntryLineRow';
import { EntryLineTotals } from './EntryLineTotals';
import { EntryLinks } from './EntryLinks';
import { EntryStatusChip } from './EntryStatusChip';
import { formatEntryNumber } from './labels';
import { ReverseEntrySheet } from './ReverseEntrySheet';

interface EntryDetailProps {
  entry: JournalEntryResponse;
  query: QueryResult<JournalEntryResponse>;
}

export function EntryDetail({ entry, query }: EntryDetailProps) {
  const { id, number, version, posted } = entry;
  const { t } = useTranslation();
  const { formatDate, formatIdentifier, formatName, joinDetails } = useFormatter();
  const { canCreate, canEdit, canDelete } = usePermission('accounting');
  const historyAction = useHistoryAction('journal_entry', id);
  const { runAction, isRunning } = useAction();
  const [postEntry] = usePostJournalEntryMutation();
  const [deleteEntry] = useDeleteJournalEntryMutation();
  const { currentData: settings } = useGetLedgerSettingsQuery();
  const [isReversing, setIsReversing] = useState(false);
  const isManual = entry.sourceType === null;

  const postAction: Action = {
    label: t('accounting.entry.post'),
    isLoading: isRunning,
    onPress: () =>
      runAction({
        confirmation: {
          title: t('accounting.entry.postTitle'),
          message: t('accounting.entry.postMessage'),
          confirmLabel: t('accounting.entry.post'),
        },
        request: () => postEntry({ id, body: { version } }).unwrap(),
        successMessage: t('accounting.entry.posted'),
      }),
  };
  const editAction: Action = {
    label: t('accounting.entry.edit'),
    onPress: () => router.push(`/journal-entries/${id}/edit`),
  };
  const copyAction: Action = {
    label: t('accounting.entry.duplicate'),
    icon: 'copy-outline',
    onPress: () => router.push(`/journal-entries/new?templateId=${id}`),
  };
  const reverseAction: Action = {
    label: t('accounting.entry.reverse'),
    icon: 'swap-horizontal-outline',
    isDestructive: true,
    onPress: () => setIsReversing(true),
  };
  const deleteAction = useDeleteAction({
    label: t('accounting.entry.delete.action'),
    title: t('accounting.entry.delete.title'),
    message: t('accounting.entry.delete.message'),
    successMessage: t('accounting.entry.delete.success'),
    request: () => deleteEntry({ id }).unwrap(),
    onSuccess: goBack,
  });

  return (
    <StackScreen
      title={
        number === null
          ? t('accounting.entry.detailTitle')
          : formatIdentifier(formatEntryNumber(number))
      }
      footerActions={canEdit && !posted ? [postAction, editAction] : []}
      menuActions={[
        canCreate && isManual && copyAction,
        historyAction,
        canEdit && posted && isManual && !entry.reversalEntryId && reverseAction,
        canDelete && !posted && deleteAction,
      ]}
    >
      <ScrollList
        query={query}
        header={
          <Card>
            <Row>
              <Text variant="caption" color="muted" style={styles.date}>
                {joinDetails(formatDate(entry.date), !isManual && t('accounting.entry.automatic'))}
              </Text>
              <EntryStatusChip entry={entry} />
            </Row>
            <AmountText amount={entry.amount} variant="title" />
            {entry.memo !== '' && <Text selectable>{formatName(entry.memo)}</Text>}
          </Card>
        }
        items={entry.lines}
        renderItem={(line, index) => (
          <GroupedCell isFirst={index === 0} isLast={false}>
            <EntryLineRow line={line} />
          </GroupedCell>
        )}
        footer={
          <>
            <EntryLineTotals lines={entry.lines} />
            <EntryLinks entry={entry} />
            <AttachmentSection parentType="journal_entry" parentId={id} />
          </>
        }
      />
      {isReversing && (
        <ReverseEntrySheet
          entry={entry}
          ledgerStartDate={settings?.ledgerStartDate}
          onClose={() => setIsReversing(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
});
