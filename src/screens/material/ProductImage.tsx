import SprayCan from 'lucide-react-native/icons/spray-can';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/media/MediaImage';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../themes/tokens';

const ICON_SIZE_RATIO = 0.4;

export function ProductImage({
  imagePath,
  size,
}: {
  imagePath: string | null;
  size: number;
}): ReactElement {
  const { colors } = useTheme();
  const frameStyle = [styles.frame, { width: size, height: size }];
  if (imagePath) {
    return (
      <MediaImage
        mediaKey={imagePath}
        resizeMode="contain"
        style={frameStyle}
      />
    );
  }
  return (
    <View
      style={[
        frameStyle,
        styles.placeholder,
        { backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Icon icon={SprayCan} color="outline" size={size * ICON_SIZE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.input },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
