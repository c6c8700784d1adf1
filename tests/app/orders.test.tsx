import { fireEvent, waitFor } from '@testing-library/react-native';
import { MAX_ORDER_LINE_COUNT } from '../../src/domain/schemas/order';
import { addDays } from '../../src/domain/time/calendar-date';
import { waitForStoredCache } from '../support/clock-flows';
import { firestore, readDocuments, storeDocument } from '../support/database';
import {
  createCompany,
  createEmployeeWithShift,
  createShift,
  createSite,
  createUser,
  getInstantToday,
  getToday,
} from '../support/factories';
import {
  launchSignedInApp,
  openTab,
  pressButton,
  unlock,
} from '../support/flows';
import { createProduct } from '../support/material';
import { restartApp } from '../support/test-app';
import { waitUntil } from '../support/wait-until';

async function launchWithProduct() {
  const setup = await createEmployeeWithShift();
  const product = await createProduct(setup.company);
  const app = await launchSignedInApp(setup.account, {
    now: getInstantToday('08:00'),
  });
  await app.findByText(setup.site.name);
  await openTab(app, 'Supplies');
  await app.findByText(product.name);
  return { ...setup, product, app };
}

async function reviewOneGlassCleaner(app) {
  await pressButton(app, 'More: Glass cleaner');
  await pressButton(app, 'Review order (1)');
}

function toLine(product, qty) {
  return { productId: product.id, productName: product.name, qty };
}

function createPastOrder(account, fields) {
  return storeDocument('orders', {
    companyId: account.companyId,
    userId: account.id,
    status: 'delivered',
    createdAt: 1,
    recordedAt: 1,
    revision: 1,
    ...fields,
  });
}

function waitForSentOrders(account, expected) {
  return waitUntil(async () =>
    expect(
      await readDocuments('orders', { userId: account.id, status: 'sent' }),
    ).toMatchObject(expected),
  );
}

describe('sending', () => {
  test('an order made offline reaches the office, whose approval reaches the employee', async () => {
    const { app, company, account, site, product } = await launchWithProduct();
    app.device.goOffline();
    await pressButton(app, 'More: Glass cleaner');
    await pressButton(app, 'More: Glass cleaner');
    await pressButton(app, 'Review order (2)');
    await pressButton(app, 'Send order');
    await app.findByText('Waiting');

    app.device.goOnline();
    await waitForSentOrders(account, [
      { siteId: site.id, lines: [toLine(product, 2)] },
    ]);
    await app.findByText('Sent');
    const officeApp = await launchSignedInApp(
      await createUser(company, { role: 'office', displayName: 'Sabine Roth' }),
    );
    await openTab(officeApp, 'Office');
    fireEvent.press(await officeApp.findByRole('radio', { name: /^Orders/ }));
    await pressButton(officeApp, 'Approve');

    expect(await app.findByText('Approved')).toBeOnTheScreen();
  });

  test('two quick taps on Send make one order', async () => {
    const { app, account } = await launchWithProduct();
    await reviewOneGlassCleaner(app);
    const sendButton = await app.findByRole('button', {
      name: 'Send order',
      disabled: false,
    });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await app.findByText('Sent');
    expect(await readDocuments('orders', { userId: account.id })).toHaveLength(
      1,
    );
  });

  test('a draft with more lines than one order holds arrives complete', async () => {
    const { app, company, account } = await launchWithProduct();
    const products = await Promise.all(
      Array.from({ length: MAX_ORDER_LINE_COUNT }, (_, index) =>
        createProduct(company, { name: `Soap ${index}` }),
      ),
    );
    await createPastOrder(account, {
      lines: products.map(product => toLine(product, 1)),
    });
    await pressButton(app, 'More: Glass cleaner');
    await pressButton(app, 'Orders');
    await pressButton(app, 'Order again');

    await pressButton(app, 'Send order');

    await waitForSentOrders(account, [{}, {}]);
    const orders = await readDocuments('orders', {
      userId: account.id,
      status: 'sent',
    });
    expect(
      orders.flatMap(order => order.lines.map(line => line.productName)).sort(),
    ).toEqual(
      ['Glass cleaner', ...products.map(product => product.name)].sort(),
    );
  });

  test('a full disk keeps the draft and says so', async () => {
    const { app } = await launchWithProduct();
    await reviewOneGlassCleaner(app);
    app.device.storage.isDiskFull = true;

    await pressButton(app, 'Send order');

    expect(await app.findByText(/the storage is full/)).toBeOnTheScreen();
    expect(app.getByText('Glass cleaner')).toBeOnTheScreen();
  });
});

