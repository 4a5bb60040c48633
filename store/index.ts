import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { DeviceServices } from '@/lib/device';

import { api } from './api';
import { connectivitySlice } from './connectivitySlice';
import { createCacheOwnerMiddleware } from './offline/cacheOwner';
import { pendingQueryMiddleware } from './offline/pendingQueryMiddleware';
import { createRefetchMiddleware } from './offline/refetchMiddleware';
import { preferencesSlice } from './preferencesSlice';
import { createSessionMiddleware } from './sessionMiddleware';
import { sessionSlice } from './sessionSlice';
import { restoreSession } from './sessionThunks';
import { UPLOAD_QUEUE_VERSION, uploadsSlice } from './uploads/uploadsSlice';

// Without `timeout: 0`, a slow read would be given up and the stored state overwritten.
const persistOptions = { storage: AsyncStorage, version: 1, timeout: 0 };

function createRootReducer() {
  return combineReducers({
    api: api.reducer,
    connectivity: connectivitySlice.reducer,
    preferences: persistReducer(
      { ...persistOptions, key: 'preferences' },
      preferencesSlice.reducer,
    ),
    // The token is stored only in the token store.
    session: persistReducer(
      { ...persistOptions, key: 'session', whitelist: ['user', 'companyId'] },
      sessionSlice.reducer,
    ),
    uploads: persistReducer(
      { ...persistOptions, key: 'uploads', version: UPLOAD_QUEUE_VERSION, whitelist: ['batches'] },
      uploadsSlice.reducer,
    ),
  });
}

export function createAppStore(services: DeviceServices) {
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole cache on every action, which stalls long lists.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(
        api.middleware,
        createSessionMiddleware(services),
        createCacheOwnerMiddleware(services),
        pendingQueryMiddleware,
        createRefetchMiddleware(),
      ),
  });
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  return { store, persistor };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  DeviceServices,
  UnknownAction
>;
