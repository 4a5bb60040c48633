import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from './fileNames';

const TYPE_IDENTIFIERS: Record<string, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet':
    'org.openxmlformats.spreadsheetml.sheet',
};

export interface DownloadedFile {
  name: string;
  mediaType: string;
  content: Uint8Array<ArrayBuffer>;
}

export type ShareFile = (file: DownloadedFile) => Promise<void>;

/** Saves `file` in the cache, in place of the previous export, and opens the share sheet. */
export const shareFile: ShareFile = async ({ name, mediaType, content }) => {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, sanitizeFileName(name));
  file.write(content);
  await shareAsync(file.uri, { mimeType: mediaType, UTI: TYPE_IDENTIFIERS[mediaType] });
};
