import path from 'node:path';
import { EMULATOR_ENVIRONMENT, EMULATORS, PROJECT_ID } from '../emulators';
import { isPortInUse } from '../ports';
import { assertCommandExists, assertPortsAreFree } from './prerequisites';
import {
  DATA_DIRECTORY,
  runCommand,
  type ServerProcess,
  startServer,
} from './processes';
import { ScriptError } from './script-error';

export const EMULATOR_LOG_PATH = path.join(DATA_DIRECTORY, 'emulators.log');

const PORTS_BY_EMULATOR = {
  'the Auth emulator': EMULATORS.authPort,
  'the Firestore emulator': EMULATORS.firestorePort,
  'the Functions emulator': EMULATORS.functionsPort,
};

export async function areEmulatorsRunning(): Promise<boolean> {
  const ports = Object.values(PORTS_BY_EMULATOR);
  return (await Promise.all(ports.map(isPortInUse))).every(Boolean);
}

/** Points firebase-admin in this process and its children at the emulators. */
export function setEmulatorEnvironment(): void {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
}

function isEmulatorReady(output: string): boolean {
  // The CLI reports "ready" even if it could not load the functions.
  if (output.includes('Failed to load function definition')) {
    throw new ScriptError(
      `The emulator could not load the functions: see ${EMULATOR_LOG_PATH}.`,
    );
  }
  return output.includes('All emulators ready');
}

/** Builds the dev functions entry and starts the emulators with an empty database. */
export async function startEmulators(): Promise<ServerProcess> {
  assertCommandExists('java', 'install Java 17 or later for the emulators');
  assertCommandExists(
    'firebase',
    'install the Firebase CLI with npm install --global firebase-tools@14',
  );
  await assertPortsAreFree(PORTS_BY_EMULATOR);
  if ((await runCommand(process.execPath, ['dev/functions/build.mjs'])) !== 0) {
    throw new ScriptError('The functions did not build: see the errors above.');
  }

  console.log('Starting the Firebase emulators…');
  setEmulatorEnvironment();
  // The default of 10 s for loading the functions is too short on a busy machine.
  process.env.FUNCTIONS_DISCOVERY_TIMEOUT ??= '120';
  return startServer({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--config=firebase.dev.json',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
    ],
    logPath: EMULATOR_LOG_PATH,
    isReady: isEmulatorReady,
  });
}
