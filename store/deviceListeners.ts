import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { api } from './api';
import { connectivityChanged } from './connectivitySlice';
import type { AppStore } from './index';

/** Reports network and foreground changes to the store. Returns a function that unsubscribes. */
export function subscribeToDevice(store: AppStore, apiUrl: string): () => void {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;

  // By default NetInfo polls a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });

  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline === store.getState().connectivity.isOnline) return;
    store.dispatch(connectivityChanged(isOnline));
    store.dispatch(isOnline ? onOnline() : onOffline());
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    store.dispatch(status === 'active' ? onFocus() : onFocusLost());
    // iOS does not report a network change that happened in the background.
    if (status === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
