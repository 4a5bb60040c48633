import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHistoryAction } from '@/components/audit/useHistoryAction';
import { formatContractLabel } from '@/components/contracts/contractLabel';
import {
  AmountText,
  Card,
  DetailScreen,
  KeyValueRow,
  ListRow,
  Notice,
  type QueryResult,
  Row,
  RowGroup,
  StatusChip,
  Text,
  useFileDownload,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { type ReceiptResponse, useVoidReceiptMutation } from '@/store/api';

import { EditReceiptSheet } from './EditReceiptSheet';
import { formatReceiptNumber } from './receiptNumber';
import { VoidSheet } from './VoidSheet';

interface ReceiptDetailProps {
  receipt: ReceiptResponse;
  query: QueryResult<ReceiptResponse>;
}

export function ReceiptDetail({ receipt, query }: ReceiptDetailProps) {
  const { id, amount, chequeId, reference, voidedAt } = receipt;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatIdentifier, formatTimestamp, joinDetails } = formatter;
  const { role } = useActiveCompany().membership;
  const canViewContract = usePermission('contracts').canView;
  const canViewCheque = usePermission('cheques').canView;
  const canEdit = usePermission('payments').canEdit && !voidedAt;
  const canVoid = canEdit && !(chequeId && role === 'member');
  const { downloadFile, isDownloading } = useFileDownload();
  const historyAction = useHistoryAction('receipt', id);
  const [voidReceipt] = useVoidReceiptMutation();
  const [sheet, setSheet] = useState<'edit' | 'void' | null>(null);

  return (
    <DetailScreen
      title={t('rent.receipts.numberedTitle', { number: formatReceiptNumber(receipt.number) })}
      query={query}
      footerActions={[
        {
          label: t('rent.receipts.share'),
          icon: 'share-outline',
          isLoading: isDownloading,
          onPress: () => downloadFile(`/receipts/${id}/voucher`),
        },
      ]}
      menuActions={[
        canEdit && {
          label: t('rent.receipts.edit'),
          icon: 'create-outline',
          onPress: () => setSheet('edit'),
        },
        historyAction,
        canVoid && {
          label: t('rent.receipts.void'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => setSheet('void'),
        },
      ]}
    >
      <Card>
        <Row>
          <AmountText
            amount={amount}
            variant="title"
            color={voidedAt ? 'muted' : undefined}
            style={styles.amount}
          />
          <StatusChip
            label={t(voidedAt ? 'rent.receipts.voidedStatus' : 'rent.receipts.receivedStatus')}
            tone={voidedAt ? 'danger' : 'success'}
          />
        </Row>
        <Text color="muted">
          {joinDetails(t(`rent.purposes.${receipt.purpose}`), formatDate(receipt.date))}
        </Text>
      </Card>
      {!!voidedAt && (
        <Notice
          tone="danger"
          message={joinDetails(
            t('rent.receipts.voidedAt', { time: formatTimestamp(voidedAt) }),
            receipt.voidReason,
          )}
        />
      )}
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={receipt.tenantName}
          subtitle={formatContractLabel(formatter, { ...receipt, number: receipt.contractNumber })}
          onPress={
            canViewContract ? () => router.push(`/contracts/${receipt.contractId}`) : undefined
          }
        />
        {!!chequeId && (
          <ListRow
            icon="wallet-outline"
            title={t('cheques.name', { number: reference })}
            onPress={canViewCheque ? () => router.push(`/cheques/${chequeId}`) : undefined}
          />
        )}
      </RowGroup>
      <RowGroup>
        <KeyValueRow
          label={t('rent.fields.paymentMethod')}
          value={t(`rent.paymentMethods.${receipt.paymentMethod}`)}
        />
        {!!reference && !chequeId && (
          <KeyValueRow label={t('rent.fields.reference')} value={formatIdentifier(reference)} />
        )}
        {!!receipt.notes && <KeyValueRow label={t('rent.fields.notes')} value={receipt.notes} />}
      </RowGroup>
      {sheet === 'edit' && <EditReceiptSheet receipt={receipt} onClose={() => setSheet(null)} />}
      {sheet === 'void' && (
        <VoidSheet
          title={t('rent.receipts.void')}
          message={t('rent.receipts.voidMessage', { amount })}
          successMessage={t('rent.receipts.voided')}
          onVoid={(body) => voidReceipt({ id, body }).unwrap()}
          onClose={() => setSheet(null)}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
});
