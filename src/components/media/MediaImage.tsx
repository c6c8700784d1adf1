import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useMediaFile } from '../../hooks/useMediaFile';
import { useTheme } from '../../hooks/useTheme';
import { MediaPlaceholder, type PlaceholderVariant } from './MediaPlaceholder';

interface MediaImageProps {
  mediaKey: string;
  /** Omit it for a decorative picture, or one inside a labelled button. */
  label?: string;
  /** What is shown while there is no picture. The default is `icon`. */
  placeholder?: PlaceholderVariant;
  resizeMode?: 'cover' | 'contain';
  /** Must give the picture a size. */
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({
  mediaKey,
  label,
  placeholder = 'icon',
  resizeMode = 'cover',
  style,
}: MediaImageProps): ReactElement {
  const { colors } = useTheme();
  const { status, uri, retry, reportRenderError } = useMediaFile(mediaKey);

  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {uri !== null && (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          role={label === undefined ? undefined : 'img'}
          aria-label={label}
          accessibilityIgnoresInvertColors
          resizeMode={resizeMode}
          onError={() => reportRenderError()}
          style={styles.image}
        />
      )}
      {status !== 'ready' && (
        <MediaPlaceholder
          status={status}
          variant={placeholder}
          onRetry={retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
