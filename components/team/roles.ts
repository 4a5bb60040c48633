import type { IconName } from '@/components/ui';
import type { Tone } from '@/lib/theme';
import type { MembershipResponse } from '@/store/api';

export type Role = MembershipResponse['role'];

export const ROLES = ['member', 'admin', 'owner', 'customer'] as const;
export const TEAM_MANAGER_ROLES: Role[] = ['owner', 'admin'];
export const FLAG_NAMES = ['isSupervisor', 'isTechnician'] as const;

export const ROLE_STYLES: Record<Role, { icon: IconName; tone: Tone }> = {
  owner: { icon: 'key-outline', tone: 'info' },
  admin: { icon: 'shield-checkmark-outline', tone: 'info' },
  member: { icon: 'person-outline', tone: 'accent' },
  customer: { icon: 'home-outline', tone: 'success' },
};

/** Decides which actions to show. The server enforces the same limits. */
export function canManageRole(ownRole: Role, role: Role): boolean {
  return ownRole === 'owner' || (ownRole === 'admin' && !TEAM_MANAGER_ROLES.includes(role));
}
