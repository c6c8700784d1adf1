import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Marker, {
  ImageFormat,
  Position,
  type TextOptions,
} from 'react-native-image-marker';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MAX_UPLOAD_BYTES } from '../../domain/media-keys';
import type { Camera, PhotoResult } from './camera';

const MAX_SIDE_PIXELS = 1600;
const STAMPED_JPEG_QUALITY = 85;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Android resizes only if both limits are set.
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  // A quality below 1 re-encodes every photo, which drops its GPS data.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const STAMP_LAYOUT: Omit<TextOptions, 'text'> = {
  position: { position: Position.bottomRight, edgeInset: '3%' },
  style: {
    color: '#FFFFFF',
    bold: true,
    fontSizeRatio: 0.04,
    textBackgroundStyle: { color: '#000000', paddingX: 20, paddingY: 10 },
  },
};

function checkAsset({
  uri,
  type,
  width = 0,
  height = 0,
  fileSize = 0,
}: Asset): PhotoResult {
  // An undecodable file has no dimensions, and iOS does not re-encode a GIF.
  if (!uri || width <= 0 || height <= 0 || type === 'image/gif') {
    return { status: 'not_an_image' };
  }
  // When resizing fails, Android returns the original file with its GPS data.
  if (
    Math.max(width, height) > MAX_SIDE_PIXELS ||
    fileSize > MAX_UPLOAD_BYTES
  ) {
    return { status: 'too_large' };
  }
  return { status: 'picked', temporaryUri: uri };
}

function toPhotoResult(response: ImagePickerResponse): PhotoResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorMessage === 'Unsupported file type') {
    return { status: 'not_an_image' };
  }
  const asset = response.assets?.[0];
  return asset ? checkAsset(asset) : { status: 'unavailable' };
}

async function takePhoto(): Promise<PhotoResult> {
  // The picker does not report a denied camera on iOS: it shows a black preview.
  const permission = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (permission === RESULTS.UNAVAILABLE) {
    return { status: 'unavailable' };
  }
  if (permission !== RESULTS.GRANTED) {
    return { status: 'denied' };
  }
  return toPhotoResult(await launchCamera(PICKER_OPTIONS));
}

/** The system's photo picker needs no permission on either platform. */
async function choosePhoto(): Promise<PhotoResult> {
  return toPhotoResult(await launchImageLibrary(PICKER_OPTIONS));
}

async function stampPhoto(temporaryUri: string, text: string): Promise<string> {
  try {
    const { uri } = await Marker.markText({
      backgroundImage: { src: temporaryUri },
      watermarkTexts: [{ ...STAMP_LAYOUT, text }],
      saveFormat: ImageFormat.jpg,
      quality: STAMPED_JPEG_QUALITY,
    });
    // Both platforms return a plain path.
    return `file://${encodeURI(uri)}`;
  } finally {
    await unlink(decodeURI(temporaryUri));
  }
}

export function createPhoneCamera(): Camera {
  return {
    pickPhoto: source => (source === 'camera' ? takePhoto() : choosePhoto()),
    stampPhoto,
  };
}
