import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_ORDER_LINE_COUNT } from '../../src/domain/schemas/order';
import { MAX_REPORT_PHOTO_COUNT } from '../../src/domain/schemas/report';
import {
  buildAbsence,
  buildDoneEntry,
  buildLiveEntry,
  buildManualEntry,
  buildMessage,
  buildOrder,
  buildOrderLines,
  buildPhotoKey,
  buildReceipt,
  buildReport,
  buildTaskCheck,
  getId,
  reviseRecord,
  TEAM_THREAD,
} from './support/records';
import {
  clients,
  getDocument,
  seedDocuments,
  sendAsOwner,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();
beforeAll(() => seedDocuments(TEAM_THREAD));

const BATCH_SIZE = 20;

function repeatBuild<Value>(length: number, build: () => Value) {
  return Array.from({ length }, () => build());
}

const buildFullOrder = () =>
  buildOrder({ lines: buildOrderLines(MAX_ORDER_LINE_COUNT) });
const buildFullReport = () =>
  buildReport({
    photoPaths: repeatBuild(MAX_REPORT_PHOTO_COUNT, buildPhotoKey),
  });

function buildOneOfEachKind() {
  const forgottenEntry = buildLiveEntry({ status: 'replaced' });
  return [
    forgottenEntry,
    buildManualEntry({ replacesEntryId: getId(forgottenEntry) }),
    buildLiveEntry(),
    buildDoneEntry(),
    buildTaskCheck(),
    buildAbsence(),
    buildFullOrder(),
    buildFullReport(),
    buildReceipt(),
    buildMessage(),
  ];
}

test('accepts a batch of 20 records of all collections', async () => {
  await assertSucceeds(
    sendAsOwner(...buildOneOfEachKind(), ...buildOneOfEachKind()),
  );
});

test.each([
  ['full orders', buildFullOrder],
  ['full reports', buildFullReport],
  ['messages', buildMessage],
  ['manual entries', buildManualEntry],
])('accepts a batch of 20 %s', async (_, buildRecord) => {
  await assertSucceeds(sendAsOwner(...repeatBuild(BATCH_SIZE, buildRecord)));
});

test('accepts a batch of 20 entry updates', async () => {
  const entries = repeatBuild(BATCH_SIZE, buildDoneEntry);
  await seedDocuments(...entries);
  const position = { outLat: 48.1, outLng: 11.6, outAccuracyMeters: 5 };
  await assertSucceeds(
    sendAsOwner(...entries.map(entry => reviseRecord(entry, position))),
  );
});

test('stores nothing of a batch with one denied record', async () => {
  const entry = buildLiveEntry();
  await assertFails(sendAsOwner(entry, buildOrder({ status: 'approved' })));
  const snapshot = await getDocument(clients.owner, entry.path);
  expect(snapshot.exists()).toBe(false);
});
