import { existsSync } from 'node:fs';
import path from 'node:path';
import { isPortInUse } from '../ports';
import { ScriptError } from './script-error';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function findCommand(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, command))
    .find(candidate => existsSync(candidate));
}

export function assertCommandExists(command: string, remedy: string): void {
  if (!findCommand(command)) {
    throw new ScriptError(`The command ${command} is not on PATH: ${remedy}.`);
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(findCommand).find(Boolean);
  if (!executablePath || !existsSync(executablePath)) {
    throw new ScriptError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export async function assertPortsAreFree(
  portsByService: Record<string, number>,
): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (await isPortInUse(port)) {
      throw new ScriptError(
        `Port ${port} is in use, but ${service} needs it: stop the program that listens there, which may be another npm run dev.`,
      );
    }
  }
}
