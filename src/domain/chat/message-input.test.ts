import { findMessageProblem } from './message-input';

it.each([
  ['no text', '', null, 'empty'],
  ['only white space', ' \n\t', null, 'empty'],
  ['a photo without text', '', 'photo.jpg', null],
  ['4,000 characters and a line break', `${'a'.repeat(4000)}\n`, null, null],
  ['4,001 characters', 'a'.repeat(4001), null, 'too_long'],
  ['a photo with 4,001 characters', 'a'.repeat(4001), 'photo.jpg', 'too_long'],
])('classifies a message with %s', (_, text, photoPath, expectedProblem) => {
  expect(findMessageProblem({ text, photoPath })).toBe(expectedProblem);
});
