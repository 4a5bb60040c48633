import { getPermission, type PermissionScreen, type ScreenPermission } from '@/lib/permissions';

import { useActiveCompany } from './useActiveCompany';

/** Decides which actions to show. The server enforces the same permissions. */
export function usePermission(screen: PermissionScreen): ScreenPermission {
  return getPermission(useActiveCompany().membership, screen);
}