describe('the delivery site', () => {
  test('another site of the plan can be chosen', async () => {
    const { app, company, account } = await launchWithProduct();
    const library = await createSite(company, { name: 'Library' });
    await createShift(account, library, { date: addDays(getToday(), 3) });
    await reviewOneGlassCleaner(app);

    await pressButton(app, 'Deliver to, Town Hall');
    fireEvent.press(await app.findByRole('radio', { name: /^Library/ }));
    await pressButton(app, 'Send order');

    await waitForSentOrders(account, [{ siteId: library.id }]);
  });

  test('a user without shifts is asked to choose among the sites of the company', async () => {
    const company = await createCompany();
    await Promise.all([createSite(company), createProduct(company)]);
    const app = await launchSignedInApp(await createUser(company));
    await openTab(app, 'Supplies');
    await reviewOneGlassCleaner(app);

    await pressButton(app, 'Send order');

    expect(await app.findByText('Choose where to deliver.')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('survives a restart without signal', async () => {
    const { app } = await launchWithProduct();
    await pressButton(app, 'More: Glass cleaner');
    await waitForStoredCache(app);
    app.device.goOffline();

    const restartedApp = await restartApp(app);
    await unlock(restartedApp);
    await openTab(restartedApp, 'Supplies');

    expect(
      await restartedApp.findByRole('button', { name: 'Review order (1)' }),
    ).toBeOnTheScreen();
  });

  test('cannot be sent without a line', async () => {
    const { app } = await launchWithProduct();
    await reviewOneGlassCleaner(app);

    await pressButton(app, 'Fewer: Glass cleaner');

    expect(await app.findByText('Nothing chosen yet')).toBeOnTheScreen();
    expect(app.queryAllByRole('button', { name: 'Send order' })).toHaveLength(
      0,
    );
  });

  test('a quantity stops at 99', async () => {
    const { app, account, product } = await launchWithProduct();
    await createPastOrder(account, { lines: [toLine(product, 98)] });
    await pressButton(app, 'Orders');
    await pressButton(app, 'Order again');

    await pressButton(app, 'More: Glass cleaner');

    expect(await app.findByText('99')).toBeOnTheScreen();
    expect(
      app.getByRole('button', { name: 'More: Glass cleaner' }),
    ).toBeDisabled();
  });

  test('is discarded after a question', async () => {
    const { app } = await launchWithProduct();
    await reviewOneGlassCleaner(app);

    await pressButton(app, 'Discard order');
    await pressButton(app, 'Discard');

    await app.findByText('How we work');
    expect(
      app.queryAllByRole('button', { name: /^Review order/ }),
    ).toHaveLength(0);
  });

  test('names a product that has left the catalogue, and sends only once it is removed', async () => {
    const { app, company, account, product } = await launchWithProduct();
    const soap = await createProduct(company, { name: 'Soap' });
    await pressButton(app, 'More: Glass cleaner');
    await pressButton(app, 'More: Soap');
    await firestore.collection('products').doc(soap.id).delete();
    await waitFor(() => expect(app.queryAllByText('Soap').length).toBe(0));

    await pressButton(app, 'Review order (2)');
    await pressButton(app, 'Send order');

    expect(
      await app.findByRole('alert', {
        name: /^Remove what is no longer available/,
      }),
    ).toBeOnTheScreen();
    expect(app.getByText('Soap')).toBeOnTheScreen();
    await pressButton(app, 'Remove: Soap');
    await pressButton(app, 'Send order');
    await waitForSentOrders(account, [{ lines: [toLine(product, 1)] }]);
  });
});

describe('my orders', () => {
  test('a rejected order shows the comment of the office', async () => {
    const { app, account, product } = await launchWithProduct();
    await createPastOrder(account, {
      lines: [toLine(product, 1)],
      status: 'rejected',
      officeComment: 'Two are in the cellar',
    });

    await pressButton(app, 'Orders');

    expect(await app.findByText('Rejected')).toBeOnTheScreen();
    expect(app.getByText('Two are in the cellar')).toBeOnTheScreen();
  });

  test('"Order again" repeats the lines and the site', async () => {
    const { app, company, account, product } = await launchWithProduct();
    const library = await createSite(company, { name: 'Library' });
    await createPastOrder(account, {
      lines: [toLine(product, 3)],
      siteId: library.id,
    });

    await pressButton(app, 'Orders');
    await pressButton(app, 'Order again');
    await pressButton(app, 'Send order');

    await waitForSentOrders(account, [
      { siteId: library.id, lines: [toLine(product, 3)] },
    ]);
  });
});
