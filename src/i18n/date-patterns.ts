import type { Language } from '../domain/schemas/language';

/** Patterns in moment's syntax. Its locales define none without a year. */
export interface DatePatterns {
  day: string;
  dayAndMonth: string;
  longDate: string;
  shortDate: string;
  dateWithYear: string;
  monthAndYear: string;
  month: string;
  shortWeekday: string;
  longWeekday: string;
}

const DEFAULT_PATTERNS: DatePatterns = {
  day: 'D',
  dayAndMonth: 'D MMMM',
  longDate: 'dddd, D MMMM',
  shortDate: 'ddd, D MMM',
  dateWithYear: 'D MMMM YYYY',
  monthAndYear: 'MMMM YYYY',
  month: 'MMMM',
  shortWeekday: 'ddd',
  longWeekday: 'dddd',
};

const IBERIAN_PATTERNS: DatePatterns = {
  ...DEFAULT_PATTERNS,
  dayAndMonth: 'D [de] MMMM',
  longDate: 'dddd, D [de] MMMM',
  dateWithYear: 'D [de] MMMM [de] YYYY',
  monthAndYear: 'MMMM [de] YYYY',
};

const PATTERNS_WITHOUT_COMMA: DatePatterns = {
  ...DEFAULT_PATTERNS,
  longDate: 'dddd D MMMM',
  shortDate: 'ddd D MMM',
};

export const DATE_PATTERNS: Record<Language, DatePatterns> = {
  de: {
    ...DEFAULT_PATTERNS,
    day: 'D.',
    dayAndMonth: 'D. MMMM',
    longDate: 'dddd, D. MMMM',
    shortDate: 'dd, D. MMM',
    dateWithYear: 'D. MMMM YYYY',
    shortWeekday: 'dd',
  },
  en: DEFAULT_PATTERNS,
  tr: { ...DEFAULT_PATTERNS, longDate: 'D MMMM dddd', shortDate: 'D MMM ddd' },
  sq: DEFAULT_PATTERNS,
  el: PATTERNS_WITHOUT_COMMA,
  ro: DEFAULT_PATTERNS,
  pl: DEFAULT_PATTERNS,
  // moment selects the Croatian genitive after `Do`, but not after `D.`.
  hr: {
    ...DEFAULT_PATTERNS,
    day: 'Do',
    dayAndMonth: 'Do MMMM',
    longDate: 'dddd, Do MMMM',
    shortDate: 'ddd, Do MMM',
    dateWithYear: 'Do MMMM YYYY.',
    monthAndYear: 'MMMM YYYY.',
  },
  ru: DEFAULT_PATTERNS,
  uk: DEFAULT_PATTERNS,
  bg: { ...DEFAULT_PATTERNS, dateWithYear: 'D MMMM YYYY [г.]' },
  it: PATTERNS_WITHOUT_COMMA,
  es: IBERIAN_PATTERNS,
  pt: IBERIAN_PATTERNS,
};
