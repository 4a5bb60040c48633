import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { useOnlyBankAccount } from '@/components/bankAccounts/useOnlyBankAccount';
import { DetailScreen, Notice, type QueryResult, SectionHeader } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import type { ChequeResponse } from '@/store/api';

import { BounceFollowUps } from './BounceFollowUps';
import { ChequeLinks } from './ChequeLinks';
import { ChequeNotesSheet } from './ChequeNotesSheet';
import { isStale } from './chequeRules';
import { ChequeSummaryCard } from './ChequeSummaryCard';
import { ChequeTimeline } from './ChequeTimeline';
import { TransitionSheet } from './TransitionSheet';
import { type ChequeSheet, useChequeActions } from './useChequeActions';

interface ChequeDetailProps {
  cheque: ChequeResponse;
  query: QueryResult<ChequeResponse>;
}

export function ChequeDetail({ cheque, query }: ChequeDetailProps) {
  const { status, bankAccountId, bankAccountName } = cheque;
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const onlyBankAccount = useOnlyBankAccount();
  const [sheet, setSheet] = useState<ChequeSheet>();
  const actions = useChequeActions(cheque, setSheet);
  const closeSheet = () => setSheet(undefined);

  return (
    <DetailScreen title={t('cheques.name', { number: cheque.number })} query={query} {...actions}>
      <ChequeSummaryCard cheque={cheque} />
      {cheque.hasDuplicate && <Notice tone="warning" message={t('cheques.warnings.duplicate')} />}
      {status === 'pending' && isStale(cheque.dueDate, today) && (
        <Notice tone="warning" message={t('cheques.warnings.stale')} />
      )}
      {status === 'bounced' && <BounceFollowUps cheque={cheque} />}
      <ChequeLinks cheque={cheque} />
      <SectionHeader title={t('cheques.timeline.title')} />
      <ChequeTimeline cheque={cheque} />
      <AttachmentSection parentType="cheque" parentId={cheque.id} />
      {sheet === 'notes' && <ChequeNotesSheet cheque={cheque} onClose={closeSheet} />}
      {sheet && sheet !== 'notes' && (
        <TransitionSheet
          cheque={cheque}
          transition={sheet}
          defaultBankAccount={
            bankAccountId && bankAccountName
              ? { id: bankAccountId, label: bankAccountName }
              : onlyBankAccount
          }
          onClose={closeSheet}
        />
      )}
    </DetailScreen>
  );
}
