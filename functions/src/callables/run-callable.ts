import { getFirestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';
import {
  callableInputSchemas,
  type CallableName,
} from '../../../src/domain/callables';
import { getCaller } from '../auth/caller';
import { createReader } from '../firestore/reader';
import { runTransaction } from '../firestore/run-transaction';
import type { Notifier } from '../push/notify-users';
import { parseInput, Refusal } from '../refusal';
import { decideAbsence, recordAbsence } from './absences';
import { CallContext } from './call-context';
import {
  acceptCoverRequest,
  createCoverRequest,
  declineCoverRequest,
  withdrawCoverRequest,
} from './cover-requests';
import { decideOrder } from './orders';
import type { ParsedInput } from './parsed-input';
import { updateReportStatus } from './reports';
import { assignShift, setImportantNote } from './shifts';
import {
  acknowledgeTimeEntryFlags,
  decideTimeEntry,
  recordTimeEntry,
} from './time-entries';

type Handlers = {
  [Name in CallableName]: (
    context: CallContext,
    input: ParsedInput<Name>,
  ) => Promise<void>;
};

const handlers: Handlers = {
  decideTimeEntry,
  acknowledgeTimeEntryFlags,
  decideAbsence,
  decideOrder,
  updateReportStatus,
  recordAbsence,
  recordTimeEntry,
  setImportantNote,
  assignShift,
  createCoverRequest,
  withdrawCoverRequest,
  acceptCoverRequest,
  declineCoverRequest,
};

const inputSchemas: { [Name in CallableName]: z.ZodType<ParsedInput<Name>> } =
  callableInputSchemas;

/** Every other callable requires the office role. */
const EMPLOYEE_CALLABLES: readonly CallableName[] = [
  'acceptCoverRequest',
  'declineCoverRequest',
];

/** Checks the caller and the input, runs the handler in a transaction, and then sends its pushes. */
export async function runCallable<Name extends CallableName>(
  name: Name,
  request: CallableRequest<unknown>,
  notify: Notifier,
): Promise<void> {
  const firestore = getFirestore();
  const caller = await getCaller(createReader(firestore), request.auth?.token);
  if (caller.role !== 'office' && !EMPLOYEE_CALLABLES.includes(name)) {
    throw new Refusal('forbidden', `${name} requires the office role.`);
  }
  const input = parseInput(inputSchemas[name], request.data);

  const pushMessages = await runTransaction(firestore, async transaction => {
    const context = new CallContext(firestore, transaction, name, caller);
    await handlers[name](context, input);
    return context.pushMessages;
  });
  await notify(pushMessages);
}
