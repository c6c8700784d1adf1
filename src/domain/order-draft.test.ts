import { mergeLines, putLine, splitLines } from './order-draft';

function createLine(productId, qty) {
  return { productId, qty, productName: null };
}

describe('putLine', () => {
  const lines = [createLine('soap', 1), createLine('mop', 2)];

  it('keeps the index of a changed line', () => {
    expect(putLine(lines, createLine('soap', 5))).toEqual([
      createLine('soap', 5),
      createLine('mop', 2),
    ]);
  });

  it('removes a line whose quantity is 0', () => {
    expect(putLine(lines, createLine('soap', 0))).toEqual([
      createLine('mop', 2),
    ]);
  });
});

it('mergeLines keeps every product with its higher quantity', () => {
  const lines = [createLine('soap', 5), createLine('mop', 1)];
  const addedLines = [
    createLine('soap', 2),
    createLine('mop', 99),
    createLine('cloth', 3),
  ];

  expect(mergeLines(lines, addedLines)).toEqual([
    createLine('soap', 5),
    createLine('mop', 99),
    createLine('cloth', 3),
  ]);
});

it.each([
  [0, []],
  [12, [12]],
  [13, [12, 1]],
  [24, [12, 12]],
])(
  'splitLines divides %i lines into orders of %j',
  (lineCount, expectedCounts) => {
    const lines = Array.from({ length: lineCount }, (_, index) =>
      createLine(`product-${index}`, 1),
    );

    expect(splitLines(lines).map(group => group.length)).toEqual(
      expectedCounts,
    );
  },
);
