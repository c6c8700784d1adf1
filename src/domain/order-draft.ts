import { MAX_ORDER_LINE_COUNT, type OrderLine } from './schemas/order';

/** Replaces the line of the same product at its index, or appends `line`. A `qty` of 0 removes it. */
export function putLine(
  lines: readonly OrderLine[],
  line: OrderLine,
): OrderLine[] {
  const index = lines.findIndex(
    ({ productId }) => productId === line.productId,
  );
  const nextLines = [...lines];
  nextLines[index === -1 ? lines.length : index] = line;
  return nextLines.filter(({ qty }) => qty > 0);
}

export function getQuantity(
  lines: readonly OrderLine[],
  productId: string,
): number {
  return lines.find(line => line.productId === productId)?.qty ?? 0;
}

export function sumQuantities(lines: readonly OrderLine[]): number {
  return lines.reduce((sum, { qty }) => sum + qty, 0);
}

/** Keeps the higher quantity of each product, so that merging loses nothing and merging twice doubles nothing. */
export function mergeLines(
  lines: readonly OrderLine[],
  addedLines: readonly OrderLine[],
): OrderLine[] {
  return addedLines.reduce(
    (merged, line) =>
      putLine(merged, {
        ...line,
        qty: Math.max(line.qty, getQuantity(merged, line.productId)),
      }),
    [...lines],
  );
}

/** Divides `lines` into as few orders as `MAX_ORDER_LINE_COUNT` allows. */
export function splitLines(lines: readonly OrderLine[]): OrderLine[][] {
  const groups = [];
  for (let index = 0; index < lines.length; index += MAX_ORDER_LINE_COUNT) {
    groups.push(lines.slice(index, index + MAX_ORDER_LINE_COUNT));
  }
  return groups;
}
