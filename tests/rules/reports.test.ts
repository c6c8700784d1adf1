import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_REPORT_PHOTO_COUNT } from '../../src/domain/schemas/report';
import { COMPANY_ID, OTHER_COMPANY_ID } from './support/callers';
import {
  buildPhotoKey,
  buildReport,
  reviseRecord,
  withFields,
} from './support/records';
import {
  seedDocuments,
  sendAsOwner,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();

const USER_DIRECTORY = `companies/${COMPANY_ID}/users/owner`;

const buildPhotoKeys = (length: number) =>
  Array.from({ length }, () => buildPhotoKey());
const sendPhotos = (photoPaths: string[]) =>
  sendAsOwner(buildReport({ photoPaths }));

test.each(['missing', 'defect', 'damage', 'before', 'after'])(
  'accepts the kind %s with a photo and no text',
  async kind => {
    const fields = { kind, text: null, photoPaths: buildPhotoKeys(1) };
    await assertSucceeds(sendAsOwner(buildReport(fields)));
  },
);

test.each(['missing', 'defect'])(
  'accepts the kind %s with a text and no photo',
  async kind => {
    await assertSucceeds(sendAsOwner(buildReport({ kind })));
  },
);

test.each(['damage', 'before', 'after'])(
  'denies the kind %s without a photo',
  async kind => {
    await assertFails(sendAsOwner(buildReport({ kind })));
  },
);

test.each([null, '', ' '])('denies the text %p without a photo', async text => {
  await assertFails(sendAsOwner(buildReport({ text })));
});

test('accepts MAX_REPORT_PHOTO_COUNT photos', async () => {
  await assertSucceeds(sendPhotos(buildPhotoKeys(MAX_REPORT_PHOTO_COUNT)));
});

test('denies one photo more', async () => {
  await assertFails(sendPhotos(buildPhotoKeys(MAX_REPORT_PHOTO_COUNT + 1)));
});

test.each([...Array(MAX_REPORT_PHOTO_COUNT).keys()])(
  'denies the photo of a colleague at index %i',
  async index => {
    await assertFails(
      sendPhotos([...buildPhotoKeys(index), buildPhotoKey('colleague')]),
    );
  },
);

test.each([
  ['in another company', buildPhotoKey().replace(COMPANY_ID, OTHER_COMPANY_ID)],
  ['among the documents', `${USER_DIRECTORY}/documents/payslip.pdf`],
  ['with a parent segment', `${USER_DIRECTORY}/photos/../documents/a.pdf`],
  ['without a file name', `${USER_DIRECTORY}/photos/`],
  ['above 500 characters', `${USER_DIRECTORY}/photos/${'x'.repeat(500)}.jpg`],
])('denies a photo key %s', async (_, key) => {
  await assertFails(sendPhotos([key]));
});

test.each(['seen', 'resolved'])(
  'denies a create with the status %s',
  async status => {
    await assertFails(sendAsOwner(buildReport({ status })));
  },
);

test('denies a resend of a resolved report', async () => {
  const report = buildReport();
  await seedDocuments(withFields(report, { status: 'resolved' }));
  await assertFails(sendAsOwner(reviseRecord(report)));
});
