import type { OwnMembership } from '@/store/api';

type Permission = OwnMembership['permissions'][number];

export type PermissionScreen = Permission['screen'];
export type ScreenPermission = Omit<Permission, 'screen'>;

/** A `technician` is a member who has the technician flag and can view nothing but visits. */
export type Audience = 'staff' | 'technician' | 'customer';

const NO_PERMISSION: ScreenPermission = {
  canView: false,
  canCreate: false,
  canEdit: false,
  canDelete: false,
};

export function getPermission(
  membership: OwnMembership,
  screen: PermissionScreen,
): ScreenPermission {
  return membership.permissions.find((permission) => permission.screen === screen) ?? NO_PERMISSION;
}

export function getAudience({ role, isTechnician, permissions }: OwnMembership): Audience {
  if (role === 'customer') return 'customer';
  const viewsOnlyVisits = permissions.every(
    ({ screen, canView }) => screen === 'visits' || !canView,
  );
  return isTechnician && viewsOnlyVisits ? 'technician' : 'staff';
}
