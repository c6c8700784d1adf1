import { randomUUID } from 'node:crypto';
import { getUserPhotoKey } from '../../../src/domain/media-keys';
import { type Report, reportSchema } from '../../../src/domain/schemas/report';
import {
  getBerlinDate,
  getBerlinInterval,
} from '../../../src/domain/time/berlin-time';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { PersonKey } from '../content/people';
import { type DemoShift, findShift, type MasterData } from '../master-data';
import {
  createDecisionFields,
  createRecordFields,
  type Photo,
} from './record-fields';

interface ReportSample extends Pick<Report, 'kind' | 'status'> {
  shift: DemoShift;
  minutesAfterStart: number;
  imageName?: string;
  text?: string;
  officeComment?: string;
}

function listReportSamples(data: MasterData): ReportSample[] {
  const today = getBerlinDate(data.now);
  const findPastShift = (
    personKey: PersonKey,
    predicate: (shift: DemoShift) => boolean,
  ): DemoShift =>
    findShift(
      data,
      shift =>
        shift.personKey === personKey && shift.date < today && predicate(shift),
    );
  const specialCleaning = findPastShift(
    'elif',
    shift => shift.isSpecialCleaning,
  );
  return [
    {
      shift: findPastShift('elif', shift => shift.entryScenario === 'finished'),
      minutesAfterStart: 4,
      kind: 'damage',
      status: 'open',
      imageName: 'photo-cracked-sink',
      text: 'Das Waschbecken im 1. OG hat einen Riss. Er war schon vor meiner Schicht da.',
    },
    {
      shift: findPastShift(
        'elif',
        shift => shift.entryScenario === 'no_location',
      ),
      minutesAfterStart: 95,
      kind: 'defect',
      status: 'seen',
      imageName: 'photo-broken-cable',
      text: 'Das Kabel vom Staubsauger ist kaputt.',
      officeComment: 'Bitte nicht mehr benutzen. Ersatz ist bestellt.',
    },
    {
      shift: findPastShift(
        'elif',
        shift => shift.entryScenario === 'approved_correction',
      ),
      minutesAfterStart: 130,
      kind: 'missing',
      status: 'resolved',
      text: 'Der Schlüssel für den Papierspender fehlt.',
      officeComment: 'Ein neuer Schlüssel hängt im Putzraum.',
    },
    {
      shift: specialCleaning,
      minutesAfterStart: 5,
      kind: 'before',
      status: 'open',
      imageName: 'photo-floor-before',
    },
    {
      shift: specialCleaning,
      minutesAfterStart: 145,
      kind: 'after',
      status: 'open',
      imageName: 'photo-floor-after',
    },
    {
      shift: findPastShift(
        'ioana',
        shift => shift.entryScenario === 'finished',
      ),
      minutesAfterStart: 70,
      kind: 'missing',
      status: 'open',
      imageName: 'photo-last-bottle',
      text: 'Im Putzraum sind kaum noch Tücher.',
    },
  ];
}

export function createReports(data: MasterData): {
  reports: Report[];
  photos: Photo[];
} {
  const reports: Report[] = [];
  const photos: Photo[] = [];
  for (const {
    shift,
    minutesAfterStart,
    imageName,
    officeComment,
    ...fields
  } of listReportSamples(data)) {
    const takenAt =
      getBerlinInterval(shift).start + minutesAfterStart * MINUTE_MS;
    const report = reportSchema.parse({
      ...createRecordFields(data, takenAt + MINUTE_MS),
      ...(fields.status !== 'open' &&
        createDecisionFields(data, takenAt + 2 * HOUR_MS, officeComment)),
      ...fields,
      userId: shift.userId,
      siteId: shift.siteId,
      shiftId: shift.id,
      photoPaths: [],
      takenAt,
    });
    if (imageName) {
      const key = getUserPhotoKey(report, `${randomUUID()}.png`);
      report.photoPaths.push(key);
      photos.push({ key, imageName, takenAt });
    }
    reports.push(report);
  }
  return { reports, photos };
}
