import { api } from './api';
import type { AppThunk } from './index';
import { signedOut, tokenReceived } from './sessionSlice';

export const restoreSession = (): AppThunk => async (dispatch, _getState, services) => {
  // A keychain entry that cannot be decrypted counts as no session.
  const token = await services.tokenStore.readToken().catch(() => null);
  dispatch(token ? tokenReceived(token) : signedOut());
};

/** Resolves once the store holds the user as the server has it now. */
export const refreshUser = (): AppThunk => async (dispatch) => {
  await dispatch(api.util.getRunningQueryThunk('getMe', undefined));
  await dispatch(
    api.endpoints.getMe.initiate(undefined, { forceRefetch: true, subscribe: false }),
  ).unwrap();
};

export const startSession =
  (token: string): AppThunk =>
  async (dispatch, _getState, services) => {
    await services.tokenStore.writeToken(token);
    dispatch(tokenReceived(token));
    await dispatch(refreshUser());
  };

/** Signs out on this device even if the server cannot be reached. */
export const endSession = (): AppThunk => async (dispatch) => {
  await dispatch(api.endpoints.deleteSession.initiate());
  dispatch(signedOut());
};
