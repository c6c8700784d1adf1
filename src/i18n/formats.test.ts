import moment from 'moment';
import { LANGUAGES } from '../domain/schemas/language';
import { createFormats } from './formats';

const german = createFormats('de');

describe('dates', () => {
  it.each([
    ['de', 'Mittwoch, 13. Januar', 'Januar 2027'],
    ['en', 'Wednesday, 13 January', 'January 2027'],
    ['tr', '13 Ocak Çarşamba', 'Ocak 2027'],
    ['sq', 'E mërkurë, 13 janar', 'Janar 2027'],
    ['el', 'Τετάρτη 13 Ιανουαρίου', 'Ιανουάριος 2027'],
    ['ro', 'Miercuri, 13 ianuarie', 'Ianuarie 2027'],
    ['pl', 'Środa, 13 stycznia', 'Styczeń 2027'],
    ['hr', 'Srijeda, 13. siječnja', 'Siječanj 2027.'],
    ['ru', 'Среда, 13 января', 'Январь 2027'],
    ['uk', 'Середа, 13 січня', 'Січень 2027'],
    ['bg', 'Сряда, 13 януари', 'Януари 2027'],
    ['it', 'Mercoledì 13 gennaio', 'Gennaio 2027'],
    ['es', 'Miércoles, 13 de enero', 'Enero de 2027'],
    ['pt', 'Quarta-feira, 13 de janeiro', 'Janeiro de 2027'],
  ])(
    'follow the word order and the cases of %s',
    (language, expectedLongDate, expectedMonthTitle) => {
      const formats = createFormats(language);

      expect(formats.formatLongDate('2027-01-13')).toBe(expectedLongDate);
      expect(formats.formatMonthTitle('2027-01')).toBe(expectedMonthTitle);
    },
  );

  it.each(LANGUAGES)(
    'agree with CLDR on day and month in all months in %s',
    language => {
      const dates = Array.from(
        { length: 12 },
        (_, index) => `2027-${String(index + 1).padStart(2, '0')}-09`,
      );
      const referenceFormat = new Intl.DateTimeFormat(
        language === 'en' ? 'en-GB' : language,
        { day: 'numeric', month: 'long', timeZone: 'UTC' },
      );

      expect(dates.map(createFormats(language).formatDayAndMonth)).toEqual(
        dates.map(date => referenceFormat.format(new Date(date))),
      );
    },
  );

  it('abbreviate weekday and month in the short form', () => {
    expect(german.formatShortDate('2027-01-09')).toBe('Sa, 9. Jan.');
  });

  it.each([
    ['2027-01-11', '2027-01-11', '11. Januar'],
    ['2027-01-11', '2027-01-17', '11. – 17. Januar'],
    ['2027-03-29', '2027-04-04', '29. März – 4. April'],
    ['2026-12-28', '2027-01-03', '28. Dezember 2026 – 3. Januar 2027'],
  ])(
    'name the shared parts of the range %s to %s once',
    (from, to, expectedText) => {
      expect(german.formatDateRange({ from, to })).toBe(expectedText);
    },
  );

  it.each([
    ['2026-12-31', 'Gestern'],
    ['2027-01-01', 'Heute'],
    ['2027-01-02', 'Morgen'],
    ['2027-01-03', 'So, 3. Jan.'],
  ])('name %s relative to 1 January as %s', (date, expectedText) => {
    expect(german.formatRelativeDay(date, '2027-01-01')).toBe(expectedText);
  });

  it('leave the global locale of moment in English', () => {
    createFormats('uk').formatLongDate('2027-01-13');

    expect(moment.locale()).toBe('en');
  });
});

describe('instants', () => {
  it.each([
    ['2027-01-13T04:58:00Z', '05:58'],
    ['2027-07-13T04:58:00Z', '06:58'],
  ])('show %s as %s Berlin time', (instant, expectedText) => {
    expect(german.formatTime(Date.parse(instant))).toBe(expectedText);
  });

  it('show the Berlin date where the UTC date differs', () => {
    expect(german.formatDateTime(Date.parse('2027-01-08T23:30:00Z'))).toBe(
      'Sa, 9. Jan., 00:30',
    );
  });

  it('can share a range with a time of day', () => {
    expect(
      german.formatTimeRange({
        start: Date.parse('2027-01-13T04:58:00Z'),
        end: '10:00',
      }),
    ).toBe('05:58 – 10:00');
  });
});

describe('durations', () => {
  it.each([
    [0, '0:00'],
    [390, '6:30'],
    [9605, '160:05'],
    [-75, '−1:15'],
  ])('show %d minutes as %s', (minutes, expectedText) => {
    expect(german.formatDuration(minutes)).toBe(expectedText);
  });

  it('split a timer into minutes and whole seconds', () => {
    expect(german.formatTimerParts(9_667_999)).toEqual({
      hoursAndMinutes: '2:41',
      seconds: ':07',
    });
  });

  it('show a negative timer as zero', () => {
    expect(german.formatTimerParts(-5000)).toEqual({
      hoursAndMinutes: '0:00',
      seconds: ':00',
    });
  });
});
