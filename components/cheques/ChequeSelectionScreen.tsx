import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AmountText,
  Button,
  type EmptyStateProps,
  PagedList,
  Row,
  ScreenFooter,
  StackScreen,
  Text,
} from '@/components/ui';
import { type PagedArgs, usePagedQuery } from '@/store/api/paging';

import { ChequeRow } from './ChequeRow';
import { MAX_BATCH_CHEQUE_COUNT } from './chequeRules';

export interface ChequeBatch {
  chequeIds: string[];
  amount: string;
  onClose: () => void;
}

interface ChequeSelectionScreenProps {
  title: string;
  args: PagedArgs<'listCheques'>;
  emptyState: EmptyStateProps;
  submitLabel: string;
  /** Returns the sheet that confirms and sends the batch. */
  renderSheet: (batch: ChequeBatch) => ReactNode;
}

/** Lists cheques with checkboxes, above the count and the total of the selected ones. */
export function ChequeSelectionScreen({
  title,
  args,
  emptyState,
  submitLabel,
  renderSheet,
}: ChequeSelectionScreenProps) {
  const { t } = useTranslation();
  const query = usePagedQuery('listCheques', { ...args, limit: MAX_BATCH_CHEQUE_COUNT });
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cheques = query.currentData ?? [];
  // A cheque that another user has moved on leaves the list, and with it the selection.
  const selectedCheques = cheques.filter(({ id }) => selectedIds.has(id));
  const count = selectedCheques.length;
  const amount = selectedCheques.reduce((sum, cheque) => sum.plus(cheque.amount), Big(0)).toFixed();
  const isAllSelected = count >= Math.min(cheques.length, MAX_BATCH_CHEQUE_COUNT);
  const isOverLimit = count > MAX_BATCH_CHEQUE_COUNT;

  function toggleCheque(id: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  function toggleAll() {
    const nextCheques = isAllSelected ? [] : cheques.slice(0, MAX_BATCH_CHEQUE_COUNT);
    setSelectedIds(new Set(nextCheques.map(({ id }) => id)));
  }

  const footer = (
    <ScreenFooter
      actions={[
        {
          label: submitLabel,
          isDisabled: count === 0 || isOverLimit,
          onPress: () => setIsSheetOpen(true),
        },
      ]}
    >
      <Row>
        <Text variant="label" color={isOverLimit ? 'danger' : 'muted'} style={styles.label}>
          {isOverLimit
            ? t('cheques.selection.limit', { maxCount: MAX_BATCH_CHEQUE_COUNT })
            : t('cheques.selection.count', { count })}
        </Text>
        <AmountText amount={amount} variant="heading" />
      </Row>
    </ScreenFooter>
  );

  return (
    <StackScreen title={title} footer={cheques.length > 0 ? footer : undefined}>
      <PagedList
        query={query}
        filters={
          cheques.length > 0 && (
            <Row>
              <Text variant="captionStrong" color="muted" style={styles.label}>
                {t('cheques.selection.prompt')}
              </Text>
              <Button
                variant="text"
                label={t(isAllSelected ? 'cheques.selection.none' : 'cheques.selection.all')}
                isAvailableOffline
                onPress={toggleAll}
              />
            </Row>
          )
        }
        renderItem={(cheque) => (
          <ChequeRow
            cheque={cheque}
            selection={{
              isSelected: selectedIds.has(cheque.id),
              onToggle: () => toggleCheque(cheque.id),
            }}
          />
        )}
        emptyState={emptyState}
      />
      {isSheetOpen &&
        renderSheet({
          chequeIds: selectedCheques.map(({ id }) => id),
          amount,
          onClose: () => setIsSheetOpen(false),
        })}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
