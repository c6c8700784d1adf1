import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  buildReceipt,
  buildTaskCheck,
  reviseRecord,
  withFields,
} from './support/records';
import {
  seedDocuments,
  sendAsOwner,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();

describe.each([
  {
    name: 'task check',
    buildRecord: buildTaskCheck,
    change: { doneAt: null },
    idFields: ['shiftId', 'taskId'],
  },
  {
    name: 'read receipt',
    buildRecord: buildReceipt,
    change: { readMessageCount: 4 },
    idFields: ['targetId'],
  },
])('$name', ({ buildRecord, change, idFields }) => {
  async function updateRecord(fields: object) {
    const record = buildRecord();
    await seedDocuments(record);
    await sendAsOwner(reviseRecord(record, fields));
  }

  test(`accepts the update ${JSON.stringify(change)}`, async () => {
    await assertSucceeds(updateRecord(change));
  });

  test('accepts an update with the recordedAt of another phone', async () => {
    await assertSucceeds(updateRecord({ recordedAt: 1 }));
  });

  test('denies an update without a higher revision', async () => {
    await assertFails(updateRecord({ ...change, revision: 1 }));
  });

  test('denies an update with an extra field', async () => {
    await assertFails(updateRecord({ extra: true }));
  });

  test.each(idFields)('denies an update of %s', async field => {
    await assertFails(updateRecord({ [field]: 'other' }));
  });

  test.each(idFields)(
    'denies a create whose %s differs from the document id',
    async field => {
      await assertFails(
        sendAsOwner(withFields(buildRecord(), { [field]: 'other' })),
      );
    },
  );

  test('denies a create under the document id of a colleague', async () => {
    const record = buildRecord({ userId: 'colleague' });
    await assertFails(sendAsOwner(withFields(record, { userId: 'owner' })));
  });
});
