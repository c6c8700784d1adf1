import { getMediaFormat, isPhotoKey } from './media-content';
import {
  getPublicMediaKey,
  getThreadPhotoKey,
  getUserDocumentKey,
  getUserPhotoKey,
} from './media-keys';

test.each([
  ['jpeg', '\xFF\xD8\xFF\xE0', '\xFF\xD9'],
  ['png', '\x89PNG\r\n\x1A\n', 'IEND\xAEB`\x82'],
  ['pdf', '%PDF-1.7', '%%EOF\n'],
])(
  'a %s file needs both its signature and its end marker',
  (format, head, tail) => {
    expect(getMediaFormat(head, tail)).toBe(format);
    expect(getMediaFormat(head, 'truncated')).toBeNull();
    expect(getMediaFormat('<html>', tail)).toBeNull();
  },
);

test('only keys that the app uploads are photo keys', () => {
  const owner = { companyId: 'company', userId: 'user' };

  expect(isPhotoKey(getUserPhotoKey(owner, 'a.jpg'))).toBe(true);
  expect(isPhotoKey(getThreadPhotoKey(owner, 'thread', 'a.jpg'))).toBe(true);
  expect(isPhotoKey(getUserDocumentKey(owner, 'a.pdf'))).toBe(false);
  expect(isPhotoKey(getPublicMediaKey('company', 'a.png'))).toBe(false);
});
