import { DAY_MS } from '../../src/domain/time/units';
import { getCachedMediaPath } from '../../src/redux/media/media-paths';
import { CATALOGUE_REFRESH_DELAY_MS } from '../../src/screens/material/SafetySheetPrefetch';
import { waitForStoredCache } from '../support/clock-flows';
import { createCompany, createUser } from '../support/factories';
import {
  launchSignedInApp,
  openTab,
  pressButton,
  unlock,
} from '../support/flows';
import {
  createPdf,
  createProduct,
  createPublicPdfKey,
  readShownPdf,
  storeFile,
} from '../support/material';
import { restartApp } from '../support/test-app';
import { waitUntil } from '../support/wait-until';

const SAFETY_SHEET = createPdf('Rinse the eyes');
const INSTRUCTION = createPdf('Wear gloves');

function waitForCachedFile(app, key) {
  return waitUntil(() =>
    app.device.files.getAllPaths().includes(getCachedMediaPath(key)),
  );
}

/** Signs in and waits for the prefetch, without opening Material. */
async function launchWithPrefetchedSheets() {
  const company = await createCompany();
  const product = await createProduct(company, {
    safetySheetPath: await storeFile(createPublicPdfKey(company), SAFETY_SHEET),
    instructionPath: await storeFile(createPublicPdfKey(company), INSTRUCTION),
  });
  const app = await launchSignedInApp(await createUser(company));
  app.device.clock.advance(CATALOGUE_REFRESH_DELAY_MS);
  await waitForCachedFile(app, product.safetySheetPath);
  await waitForCachedFile(app, product.instructionPath);
  await waitForStoredCache(app);
  return { app, company, product };
}

test.each([
  ['Safety data sheet', SAFETY_SHEET],
  ['Operating instruction', INSTRUCTION],
])(
  '"%s" opens without signal although it was never opened',
  async (title, expectedContent) => {
    const { app } = await launchWithPrefetchedSheets();
    app.device.goOffline();

    await openTab(app, 'Supplies');
    await pressButton(app, 'Glass cleaner, Bottle');
    await pressButton(app, title);

    expect(await readShownPdf(app)).toBe(expectedContent);
  },
);

test('a cold start fetches from the cached catalogue and reads no product', async () => {
  const { app, product } = await launchWithPrefetchedSheets();
  await app.device.files.removePath(
    getCachedMediaPath(product.safetySheetPath),
  );

  const restartedApp = await restartApp(app);
  const subscribe = jest.spyOn(restartedApp.services.backend, 'subscribe');
  await unlock(restartedApp);
  await waitForCachedFile(restartedApp, product.safetySheetPath);

  const collections = subscribe.mock.calls.map(([query]) => query.collection);
  expect(collections).toContain('shifts');
  expect(collections).not.toContain('products');
});

test("a new product's sheet is fetched a day later", async () => {
  const { app, company } = await launchWithPrefetchedSheets();
  const safetySheetPath = await storeFile(
    createPublicPdfKey(company),
    SAFETY_SHEET,
  );
  await createProduct(company, { name: 'Descaler', safetySheetPath });

  app.device.clock.advance(DAY_MS);

  await waitUntil(() =>
    expect(app.device.media.downloadedKeys).toContain(safetySheetPath),
  );
});
