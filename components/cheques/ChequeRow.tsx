import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountText, Checkbox, ListRow, StatusChip } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import type { ChequeSummary } from '@/store/api';

import { isOverdue, isStale } from './chequeRules';
import { ChequeStatusChip } from './ChequeStatusChip';

interface ChequeRowProps {
  cheque: ChequeSummary;
  /** Makes the row toggle a checkbox in place of opening the cheque. */
  selection?: { isSelected: boolean; onToggle: () => void };
}

export function ChequeRow({ cheque, selection }: ChequeRowProps) {
  const { id, number, dueDate, status } = cheque;
  const { t } = useTranslation();
  const { formatDate, formatDayMonth, formatIdentifier, joinDetails } = useFormatter();
  const { today } = useActiveCompany();
  const isThisYear = dueDate.slice(0, 4) === today.slice(0, 4);
  const chequeName = t('cheques.name', { number });

  function renderChip() {
    if (!selection) {
      return <ChequeStatusChip {...cheque} isOverdue={isOverdue(cheque, today)} />;
    }
    const hasWarning = status === 'pending' && isStale(dueDate, today);
    return hasWarning && <StatusChip tone="warning" label={t('cheques.stale')} />;
  }

  return (
    <ListRow
      title={cheque.partyName ?? chequeName}
      subtitle={joinDetails(
        cheque.partyName && formatIdentifier(number),
        cheque.bank,
        isThisYear ? formatDayMonth(dueDate) : formatDate(dueDate),
        cheque.purpose === 'guarantee' && t('cheques.purposes.guarantee'),
      )}
      trailing={
        <>
          <AmountText amount={cheque.amount} hideCurrency />
          {renderChip()}
        </>
      }
      accessory={
        selection && (
          <Checkbox
            label={chequeName}
            isChecked={selection.isSelected}
            onChange={selection.onToggle}
          />
        )
      }
      onPress={selection?.onToggle ?? (() => router.push(`/cheques/${id}`))}
    />
  );
}
