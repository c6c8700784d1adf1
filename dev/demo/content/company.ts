import type { Company, MopStep } from '../../../src/domain/schemas/company';

export const DEFAULT_COMPANY_CODE = 'RHEINREIN';
export const COMPANY_NAME = 'RheinRein Gebäudedienste';
export const FEDERAL_STATE = 'NW';
export const COMPANY_ADDRESS = 'Musterstraße 1, 50667 Köln';
/** From the range that the Bundesnetzagentur reserves for fiction, so that a call reaches nobody. */
export const OFFICE_PHONE_NUMBER = '+49 221 4710100';

export const CLOTH_COLORS: Company['clothColors'] = [
  { colour: 'red', area: 'WC und Urinal' },
  { colour: 'yellow', area: 'Waschbecken, Fliesen' },
  { colour: 'blue', area: 'Möbel, Türen' },
  { colour: 'green', area: 'Küche' },
];

/** The texts other than German are model-translated. */
export const MOP_STEPS: { imageName: string; text: MopStep['text'] }[] = [
  {
    imageName: 'mop-warning-sign',
    text: {
      de: 'Stell zuerst das Warnschild auf.',
      en: 'Put up the warning sign first.',
      tr: 'Önce uyarı levhasını koy.',
      pl: 'Najpierw ustaw znak ostrzegawczy.',
      ro: 'Pune mai întâi semnul de avertizare.',
      ru: 'Сначала поставь предупреждающий знак.',
    },
  },
  {
    imageName: 'mop-dosing',
    text: {
      de: 'Erst 8 Liter kaltes Wasser, dann 20 ml Wischpflege.',
      en: 'First 8 litres of cold water, then 20 ml of floor cleaner.',
      tr: 'Önce 8 litre soğuk su, sonra 20 ml yer temizleyici.',
      pl: 'Najpierw 8 litrów zimnej wody, potem 20 ml płynu do podłóg.',
      ro: 'Mai întâi 8 litri de apă rece, apoi 20 ml de detergent de pardoseli.',
      ru: 'Сначала 8 литров холодной воды, затем 20 мл средства для пола.',
    },
  },
  {
    imageName: 'mop-loops',
    text: {
      de: 'Erst die Ränder wischen, dann in Schleifen rückwärts zur Tür.',
      en: 'Mop the edges first, then work backwards to the door in loops.',
      tr: 'Önce kenarları sil, sonra S çizerek geri geri kapıya doğru ilerle.',
      pl: 'Najpierw umyj brzegi, potem zygzakiem cofaj się do drzwi.',
      ro: 'Șterge mai întâi marginile, apoi mergi cu spatele spre ușă, în bucle.',
      ru: 'Сначала протри края, затем змейкой двигайся назад к двери.',
    },
  },
  {
    imageName: 'mop-fresh-cover',
    text: {
      de: 'Für jeden Raum einen frischen Bezug nehmen.',
      en: 'Use a fresh mop cover for every room.',
      tr: 'Her oda için temiz bir mop bezi kullan.',
      pl: 'Do każdego pomieszczenia weź świeżą nakładkę.',
      ro: 'Folosește o rezervă de mop curată pentru fiecare încăpere.',
      ru: 'Для каждого помещения бери чистую насадку.',
    },
  },
  {
    imageName: 'mop-laundry',
    text: {
      de: 'Benutzte Bezüge bei 60 °C waschen, ohne Weichspüler.',
      en: 'Wash used covers at 60 °C, without fabric softener.',
      tr: 'Kullanılmış bezleri 60 °C’de, yumuşatıcısız yıka.',
      pl: 'Zużyte nakładki pierz w 60 °C, bez płynu do płukania.',
      ro: 'Spală rezervele folosite la 60 °C, fără balsam.',
      ru: 'Стирай использованные насадки при 60 °C без кондиционера.',
    },
  },
];
