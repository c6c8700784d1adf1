import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../themes/tokens';
import { AppPressable } from '../AppPressable';
import { MediaImage } from './MediaImage';

/** Three fit in a row at 320 points. */
export const THUMBNAIL_SIZE = 90;

interface PhotoThumbnailProps {
  photoKey: string;
  label: string;
  size?: number;
  onPress(): void;
}

export function PhotoThumbnail({
  photoKey,
  label,
  size = THUMBNAIL_SIZE,
  onPress,
}: PhotoThumbnailProps): ReactElement {
  return (
    <AppPressable aria-label={label} onPress={() => onPress()}>
      <MediaImage
        mediaKey={photoKey}
        placeholder={size < THUMBNAIL_SIZE ? 'icon' : 'label'}
        style={[styles.image, { width: size, height: size }]}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.input },
});
