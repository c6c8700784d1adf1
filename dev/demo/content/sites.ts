import type { Task } from '../../../src/domain/schemas/site';
import type { Coordinates } from '../../../src/domain/working-time/position';

type DemoTask = Omit<Task, 'id'>;

export interface DemoSite extends Coordinates {
  name: string;
  address: string;
  tasksByRoom: Record<string, DemoTask[]>;
}

function createTasks(...titles: string[]): DemoTask[] {
  return titles.map(title => ({
    title,
    isSpecialRequest: false,
    weekdays: [],
  }));
}

function createSpecialRequest(title: string): DemoTask {
  return { title, isSpecialRequest: true, weekdays: [] };
}

function createWeekdayTask(title: string, weekdays: number[]): DemoTask {
  return { title, isSpecialRequest: false, weekdays };
}

const WASHROOM_TASKS = createTasks(
  'WC und Urinale reinigen',
  'Waschbecken und Spiegel reinigen',
  'Seife und Papier auffüllen',
  'Boden nass wischen',
);

export const SITES = {
  rheinufer: {
    name: 'Bürohaus Rheinufer',
    address: 'Uferstraße 24, 50996 Köln',
    lat: 50.8936,
    lng: 7.0012,
    tasksByRoom: {
      Empfang: createTasks(
        'Tresen abwischen',
        'Glastür reinigen',
        'Fußmatten saugen',
        'Boden nass wischen',
      ),
      'Teeküche, 1. OG': [
        ...createTasks(
          'Arbeitsflächen reinigen',
          'Spüle entkalken',
          'Abfall leeren',
          'Boden nass wischen',
        ),
        createSpecialRequest('Kühlschrank innen auswischen'),
      ],
      'Großraumbüro, 1. OG': [
        ...createTasks(
          'Freie Tischflächen abwischen',
          'Papierkörbe leeren',
          'Türklinken abwischen',
          'Teppich saugen',
        ),
        createWeekdayTask('Fensterbänke abwischen', [1, 3, 5]),
        createWeekdayTask('Heizkörper entstauben', [2, 4, 6, 7]),
      ],
      'Konferenzraum Dom': createTasks(
        'Tisch abwischen',
        'Stühle ausrichten',
        'Geschirr in die Teeküche bringen',
        'Teppich saugen',
      ),
      'WC, 1. OG': WASHROOM_TASKS,
    },
  },
  praxis: {
    name: 'Praxis am Stadtpark',
    address: 'Parkallee 7, 50674 Köln',
    lat: 50.9318,
    lng: 6.9352,
    tasksByRoom: {
      Wartezimmer: [
        createSpecialRequest('Spielecke desinfizieren'),
        ...createTasks('Stühle feucht abwischen', 'Boden gründlich reinigen'),
      ],
      'Behandlung 1': createTasks(
        'Liege desinfizieren',
        'Abfall leeren',
        'Boden desinfizierend wischen',
      ),
      'Patienten-WC': WASHROOM_TASKS,
    },
  },
  kita: {
    name: 'Kita Sonnenblume',
    address: 'Lindenweg 12, 50937 Köln',
    lat: 50.9187,
    lng: 6.9214,
    tasksByRoom: {
      Gruppenraum: [
        createSpecialRequest('Bauwerke der Kinder stehen lassen'),
        ...createTasks('Tische und Stühle abwischen', 'Spielteppich saugen'),
      ],
      Küche: createTasks(
        'Arbeitsflächen reinigen',
        'Abfall leeren',
        'Boden nass wischen',
      ),
      Waschraum: WASHROOM_TASKS,
    },
  },
  logistik: {
    name: 'Logistikzentrum Süd',
    address: 'Am Eifeltor 3, 50997 Köln',
    lat: 50.8921,
    lng: 6.9208,
    tasksByRoom: {
      'Halle A': [
        ...createTasks('Fahrwege kehren', 'Boden mit der Maschine reinigen'),
        createWeekdayTask('Laderampen kehren', [5]),
      ],
      Pausenraum: createTasks(
        'Tische abwischen',
        'Mikrowellen auswischen',
        'Abfall leeren',
      ),
      'Umkleide und WC': [
        ...createTasks('Duschen reinigen'),
        ...WASHROOM_TASKS,
      ],
    },
  },
  hotel: {
    name: 'Hotel Alte Werft',
    address: 'Hafenstraße 58, 51063 Köln',
    lat: 50.9574,
    lng: 6.9931,
    tasksByRoom: {
      Lobby: [
        createSpecialRequest('Messinggriffe polieren'),
        ...createTasks(
          'Drehtür reinigen',
          'Polster absaugen',
          'Boden nass wischen',
        ),
      ],
      Frühstücksraum: createTasks('Buffet abwischen', 'Teppich saugen'),
      'Gäste-WC': WASHROOM_TASKS,
    },
  },
} satisfies Record<string, DemoSite>;

export type SiteKey = keyof typeof SITES;
