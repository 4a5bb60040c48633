import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { useHistoryAction } from '@/components/audit/useHistoryAction';
import { ContractScrollList } from '@/components/contracts/ContractScrollList';
import { useInviteCustomerAction } from '@/components/team/useInviteCustomerAction';
import {
  type Action,
  goBack,
  KeyValueRow,
  type QueryResult,
  RecordHeader,
  RowGroup,
  StackScreen,
  useDeleteAction,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { type PartyResponse, useDeletePartyMutation } from '@/store/api';

import { PARTY_ICONS } from './partyIcons';
import { useContactLinks } from './useContactLinks';

interface PartyDetailProps {
  party: PartyResponse;
  query: QueryResult<PartyResponse>;
}

export function PartyDetail({ party, query }: PartyDetailProps) {
  const { id, name, kind, phone, email, idNumber } = party;
  const { t } = useTranslation();
  const { formatIdentifier } = useFormatter();
  const { canEdit, canDelete } = usePermission('parties');
  const canViewCheques = usePermission('cheques').canView;
  const canViewPayments = usePermission('payments').canView;
  const inviteAction = useInviteCustomerAction(id);
  const historyAction = useHistoryAction('party', id);
  const { callPhone, composeEmail } = useContactLinks();
  const [deleteParty] = useDeletePartyMutation();

  const editAction: Action = {
    label: t('parties.edit'),
    icon: 'create-outline',
    onPress: () => router.push(`/parties/${id}/edit`),
  };
  const chequesAction: Action = {
    label: t('cheques.title'),
    icon: 'wallet-outline',
    isAvailableOffline: true,
    onPress: () => router.push({ pathname: '/cheques', params: { partyId: id } }),
  };
  const statementAction: Action = {
    label: t('rent.statement'),
    icon: 'reader-outline',
    isAvailableOffline: true,
    onPress: () => router.push({ pathname: '/reports/tenant-statement', params: { partyId: id } }),
  };
  const deleteAction = useDeleteAction({
    label: t('parties.delete.action'),
    title: t('parties.delete.title', { name }),
    message: t('parties.delete.message'),
    successMessage: t('parties.delete.success'),
    request: () => deleteParty({ id }).unwrap(),
    onSuccess: goBack,
  });

  return (
    <StackScreen
      title={t('parties.detailTitle')}
      menuActions={[
        canEdit && editAction,
        canViewCheques && chequesAction,
        canViewPayments && statementAction,
        inviteAction,
        historyAction,
        canDelete && deleteAction,
      ]}
      footerActions={[
        !!phone && {
          label: t('parties.call'),
          icon: 'call-outline',
          isAvailableOffline: true,
          onPress: () => callPhone(phone),
        },
        !!email && {
          label: t('parties.sendEmail'),
          icon: 'mail-outline',
          isAvailableOffline: true,
          onPress: () => composeEmail(email),
        },
      ]}
    >
      <ContractScrollList
        filter={{ partyId: id }}
        query={query}
        footer={<AttachmentSection parentType="party" parentId={id} />}
      >
        <RowGroup>
          <RecordHeader
            icon={PARTY_ICONS[kind]}
            tone="accent"
            title={name}
            subtitle={t(`parties.kinds.${kind}`)}
          />
          {!!phone && (
            <KeyValueRow label={t('parties.fields.phone')} value={formatIdentifier(phone)} />
          )}
          {!!email && (
            <KeyValueRow label={t('parties.fields.email')} value={formatIdentifier(email)} />
          )}
          {!!idNumber && (
            <KeyValueRow
              label={t(`parties.fields.idNumber.${kind}`)}
              value={formatIdentifier(idNumber)}
            />
          )}
        </RowGroup>
      </ContractScrollList>
    </StackScreen>
  );
}
