import type { Bytes } from './fake-files';

const GREY_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AJ//Z';
const START_OF_IMAGE_BYTE_COUNT = 2;
const COMMENT_MARKER = [0xff, 0xfe];
const LENGTH_FIELD_BYTE_COUNT = 2;

/** Returns a valid JPEG of 8 × 8 pixels. */
export function createSampleJpeg(): Bytes {
  return Uint8Array.from(atob(GREY_JPEG_BASE64), character =>
    character.charCodeAt(0),
  );
}

/** Returns a copy of `jpeg` with a comment segment, in which a test can find `text` as UTF-8. */
export function addJpegComment(jpeg: Bytes, text: string): Bytes {
  const comment = new TextEncoder().encode(text);
  const segmentLength = comment.length + LENGTH_FIELD_BYTE_COUNT;
  return Uint8Array.from([
    ...jpeg.subarray(0, START_OF_IMAGE_BYTE_COUNT),
    ...COMMENT_MARKER,
    Math.floor(segmentLength / 256),
    segmentLength % 256,
    ...comment,
    ...jpeg.subarray(START_OF_IMAGE_BYTE_COUNT),
  ]);
}
