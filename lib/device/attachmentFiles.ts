import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from './fileNames';

export interface RemoteSource {
  uri: string;
  headers: Record<string, string>;
}

export interface AttachmentFiles {
  /** Downloads the file unless the phone has it, and opens the share sheet. */
  shareFile: (
    source: RemoteSource,
    attachment: { id: string; fileName: string; mime: string },
  ) => Promise<void>;
  /** Deletes every downloaded document, image and exported report. */
  clearCache: () => Promise<void>;
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'attachments');
}

export const nativeAttachmentFiles: AttachmentFiles = {
  async shareFile({ uri, headers }, { id, fileName, mime }) {
    const directory = new Directory(getCacheDirectory(), id);
    const file = new File(directory, sanitizeFileName(fileName));
    if (!file.exists) {
      directory.create({ intermediates: true, idempotent: true });
      // On Android a failed download leaves a partial file, so it gets another name until complete.
      const partialFile = new File(directory, 'partial');
      await File.downloadFileAsync(uri, partialFile, { headers, idempotent: true });
      await partialFile.move(file);
    }
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: fileName });
  },

  async clearCache() {
    for (const directory of [getCacheDirectory(), new Directory(Paths.cache, 'exports')]) {
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
