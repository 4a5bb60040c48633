/* eslint-disable @typescript-eslint/no-require-imports -- mock factories cannot use imports */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { globalAgent } from 'node:http';
import { I18nManager } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics');
jest.mock('expo-video', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

// The native picker becomes a view whose `onConfirm` prop a test can call.
jest.mock(
  'react-native-modal-datetime-picker',
  () => (props) =>
    require('react').createElement('DateTimePicker', { ...props, testID: 'date-time-picker' }),
);

// FlashList draws nothing until it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// A slow render can outlast the server's keep-alive timeout, and the reused socket then resets.
globalAgent.keepAlive = false;

beforeEach(async () => {
  jest.clearAllMocks();
  Object.assign(I18nManager, { isRTL: false, allowRTL: jest.fn(), forceRTL: jest.fn() });
  await AsyncStorage.clear();
});
