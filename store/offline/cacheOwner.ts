import { createSelector, type Middleware } from '@reduxjs/toolkit';
import Constants from 'expo-constants';

import type { DeviceServices } from '@/lib/device';
import type { OwnMembership } from '@/store/api/generated';
import { serverResponded } from '@/store/connectivitySlice';
import {
  selectActiveMembership,
  selectMemberships,
  selectUser,
  type SessionState,
} from '@/store/sessionSlice';

import { assignCacheOwner, eraseCacheUnlessOwnedBy } from './responseCache';

/**
 * Identifies whose data the cache holds: one user in one company with one set of permissions. The
 * app's version is part of it, because a new release may expect fields that old responses lack.
 */
function buildCacheOwner(userId: string, membership: OwnMembership): string {
  const { companyId, role, isSupervisor, isTechnician, partyId, permissions } = membership;
  const screens = permissions.filter(({ canView }) => canView).map(({ screen }) => screen);
  const access = [role, isSupervisor, isTechnician, partyId, screens];
  return JSON.stringify([Constants.expoConfig?.version, userId, companyId, access]);
}

export const selectCacheOwner = createSelector(
  [selectUser, selectActiveMembership],
  (user, membership) => (user && membership ? buildCacheOwner(user.id, membership) : null),
);

const selectAllowedOwners = createSelector([selectUser, selectMemberships], (user, memberships) =>
  user ? memberships.map((membership) => buildCacheOwner(user.id, membership)) : [],
);

/**
 * Erases stored responses and downloaded files at sign-out or a loss of access. After a company
 * switch it waits for the server's first response, so that an offline user can switch back.
 */
export function createCacheOwnerMiddleware({
  attachmentFiles,
}: DeviceServices): Middleware<object, { session: SessionState }> {
  let lastAllowedOwners: string[] | undefined;
  let assignedOwner: string | undefined;

  async function clearFilesIfErased(wasErased: boolean | undefined) {
    if (wasErased) await attachmentFiles.clearCache();
  }

  return (store) => (next) => (action) => {
    const result = next(action);
    const state = store.getState();
    if (!state.session.isRestored) return result;

    const allowedOwners = selectAllowedOwners(state);
    if (allowedOwners !== lastAllowedOwners) {
      lastAllowedOwners = allowedOwners;
      assignedOwner = undefined;
      void eraseCacheUnlessOwnedBy(allowedOwners).then(clearFilesIfErased);
    }
    const owner = selectCacheOwner(state);
    if (serverResponded.match(action) && owner && owner !== assignedOwner) {
      assignedOwner = owner;
      void assignCacheOwner(owner).then(clearFilesIfErased);
    }
    return result;
  };
}
