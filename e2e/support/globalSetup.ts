import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import serveHandler from 'serve-handler';

import { startTemporaryServer } from '@/dev/temporaryServer';

const PREVIEW_DIRECTORY = path.resolve('dev/preview');

/** `REUSE_PREVIEW=1` skips the export, for a run in which only scenarios changed. */
async function exportPreview() {
  if (process.env.REUSE_PREVIEW) return;
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves a static export of the preview, and the real API unless `E2E_API_URL` names one. */
export default async function startServers() {
  await exportPreview();
  const apiServer = process.env.E2E_API_URL
    ? undefined
    : await startTemporaryServer({ hasDemoData: true });
  const previewServer = createServer((request, response) =>
    serveHandler(request, response, {
      public: path.join(PREVIEW_DIRECTORY, 'dist'),
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  ).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');

  if (apiServer) process.env.E2E_API_URL = apiServer.apiUrl;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;

  return async () => {
    previewServer.close();
    await apiServer?.stop();
  };
}
