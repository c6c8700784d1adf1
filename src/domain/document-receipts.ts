import type { PublishedDocument } from './schemas/published-document';
import type { ReadReceipt } from './schemas/read-receipt';

/** A briefing is read once it is confirmed, any other document once it is opened. */
export function getReceiptType({
  category,
}: PublishedDocument): 'briefing' | 'document' {
  return category === 'briefing' ? 'briefing' : 'document';
}

/** Returns when `document` was read, or `null` while it is new. A confirmation also counts as opening. */
export function getReadAt(
  document: PublishedDocument,
  receipt: ReadReceipt | undefined,
): number | null {
  const isRead =
    receipt?.targetType === 'briefing' ||
    receipt?.targetType === getReceiptType(document);
  return isRead ? receipt.readAt : null;
}
