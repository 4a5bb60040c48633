import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { I18nManager } from 'react-native';

import { createStoredState, type StoredStateOptions } from '@/dev/storedState';
import { type DeviceServices, DeviceServicesContext, phoneServices } from '@/lib/device';

import { createFakeAttachmentFiles, createFakeUploadStorage } from './fakeFiles';
import { createFakeSockets } from './fakeSocket';

const routeContext = getMockContext('app');

// The router loads a route on its first visit. On a cold cache that blocks the event loop for
// longer than the timeouts of a test, a query and a request, none of which runs at import time.
for (const routeFile of routeContext.keys()) routeContext(routeFile);

export interface LaunchOptions extends StoredStateOptions {
  apiUrl: string;
  path?: string;
  token?: string | null;
  /** Fakes for the device services that the test's screens use. */
  services?: Partial<DeviceServices>;
}

/** Mounts the whole app with what its storage holds now, as after a restart. */
export async function mountApp({ apiUrl, path = '/', token = null, services }: LaunchOptions) {
  const tokenStore = {
    readToken: async () => token,
    writeToken: jest.fn(async () => {}),
    deleteToken: jest.fn(async () => {}),
  };
  const fakes = {
    tokenStore,
    uploadStorage: createFakeUploadStorage(),
    attachmentFiles: createFakeAttachmentFiles(),
    openSocket: createFakeSockets().openSocket,
  };

  // `renderRouter` would force fake timers, which stall HTTP requests.
  render(
    <DeviceServicesContext value={{ ...phoneServices, apiUrl, ...fakes, ...services }}>
      <ExpoRoot context={routeContext} location={path} />
    </DeviceServicesContext>,
  );
  await screen.findAllByRole('heading');
  return { tokenStore };
}

/** Stores the session and preferences of `options`, then mounts the app. */
export async function launchApp(options: LaunchOptions) {
  I18nManager.isRTL = options.language === 'ar';
  await AsyncStorage.multiSet(Object.entries(createStoredState(options)));
  return mountApp(options);
}
