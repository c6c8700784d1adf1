import { sortByText } from './sort-by-text';

it('sorts accented and lowercase names among their base letters', () => {
  expect(sortByText(['Zange', 'Öl', 'besen', 'Eimer'], name => name)).toEqual([
    'besen',
    'Eimer',
    'Öl',
    'Zange',
  ]);
});
