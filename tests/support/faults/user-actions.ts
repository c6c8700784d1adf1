import { randomUUID } from 'node:crypto';
import { createSampleJpeg } from '../../../dev/fakes/sample-photo';
import type { RecordCollectionName } from '../../../src/domain/collections';
import { getUserPhotoKey } from '../../../src/domain/media-keys';
import type { Shift } from '../../../src/domain/schemas/shift';
import { getTaskCheckId } from '../../../src/domain/schemas/task-check';
import type { Break } from '../../../src/domain/schemas/time-entry';
import { getBerlinDate } from '../../../src/domain/time/berlin-time';
import { addDays } from '../../../src/domain/time/calendar-date';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import {
  selectOwnAbsences,
  selectRunningEntry,
} from '../../../src/redux/clock/clock-selectors';
import {
  endShift,
  startShift,
  toggleBreak,
} from '../../../src/redux/clock/clock-thunks';
import { getUploadPath } from '../../../src/redux/media/media-paths';
import { saveRecords } from '../../../src/redux/queue/queue-thunks';
import type { SimulatedPhone } from './simulated-phone';

/** Fields that a record must have. They follow from the user's actions, not from the app's state. */
export interface Expectation {
  collection: RecordCollectionName;
  id: string;
  fields: Record<string, any>;
}

export interface ActionContext {
  phone: SimulatedPhone;
  shift: Shift;
  userId: string;
  now: number;
  /** The running entry according to the model. */
  running: Expectation | undefined;
  /** A random number from 0 to 99. */
  choice: number;
}

type UserAction = (
  context: ActionContext,
) => Expectation[] | Promise<Expectation[]>;

function isClockable({ running, now }: ActionContext) {
  return running !== undefined && now - running.fields.clockIn < 13 * HOUR_MS;
}

function closeOpenBreak(breaks: Break[], now: number) {
  return breaks.map(({ start, end }) => ({ start, end: end ?? now }));
}

/** Each action does what a screen would, and returns what must be stored. One that does not apply returns nothing. */
export const userActions = {
  start({ phone, shift, now, running }) {
    if (running) {
      return [];
    }
    phone.store.dispatch(startShift(shift));
    const id = selectRunningEntry(phone.store.getState())!.id;
    return [
      {
        collection: 'timeEntries',
        id,
        fields: { clockIn: now, clockOut: null, breaks: [], status: 'running' },
      },
    ];
  },

  toggleBreak(context) {
    if (!isClockable(context)) {
      return [];
    }
    const { phone, now } = context;
    const running = context.running!;
    const breaks: Break[] = running.fields.breaks;
    phone.store.dispatch(toggleBreak());
    const isOnBreak = breaks.at(-1)?.end === null;
    return [
      {
        ...running,
        fields: {
          breaks: isOnBreak
            ? closeOpenBreak(breaks, now)
            : [...breaks, { start: now, end: null }],
        },
      },
    ];
  },

  end(context) {
    if (!isClockable(context)) {
      return [];
    }
    const { phone, now } = context;
    const running = context.running!;
    phone.store.dispatch(endShift());
    return [
      {
        ...running,
        fields: {
          clockOut: now,
          breaks: closeOpenBreak(running.fields.breaks, now),
          status: 'done',
        },
      },
    ];
  },

  correctEnd({ phone, userId, now, running }) {
    const entry = selectRunningEntry(phone.store.getState());
    if (!running || !entry || now < entry.clockIn + 10 * MINUTE_MS) {
      return [];
    }
    const id = randomUUID();
    const fields = {
      clockIn: entry.clockIn,
      clockOut: entry.clockIn + 5 * MINUTE_MS,
      replacesEntryId: entry.id,
    };
    const correction = {
      ...fields,
      id,
      userId,
      date: entry.date,
      breakMinutes: 0,
      reason: 'Forgot',
      source: 'manual',
      status: 'pending_approval',
    } as const;
    phone.store.dispatch(
      saveRecords([
        { collection: 'timeEntries', record: { ...entry, status: 'replaced' } },
        { collection: 'timeEntries', record: correction },
      ]),
    );
    return [
      { ...running, fields: { status: 'replaced' } },
      { collection: 'timeEntries', id, fields },
    ];
  },

  tickTask({ phone, shift, userId, now, choice }) {
    const taskId = `task${choice % 4}`;
    const id = getTaskCheckId(userId, shift.id, taskId);
    const fields = { doneAt: choice < 70 ? now : null };
    phone.store.dispatch(
      saveRecords([
        {
          collection: 'taskChecks',
          record: {
            ...fields,
            id,
            userId,
            taskId,
            shiftId: shift.id,
            date: shift.date,
          },
        },
      ]),
    );
    return [{ collection: 'taskChecks', id, fields }];
  },

  async sendReport({ phone, shift, userId, now, choice }) {
    const id = randomUUID();
    const photoPaths = Array.from({ length: choice % 3 }, () =>
      getUserPhotoKey(
        { companyId: shift.companyId, userId },
        `${randomUUID()}.jpg`,
      ),
    );
    await Promise.all(
      photoPaths.map(key =>
        phone.device.files.writeFile(getUploadPath(key), createSampleJpeg()),
      ),
    );
    const fields = { takenAt: now, text: `Report ${choice}`, photoPaths };
    phone.store.dispatch(
      saveRecords(
        [
          {
            collection: 'reports',
            record: {
              ...fields,
              id,
              userId,
              siteId: shift.siteId,
              kind: 'defect',
              status: 'open',
            },
          },
        ],
        photoPaths,
      ),
    );
    return [{ collection: 'reports', id, fields }];
  },

  requestLeave({ phone, userId, now, choice }) {
    const id = randomUUID();
    const date = addDays(getBerlinDate(now), 1 + choice);
    const fields = { from: date, to: date };
    phone.store.dispatch(
      saveRecords([
        {
          collection: 'absences',
          record: {
            ...fields,
            id,
            userId,
            type: 'vacation',
            status: 'requested',
          },
        },
      ]),
    );
    return [{ collection: 'absences', id, fields }];
  },

  withdrawLeave({ phone }) {
    const absence = selectOwnAbsences(phone.store.getState()).find(
      ({ status }) => status === 'requested',
    );
    if (!absence) {
      return [];
    }
    phone.store.dispatch(
      saveRecords([
        { collection: 'absences', record: { ...absence, status: 'withdrawn' } },
      ]),
    );
    return [
      {
        collection: 'absences',
        id: absence.id,
        fields: { status: 'withdrawn' },
      },
    ];
  },
} satisfies Record<string, UserAction>;
