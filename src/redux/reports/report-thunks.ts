import type { ReportInput } from '../../domain/report-input';
import type { Report } from '../../domain/schemas/report';
import { selectDocument } from '../cache/cache-selectors';
import { saveRecords } from '../queue/queue-thunks';
import { requireAccount } from '../session/session-selectors';
import type { AppThunk } from '../types';

/** Queues a report with its photos. Does nothing if `target.id` is already saved, so repeated taps make one report. */
export function saveReport(
  target: Pick<Report, 'id' | 'siteId' | 'shiftId'>,
  { kind, text, photos }: ReportInput,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (selectDocument(getState(), 'reports', target.id)) {
      return;
    }
    const photoPaths = photos.map(photo => photo.key);
    const record = {
      ...target,
      userId: requireAccount(getState()).userId,
      kind,
      text: text === '' ? null : text,
      photoPaths,
      takenAt: photos[0]?.takenAt ?? clock.getNow(),
      status: 'open' as const,
    };
    dispatch(saveRecords([{ collection: 'reports', record }], photoPaths));
  };
}
