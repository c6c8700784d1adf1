import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ScriptError } from './script-error';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data');

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;

const runningChildren = new Set<ChildProcess>();

export interface ServerOptions {
  name: string;
  command: string;
  args: string[];
  logPath: string;
  /** `output` is what the server has printed so far. */
  isReady(output: string): boolean | Promise<boolean>;
}

export interface ServerProcess {
  /** Rejects when the server ends. */
  waitForFailure(): Promise<never>;
  stop(): Promise<void>;
}

/** Returns the path of a tool from the project's own dependencies. */
export function getToolPath(toolName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', '.bin', toolName);
}

function trackChild(child: ChildProcess): Promise<unknown[]> {
  runningChildren.add(child);
  return once(child, 'exit').finally(() => runningChildren.delete(child));
}

async function stopChild(child: ChildProcess): Promise<void> {
  if (!runningChildren.has(child)) {
    return;
  }
  const exit = once(child, 'exit');
  const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGINT');
  await exit;
  clearTimeout(timer);
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningChildren].map(stopChild));
}

/** Runs a command in this terminal and returns its exit code. */
export async function runCommand(
  command: string,
  args: string[],
  variables: Record<string, string> = {},
): Promise<number> {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: 'inherit',
  });
  await trackChild(child);
  return child.exitCode ?? 1;
}

/** Starts a long-running command that writes to `logPath`, and waits until it is ready. */
export async function startServer({
  name,
  command,
  args,
  logPath,
  isReady,
}: ServerOptions): Promise<ServerProcess> {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const log = createWriteStream(logPath);
  // Detached, so that Ctrl-C reaches it once, through `stopChild`: after a second SIGINT the
  // Firebase CLI exits without stopping its Java process.
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = trackChild(child);
  let startOutput = '';
  let isStarting = true;
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      log.write(chunk);
      startOutput += isStarting ? chunk : '';
    });
  }
  child.once('close', () => log.end());

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady(startOutput))) {
    if (!runningChildren.has(child) || Date.now() > deadline) {
      await stopChild(child);
      throw new ScriptError(`${name} did not start: see ${logPath}.`);
    }
    await Promise.race([exit, sleep(POLL_INTERVAL_MS)]);
  }
  isStarting = false;

  return {
    async waitForFailure() {
      await exit;
      throw new ScriptError(`${name} stopped unexpectedly: see ${logPath}.`);
    },
    stop: () => stopChild(child),
  };
}
