import { fireEvent, waitFor } from '@testing-library/react-native';
import { firestore } from '../support/database';
import { createCompany, createUser } from '../support/factories';
import {
  fillField,
  launchSignedInApp,
  openTab,
  pressButton,
} from '../support/flows';
import {
  createPdf,
  createProduct,
  createPublicPdfKey,
  readShownPdf,
  storeFile,
} from '../support/material';

const SHEET = createPdf('Dosage: 20 ml');

async function launchOnMaterial(company) {
  const app = await launchSignedInApp(await createUser(company));
  await openTab(app, 'Supplies');
  return app;
}

/** Opens a product that has only a product data sheet, which is not fetched ahead. */
async function launchOnProduct(sheetContent) {
  const company = await createCompany();
  const sheetKey = createPublicPdfKey(company);
  if (sheetContent !== null) {
    await storeFile(sheetKey, sheetContent);
  }
  await createProduct(company, { productSheetPath: sheetKey });
  const app = await launchOnMaterial(company);
  await pressButton(app, 'Glass cleaner, Bottle');
  await app.findByText('Product data sheet');
  return { app, sheetKey };
}

describe('the catalogue', () => {
  test('the search ignores case and accents', async () => {
    const company = await createCompany();
    await Promise.all([
      createProduct(company),
      createProduct(company, { name: 'Sanitärreiniger' }),
    ]);
    const app = await launchOnMaterial(company);

    await fillField(app, 'Search products', 'SANITAR');

    await waitFor(() =>
      expect(app.queryAllByText('Glass cleaner').length).toBe(0),
    );
    expect(app.getByText('Sanitärreiniger')).toBeOnTheScreen();
  });

  test('without signal, a catalogue that was never loaded is not shown as empty', async () => {
    const app = await launchSignedInApp(
      await createUser(await createCompany()),
    );
    app.device.goOffline();

    await openTab(app, 'Supplies');

    expect(await app.findByText('No internet')).toBeOnTheScreen();
    app.device.goOnline();
    expect(await app.findByText('No products yet')).toBeOnTheScreen();
  });
});

describe('a catalogue of 2,000 products', () => {
  const PRODUCT_COUNT = 2000;
  const MAX_MOUNTED_ROW_COUNT = 50;
  const DISTANT_SCROLL_OFFSET = 150_000;
  let company;

  beforeAll(async () => {
    company = await createCompany();
    const batch = firestore.batch();
    for (let index = 0; index < PRODUCT_COUNT; index += 1) {
      const name = `Product ${String(index).padStart(4, '0')}`;
      batch.set(firestore.collection('products').doc(), {
        companyId: company.id,
        name,
        unit: 'Bottle',
      });
    }
    await batch.commit();
  });

  test('mounts only the rows in view while it scrolls', async () => {
    const app = await launchOnMaterial(company);
    const firstRow = await app.findByText('Product 0000');

    fireEvent.scroll(firstRow, {
      nativeEvent: { contentOffset: { x: 0, y: DISTANT_SCROLL_OFFSET } },
    });

    // The list estimates the heights of the rows that it skips, so the exact index is open.
    await app.findAllByText(/^Product (0[5-9]|1\d)\d\d$/);
    expect(app.getAllByText(/^Product \d{4}$/).length).toBeLessThan(
      MAX_MOUNTED_ROW_COUNT,
    );
  });

  test('finds its last product', async () => {
    const app = await launchOnMaterial(company);

    await fillField(app, 'Search products', '1999');

    expect(await app.findByText('Product 1999')).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  test('that the product lacks has no row', async () => {
    const { app } = await launchOnProduct(SHEET);

    expect(
      app.queryAllByText(/Safety data sheet|Operating instruction/),
    ).toHaveLength(0);
  });

  test('shows the download progress, then its pages', async () => {
    const { app } = await launchOnProduct(SHEET);
    app.device.views.pdf.pageCount = 3;
    app.device.media.downloadGate.close();

    await pressButton(app, 'Product data sheet');

    expect(
      await app.findByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
    app.device.media.downloadGate.open();
    expect(await app.findByText('Page 1 of 3')).toBeOnTheScreen();
    expect(await readShownPdf(app)).toBe(SHEET);
  });

  test('that was opened once opens without signal', async () => {
    const { app } = await launchOnProduct(SHEET);
    await pressButton(app, 'Product data sheet');
    await readShownPdf(app);
    await pressButton(app, 'Back');
    app.device.goOffline();

    await pressButton(app, 'Product data sheet');

    expect(await readShownPdf(app)).toBe(SHEET);
  });

  test('that was never opened says that it needs signal', async () => {
    const { app } = await launchOnProduct(SHEET);
    app.device.goOffline();

    await pressButton(app, 'Product data sheet');

    expect(await app.findByText('No internet')).toBeOnTheScreen();
  });

  test.each([
    ['missing', null],
    ['truncated', SHEET.slice(0, 15)],
    ['not a PDF', '<html>Log in to the hotspot</html>'],
  ])(
    'that is %s is not cached, and Retry loads the repaired file',
    async (_, content) => {
      const { app, sheetKey } = await launchOnProduct(content);

      await pressButton(app, 'Product data sheet');

      await app.findByText('The file cannot be opened');
      expect(app.device.files.getAllPaths()).toEqual([]);
      await storeFile(sheetKey, SHEET);
      await pressButton(app, 'Try again');
      expect(await readShownPdf(app)).toBe(SHEET);
    },
  );

  test('that the PDF view cannot render is removed from the cache', async () => {
    const { app } = await launchOnProduct(SHEET);
    app.device.views.pdf.error = new Error('Invalid cross-reference table');

    await pressButton(app, 'Product data sheet');

    expect(
      await app.findByRole('button', { name: 'Try again' }),
    ).toBeOnTheScreen();
    expect(app.device.files.getAllPaths()).toEqual([]);
  });
});

describe('How we work', () => {
  test('names each cloth colour beside its area', async () => {
    const app = await launchOnMaterial(
      await createCompany({ clothColors: [{ colour: 'red', area: 'WC' }] }),
    );

    await pressButton(app, /^How we work/);

    expect(await app.findByText('Red')).toBeOnTheScreen();
    expect(app.getByLabelText('Red, WC')).toBeOnTheScreen();
  });

  test("lists the mopping steps in order, in the user's language or else German", async () => {
    const mopSteps = [
      { order: 2, text: { tr: 'Yeri sil', de: 'Wischen' } },
      { order: 1, text: { de: 'Schild aufstellen', en: 'Put up the sign' } },
    ];
    const app = await launchOnMaterial(await createCompany({ mopSteps }));

    await pressButton(app, /^How we work/);

    const texts = await app.findAllByText(
      /Put up the sign|Schild aufstellen|Wischen|Yeri sil/,
    );
    expect(texts.map(text => text.props.children)).toEqual([
      'Put up the sign',
      'Wischen',
    ]);
  });
});
