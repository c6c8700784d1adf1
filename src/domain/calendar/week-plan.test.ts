import { buildEntry } from '../../../tests/support/domain/factories';
import { sumWorkedMinutesByShift } from './week-plan';

test('the entries of a shift that was started twice are added up', () => {
  const entries = [
    buildEntry('08:00', '10:00', { shiftId: 'shift' }),
    buildEntry('11:00', '11:30', { shiftId: 'shift' }),
  ];

  expect(sumWorkedMinutesByShift(entries).get('shift')).toBe(150);
});

test('a pending entry gives its shift no worked time', () => {
  const entry = buildEntry('08:00', '10:00', {
    shiftId: 'shift',
    source: 'manual',
    status: 'pending_approval',
    reason: 'Forgot',
  });

  expect(sumWorkedMinutesByShift([entry]).has('shift')).toBe(false);
});
