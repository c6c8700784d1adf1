export interface ChemicalProperties {
  phValue: string;
  dosage: string;
  hazard: string;
}

export interface DemoProduct {
  name: string;
  unit: string;
  imageName: string;
  purpose: string;
  /** `null` for an article, which has a product data sheet only. */
  chemical: ChemicalProperties | null;
  lacksInstruction?: true;
}

const NO_HAZARD = 'Nicht als gefährlich eingestuft.';

export const PRODUCTS = {
  sanitaryCleaner: {
    name: 'Sanitärreiniger',
    unit: 'Flasche, 1 l',
    imageName: 'product-sanitary-cleaner',
    purpose:
      'Löst Kalk und Seifenreste auf WC, Waschbecken und Fliesen. Nicht für Marmor.',
    chemical: {
      phValue: '2',
      dosage: '25 ml auf 8 l Wasser',
      hazard:
        'Verursacht schwere Augenreizung. Nie mit Chlorreinigern mischen.',
    },
  },
  glassCleaner: {
    name: 'Glasreiniger',
    unit: 'Flasche, 750 ml',
    imageName: 'product-glass-cleaner',
    purpose: 'Reinigt Glas, Spiegel und glänzende Flächen streifenfrei.',
    chemical: {
      phValue: '8',
      dosage: 'Unverdünnt auf das Tuch sprühen',
      hazard: NO_HAZARD,
    },
  },
  floorCare: {
    name: 'Wischpflege',
    unit: 'Flasche, 1 l',
    imageName: 'product-floor-care',
    purpose: 'Reinigt und pflegt alle wasserfesten Böden in einem Arbeitsgang.',
    chemical: {
      phValue: '7',
      dosage: '20 ml auf 8 l Wasser',
      hazard: NO_HAZARD,
    },
  },
  stripper: {
    name: 'Grundreiniger',
    unit: 'Kanister, 5 l',
    imageName: 'product-stripper',
    purpose:
      'Entfernt alte Pflegefilme und starken Schmutz. Nicht für Linoleum.',
    chemical: {
      phValue: '12',
      dosage: '1 l auf 8 l Wasser',
      hazard:
        'Verursacht schwere Verätzungen der Haut und schwere Augenschäden.',
    },
  },
  degreaser: {
    name: 'Küchen-Fettlöser',
    unit: 'Flasche, 750 ml',
    imageName: 'product-degreaser',
    purpose: 'Löst Fett auf Arbeitsflächen, Herden und Abzugshauben.',
    chemical: {
      phValue: '11',
      dosage: 'Unverdünnt, mit Wasser nachwischen',
      hazard: 'Verursacht Hautreizungen und schwere Augenreizung.',
    },
  },
  disinfectant: {
    name: 'Flächendesinfektion',
    unit: 'Kanister, 5 l',
    imageName: 'product-disinfectant',
    purpose: 'Desinfiziert alkoholbeständige Flächen in Praxen und Küchen.',
    chemical: {
      phValue: '7',
      dosage: 'Unverdünnt, 1 Minute einwirken lassen',
      hazard:
        'Flüssigkeit und Dampf entzündbar. Verursacht schwere Augenreizung.',
    },
  },
  handSoap: {
    name: 'Cremeseife',
    unit: 'Spender, 500 ml',
    imageName: 'product-hand-soap',
    purpose: 'Milde Handseife ohne Duftstoffe für Waschräume.',
    chemical: {
      phValue: '5,5',
      dosage: 'Ein Hub je Handwäsche',
      hazard: NO_HAZARD,
    },
    lacksInstruction: true,
  },
  microfibreCloth: {
    name: 'Mikrofasertuch',
    unit: 'gelb, 10 Stück',
    imageName: 'product-microfibre-cloth',
    purpose: 'Für Waschbecken und Fliesen. 40 × 40 cm, waschbar bis 95 °C.',
    chemical: null,
  },
  mopCover: {
    name: 'Wischbezug',
    unit: '40 cm, 5 Stück',
    imageName: 'product-mop-cover',
    purpose: 'Mikrofaserbezug mit Taschen für Klapphalter. Waschbar bis 95 °C.',
    chemical: null,
  },
  wasteBags: {
    name: 'Müllsäcke',
    unit: '120 l, Rolle mit 25 Stück',
    imageName: 'product-waste-bags',
    purpose: 'Reißfeste Säcke aus Recyclingfolie für Restmüll und Papier.',
    chemical: null,
  },
  gloves: {
    name: 'Nitrilhandschuhe',
    unit: 'Größe M, 100 Stück',
    imageName: 'product-gloves',
    purpose: 'Puderfreie Einmalhandschuhe ohne Latex für kurze Arbeiten.',
    chemical: null,
  },
  paperTowels: {
    name: 'Papierhandtücher',
    unit: 'Karton, 3.200 Blatt',
    imageName: 'product-paper-towels',
    purpose: 'Zweilagige Falthandtücher aus Recyclingpapier, 25 × 23 cm.',
    chemical: null,
  },
} satisfies Record<string, DemoProduct>;

export type ProductKey = keyof typeof PRODUCTS;
