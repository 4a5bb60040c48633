import { type DeviceServices, phoneServices } from '@/lib/device';

import { browserAttachmentFiles, BrowserVideoPlayer } from './browserAttachments';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserUploadStorage } from './browserUploadStorage';
import { saveBrowserFile } from './saveBrowserFile';

const TOKEN_KEY = 'previewToken';
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

export const browserServices: DeviceServices = {
  // Playwright sets `previewApiUrl`, so that one export works with a server on any port.
  apiUrl: localStorage.getItem('previewApiUrl') ?? `http://${location.hostname}:${apiPort}`,
  clientSource: 'web',
  shareFile: saveBrowserFile,
  shareText: (message) => navigator.clipboard.writeText(message),
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  DateTimePicker: BrowserDateTimePicker,
  VideoPlayer: BrowserVideoPlayer,
  mediaPicker: phoneServices.mediaPicker,
  uploadStorage: browserUploadStorage,
  attachmentFiles: browserAttachmentFiles,
  openSocket: phoneServices.openSocket,
  setColorScheme: () => {},
};
