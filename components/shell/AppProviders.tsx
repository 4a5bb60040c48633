import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { ConfirmProvider, SnackbarProvider } from '@/components/ui';
import { useDeviceServices } from '@/lib/device';
import { createAppStore } from '@/store';
import { subscribeToDevice } from '@/store/deviceListeners';

import { AppThemeProvider } from './AppThemeProvider';
import { BackgroundSync } from './BackgroundSync';
import { LayoutDirectionSync } from './LayoutDirectionSync';
import { LocalizationProvider } from './LocalizationProvider';
import { StartupGate } from './StartupGate';

export function AppProviders({ children }: { children: ReactNode }) {
  const services = useDeviceServices();
  const [{ store, persistor }] = useState(() => createAppStore(services));

  useEffect(() => subscribeToDevice(store, services.apiUrl), [store, services.apiUrl]);

  return (
    <Provider store={store}>
      <StartupGate>
        <LocalizationProvider>
          <KeyboardProvider>
            <AppThemeProvider>
              <SnackbarProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
                <BackgroundSync persistor={persistor} />
              </SnackbarProvider>
            </AppThemeProvider>
          </KeyboardProvider>
        </LocalizationProvider>
        <LayoutDirectionSync persistor={persistor} />
      </StartupGate>
    </Provider>
  );
}
