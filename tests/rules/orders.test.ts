import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  MAX_ORDER_LINE_COUNT,
  MAX_ORDER_QUANTITY,
} from '../../src/domain/schemas/order';
import { MAX_NAME_LENGTH } from '../../src/domain/schemas/primitives';
import {
  buildOrder,
  buildOrderLines,
  reviseRecord,
  withFields,
} from './support/records';
import {
  seedDocuments,
  sendAsOwner,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();

const sendLines = (lines: unknown[]) => sendAsOwner(buildOrder({ lines }));

test('accepts MAX_ORDER_LINE_COUNT lines within the expression limit', async () => {
  await assertSucceeds(sendLines(buildOrderLines(MAX_ORDER_LINE_COUNT)));
});

test.each([0, MAX_ORDER_LINE_COUNT + 1])('denies %i lines', async lineCount => {
  await assertFails(sendLines(buildOrderLines(lineCount)));
});

test.each([
  ['the lowest quantity', { qty: 1 }],
  ['the highest quantity', { qty: MAX_ORDER_QUANTITY }],
  ['a null name', { qty: 1, productName: null }],
  ['the longest name', { qty: 1, productName: 'ü'.repeat(MAX_NAME_LENGTH) }],
])('accepts a line with %s', async (_, fields) => {
  await assertSucceeds(sendLines([{ productId: 'product', ...fields }]));
});

test.each([
  ['the quantity 0', { qty: 0 }],
  ['a quantity above the limit', { qty: MAX_ORDER_QUANTITY + 1 }],
  ['a fractional quantity', { qty: 1.5 }],
  ['a quantity as a string', { qty: '1' }],
  ['no quantity', {}],
  ['an invalid product id', { qty: 1, productId: 'a/b' }],
  ['an empty name', { qty: 1, productName: '' }],
  ['a mistyped name', { qty: 1, productName: ['name'] }],
  [
    'an oversized name',
    { qty: 1, productName: 'x'.repeat(MAX_NAME_LENGTH + 1) },
  ],
  ['an extra field', { qty: 1, price: 0 }],
])('denies a line with %s', async (_, fields) => {
  await assertFails(sendLines([{ productId: 'product', ...fields }]));
});

test.each([...Array(MAX_ORDER_LINE_COUNT).keys()])(
  'denies an invalid line at index %i',
  async index => {
    const invalidLine = { productId: 'product', qty: 0 };
    await assertFails(sendLines([...buildOrderLines(index), invalidLine]));
  },
);

test.each(['approved', 'rejected', 'delivered'])(
  'denies a create with the status %s',
  async status => {
    await assertFails(sendAsOwner(buildOrder({ status })));
  },
);

test('denies a resend of an approved order', async () => {
  const order = buildOrder();
  await seedDocuments(withFields(order, { status: 'approved' }));
  await assertFails(sendAsOwner(reviseRecord(order)));
});
