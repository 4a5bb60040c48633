import type { TFunction } from 'i18next';

import type { Tone } from '@/lib/theme';
import type { MembershipResponse } from '@/store/api';

type MemberStatus = MembershipResponse['status'] | 'unverified';

export const STATUS_TONES: Record<MemberStatus, Tone> = {
  active: 'success',
  invited: 'warning',
  unverified: 'warning',
  removed: 'neutral',
};

export function getMemberName(t: TFunction, { displayName, email }: MembershipResponse): string {
  return displayName ?? email ?? t('team.unnamed');
}

/** An invited account is active at once, but opens the company only with a verified address. */
export function getMemberStatus(member: MembershipResponse): MemberStatus {
  const isWaiting = member.status === 'active' && member.inviteEmail && !member.isEmailVerified;
  return isWaiting ? 'unverified' : member.status;
}
