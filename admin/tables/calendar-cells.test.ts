import {
  dateCell,
  endTimeCell,
  startTimeCell,
  weekdaysCell,
} from './calendar-cells';

describe('a date', () => {
  it.each([
    '03.01.2027',
    '3.1.2027',
    '03.01.27',
    '2027-01-03',
    '2027-01-03 00:00:00',
    'So, 03.01.2027',
    '3. Januar 2027',
  ])('is read from %s', text => {
    expect(dateCell.parse(text)).toBe('2027-01-03');
  });

  it.each([
    '01/03/2027',
    '29.02.2027',
    '03.01.',
    '46390',
    'Mo, 03.01.2027',
    '03.01.0227',
  ])('is not guessed from %s', text => {
    expect(dateCell.safeParse(text).success).toBe(false);
  });
});

describe('a time', () => {
  it.each([
    ['6:00', '06:00'],
    ['06:00:00', '06:00'],
    ['6', '06:00'],
    ['6.30 Uhr', '06:30'],
    ['6:30 PM', '18:30'],
    ['12:05 AM', '00:05'],
  ])('is read from %s', (text, expected) => {
    expect(startTimeCell.parse(text)).toBe(expected);
  });

  it.each(['6.50', '0.25', '6,5', '6:60', '24:00', '13:00 PM'])(
    'is not guessed from %s',
    text => {
      expect(startTimeCell.safeParse(text).success).toBe(false);
    },
  );

  it('can end a shift at 24:00', () => {
    expect(endTimeCell.parse('24:00')).toBe('00:00');
  });
});

describe('weekdays', () => {
  it.each([
    ['Mo-Fr', [1, 2, 3, 4, 5]],
    ['Mo. – Mi.', [1, 2, 3]],
    ['Montag bis Mittwoch', [1, 2, 3]],
    ['fr, MO und Mi', [1, 3, 5]],
    ['Tue/Thu', [2, 4]],
    ['Sa-Mo', [1, 6, 7]],
    ['täglich', [1, 2, 3, 4, 5, 6, 7]],
  ])('are read from %s', (text, expected) => {
    expect(weekdaysCell.parse(text)).toEqual(expected);
  });

  it.each(['5', 'Mo-', 'Mo-Mi-Fr', 'Mo, Xy', ','])(
    'are not guessed from %s',
    text => {
      expect(weekdaysCell.safeParse(text).success).toBe(false);
    },
  );
});
