import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort, isPortInUse } from '../ports';
import {
  DATA_DIRECTORY,
  getToolPath,
  runCommand,
  type ServerProcess,
  startServer,
} from './processes';
import { ScriptError } from './script-error';

const CONFIG_ARG = '--config=dev/browser/vite.config.ts';

export interface BuiltPreview {
  url: string;
  stop(): Promise<void>;
}

export function getPreviewUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

function startVite(
  args: string[],
  port: number,
  logPath: string,
): Promise<ServerProcess> {
  return startServer({
    name: 'The browser preview',
    command: getToolPath('vite'),
    args: [...args, CONFIG_ARG, `--port=${port}`],
    logPath,
    isReady: () => isPortInUse(port),
  });
}

/** Serves the sources, and reloads the page when one changes. */
export function startLivePreview(port: number): Promise<ServerProcess> {
  return startVite(['dev'], port, path.join(DATA_DIRECTORY, 'preview.log'));
}

/** Serves a one-off build on a free port. Later edits cannot disturb it. */
export async function startBuiltPreview(): Promise<BuiltPreview> {
  const directory = await mkdtemp(path.join(tmpdir(), 'glanzzeit-preview-'));
  const outputArg = `--outDir=${path.join(directory, 'site')}`;
  const exitCode = await runCommand(
    getToolPath('vite'),
    ['build', CONFIG_ARG, outputArg, '--logLevel=error'],
    // Jest sets NODE_ENV to `test`, which would select React's slower development build.
    { NODE_ENV: 'production' },
  );
  if (exitCode !== 0) {
    await rm(directory, { recursive: true });
    throw new ScriptError('The preview did not build: see the errors above.');
  }
  const port = await findFreePort();
  const server = await startVite(
    ['preview', outputArg],
    port,
    path.join(directory, 'preview.log'),
  );
  return {
    url: getPreviewUrl(port),
    async stop() {
      await server.stop();
      await rm(directory, { recursive: true });
    },
  };
}
