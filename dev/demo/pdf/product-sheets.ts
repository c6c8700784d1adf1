import { COMPANY_NAME, OFFICE_PHONE_NUMBER } from '../content/company';
import type { ChemicalProperties, DemoProduct } from '../content/products';
import type { SampleDocument, SampleSection } from './render-sample-pdf';

const FIRST_AID =
  'Augen: mehrere Minuten mit Wasser spülen, dann zum Augenarzt.\nHaut: mit viel Wasser abwaschen.\nVerschlucken: Mund ausspülen, kein Erbrechen auslösen.\nNotruf: 112';
const STORAGE =
  'Im geschlossenen Originalgebinde kühl, trocken und getrennt von Lebensmitteln lagern.';
const PROTECTION =
  'Schutzhandschuhe tragen, beim Umfüllen auch eine Schutzbrille. Für frische Luft sorgen.';
const SPILLAGE =
  'Bereich absperren, es besteht Rutschgefahr. Mit einem Tuch aufnehmen und mit Wasser nachwischen.';
const DISPOSAL =
  'Leere Gebinde ausspülen und in die Wertstofftonne geben. Reste gehen zurück ins Lager.';
const NO_DATA = 'Dieses Muster enthält dazu keine Angaben.';

export function createProductSheet(product: DemoProduct): SampleDocument {
  const chemicalRows: SampleSection['rows'] = product.chemical
    ? [
        ['pH-Wert', product.chemical.phValue],
        ['Dosierung', product.chemical.dosage],
        ['Haltbarkeit', '24 Monate'],
      ]
    : [];
  return {
    title: 'Produktdatenblatt',
    subtitle: product.name,
    accentColor: '#14753A',
    sections: [
      { heading: 'Anwendung', text: product.purpose },
      {
        heading: 'Technische Daten',
        rows: [
          ['Liefereinheit', product.unit],
          ...chemicalRows,
          ['Hersteller', 'Musterwerk GmbH'],
        ],
      },
      { heading: 'Lagerung', text: STORAGE },
      {
        heading: 'Hinweis',
        text: 'Nur für den gewerblichen Gebrauch. Vor der ersten Anwendung an einer unauffälligen Stelle prüfen.',
      },
    ],
  };
}

export function createSafetySheet(
  product: DemoProduct,
  chemical: ChemicalProperties,
): SampleDocument {
  const textsByHeading = {
    'Bezeichnung des Gemischs und des Unternehmens': `${product.name}, ${product.unit}\nLieferant: Musterwerk GmbH`,
    'Mögliche Gefahren': chemical.hazard,
    Zusammensetzung: 'Wässrige Lösung mit Tensiden und Hilfsstoffen.',
    'Erste-Hilfe-Maßnahmen': FIRST_AID,
    'Maßnahmen zur Brandbekämpfung':
      'Geeignete Löschmittel: Schaum, Löschpulver, Kohlendioxid.',
    'Maßnahmen bei unbeabsichtigter Freisetzung': SPILLAGE,
    'Handhabung und Lagerung': STORAGE,
    'Persönliche Schutzausrüstung': PROTECTION,
    'Physikalische und chemische Eigenschaften': `Flüssig, mit Wasser mischbar. pH-Wert: ${chemical.phValue}`,
    'Stabilität und Reaktivität':
      'Bei normaler Lagerung stabil. Nicht mit anderen Reinigern mischen.',
    'Toxikologische Angaben': NO_DATA,
    'Umweltbezogene Angaben':
      'Nicht unverdünnt in die Kanalisation gelangen lassen.',
    'Hinweise zur Entsorgung': DISPOSAL,
    'Angaben zum Transport': NO_DATA,
    Rechtsvorschriften: NO_DATA,
    'Sonstige Angaben': 'Das Produkt und alle Angaben sind erfunden.',
  };
  return {
    title: 'Sicherheitsdatenblatt',
    subtitle: product.name,
    accentColor: '#A9261F',
    sections: Object.entries(textsByHeading).map(([heading, text], index) => ({
      heading: `${index + 1}. ${heading}`,
      text,
    })),
  };
}

export function createOperatingInstruction(
  product: DemoProduct,
  chemical: ChemicalProperties,
): SampleDocument {
  return {
    title: 'Betriebsanweisung',
    subtitle: product.name,
    accentColor: '#B8500A',
    sections: [
      {
        heading: 'Anwendungsbereich',
        text: `${product.purpose}\nDosierung: ${chemical.dosage}`,
      },
      { heading: 'Gefahren für Mensch und Umwelt', text: chemical.hazard },
      { heading: 'Schutzmaßnahmen und Verhaltensregeln', text: PROTECTION },
      {
        heading: 'Verhalten im Gefahrfall',
        text: `${SPILLAGE}\n${COMPANY_NAME} anrufen: ${OFFICE_PHONE_NUMBER}`,
      },
      { heading: 'Erste Hilfe', text: FIRST_AID },
      { heading: 'Sachgerechte Entsorgung', text: DISPOSAL },
    ],
  };
}
