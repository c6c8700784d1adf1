import { randomUUID } from 'node:crypto';
import { createLocalBucket } from '../../dev/functions/local-bucket';
import { getPublicMediaKey } from '../../src/domain/media-keys';
import type { Company } from '../../src/domain/schemas/company';
import type { Product } from '../../src/domain/schemas/product';
import { storeDocument } from './database';
import type { TestApp } from './test-app';

const bucket = createLocalBucket();

/** Has the markers of a complete PDF, which is all that the fake PDF view needs. */
export function createPdf(text: string): string {
  return `%PDF-1.4\n${text}\n%%EOF\n`;
}

export function createPublicPdfKey(company: Company): string {
  return getPublicMediaKey(company.id, `${randomUUID()}.pdf`);
}

/** Replaces the file at `key` on the server, and returns `key`. */
export async function storeFile(key: string, content: string): Promise<string> {
  await bucket.delete(key);
  await bucket.create(key, Buffer.from(content), 'application/pdf');
  return key;
}

export function createProduct(
  company: Company,
  fields: Partial<Product> = {},
): Promise<Product> {
  return storeDocument('products', {
    companyId: company.id,
    name: 'Glass cleaner',
    unit: 'Bottle',
    ...fields,
  });
}

/** Waits for the PDF view and returns the content of the file that it was last given. */
export async function readShownPdf(app: TestApp): Promise<string> {
  await app.findByTestId('pdf-view');
  const { files, views } = app.device;
  const path = files.getPathOfUri(views.pdf.openedUris.at(-1)!);
  return Buffer.from(await files.readFile(path)).toString();
}
