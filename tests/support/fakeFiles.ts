/** Fakes for the pickers and the phone's file storage. Uploads go over HTTP as real multipart. */
import axios from 'axios';
import { readFileSync } from 'node:fs';

import type { MediaPicker } from '@/lib/device/mediaPicker';
import type { UploadRequest, UploadStorage } from '@/lib/device/uploadStorage';
import type { PickedFile } from '@/lib/uploads/files';

const BOUNDARY = 'test-boundary';
const IMAGE_PATH = 'assets/images/logo.png';

export function createPhotos(count: number): PickedFile[] {
  return Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/photo-${index + 1}.jpg`,
    name: `photo-${index + 1}.jpg`,
    kind: 'photo',
    size: 3_000_000,
  }));
}

export function createFakeMediaPicker(files: PickedFile[] = []): MediaPicker {
  return {
    requestCameraAccess: async () => true,
    requestLibraryAccess: async () => true,
    pickFromLibrary: async () => files,
    pickDocuments: async () => files,
    pickSpreadsheet: async () => files,
  };
}

function encodeMultipart(fields: Record<string, string>, content: Buffer): Buffer {
  const startPart = (name: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`,
  );
  return Buffer.concat([
    Buffer.from(`${fieldParts.join('')}${startPart('file')}; filename="file"\r\n\r\n`),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

async function postFile(content: Buffer, { url, headers, fields, signal }: UploadRequest) {
  const { status, data } = await axios.post(url, encodeMultipart(fields, content), {
    headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
    signal,
    responseType: 'text',
    validateStatus: null,
  });
  return { status, body: data };
}

export function createFakeUploadStorage(): UploadStorage & { files: Map<string, Buffer> } {
  const files = new Map<string, Buffer>();
  return {
    files,
    storeFile: async (fileId) => void files.set(fileId, readFileSync(IMAGE_PATH)),
    deletePickedFile: async () => {},
    deletePickedFilesExcept: async () => {},
    getFileUri: (fileId) => `file:///documents/uploads/${fileId}`,
    sendFile: (fileId, request) => postFile(files.get(fileId), request),
    sendPickedFile: ({ name }, request) => postFile(Buffer.from(name), request),
    async deleteFilesExcept(fileIds) {
      for (const fileId of files.keys()) if (!fileIds.includes(fileId)) files.delete(fileId);
    },
  };
}

export function createFakeAttachmentFiles() {
  return {
    shareFile: jest.fn(async () => {}),
    getVideoThumbnail: jest.fn(async () => 'file:///cache/thumbnail.jpg'),
    clearCache: jest.fn(async () => {}),
  };
}
