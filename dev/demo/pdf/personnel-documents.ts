import { COMPANY_ADDRESS, COMPANY_NAME } from '../content/company';
import type { DemoPerson } from '../content/people';
import type { SampleDocument } from './render-sample-pdf';

const ACCENT_COLOR = '#0D2B19';
const BRIEFING_COLOR = '#1E55A8';
const HOURLY_WAGE_CENTS = 1550;
const WEEKS_PER_MONTH = 4.35;
const DEDUCTION_RATES = {
  Lohnsteuer: 0.03,
  Krankenversicherung: 0.085,
  Rentenversicherung: 0.093,
  Arbeitslosenversicherung: 0.013,
  Pflegeversicherung: 0.018,
};

const euroFormat = new Intl.NumberFormat('de-DE', {
  style: 'currency',
  currency: 'EUR',
});
const monthFormat = new Intl.DateTimeFormat('de-DE', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

function formatCents(cents: number): string {
  return euroFormat.format(cents / 100);
}

export function formatMonth(month: string): string {
  return monthFormat.format(new Date(`${month}-01`));
}

export function createPayslip(
  person: DemoPerson,
  month: string,
): SampleDocument {
  const paidHours = Math.round(person.weeklyHours * WEEKS_PER_MONTH);
  const grossCents = paidHours * HOURLY_WAGE_CENTS;
  const deductions = Object.entries(DEDUCTION_RATES).map(([label, rate]) => ({
    label,
    cents: Math.round(grossCents * rate),
  }));
  const netCents = deductions.reduce(
    (remainder, { cents }) => remainder - cents,
    grossCents,
  );
  return {
    title: 'Lohnabrechnung',
    subtitle: formatMonth(month),
    accentColor: ACCENT_COLOR,
    sections: [
      {
        heading: 'Persönliche Angaben',
        rows: [
          ['Name', person.displayName],
          ['Personalnummer', person.personnelNumber],
          ['Steuerklasse', 'I'],
        ],
      },
      {
        heading: 'Bezüge',
        rows: [
          ['Bezahlte Stunden', String(paidHours)],
          ['Stundenlohn', formatCents(HOURLY_WAGE_CENTS)],
          ['Gesamtbrutto', formatCents(grossCents)],
        ],
      },
      {
        heading: 'Abzüge',
        rows: deductions.map(({ label, cents }) => [
          label,
          formatCents(-cents),
        ]),
      },
      {
        heading: 'Auszahlung',
        rows: [
          ['Nettobetrag', formatCents(netCents)],
          ['Konto', 'DE00 0000 0000 0000 0000 00'],
        ],
      },
    ],
  };
}

export function createContract(person: DemoPerson): SampleDocument {
  return {
    title: 'Arbeitsvertrag',
    subtitle: person.displayName,
    accentColor: ACCENT_COLOR,
    sections: [
      {
        heading: 'Vertragsparteien',
        text: `${COMPANY_NAME}, ${COMPANY_ADDRESS}, und ${person.displayName} schließen diesen unbefristeten Arbeitsvertrag.`,
      },
      {
        heading: '§ 1 Tätigkeit',
        text: 'Die Einstellung erfolgt als Reinigungskraft in der Unterhaltsreinigung, in wechselnden Objekten in Köln.',
      },
      {
        heading: '§ 2 Arbeitszeit',
        text: `Die regelmäßige Arbeitszeit beträgt ${person.weeklyHours} Stunden in der Woche. Ihre Lage ergibt sich aus dem Wochenplan.`,
      },
      {
        heading: '§ 3 Vergütung',
        text: `Der Stundenlohn beträgt ${formatCents(HOURLY_WAGE_CENTS)} brutto. Er wird bis zum 15. des Folgemonats gezahlt.`,
      },
      {
        heading: '§ 4 Urlaub',
        text: 'Der Urlaubsanspruch beträgt 30 Arbeitstage im Kalenderjahr.',
      },
      {
        heading: '§ 5 Krankheit',
        text: 'Eine Arbeitsunfähigkeit und ihre voraussichtliche Dauer sind dem Büro unverzüglich mitzuteilen.',
      },
      {
        heading: '§ 6 Verschwiegenheit',
        text: 'Unterlagen der Kunden dürfen weder eingesehen noch weitergegeben werden.',
      },
      {
        heading: 'Unterschriften',
        rows: [
          ['Arbeitgeber', 'gez. Sabine Roth'],
          ['Beschäftigte Person', `gez. ${person.displayName}`],
        ],
      },
    ],
  };
}

export const CHEMICALS_BRIEFING: SampleDocument = {
  title: 'Unterweisung',
  subtitle: 'Sicher mit Reinigungsmitteln arbeiten',
  accentColor: BRIEFING_COLOR,
  sections: [
    {
      heading: '1. Nie mischen',
      text: 'Mische keine Reiniger. Dabei können giftige Gase entstehen.',
    },
    {
      heading: '2. Richtig dosieren',
      text: 'Erst kaltes Wasser, dann den Reiniger. Nimm immer die Dosierkappe.',
    },
    {
      heading: '3. Haut und Augen schützen',
      text: 'Trag Handschuhe. Beim Umfüllen brauchst du auch eine Schutzbrille.',
    },
    {
      heading: '4. Sicher lagern',
      text: 'Füll Reiniger nie in Trinkflaschen. Schließ den Putzraum ab.',
    },
    {
      heading: '5. Im Notfall',
      text: 'Spül Augen und Haut sofort mit viel Wasser. Ruf die 112 an und danach das Büro.',
    },
  ],
};

export const FALLS_BRIEFING: SampleDocument = {
  title: 'Unterweisung',
  subtitle: 'Leitern und nasse Böden',
  accentColor: BRIEFING_COLOR,
  sections: [
    {
      heading: '1. Feste Schuhe',
      text: 'Trag geschlossene Schuhe mit rutschfester Sohle.',
    },
    {
      heading: '2. Warnschild',
      text: 'Stell das Schild vor dem Wischen auf. Nimm es erst weg, wenn der Boden trocken ist.',
    },
    {
      heading: '3. Leitern',
      text: 'Prüf die Leiter vor jedem Einsatz. Steig nie auf Stühle, Tische oder Eimer.',
    },
    {
      heading: '4. Kabel',
      text: 'Leg Kabel an der Wand entlang. Benutz kein Gerät mit einem kaputten Kabel.',
    },
    {
      heading: '5. Nach einem Sturz',
      text: 'Melde jeden Unfall noch am selben Tag dem Büro, auch einen kleinen.',
    },
  ],
};
