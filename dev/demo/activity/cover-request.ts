import { randomUUID } from 'node:crypto';
import {
  type CoverRequest,
  coverRequestSchema,
} from '../../../src/domain/schemas/cover-request';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { SITES } from '../content/sites';
import { findShift, type MasterData } from '../master-data';

export function createCoverRequest(data: MasterData): CoverRequest {
  const shift = findShift(data, ({ status }) => status === 'open_for_cover');
  const { elif, ioana, joao } = data.users;
  return coverRequestSchema.parse({
    ...shift,
    id: randomUUID(),
    shiftId: shift.id,
    siteName: SITES[shift.siteKey].name,
    siteAddress: SITES[shift.siteKey].address,
    sentTo: [elif.userId, ioana.userId, joao.userId],
    declinedBy: [ioana.userId],
    status: 'open',
    createdAt: data.now - 15 * MINUTE_MS,
  });
}
