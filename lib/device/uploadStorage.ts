import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { PickedFile } from '@/lib/uploads/files';
import { resizePhoto } from '@/lib/uploads/resizePhoto';

/** Where the pickers, the camera and the resize write, inside the cache directory. */
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'Camera', 'ImageManipulator'];

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal: AbortSignal;
  /** Receives the share of the body that was sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Holds the queue's files by id. It stores no URI, because an iOS update changes them all. */
export interface UploadStorage {
  /** Copies the file out of the cache directory, which the system may empty. Resizes a photo. */
  storeFile: (fileId: string, source: PickedFile) => Promise<void>;
  /** Deletes the copy that a picker or the camera left in the cache directory. */
  deletePickedFile: (source: PickedFile) => Promise<void>;
  /** Deletes every such copy but `sources`. Call it only while no screen holds picked files. */
  deletePickedFilesExcept: (sources: PickedFile[]) => Promise<void>;
  getFileUri: (fileId: string) => string;
  /** Posts the file as multipart. It rejects only when no response arrives. */
  sendFile: (fileId: string, request: UploadRequest) => Promise<UploadResponse>;
  /** Posts a picked file from where it is, outside the queue. */
  sendPickedFile: (source: PickedFile, request: UploadRequest) => Promise<UploadResponse>;
  deleteFilesExcept: (fileIds: string[]) => Promise<void>;
}

function getDirectory(): Directory {
  return new Directory(Paths.document, 'uploads');
}

function getFile(fileId: string): File {
  return new File(getDirectory(), fileId);
}

function deleteEntriesExcept(directory: Directory, names: string[]): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (!names.includes(entry.name)) entry.delete();
  }
}

function postFile(file: File, { url, headers, fields, signal, onProgress }: UploadRequest) {
  return file.upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'application/octet-stream',
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
  });
}

export const nativeUploadStorage: UploadStorage = {
  async storeFile(fileId, { kind, uri }) {
    getDirectory().create({ idempotent: true });
    if (kind === 'photo') {
      await new File(await resizePhoto(uri)).move(getFile(fileId), { overwrite: true });
    } else {
      await new File(uri).copy(getFile(fileId), { overwrite: true });
    }
  },

  async deletePickedFile({ uri }) {
    // A picker can also return the content URI of the user's original.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },

  async deletePickedFilesExcept(sources) {
    const names = sources.map(({ uri }) => new File(uri).name);
    for (const directoryName of PICKER_DIRECTORY_NAMES) {
      deleteEntriesExcept(new Directory(Paths.cache, directoryName), names);
    }
  },

  getFileUri: (fileId) => getFile(fileId).uri,

  sendFile: (fileId, request) => postFile(getFile(fileId), request),
  sendPickedFile: ({ uri }, request) => postFile(new File(uri), request),

  async deleteFilesExcept(fileIds) {
    deleteEntriesExcept(getDirectory(), fileIds);
  },
};
