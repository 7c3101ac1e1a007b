import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_BINARY = path.resolve('server/bin/fermata');

// The server's own defaults suit a local MySQL and Redis. The environment and .env override these.
const DEVELOPMENT_ENVIRONMENT = {
  HTTP_ADDRESS: ':8080',
  STORAGE_DIRECTORY: 'server/storage',
  SIGNING_KEY: 'development-only-9f3Kq7Zx2Lm8Rv4Tb6Wn1Yc5Hd0Js',
  SMTP_ADDRESS: '127.0.0.1:2525',
  SMTP_SECURITY: 'none',
  MAIL_FROM: 'Fermata <fermata@localhost>',
  CORS_ORIGINS: '*',
  LOG_FORMAT: 'text',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

if (existsSync('.env')) process.loadEnvFile('.env');
const env = { ...DEVELOPMENT_ENVIRONMENT, ...process.env };
env.EXPO_PUBLIC_API_PORT = env.HTTP_ADDRESS.split(':').pop();

const children = new Set();
let isStopping = false;

/** Runs a process to its end, and rejects unless it succeeds. Output is prefixed with `name`. */
async function runProcess(name, [command, ...args], stdio = ['ignore', 'pipe', 'pipe']) {
  if (isStopping) return;
  const child = spawn(command, args, { env, stdio });
  children.add(child);
  for (const input of [child.stdout, child.stderr].filter(Boolean)) {
    createInterface({ input }).on('line', (line) => console.log(`[${name}] ${line}`));
  }
  const [exitCode] = await once(child, 'close').finally(() => children.delete(child));
  if (exitCode !== 0 && !isStopping) throw new Error(`${name} exited with code ${exitCode}`);
}

function stopProcesses() {
  isStopping = true;
  children.forEach((child) => child.kill('SIGTERM'));
}

async function runBackend() {
  console.log('[server] Building. The first build takes a few minutes.');
  await runProcess('server', ['go', '-C', 'server', 'build', '-o', SERVER_BINARY, './cmd/fermata']);
  await runProcess('migrate', [SERVER_BINARY, 'migrate']);
  await Promise.all([
    runProcess('api', [SERVER_BINARY, 'serve']),
    runProcess('worker', [SERVER_BINARY, 'worker']),
    runProcess('mail', [process.execPath, '--import', 'tsx', 'dev/mailSink/start.js']),
  ]);
}

function runExpo() {
  const args = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];
  return runProcess(
    'expo',
    [process.execPath, require.resolve('expo/bin/cli'), ...args],
    'inherit'
  );
}

process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);

runBackend().catch((error) =>
  console.error(`[server] ${error.message}. The app runs without sign-in and uploads.`)
);
runExpo()
  .catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(stopProcesses);
