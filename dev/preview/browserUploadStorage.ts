/** Keeps the queue's files in IndexedDB, so that they survive a reload as on the phone. */
import axios from 'axios';

import type { UploadRequest, UploadStorage } from '@/lib/device/uploadStorage';
import { resizePhoto } from '@/lib/uploads/resizePhoto';

const STORE_NAME = 'files';
const objectUrls = new Map<string, string>();

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const openRequest = indexedDB.open('previewUploads');
openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
const database = waitForResult(openRequest);

async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>) {
  const transaction = (await database).transaction(STORE_NAME, 'readwrite');
  return waitForResult(createRequest(transaction.objectStore(STORE_NAME)));
}

async function listFileIds(): Promise<string[]> {
  return (await runRequest((store) => store.getAllKeys())).map(String);
}

function readFile(fileId: string): Promise<Blob> {
  return runRequest((store) => store.get(fileId));
}

async function restoreObjectUrls() {
  for (const fileId of await listFileIds()) {
    objectUrls.set(fileId, URL.createObjectURL(await readFile(fileId)));
  }
}

void restoreObjectUrls();

async function postFile(file: Blob, { url, headers, fields, signal, onProgress }: UploadRequest) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', file, 'file');
  const { status, data } = await axios.post<string>(url, form, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { status, body: data };
}

export const browserUploadStorage: UploadStorage = {
  async storeFile(fileId, { kind, uri }) {
    const blob = await (await fetch(kind === 'photo' ? await resizePhoto(uri) : uri)).blob();
    await runRequest((store) => store.put(blob, fileId));
    objectUrls.set(fileId, URL.createObjectURL(blob));
  },

  deletePickedFile: async ({ uri }) => URL.revokeObjectURL(uri),
  // A browser revokes object URLs when the page unloads.
  deletePickedFilesExcept: async () => {},

  getFileUri: (fileId) => objectUrls.get(fileId) ?? '',

  sendFile: async (fileId, request) => postFile(await readFile(fileId), request),
  sendPickedFile: async ({ uri }, request) => postFile(await (await fetch(uri)).blob(), request),

  async deleteFilesExcept(fileIds) {
    for (const fileId of await listFileIds()) {
      if (!fileIds.includes(fileId)) await runRequest((store) => store.delete(fileId));
    }
  },
};
