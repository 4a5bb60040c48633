import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OwnMembership, CurrentUser } from './api/generated';

export interface SessionState {
  /** False until the token has been read from the token store. */
  isRestored: boolean;
  token: string | null;
  /** The last `GET /me` response. It is kept outside the API cache, which a company switch resets. */
  user: CurrentUser | null;
  companyId: string | null;
}

const initialState: SessionState = { isRestored: false, token: null, user: null, companyId: null };

function getActiveMemberships(user: CurrentUser | null): OwnMembership[] {
  return user?.memberships.filter((membership) => membership.status === 'active') ?? [];
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenReceived: (state, { payload: token }: PayloadAction<string>) => {
      state.isRestored = true;
      state.token = token;
    },
    userReceived: (state, { payload: user }: PayloadAction<CurrentUser>) => {
      state.user = user;
      if (!getActiveMemberships(user).some(({ companyId }) => companyId === state.companyId)) {
        state.companyId = null;
      }
    },
    companySelected: (state, { payload: companyId }: PayloadAction<string>) => {
      state.companyId = companyId;
    },
    companyClosed: (state) => {
      state.companyId = null;
    },
    signedOut: () => ({ ...initialState, isRestored: true }),
  },
  selectors: {
    selectUser: (state) => (state.token ? state.user : null),
    selectMemberships: createSelector((state: SessionState) => state.user, getActiveMemberships),
    selectActiveMembership: (state) =>
      getActiveMemberships(state.user).find(({ companyId }) => companyId === state.companyId),
  },
});

export const { tokenReceived, userReceived, companySelected, companyClosed, signedOut } =
  sessionSlice.actions;
export const { selectUser, selectMemberships, selectActiveMembership } = sessionSlice.selectors;
