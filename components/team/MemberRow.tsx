import { useTranslation } from 'react-i18next';

import { ListRow, StatusChip, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { MembershipResponse } from '@/store/api';

import { getMemberName, getMemberStatus, STATUS_TONES } from './memberSummary';
import { FLAG_NAMES, ROLE_STYLES, TEAM_MANAGER_ROLES } from './roles';

interface MemberRowProps {
  member: MembershipResponse;
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();
  const status = getMemberStatus(member);
  const flags = FLAG_NAMES.filter((name) => member[name]).map((name) => t(`team.flags.${name}`));

  return (
    <ListRow
      {...ROLE_STYLES[member.role]}
      {...(status === 'invited' && { icon: 'mail-outline', tone: 'warning' })}
      title={getMemberName(t, member)}
      subtitle={
        member.displayName ? member.email && formatIdentifier(member.email) : member.partyName
      }
      onPress={onPress}
      trailing={
        <>
          <StatusChip
            tone={TEAM_MANAGER_ROLES.includes(member.role) ? 'info' : 'neutral'}
            label={t(`companies.roles.${member.role}`)}
          />
          {(status !== 'active' || flags.length > 0) && (
            <Text variant="caption" color={status === 'active' ? 'muted' : STATUS_TONES[status]}>
              {status === 'active' ? joinDetails(...flags) : t(`team.statuses.${status}`)}
            </Text>
          )}
        </>
      }
    />
  );
}
