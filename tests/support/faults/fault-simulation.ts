import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import isEqual from 'fast-deep-equal';
import fc from 'fast-check';
import type { RecordCollectionName } from '../../../src/domain/collections';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { selectDocument } from '../../../src/redux/cache/cache-selectors';
import { selectRunningEntry } from '../../../src/redux/clock/clock-selectors';
import { signOut } from '../../../src/redux/session/session-thunks';
import { BackendError } from '../../../src/services/backend/backend-error';
import { readDocuments } from '../database';
import { createEmployeeWithShift, createUser } from '../factories';
import { waitUntil } from '../wait-until';
import { NETWORK_STATES } from './faulty-network';
import { createEmulatorBackend, SimulatedPhone } from './simulated-phone';
import { type Expectation, userActions } from './user-actions';

/** How often each step is drawn, relative to the others. */
const STEP_WEIGHTS = {
  start: 10,
  toggleBreak: 8,
  end: 7,
  correctEnd: 2,
  tickTask: 8,
  sendReport: 4,
  requestLeave: 3,
  withdrawLeave: 3,
  changeNetwork: 10,
  waitForSender: 14,
  deliverLateRequests: 4,
  killAtLaterWrite: 8,
  killNow: 2,
  jumpClock: 3,
  switchUser: 1,
  decideInOffice: 4,
};
type StepName = keyof typeof STEP_WEIGHTS;

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as StepName),
      weight,
    })),
  ),
  choice: fc.noBias(fc.nat(99)),
});

const COLLECTIONS: RecordCollectionName[] = [
  'timeEntries',
  'taskChecks',
  'reports',
  'absences',
];

export interface SimulationTotals {
  actionCount: number;
  confirmedCount: number;
  killCount: number;
  storedRecordCount: number;
  visiblyFailedCount: number;
}

function hasFields(document: any, { fields }: Expectation) {
  return (
    document !== undefined &&
    Object.entries(fields).every(([field, value]) =>
      isEqual(document[field], value),
    )
  );
}

