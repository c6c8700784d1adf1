import {
  buildEntry,
  buildRunningEntry,
  getInstant,
} from '../../../tests/support/domain/factories';
import { getEntryState, isCorrectable, isEntryOpen } from './entry-state';

test('a running entry needs a correction after 14 hours', () => {
  const entry = buildRunningEntry('08:00');
  expect(getEntryState(entry, getInstant('22:00'))).toBe('running');
  expect(getEntryState(entry, getInstant('22:01'))).toBe('needs_correction');
});

test('a forgotten End can be corrected again once its correction is rejected', () => {
  const entry = buildRunningEntry('08:00', {
    id: 'original',
    status: 'replaced',
  });
  const correction = buildEntry('08:00', '12:00', {
    source: 'manual',
    replacesEntryId: entry.id,
  });
  expect(
    isCorrectable(entry, [{ ...correction, status: 'pending_approval' }]),
  ).toBe(false);
  expect(isCorrectable(entry, [{ ...correction, status: 'rejected' }])).toBe(
    true,
  );
});

test('an entry of more than 14 hours is open until a correction is sent', () => {
  const entry = buildEntry('06:00', '22:00');
  const correction = buildEntry('08:00', '12:00', {
    status: 'pending_approval',
    replacesEntryId: entry.id,
  });
  expect(isEntryOpen(entry, [], getInstant('23:00'))).toBe(true);
  expect(isEntryOpen(entry, [correction], getInstant('23:00'))).toBe(false);
});
