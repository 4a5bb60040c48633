import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from './fileNames';
import { renderVideoThumbnail } from './videoThumbnail';

export interface RemoteSource {
  uri: string;
  headers: Record<string, string>;
}

export interface VideoFile {
  uri: string;
  headers?: Record<string, string>;
  /** Identifies the video when its `uri` changes. */
  cacheKey: string;
}

export interface AttachmentFiles {
  /** Downloads the file unless the phone has it, and opens the share sheet. */
  shareFile: (
    source: RemoteSource,
    attachment: { id: string; fileName: string; mime: string },
  ) => Promise<void>;
  /** Resolves to the URI of an image of the first frame, or to undefined if none can be read. */
  getVideoThumbnail: (video: VideoFile, signal: AbortSignal) => Promise<string | undefined>;
  /** Deletes every downloaded document, image, thumbnail and exported report. */
  clearCache: () => Promise<void>;
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'attachments');
}

/** A phone has few video decoders, so thumbnails are rendered one at a time. */
let thumbnailQueue: Promise<void> = Promise.resolve();

async function writeThumbnail({ uri, headers }: VideoFile, file: File, signal: AbortSignal) {
  if (signal.aborted || file.exists) return;
  const renderedFile = new File(await renderVideoThumbnail({ uri, headers }));
  getCacheDirectory().create({ idempotent: true });
  await renderedFile.move(file);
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

  async getVideoThumbnail(video, signal) {
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, video.cacheKey);
    const file = new File(getCacheDirectory(), `${digest}.jpg`);
    if (!file.exists) {
      // A failure leaves no file, and must not stop the queue.
      thumbnailQueue = thumbnailQueue
        .then(() => writeThumbnail(video, file, signal))
        .catch(() => {});
      await thumbnailQueue;
    }
    return file.exists ? file.uri : undefined;
  },

  async clearCache() {
    for (const directory of [getCacheDirectory(), new Directory(Paths.cache, 'exports')]) {
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
