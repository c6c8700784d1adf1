import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Firestore } from 'firebase-admin/firestore';
import type { Browser } from 'playwright-core';
import {
  getBerlinDate,
  getBerlinInstant,
} from '../../src/domain/time/berlin-time';
import { SETTINGS_KEY } from '../browser/preview-settings';
import type { DemoLogin } from '../demo/seed-accounts';
import {
  type DemoCompany,
  seedDemoCompany,
  seedEmptyCompany,
} from '../demo/seed-demo-company';
import { choosePin, submitCredentials } from '../playwright/flows';
import { openPreviewPage, type PreviewPage } from '../playwright/preview-page';
import { auditScreen } from './audit-screen';
import { type Screenshot, writeContactSheet } from './contact-sheet';
import { enlargeText } from './large-type';
import type { ScenarioContext } from './scenario';
import { takeScreenshot } from './take-screenshot';
import type { Variant } from './variants';

const START_TIME_OF_DAY = '06:02';
const MAX_SIGN_IN_ATTEMPT_COUNT = 4;

export interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  firestore: Firestore;
  variant: Variant;
  outputDirectory: string;
  runScenario(context: ScenarioContext): Promise<void>;
}

function createCompanyCode(): string {
  return `DEMO-${randomUUID().slice(0, 8).toUpperCase()}`;
}

/** Clears the storage from a page without the app, which could otherwise write again. */
async function eraseDevice(app: PreviewPage): Promise<void> {
  const appUrl = app.page.url();
  await app.page.goto(new URL('/blank.html', appUrl).href);
  await app.page.evaluate(settingsKey => {
    Object.keys(localStorage)
      .filter(key => key !== settingsKey)
      .forEach(key => localStorage.removeItem(key));
  }, SETTINGS_KEY);
  await app.page.goto(appUrl);
  await app.waitForDevice();
  await app.goOnline();
}

/** The Functions emulator handles the seed's triggers first, so a sign-in can exceed the app's timeout. */
async function signInWithRetry(
  app: PreviewPage,
  login: DemoLogin,
): Promise<void> {
  const pinTitle = app.getByText(app.t('auth.pin.choose'));
  const networkError = app.getByText(app.t('common.errors.network'));
  for (let attempt = 0; attempt < MAX_SIGN_IN_ATTEMPT_COUNT; attempt++) {
    await submitCredentials(app, login);
    await networkError.waitFor({ state: 'hidden' });
    await pinTitle.or(networkError).waitFor();
    if (await pinTitle.isVisible()) {
      break;
    }
  }
  await choosePin(app);
  await app.getTab(app.t('common.tabs.today')).waitFor();
}

function printPageErrors({ pageErrors, consoleErrors }: PreviewPage): void {
  const lines = [...pageErrors.map(error => error.stack), ...consoleErrors];
  new Set(lines).forEach(line => console.error(`  Page: ${line}`));
}

/** Runs one scenario in one variant. Returns whether it finished without an error. */
export async function captureVariant({
  browser,
  previewUrl,
  firestore,
  variant: { name: variantName, hasLargeType, ...pageOptions },
  outputDirectory,
  runScenario,
}: CaptureOptions): Promise<boolean> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  const now = getBerlinInstant(getBerlinDate(Date.now()), START_TIME_OF_DAY);
  const app = await openPreviewPage(browser, previewUrl, {
    ...pageOptions,
    now,
    deviceScaleFactor: 2,
  });
  const screenshots: Screenshot[] = [];
  let demoCompany: Promise<DemoCompany> | undefined;
  let hasSignedIn = false;

  function getDemoCompany(): Promise<DemoCompany> {
    demoCompany ??= seedDemoCompany({ code: createCompanyCode(), now });
    return demoCompany;
  }

  async function signInAs(login: DemoLogin): Promise<void> {
    if (hasSignedIn) {
      await eraseDevice(app);
    }
    hasSignedIn = true;
    await firestore
      .doc(`users/${login.userId}`)
      .update({ language: pageOptions.language });
    await signInWithRetry(app, login);
  }

  async function capture(name: string): Promise<void> {
    if (hasLargeType) {
      await enlargeText(app.page);
    }
    const png = await takeScreenshot(app.page);
    for (const problem of await auditScreen(app.page)) {
      console.warn(`  ${variantName} ${name}: ${problem}`);
    }
    const number = String(screenshots.push({ name, png })).padStart(2, '0');
    await writeFile(path.join(outputDirectory, `${number}-${name}.png`), png);
  }

  let isSuccess = true;
  try {
    await runScenario({
      app,
      t: app.t,
      now,
      firestore,
      capture,
      getDemoCompany,
      signIn: async person => signInAs((await getDemoCompany()).logins[person]),
      async signInToEmptyCompany(person) {
        const { logins } = await seedEmptyCompany({
          code: createCompanyCode(),
        });
        await signInAs(logins[person]);
      },
    });
    if (app.pageErrors.length > 0) {
      throw new Error('The page threw an uncaught exception.');
    }
  } catch (error) {
    isSuccess = false;
    console.error(error);
    printPageErrors(app);
    await capture('FAILURE');
  }
  await app.close();

  await writeContactSheet(
    browser,
    screenshots,
    pageOptions.viewport.width,
    `${outputDirectory}.png`,
  );
  return isSuccess;
}
