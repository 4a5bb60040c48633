import type { AxiosRequestConfig } from 'axios';

import type { DownloadedFile } from '@/lib/device/fileSharing';
import type { AcceptedJob } from '@/store/api';

import { toApiError } from './apiError';
import { httpClient } from './client';

const FILE_NAME_PATTERN = /filename\*=utf-8''([^;]+)|filename="([^"]+)"/i;

function getFileName(contentDisposition: string): string {
  const [, encodedName, plainName] = FILE_NAME_PATTERN.exec(contentDisposition) ?? [];
  return encodedName ? decodeURIComponent(encodedName) : (plainName ?? 'export');
}

/** Requests a file. Resolves to the job that will produce it if the server answers 202. */
export async function requestFile(
  config: AxiosRequestConfig,
): Promise<DownloadedFile | AcceptedJob> {
  try {
    const { data, headers, status } = await httpClient.request({
      ...config,
      responseType: 'arraybuffer',
      // An error and an accepted job are JSON.
      transformResponse: (body, responseHeaders) =>
        String(responseHeaders['content-type']).startsWith('application/json')
          ? JSON.parse(new TextDecoder().decode(body))
          : body,
    });
    if (status === 202) return data;
    return {
      name: getFileName(String(headers['content-disposition'])),
      mediaType: String(headers['content-type']),
      content: new Uint8Array(data),
    };
  } catch (error) {
    throw toApiError(error);
  }
}
