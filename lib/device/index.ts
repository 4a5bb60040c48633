import { type ComponentType, createContext, useContext } from 'react';
import { Appearance } from 'react-native';

import { API_URL } from '@/lib/config';

import { type AttachmentFiles, nativeAttachmentFiles } from './attachmentFiles';
import { type ShareFile, shareFile } from './fileSharing';
import { type MediaPicker, nativeMediaPicker } from './mediaPicker';
import { type DateTimePickerProps, NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeVideoPlayer, type VideoPlayerProps } from './NativeVideoPlayer';
import { shareText } from './textSharing';
import { secureTokenStore, type TokenStore } from './tokenStore';
import { nativeUploadStorage, type UploadStorage } from './uploadStorage';

export type { DateTimePickerProps, TokenStore };

/** Everything that depends on the host. Another entry point provides its own implementations. */
export interface DeviceServices {
  apiUrl: string;
  clientSource: 'mobile' | 'web';
  tokenStore: TokenStore;
  shareFile: ShareFile;
  shareText: (message: string) => Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  mediaPicker: MediaPicker;
  uploadStorage: UploadStorage;
  attachmentFiles: AttachmentFiles;
  openSocket: (url: string) => WebSocket;
  /** Makes the platform's own pickers and sheets follow the app's appearance. */
  setColorScheme: typeof Appearance.setColorScheme;
}

export const phoneServices: DeviceServices = {
  apiUrl: API_URL,
  clientSource: 'mobile',
  tokenStore: secureTokenStore,
  shareFile,
  shareText,
  DateTimePicker: NativeDateTimePicker,
  VideoPlayer: NativeVideoPlayer,
  mediaPicker: nativeMediaPicker,
  uploadStorage: nativeUploadStorage,
  attachmentFiles: nativeAttachmentFiles,
  openSocket: (url) => new WebSocket(url),
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};

export const DeviceServicesContext = createContext(phoneServices);

export function useDeviceServices(): DeviceServices {
  return useContext(DeviceServicesContext);
}
