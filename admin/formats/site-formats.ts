import { z } from 'zod';
import type { SiteInput } from '../operations/sites';
import type { TaskInput } from '../operations/tasks';
import { weekdaysCell } from '../tables/calendar-cells';
import {
  createCell,
  flagCell,
  nameCell,
  noteCell,
  parseDecimal,
} from '../tables/cells';
import type { Columns } from '../tables/columns';
import { SITE_HEADERS, WEEKDAYS_HEADERS } from './reference-cells';

export const SITE_COLUMNS: Columns = {
  name: {
    headers: SITE_HEADERS,
    isRequired: true,
    examples: ['Praxis am Markt', 'Kita Löwenzahn'],
  },
  address: {
    headers: ['Adresse', 'Address', 'Anschrift'],
    isRequired: true,
    examples: [
      'Marktplatz 3, 86150 Augsburg',
      'Gartenstraße 12, 86152 Augsburg',
    ],
  },
  lat: {
    headers: ['Breitengrad', 'Latitude', 'Lat'],
    examples: ['48,3689', ''],
  },
  lng: {
    headers: ['Längengrad', 'Longitude', 'Lng', 'Lon'],
    examples: ['10,8978', ''],
  },
};

function createDegreesCell(limit: number): z.ZodType<number> {
  return createCell(`a decimal number from -${limit} to ${limit}`, text =>
    parseDecimal(text.replace(/ ?°$/, ''), -limit, limit),
  );
}

function isInGermany(lat: number, lng: number): boolean {
  return lat > 47 && lat < 56 && lng > 5 && lng < 16;
}

export const siteRowSchema: z.ZodType<SiteInput> = z
  .object({
    name: nameCell,
    address: nameCell,
    lat: createDegreesCell(90).nullish(),
    lng: createDegreesCell(180).nullish(),
  })
  .refine(({ lat, lng }) => typeof lat === typeof lng, {
    path: ['lng'],
    error: 'Give both latitude and longitude, or neither.',
  })
  .refine(({ lat, lng }) => !isInGermany(lng ?? 0, lat ?? 0), {
    path: ['lat'],
    error:
      'Latitude and longitude are swapped: Germany lies at 47–55° latitude.',
  });

export const TASK_COLUMNS: Columns = {
  siteId: {
    headers: SITE_HEADERS,
    isRequired: true,
    examples: ['Praxis am Markt', 'Praxis am Markt'],
  },
  roomName: {
    headers: ['Raum', 'Room'],
    isRequired: true,
    examples: ['Empfang', 'Empfang'],
  },
  title: {
    headers: ['Aufgabe', 'Task', 'Tätigkeit', 'Leistung'],
    isRequired: true,
    examples: ['Boden wischen', 'Pflanzen gießen'],
  },
  weekdays: { headers: WEEKDAYS_HEADERS, examples: ['', 'Mo, Fr'] },
  isSpecialRequest: {
    headers: ['Sonderwunsch', 'Special request', 'Kundenwunsch'],
    examples: ['nein', 'ja'],
  },
};

export function createTaskRowSchema(
  siteIdCell: z.ZodType<string>,
): z.ZodType<TaskInput> {
  return z.object({
    siteId: siteIdCell,
    roomName: nameCell,
    title: noteCell,
    weekdays: weekdaysCell.nullish().transform(weekdays => weekdays ?? []),
    isSpecialRequest: flagCell,
  });
}
