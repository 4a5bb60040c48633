import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { getFileKind, type PickedFile } from '@/lib/uploads/files';

const DOCUMENT_TYPES = [
  'application/pdf',
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'image/*',
];

// Android names a CSV file's type differently from one file provider to the next.
const SPREADSHEET_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

/** A cancelled picker resolves to an empty list. */
export interface MediaPicker {
  requestCameraAccess: () => Promise<boolean>;
  requestLibraryAccess: () => Promise<boolean>;
  pickFromLibrary: (maxCount: number) => Promise<PickedFile[]>;
  pickDocuments: () => Promise<PickedFile[]>;
  pickSpreadsheet: () => Promise<PickedFile[]>;
}

async function pickFiles(type: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple });
  return (assets ?? []).map(({ uri, name, size, mimeType }) => ({
    uri,
    name,
    kind: getFileKind(mimeType),
    size: size ?? new File(uri).size,
  }));
}

export const nativeMediaPicker: MediaPicker = {
  requestCameraAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  requestLibraryAccess: async () => (await requestMediaLibraryPermissionsAsync()).granted,

  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // The resize is the only lossy step.
      quality: 1,
      // Without it, one video that iOS has moved to iCloud fails the whole selection.
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName, fileSize, type }) => ({
      uri,
      name: fileName ?? Paths.basename(uri),
      kind: type === 'video' ? 'video' : 'photo',
      size: fileSize ?? new File(uri).size,
    }));
  },

  pickDocuments: () => pickFiles(DOCUMENT_TYPES, true),
  pickSpreadsheet: () => pickFiles(SPREADSHEET_TYPES, false),
};
