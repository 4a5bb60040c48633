import { createSelector, type Middleware } from '@reduxjs/toolkit';
import Constants from 'expo-constants';

import type { DeviceServices } from '@/lib/device';
import { selectActiveMembership, selectUser, type SessionState } from '@/store/sessionSlice';

import { assignCacheOwner } from './responseCache';

/**
 * Identifies whose data the cache holds: one user in one company with one set of permissions. The
 * app's version is part of it, because a new release may expect fields that old responses lack.
 */
export const selectCacheOwner = createSelector(
  [selectUser, selectActiveMembership],
  (user, membership) => {
    if (!user || !membership) return null;
    const { companyId, role, isSupervisor, isTechnician, partyId, permissions } = membership;
    const screens = permissions.filter(({ canView }) => canView).map(({ screen }) => screen);
    const access = [role, isSupervisor, isTechnician, partyId, screens];
    return JSON.stringify([Constants.expoConfig?.version, user.id, companyId, access]);
  },
);

/** Erases stored responses and downloaded files at sign-out, a company switch or a loss of access. */
export function createCacheOwnerMiddleware({
  attachmentFiles,
}: DeviceServices): Middleware<object, { session: SessionState }> {
  let lastOwner: string | null | undefined;

  async function changeOwner(owner: string | null) {
    if (await assignCacheOwner(owner)) await attachmentFiles.clearCache();
  }

  return (store) => (next) => (action) => {
    const result = next(action);
    const state = store.getState();
    const owner = selectCacheOwner(state);
    if (state.session.isRestored && owner !== lastOwner) {
      lastOwner = owner;
      void changeOwner(owner);
    }
    return result;
  };
}
