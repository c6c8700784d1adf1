import { reportInputSchema } from './report-input';

const PHOTO = { key: 'photo.jpg', takenAt: 1 };

function listErrors(fields) {
  const { error } = reportInputSchema.safeParse({
    text: '',
    photos: [],
    ...fields,
  });
  return error?.issues.map(issue => issue.message) ?? [];
}

test.each(['damage', 'before', 'after'])(
  'kind %s needs a photo, whatever its text',
  kind => {
    expect(listErrors({ kind, text: 'A crack' })).toEqual(['photo_required']);
    expect(listErrors({ kind, photos: [PHOTO] })).toEqual([]);
  },
);

test.each(['missing', 'defect'])('kind %s needs a text or a photo', kind => {
  expect(listErrors({ kind, text: ' \n ' })).toEqual(['content_required']);
  expect(listErrors({ kind, text: 'No soap' })).toEqual([]);
  expect(listErrors({ kind, photos: [PHOTO] })).toEqual([]);
});

test('a missing kind and missing content are reported together', () => {
  expect(listErrors({ kind: null })).toEqual([
    'kind_required',
    'content_required',
  ]);
});

test.each([
  ['a text of 1,001 characters', { text: 'x'.repeat(1001) }],
  ['11 photos', { photos: Array(11).fill(PHOTO) }],
])('%s is refused', (_description, fields) => {
  expect(listErrors({ kind: 'defect', ...fields })).toHaveLength(1);
});
