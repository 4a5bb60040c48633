/** `npm run dev`: prepares the database, then runs the API, the worker and both bundlers. */
import concurrently from 'concurrently';
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const PYTHON = 'server/.venv/bin/python';

if (!existsSync(PYTHON)) {
  console.error('The server packages are missing. Run: poetry -C server install');
  process.exit(1);
}
if (existsSync('.env')) process.loadEnvFile('.env');

const API_PORT = process.env.API_PORT ?? '8000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const expoEnvironment = {
  API_PORT,
  EXPO_PUBLIC_API_PORT: API_PORT,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const preparation = spawnSync(PYTHON, ['-m', 'dev.server', 'prepare'], { stdio: 'inherit' });
if (preparation.status !== 0) process.exit(preparation.status ?? 1);

console.log(`
API              http://localhost:${API_PORT}
Browser preview  http://localhost:${PREVIEW_PORT}
Phone            Expo on port ${EXPO_PORT}
`);

const services = concurrently(
  [
    { name: 'api', command: `${PYTHON} -m dev.server api --port ${API_PORT}` },
    { name: 'worker', command: `${PYTHON} -m dev.server worker` },
    {
      name: 'preview',
      command: `expo start --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);

// The phone's bundler gets the terminal, which it needs for its QR code and key commands.
const phoneBundler = spawn('expo', ['start', '--port', EXPO_PORT], {
  stdio: 'inherit',
  env: { ...process.env, ...expoEnvironment },
});

function stopAll(): void {
  phoneBundler.kill();
  for (const command of services.commands) command.kill();
}

phoneBundler.on('exit', stopAll);
process.on('SIGTERM', stopAll);
services.result
  .catch(() => {
    process.exitCode = 1;
  })
  .finally(stopAll);
