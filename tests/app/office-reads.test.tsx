import { INBOX_PAGE_SIZE } from '../../src/redux/office/inbox-queries';
import { createOrder } from '../functions/support/records';
import { firestore } from '../support/database';
import { openTab, pressButton, signIn } from '../support/flows';
import {
  createOfficeCompany,
  launchAtInbox,
  selectInbox,
} from '../support/office-inbox';
import { launchApp, type TestApp } from '../support/test-app';
import { createTestDevice } from '../support/test-device';
import { fireEvent } from '@testing-library/react-native';

const EMPLOYEE_COUNT = 1000;
const ORDER_COUNT = 2000;
const BATCH_SIZE = 500;

async function storeInBatches(
  collection: string,
  count: number,
  getId: (index: number) => string,
  getData: (index: number) => object,
) {
  for (let start = 0; start < count; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (let index = start; index < start + BATCH_SIZE; index += 1) {
      batch.set(
        firestore.collection(collection).doc(getId(index)),
        getData(index),
      );
    }
    await batch.commit();
  }
}

/** Uses orders, because neither a new order nor a new user fires a trigger. */
async function createLargeCompany() {
  const { company, office } = await createOfficeCompany();
  const getUserId = (index: number) =>
    `${company.id}-user-${index % EMPLOYEE_COUNT}`;
  await storeInBatches('users', EMPLOYEE_COUNT, getUserId, index => ({
    companyId: company.id,
    role: 'employee',
    displayName: `Employee ${index}`,
    isActive: true,
  }));
  await storeInBatches(
    'orders',
    ORDER_COUNT,
    index => `${company.id}-order-${index}`,
    index => ({
      companyId: company.id,
      userId: getUserId(index),
      revision: 1,
      recordedAt: index,
      createdAt: index,
      status: 'sent',
      lines: [{ productId: 'soap', qty: 1, productName: 'Soap' }],
    }),
  );
  return office;
}

/** Collects the path of every document that a listener of `app` receives. */
function recordReadPaths({ services: { backend } }: TestApp) {
  const paths: string[] = [];
  const subscribe = backend.subscribe.bind(backend);
  jest.spyOn(backend, 'subscribe').mockImplementation((query, observer) => {
    const receivedIds = new Set<string>();
    return subscribe(query, {
      ...observer,
      onDocuments(documents) {
        for (const { id } of documents.filter(
          document => !receivedIds.has(document.id),
        )) {
          receivedIds.add(id);
          paths.push(`${query.collection}/${id}`);
        }
        observer.onDocuments(documents);
      },
    });
  });
  return paths;
}

describe('with 1,000 employees and 2,000 pending orders', () => {
  let office: Awaited<ReturnType<typeof createLargeCompany>>;

  beforeAll(async () => {
    office = await createLargeCompany();
  });

  test('the inbox opens on one page of reads', async () => {
    const app = launchApp(await createTestDevice());
    const readPaths = recordReadPaths(app);

    await signIn(app, office);
    await openTab(app, 'Office');
    await selectInbox(app, 'Orders');
    await app.findByRole('radio', { name: 'Orders 2000' });
    await app.findByText('Employee 0');

    expect(readPaths.filter(path => path.startsWith('orders/'))).toHaveLength(
      INBOX_PAGE_SIZE,
    );
    // At most the owner of each order, the signed-in user and the company.
    expect(readPaths.length).toBeLessThanOrEqual(2 * INBOX_PAGE_SIZE + 2);
  });

  test('a decision lowers the count', async () => {
    const app = await launchAtInbox(office, 'Orders');
    await app.findByRole('radio', { name: 'Orders 2000' });

    const [firstButton] = await app.findAllByRole('button', {
      name: 'Approve',
    });
    fireEvent.press(firstButton);

    expect(
      await app.findByRole('radio', { name: 'Orders 1999' }),
    ).toBeOnTheScreen();
  });

  test('the list of employees renders only the rows near the screen', async () => {
    const app = await launchAtInbox(office, 'Times');

    await pressButton(app, 'Employees');

    expect((await app.findAllByText(/^Employee \d+$/)).length).toBeLessThan(50);
  });
});

test('Show more loads the next page', async () => {
  const { office, employee } = await createOfficeCompany();
  await Promise.all(
    Array.from({ length: INBOX_PAGE_SIZE }, () =>
      createOrder(employee, { createdAt: 1 }),
    ),
  );
  await createOrder(employee, {
    lines: [{ productId: 'mop', qty: 1, productName: 'Mop' }],
  });
  const app = await launchAtInbox(office, 'Orders');
  await app.findByRole('radio', { name: 'Orders 21' });

  const [firstLine] = await app.findAllByText('Soap');
  fireEvent.scroll(firstLine, {
    nativeEvent: {
      contentOffset: { x: 0, y: 1400 },
      contentSize: { width: 400, height: 2300 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await pressButton(app, 'Show more');

  expect(await app.findByText('Mop')).toBeOnTheScreen();
});
