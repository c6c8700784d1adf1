import {
  buildAbsence,
  buildBreak,
  buildEntry,
  buildRunningEntry,
  getInstant,
} from '../../tests/support/domain/factories';
import { recordWriteSchema } from './collections';
import { resolveReadBack } from './read-back';
import { taskCheckSchema } from './schemas/task-check';

function toWrite(collection, record) {
  return recordWriteSchema.parse({ collection, record });
}

const running = buildRunningEntry('08:00', { id: 'entry', revision: 5 });
const finished = buildEntry('08:00', '12:00', { id: 'entry', revision: 5 });
const absence = buildAbsence('2027-03-01', '2027-03-03', {
  status: 'requested',
  revision: 5,
});

test('a record that the server does not have is invalid', () => {
  expect(resolveReadBack(toWrite('timeEntries', finished), null)).toEqual({
    action: 'fail',
    cause: 'invalid',
  });
});

test('the same owner content counts as delivered, whatever the revision and the server fields', () => {
  const stored = {
    ...finished,
    revision: 9,
    recordedAt: 1,
    receivedAt: 2,
    netMinutes: 240,
  };

  expect(resolveReadBack(toWrite('timeEntries', finished), stored)).toEqual({
    action: 'adopt',
  });
});

test('a request that the office has decided since counts as delivered', () => {
  expect(
    resolveReadBack(toWrite('absences', absence), {
      ...absence,
      status: 'approved',
    }),
  ).toEqual({ action: 'adopt' });
});

test('a withdrawal after the decision is a conflict', () => {
  const withdrawal = toWrite('absences', {
    ...absence,
    status: 'withdrawn',
    revision: 6,
  });

  expect(
    resolveReadBack(withdrawal, { ...absence, status: 'approved' }),
  ).toEqual({ action: 'fail', cause: 'conflict' });
});

test('a change to a running entry is resent with the breaks of both phones', () => {
  const sent = toWrite('timeEntries', {
    ...finished,
    breaks: [buildBreak('11:00', '11:10')],
  });
  const stored = {
    ...running,
    revision: 20,
    breaks: [buildBreak('09:00', '09:15')],
  };

  expect(resolveReadBack(sent, stored)).toMatchObject({
    action: 'resend',
    write: {
      record: {
        revision: 21,
        status: 'done',
        breaks: [buildBreak('09:00', '09:15'), buildBreak('11:00', '11:10')],
      },
    },
  });
});

test('End closes a break that another phone left open', () => {
  const stored = {
    ...running,
    revision: 20,
    breaks: [buildBreak('11:30', null)],
  };

  expect(
    resolveReadBack(toWrite('timeEntries', finished), stored),
  ).toMatchObject({
    write: { record: { breaks: [buildBreak('11:30', '12:00')] } },
  });
});

test('a task check that another phone changed is resent above the stored revision', () => {
  const check = taskCheckSchema.parse({
    ...running,
    shiftId: 'shift',
    taskId: 'task',
    doneAt: getInstant('09:00'),
  });

  expect(
    resolveReadBack(toWrite('taskChecks', check), {
      ...check,
      doneAt: null,
      revision: 20,
    }),
  ).toMatchObject({
    action: 'resend',
    write: { record: { doneAt: check.doneAt, revision: 21 } },
  });
});

test('a write that was refused despite its higher revision is not resent for ever', () => {
  expect(
    resolveReadBack(toWrite('timeEntries', finished), {
      ...running,
      revision: 4,
    }),
  ).toEqual({ action: 'fail', cause: 'invalid' });
});

test('a running entry adopts the stored End', () => {
  expect(resolveReadBack(toWrite('timeEntries', running), finished)).toEqual({
    action: 'adopt',
  });
});

test('two different Ends are a conflict', () => {
  const stored = { ...finished, clockOut: getInstant('11:00') };

  expect(resolveReadBack(toWrite('timeEntries', finished), stored)).toEqual({
    action: 'fail',
    cause: 'conflict',
  });
});
