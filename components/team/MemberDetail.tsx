import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartyRow } from '@/components/parties/PartyRow';
import {
  DetailScreen,
  KeyValueRow,
  ListRow,
  Notice,
  type QueryResult,
  RecordHeader,
  RowGroup,
  StatusChip,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { splitTimestamp } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import type { MembershipResponse } from '@/store/api';

import { getMemberName, getMemberStatus, STATUS_TONES } from './memberSummary';
import { PermissionSummary } from './PermissionSummary';
import { FLAG_NAMES, ROLE_STYLES } from './roles';
import { RoleSheet } from './RoleSheet';
import { useMemberActions } from './useMemberActions';

const FLAG_ICONS = { isSupervisor: 'checkmark-done', isTechnician: 'construct-outline' } as const;

interface MemberDetailProps {
  member: MembershipResponse;
  query: QueryResult<MembershipResponse>;
}

export function MemberDetail({ member, query }: MemberDetailProps) {
  const { id, role, displayName, email, partyId, partyName } = member;
  const { t } = useTranslation();
  const { formatDate, formatIdentifier } = useFormatter();
  const { company } = useActiveCompany();
  const [isEditing, setIsEditing] = useState(false);
  const actions = useMemberActions(member, () => setIsEditing(true));
  const status = getMemberStatus(member);

  return (
    <DetailScreen title={t('team.memberTitle')} query={query} {...actions}>
      <RowGroup>
        <RecordHeader
          {...ROLE_STYLES[role]}
          title={getMemberName(t, member)}
          subtitle={displayName && email && formatIdentifier(email)}
        />
        <KeyValueRow
          label={t('team.fields.status')}
          value={<StatusChip tone={STATUS_TONES[status]} label={t(`team.statuses.${status}`)} />}
        />
        <KeyValueRow
          label={t('team.fields.addedOn')}
          value={formatDate(splitTimestamp(member.createdAt, company.utcOffsetMinutes).date)}
        />
      </RowGroup>
      {(status === 'invited' || status === 'unverified') && (
        <Notice message={t(`team.statusNotes.${status}`)} />
      )}
      <RowGroup>
        <ListRow
          {...ROLE_STYLES[role]}
          title={t(`companies.roles.${role}`)}
          subtitle={t(`team.roleHints.${role}`)}
        />
        {FLAG_NAMES.filter((name) => member[name]).map((name) => (
          <ListRow
            key={name}
            icon={FLAG_ICONS[name]}
            tone="warning"
            title={t(`team.flags.${name}`)}
            subtitle={t(`team.flagHints.${name}`)}
          />
        ))}
        {!!partyId && !!partyName && (
          <PartyRow party={{ id: partyId, name: partyName }} subtitle={t('team.fields.party')} />
        )}
      </RowGroup>
      {role === 'member' && status !== 'removed' && <PermissionSummary membershipId={id} />}
      {isEditing && <RoleSheet member={member} onClose={() => setIsEditing(false)} />}
    </DetailScreen>
  );
}
