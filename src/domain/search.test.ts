import { createSearch } from './search';

function searchTexts(texts: string[], searchText: string) {
  return createSearch(texts, text => text)(searchText);
}

test.each([
  ['Müller', 'MULLER'],
  ['Yılmaz', 'yilmaz'],
  ['Yilmaz', 'yılmaz'],
  ['İpek Şahin', 'ipek sahin'],
  ['Łukasz Wałęsa', 'lukasz walesa'],
  ['Đurđević', 'durdevic'],
  ['Straße', 'STRASSE'],
  ['Ștefănescu', 'stefanescu'],
  ['Παπαδόπουλος', 'ΠΑΠΑΔΟΠΟΥΛΟΣ'],
  ['Κώστας', 'ΚΩΣ'],
  ['Семёнов', 'СЕМЕНОВ'],
])('%s is found by %s', (text, searchText) => {
  expect(searchTexts([text, 'Other'], searchText)).toEqual([text]);
});

test('every word must match, in any order', () => {
  expect(searchTexts(['Elif Kaya', 'Elif Demir'], ' kaya  el')).toEqual([
    'Elif Kaya',
  ]);
});

test('a blank search text matches every item', () => {
  expect(searchTexts(['A', 'B'], '  ')).toEqual(['A', 'B']);
});

test('the search text is no regular expression', () => {
  expect(searchTexts(['Soap (5 l)', 'Mop'], '(5')).toEqual(['Soap (5 l)']);
});
