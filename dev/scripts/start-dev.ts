import path from 'node:path';
import { DEFAULT_COMPANY_CODE } from '../demo/content/company';
import { seedDemoCompany } from '../demo/seed-demo-company';
import { isPortInUse } from '../ports';
import { startEmulators } from './emulator-process';
import { assertPortsAreFree } from './prerequisites';
import { getPreviewUrl, startLivePreview } from './preview-process';
import {
  DATA_DIRECTORY,
  getToolPath,
  type ServerProcess,
  startServer,
} from './processes';
import { runScript } from './run-script';

const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

function startMetro(): Promise<ServerProcess> {
  return startServer({
    name: 'Metro',
    command: getToolPath('react-native'),
    args: ['start', `--port=${METRO_PORT}`, '--no-interactive'],
    logPath: path.join(DATA_DIRECTORY, 'metro.log'),
    isReady: () => isPortInUse(METRO_PORT),
  });
}

runScript(async () => {
  await assertPortsAreFree({
    Metro: METRO_PORT,
    'the browser preview': PREVIEW_PORT,
  });
  const emulators = await startEmulators();
  console.log('Seeding the demo company, starting Metro and the preview…');
  const [{ logins }, metro, preview] = await Promise.all([
    seedDemoCompany(),
    startMetro(),
    startLivePreview(PREVIEW_PORT),
  ]);
  console.log(`
Glanzzeit is running. Ctrl-C stops it.

  Browser preview  ${getPreviewUrl(PREVIEW_PORT)}
  Phone            npm run android, or npm run ios, in a second terminal
  Test login       company code ${DEFAULT_COMPANY_CODE}, username ${logins.elif.username}, password ${logins.elif.password}
  More logins      dev/demo/README.md
  Logs             ${path.relative('.', DATA_DIRECTORY)}/
`);
  return Promise.race(
    [emulators, metro, preview].map(server => server.waitForFailure()),
  );
});
