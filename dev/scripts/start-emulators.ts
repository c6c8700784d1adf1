import { EMULATORS, PROJECT_ID } from '../emulators';
import { EMULATOR_LOG_PATH, startEmulators } from './emulator-process';
import { runScript } from './run-script';

runScript(async () => {
  const emulators = await startEmulators();
  console.log(`
The emulators of project ${PROJECT_ID} are running on ${EMULATORS.host}. Ctrl-C stops them.

  Auth       ${EMULATORS.authPort}
  Firestore  ${EMULATORS.firestorePort}
  Functions  ${EMULATORS.functionsPort}
  Log        ${EMULATOR_LOG_PATH}
`);
  return emulators.waitForFailure();
});