async function runSteps(
  steps: { name: StepName; choice: number }[],
  totals: SimulationTotals,
) {
  const { company, account, shift } = await createEmployeeWithShift();
  const officeUser = await createUser(company, { role: 'office' });
  const phone = new SimulatedPhone();
  const office = createEmulatorBackend(phone.device.logger);
  const model = new Map<string, Expectation>();
  // The device time stands still between steps, so that the model knows each event's exact instant.
  let now = Date.now();
  phone.device.clock.getNow = () => now;

  const findRunning = () =>
    [...model.values()].find(({ fields }) => fields.status === 'running');

  async function runUserAction(name: keyof typeof userActions, choice: number) {
    const expectations: Expectation[] = await userActions[name]({
      phone,
      shift,
      userId: account.id,
      now,
      running: findRunning(),
      choice,
    });
    if (phone.isKilled) {
      // The app confirmed nothing. After the restart it must have all of the action or none of it.
      await phone.openAs(account);
      const savedCount = expectations.filter(item =>
        hasFields(
          selectDocument(phone.store.getState(), item.collection, item.id),
          item,
        ),
      ).length;
      assert.ok(
        savedCount === 0 || savedCount === expectations.length,
        `${name} was saved in part`,
      );
      if (savedCount === 0) {
        return;
      }
    } else if (expectations.length > 0) {
      totals.confirmedCount += 1;
    }
    for (const expectation of expectations) {
      model.set(expectation.id, {
        ...expectation,
        fields: { ...model.get(expectation.id)?.fields, ...expectation.fields },
      });
    }
  }

  async function decideInOffice(choice: number) {
    const decision = {
      decision: choice < 50 ? 'approved' : 'rejected',
      comment: 'Checked',
    } as const;
    const [entry] = await readDocuments('timeEntries', {
      userId: account.id,
      status: 'pending_approval',
    });
    const [absence] = await readDocuments('absences', {
      userId: account.id,
      status: 'requested',
    });
    const results = await Promise.allSettled([
      entry &&
        office.callFunction('decideTimeEntry', {
          ...decision,
          entryId: entry.id,
        }),
      absence &&
        office.callFunction('decideAbsence', {
          ...decision,
          absenceId: absence.id,
        }),
    ]);
    // An overlap or a withdrawal may refuse a decision.
    assert.ok(
      results.every(
        result =>
          result.status === 'fulfilled' ||
          result.reason instanceof BackendError,
      ),
    );
  }

  async function runStep(name: StepName, choice: number) {
    switch (name) {
      case 'changeNetwork':
        return phone.network.setState(NETWORK_STATES[choice % 6] ?? 'online');
      case 'waitForSender':
        return phone.runUntilKilled(
          choice < 70 ? phone.store.flushQueue() : sleep(choice - 70),
        );
      case 'deliverLateRequests':
        return phone.network.deliverLateRequests();
      case 'killAtLaterWrite':
        phone.remainingWriteCount = choice % 6;
        return;
      case 'killNow':
        return phone.kill();
      case 'jumpClock':
        now += (choice - 60) * 3 * MINUTE_MS;
        return;
      case 'switchUser':
        await phone.runUntilKilled(phone.store.dispatch(signOut()));
        await phone.openAs(officeUser);
        return phone.runUntilKilled(phone.store.flushQueue());
      case 'decideInOffice':
        return decideInOffice(choice);
      default:
        return runUserAction(name, choice);
    }
  }

  async function verifyServer() {
    const { queue } = phone.store.getState();
    const stored = (
      await Promise.all(
        COLLECTIONS.map(collection =>
          readDocuments(collection, { companyId: company.id }),
        ),
      )
    ).flat();
    assert.deepEqual(
      stored.map(({ id }) => id).sort(),
      [...model.keys()].sort(),
      `The stored ids differ from the model; the queue holds ${JSON.stringify(queue.records)}`,
    );
    for (const expectation of model.values()) {
      const document = stored.find(({ id }) => id === expectation.id);
      const failedRecord = queue.records.find(
        ({ write }) => write.record.id === expectation.id,
      )?.write.record;
      // With one phone, only a withdrawal that came after the office's decision may fail.
      const isVisiblyFailed =
        expectation.fields.status === 'withdrawn' &&
        hasFields(failedRecord, expectation);
      assert.ok(
        isVisiblyFailed || (hasFields(document, expectation) && !failedRecord),
        JSON.stringify({ expectation, document, failedRecord }),
      );
      await Promise.all(
        (expectation.fields.photoPaths ?? []).map((key: string) =>
          phone.media.download(key),
        ),
      );
    }
    assert.deepEqual(queue.photos, []);
    totals.storedRecordCount += stored.length;
    totals.visiblyFailedCount += queue.records.length;
  }

  try {
    await Promise.all([
      phone.openAs(account),
      office.signIn(officeUser.credentials),
    ]);
    for (const { name, choice } of steps) {
      now += (1 + (choice % 20)) * MINUTE_MS + choice;
      await runStep(name, choice);
      if (phone.isKilled || name === 'switchUser') {
        await phone.openAs(account);
      }
      assert.equal(
        selectRunningEntry(phone.store.getState())?.id,
        findRunning()?.id,
        `The running entry is wrong after ${name}`,
      );
    }
    phone.remainingWriteCount = Infinity;
    await phone.openAs(account);
    phone.network.setState('online');
    await waitUntil(async () => {
      await phone.store.flushQueue();
      const { queue, clock } = phone.store.getState();
      return (
        clock.locatingEntryIds.length === 0 &&
        [...queue.records, ...queue.photos].every(
          ({ failure }) => failure !== null,
        )
      );
    });
    await phone.network.deliverLateRequests();
    await verifyServer();
    totals.actionCount += steps.length;
    totals.killCount += phone.killCount;
  } finally {
    await Promise.all([phone.dispose(), office.dispose()]);
  }
}

/** Runs `runCount` random sequences of `actionsPerRun` steps, each in a new company. Throws at the first violation. */
export async function runFaultSimulation({
  seed,
  runCount,
  actionsPerRun,
}: {
  seed: number;
  runCount: number;
  actionsPerRun: number;
}): Promise<SimulationTotals> {
  const totals = {
    actionCount: 0,
    confirmedCount: 0,
    killCount: 0,
    storedRecordCount: 0,
    visiblyFailedCount: 0,
  };
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: actionsPerRun,
    maxLength: actionsPerRun,
  });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, steps => runSteps(steps, totals)),
    // Shrinking would repeat hundreds of runs against the emulators.
    { seed, numRuns: runCount, endOnFailure: true },
  );
  return totals;
}
