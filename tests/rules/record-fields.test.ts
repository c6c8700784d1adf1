import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { type DocumentData, Timestamp } from 'firebase/firestore/lite';
import { recordWriteSchema } from '../../src/domain/collections';
import { MAX_MESSAGE_LENGTH } from '../../src/domain/schemas/chat';
import { MAX_NOTE_LENGTH } from '../../src/domain/schemas/primitives';
import { MAX_BREAK_COUNT } from '../../src/domain/schemas/time-entry';
import { OTHER_COMPANY_ID } from './support/callers';
import {
  buildAbsence,
  buildLiveEntry,
  buildManualEntry,
  buildMessage,
  buildOrder,
  buildReceipt,
  buildReport,
  buildTaskCheck,
  buildThreadPhotoKey,
  buildPhotoKey,
  CLOCK_IN,
  getId,
  TEAM_THREAD,
  TEAM_THREAD_ID,
  withFields,
} from './support/records';
import {
  isAllowed,
  seedDocuments,
  sendAsOwner,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();
beforeAll(() => seedDocuments(TEAM_THREAD));

const RECORD_BUILDERS = {
  timeEntries: buildLiveEntry,
  taskChecks: buildTaskCheck,
  absences: buildAbsence,
  orders: buildOrder,
  reports: () => buildReport({ photoPaths: [buildPhotoKey()] }),
  readReceipts: buildReceipt,
  messages: () =>
    buildMessage({ photoPath: buildThreadPhotoKey(TEAM_THREAD_ID) }),
};

describe.each(recordWriteSchema.options.map(({ shape }) => shape))(
  '$collection.value',
  ({ collection, record: recordSchema }) => {
    const buildRecord = RECORD_BUILDERS[collection.value];
    const fieldSchemas = Object.entries(recordSchema.shape).filter(
      ([field]) => field !== 'id',
    );
    const recordFields = fieldSchemas.map(([field]) => field);
    const allFields = [...recordFields, 'attemptedAt', 'receivedAt'];
    const optionalFields = fieldSchemas
      .filter(([, schema]) => schema.safeParse(undefined).success)
      .map(([field]) => field);

    /** Sends one record per field, with that field set to `value`. */
    async function listAcceptedFields(fields: string[], value: unknown) {
      const results = await Promise.all(
        fields.map(field =>
          isAllowed(sendAsOwner(withFields(buildRecord(), { [field]: value }))),
        ),
      );
      return fields.filter((_, index) => results[index]);
    }

    test('accepts a record with every field of the schema', async () => {
      const record = buildRecord();
      const parsed = recordSchema.parse({ id: getId(record), ...record.data });
      await assertSucceeds(
        sendAsOwner(withFields(record, { ...parsed, id: undefined })),
      );
    });

    test('lets only the fields with a default be missing', async () => {
      expect(await listAcceptedFields(allFields, undefined)).toEqual(
        optionalFields,
      );
    });

    test('denies a map in any field', async () => {
      expect(await listAcceptedFields(allFields, { key: 1 })).toEqual([]);
    });

    test('denies a negative fraction in any field', async () => {
      expect(await listAcceptedFields(allFields, -1000.5)).toEqual([]);
    });

    test('denies an oversized string in any field', async () => {
      const value = 'x'.repeat(MAX_MESSAGE_LENGTH + 1);
      expect(await listAcceptedFields(allFields, value)).toEqual([]);
    });

    test('denies extra fields and server fields', async () => {
      const fields = ['extra', 'id', 'officeComment', 'decidedBy'];
      expect(await listAcceptedFields(fields, 'office')).toEqual([]);
    });

    test('denies the id of another company', async () => {
      const record = withFields(buildRecord(), { companyId: OTHER_COMPANY_ID });
      await assertFails(sendAsOwner(record));
    });

    test('denies a receivedAt that is not the server time', async () => {
      const receivedAt = Timestamp.fromMillis(CLOCK_IN);
      await assertFails(sendAsOwner(withFields(buildRecord(), { receivedAt })));
    });

    test('denies a document id that the schema would not parse', async () => {
      const { path, data } = buildRecord();
      await assertFails(sendAsOwner({ path: `${path}.x`, data }));
    });
  },
);

describe.each([
  ['manual entry', 'reason', buildManualEntry, MAX_NOTE_LENGTH],
  ['absence', 'note', buildAbsence, MAX_NOTE_LENGTH],
  ['report', 'text', buildReport, MAX_NOTE_LENGTH],
  ['message', 'text', buildMessage, MAX_MESSAGE_LENGTH],
])('%s: %s', (_name, field, buildRecord, maxLength) => {
  const sendText = (text: string) =>
    sendAsOwner(buildRecord({ [field]: text }));

  test(`accepts ${maxLength} non-ASCII characters`, async () => {
    await assertSucceeds(sendText('ж'.repeat(maxLength)));
  });

  test(`denies ${maxLength + 1} characters`, async () => {
    await assertFails(sendText('x'.repeat(maxLength + 1)));
  });

  test(`accepts ${maxLength} emoji, since the schemas count code points`, async () => {
    await assertSucceeds(sendText('🧹'.repeat(maxLength)));
  });
});

describe('breaks', () => {
  const buildBreaks = (length: number): DocumentData => ({
    breaks: Array.from({ length }, () => ({ start: CLOCK_IN, end: CLOCK_IN })),
  });

  test('accepts MAX_BREAK_COUNT breaks', async () => {
    await assertSucceeds(
      sendAsOwner(buildLiveEntry(buildBreaks(MAX_BREAK_COUNT))),
    );
  });

  test('denies one break more', async () => {
    await assertFails(
      sendAsOwner(buildLiveEntry(buildBreaks(MAX_BREAK_COUNT + 1))),
    );
  });
});
