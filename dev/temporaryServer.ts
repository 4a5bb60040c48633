import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface TemporaryServer {
  apiUrl: string;
  stop: () => Promise<void>;
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return new Promise((resolve) => {
    // Without `agent: false`, the first test would reuse this socket after the server closed it.
    get(`${apiUrl}/health`, { agent: false }, (response) =>
      resolve(response.resume().statusCode === 200),
    ).on('error', () => resolve(false));
  });
}

/** Starts the real API on a free port, with a database that `stop` drops. */
export async function startTemporaryServer({ hasDemoData = false } = {}): Promise<TemporaryServer> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const serverArguments = ['-m', 'dev.server', 'temporary', '--port', String(port)];
  if (hasDemoData) serverArguments.push('--demo');

  const logPath = path.join(tmpdir(), `liwan-server-${port}.log`);
  const logFile = openSync(logPath, 'w');
  const child = spawn('server/.venv/bin/python', ['-u', ...serverArguments], {
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await exit;
    rmSync(logPath);
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(apiUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      const output = readFileSync(logPath, 'utf8');
      await stop();
      throw new Error(`The temporary server did not start on port ${port}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { apiUrl, stop };
}
