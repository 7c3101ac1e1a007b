import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { startMailSink } from '../../../dev/mailSink/startMailSink';

const runProgram = promisify(execFile);
const GO_PACKAGES = ['./cmd/fermata', './internal/testenv/sandbox/hold'];

/** Starts a program, and resolves to the JSON on the first line of its `streamName`. */
async function startProgram(executable, args, { env, streamName }) {
  const stdio = ['pipe', 'pipe', streamName === 'stderr' ? 'pipe' : 'inherit'];
  const child = spawn(executable, args, { env, stdio });
  const closed = once(child, 'close');
  const [line] = await Promise.race([once(createInterface(child[streamName]), 'line'), closed]);
  if (typeof line !== 'string' || !/^[[{]/.test(line)) {
    throw new Error(`${executable} ${args} failed to start: ${line}`);
  }
  return { child, closed, firstMessage: JSON.parse(line) };
}

/**
 * Builds and runs the real API and worker on loopback, with a temporary database on the MySQL and
 * Redis that `MYSQL_DSN` and `REDIS_URL` name. `onCleanUp(step)` must run its steps in reverse.
 */
export async function startServer({ allowedOrigin, onCleanUp }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fermata-server-'));
  onCleanUp(() => rm(directory, { recursive: true }));
  await runProgram('go', ['-C', 'server', 'build', '-o', directory, ...GO_PACKAGES]);

  const subjectsByRecipient = new Map();
  const mailSink = await startMailSink({
    port: 0,
    onMessage: ({ recipient, subject }) => subjectsByRecipient.set(recipient, subject),
  });
  onCleanUp(mailSink.close);

  const sandbox = await startProgram(path.join(directory, 'hold'), [], { streamName: 'stdout' });
  onCleanUp(() => sandbox.child.stdin.end() && sandbox.closed);
  const env = {
    PATH: process.env.PATH,
    ...Object.fromEntries(sandbox.firstMessage.map((variable) => variable.split(/=(.*)/))),
    HTTP_ADDRESS: '127.0.0.1:0',
    CORS_ORIGINS: allowedOrigin,
    SMTP_ADDRESS: `127.0.0.1:${mailSink.port}`,
    STORAGE_DIRECTORY: path.join(directory, 'storage'),
  };

  const executable = path.join(directory, 'fermata');
  async function startCommand(name) {
    const command = await startProgram(executable, [name], { env, streamName: 'stderr' });
    onCleanUp(() => command.child.kill() && command.closed);
    return command.firstMessage;
  }
  await runProgram(executable, ['migrate'], { env });
  await startCommand('worker');
  const { address } = await startCommand('serve');

  return {
    port: address.split(':').pop(),
    storageDirectory: env.STORAGE_DIRECTORY,
    getCode: (recipient) => /\d{6}/.exec(subjectsByRecipient.get(recipient))[0],
  };
}
