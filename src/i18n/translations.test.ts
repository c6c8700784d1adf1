import { LANGUAGES } from '../domain/schemas/language';
import { loadTranslation } from './translations';

function listTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

/** `other`, and the forms of the counts that occur in the app. Spanish has `many` for millions only. */
function listPluralForms(language: string) {
  const rules = new Intl.PluralRules(language);
  return [
    ...new Set([
      'other',
      ...Array.from({ length: 1000 }, (_, count) => rules.select(count)),
    ]),
  ];
}

/** Maps each key that `language` needs to its German text. */
function getExpectedTexts(language: string) {
  return new Map(
    listTexts(loadTranslation('de'))
      .filter(([key]) => !key.endsWith('_one'))
      .flatMap(([key, text]): [string, string][] =>
        key.endsWith('_other')
          ? listPluralForms(language).map(form => [
              key.replace(/other$/, form),
              text,
            ])
          : [[key, text]],
      ),
  );
}

describe.each(LANGUAGES)('%s', language => {
  const texts = listTexts(loadTranslation(language));
  const expectedTexts = getExpectedTexts(language);

  test('has exactly the German keys, with its own plural forms', () => {
    expect(texts.map(([key]) => key).sort()).toEqual(
      [...expectedTexts.keys()].sort(),
    );
  });

  test('keeps every placeholder', () => {
    const changedTexts = texts.filter(
      ([key, text]) =>
        listPlaceholders(text).join() !==
        listPlaceholders(expectedTexts.get(key)).join(),
    );

    expect(changedTexts).toEqual([]);
  });

  test('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('Polish plurals are right in an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  try {
    jest.isolateModules(() => {
      const { t } = require('./translator').getTranslator('pl');

      expect(
        [1, 2, 5, 22].map(count => t('sync.photoCount', { count })),
      ).toEqual(['1 zdjęcie', '2 zdjęcia', '5 zdjęć', '22 zdjęcia']);
    });
  } finally {
    Reflect.set(Intl, 'PluralRules', PluralRules);
  }
});
