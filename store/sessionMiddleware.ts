import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';

import type { DeviceServices } from '@/lib/device';
import { isApiError } from '@/lib/http/apiError';

import { api } from './api';
import { type SessionState, signedOut, userReceived } from './sessionSlice';

/** Keeps the API cache, the token store and the stored user in step with the session. */
export function createSessionMiddleware({
  tokenStore,
}: DeviceServices): Middleware<object, { session: SessionState }> {
  return (store) => (next) => (action) => {
    const previous = store.getState().session;
    const result = next(action);
    const current = store.getState().session;

    // The reset is synchronous, so no render sees one company's cache under another.
    const hasScopeChanged =
      current.token !== previous.token || current.companyId !== previous.companyId;
    if (previous.isRestored && hasScopeChanged) store.dispatch(api.util.resetApiState());

    if (signedOut.match(action)) void tokenStore.deleteToken();
    if (api.endpoints.getMe.matchFulfilled(action) && current.token) {
      store.dispatch(userReceived(action.payload));
    }
    // A refusal can mean that the user's permissions have changed.
    if (
      isRejectedWithValue(action) &&
      isApiError(action.payload) &&
      action.payload.status === 403
    ) {
      store.dispatch(api.util.invalidateTags(['Me']));
    }
    return result;
  };
}
