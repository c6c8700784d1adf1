import type { Absence } from '../../domain/schemas/absence';
import { saveRecords } from '../queue/queue-thunks';
import { requireAccount } from '../session/session-selectors';
import type { AppThunk } from '../types';

type AbsenceInput = Pick<
  Absence,
  'id' | 'type' | 'from' | 'to' | 'note' | 'attachmentPath'
>;

export function requestAbsence(input: AbsenceInput): AppThunk {
  return (dispatch, getState) => {
    const { userId } = requireAccount(getState());
    dispatch(
      saveRecords(
        [
          {
            collection: 'absences',
            record: { ...input, userId, status: 'requested' },
          },
        ],
        input.attachmentPath === null ? [] : [input.attachmentPath],
      ),
    );
  };
}

export function withdrawAbsence(absence: Absence): AppThunk {
  return saveRecords([
    { collection: 'absences', record: { ...absence, status: 'withdrawn' } },
  ]);
}
