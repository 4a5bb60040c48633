import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface TemporaryServer {
  apiUrl: string;
  /** Returns everything that the server has printed, which includes its mail. */
  getOutput: () => string;
  stop: () => Promise<void>;
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return new Promise((resolve) => {
    get(`${apiUrl}/health`, (response) => resolve(response.resume().statusCode === 200)).on(
      'error',
      () => resolve(false),
    );
  });
}

/** Starts the real API on a free port, with a database that `stop` drops. */
export async function startTemporaryServer({ hasDemoData = false } = {}): Promise<TemporaryServer> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const serverArguments = ['-m', 'dev.server', 'temporary', '--port', String(port)];
  if (hasDemoData) serverArguments.push('--demo');

  const child = spawn('server/.venv/bin/python', serverArguments);
  const exit = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(apiUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The temporary server did not start on port ${port}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { apiUrl, getOutput: () => output, stop };
}
