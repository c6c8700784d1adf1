import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../emulators';
import { launchBrowser } from '../playwright/launch-browser';
import {
  areEmulatorsRunning,
  setEmulatorEnvironment,
  startEmulators,
} from '../scripts/emulator-process';
import { findChromium } from '../scripts/prerequisites';
import { startBuiltPreview } from '../scripts/preview-process';
import { PROJECT_DIRECTORY } from '../scripts/processes';
import { runScript } from '../scripts/run-script';
import { ScriptError } from '../scripts/script-error';
import { captureVariant } from './capture-variant';
import { VARIANTS } from './variants';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

/** Returns the items named in `selection`, which is comma-separated, or all items without one. */
function selectByName<Item extends { name: string }>(
  items: readonly Item[],
  selection: string[] | undefined,
): readonly Item[] {
  if (!selection) {
    return items;
  }
  return selection
    .flatMap(names => names.split(','))
    .map(name => {
      const item = items.find(candidate => candidate.name === name);
      if (!item) {
        const knownNames = items.map(candidate => candidate.name).join(', ');
        throw new ScriptError(`"${name}" is none of: ${knownNames}.`);
      }
      return item;
    });
}

function listScenarios(): path.ParsedPath[] {
  return readdirSync(SCENARIO_DIRECTORY)
    .map(fileName => path.parse(fileName))
    .filter(({ ext }) => ext === '.ts');
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', multiple: true },
      variant: { type: 'string', multiple: true },
    },
  });
  const scenarios = selectByName(listScenarios(), values.only);
  const variants = selectByName(VARIANTS, values.variant);
  findChromium();
  setEmulatorEnvironment();
  if (!(await areEmulatorsRunning())) {
    await startEmulators();
  }
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
  const preview = await startBuiltPreview();
  const browser = await launchBrowser();

  let failureCount = 0;
  try {
    for (const scenario of scenarios) {
      const { runScenario } = require(
        path.join(SCENARIO_DIRECTORY, scenario.base),
      );
      for (const variant of variants) {
        const outputDirectory = path.join(
          OUTPUT_DIRECTORY,
          scenario.name,
          variant.name,
        );
        const isSuccess = await captureVariant({
          browser,
          previewUrl: preview.url,
          firestore,
          variant,
          outputDirectory,
          runScenario,
        });
        failureCount += isSuccess ? 0 : 1;
        const sheetPath = `${path.relative('.', outputDirectory)}.png`;
        console.log(`${isSuccess ? 'Saved ' : 'FAILED'} ${sheetPath}`);
      }
    }
  } finally {
    await browser.close();
    await preview.stop();
  }
  return failureCount === 0 ? 0 : 1;
});
