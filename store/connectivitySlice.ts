import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectivityState {
  isOnline: boolean;
  /** False from the app's start, and from the use of a stored response, until the server answers. */
  hasServerResponded: boolean;
  /** When the oldest stored response now in use was saved. Null while the server answers. */
  savedAt: number | null;
}

const initialState: ConnectivityState = {
  isOnline: true,
  hasServerResponded: false,
  savedAt: null,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectivityChanged: (state, { payload: isOnline }: PayloadAction<boolean>) => {
      state.isOnline = isOnline;
      if (isOnline) state.savedAt = null;
    },
    cachedResponseServed: (
      state,
      action: PayloadAction<{ queryCacheKey: string; savedAt: number }>,
    ) => {
      const { savedAt } = action.payload;
      state.hasServerResponded = false;
      state.savedAt = Math.min(savedAt, state.savedAt ?? savedAt);
    },
    serverResponded: (state) => {
      state.hasServerResponded = true;
      state.savedAt = null;
    },
  },
});

export const { connectivityChanged, cachedResponseServed, serverResponded } =
  connectivitySlice.actions;
