import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { SCREEN_MARGIN, spacing, TOUCH_TARGET } from '../../themes/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { MediaImage } from './MediaImage';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface PhotoViewerPanelProps {
  photoKeys: readonly string[];
  initialIndex: number;
  caption?: string;
  opacity: Animated.Value;
  onClose(): void;
}

export function PhotoViewerPanel({
  photoKeys,
  initialIndex,
  caption,
  opacity,
  onClose,
}: PhotoViewerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const pager = useRef<ScrollView>(null);
  const [index, setIndex] = useState(initialIndex);
  const lastIndex = photoKeys.length - 1;
  const hasSeveralPhotos = lastIndex > 0;
  const background = { backgroundColor: colors.background };

  useEffect(() => Keyboard.dismiss(), []);

  function getPositionLabel(photoIndex: number): string {
    return t('media.photoPosition', {
      number: photoIndex + 1,
      total: photoKeys.length,
    });
  }

  function showPhoto(photoIndex: number): void {
    setIndex(photoIndex);
    pager.current?.scrollTo({ x: photoIndex * width, animated: false });
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearestIndex = Math.round(event.nativeEvent.contentOffset.x / width);
    setIndex(Math.min(Math.max(nearestIndex, 0), lastIndex));
  }

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        background,
        { opacity, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        {hasSeveralPhotos && (
          <AppText
            role="heading"
            aria-live="polite"
            weight="bold"
            align="center"
            style={styles.title}
          >
            {getPositionLabel(index)}
          </AppText>
        )}
      </View>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
        onContentSizeChange={() => showPhoto(index)}
        contentContainerStyle={styles.fullHeight}
        style={styles.fill}
      >
        {photoKeys.map((photoKey, photoIndex) => (
          <View
            key={photoKey}
            aria-hidden={photoIndex !== index}
            style={[styles.fullHeight, { width }]}
          >
            {/* A decoded photo takes about 8 MB, so only the neighbours are mounted. */}
            {Math.abs(photoIndex - index) <= 1 && (
              <MediaImage
                mediaKey={photoKey}
                label={getPositionLabel(photoIndex)}
                placeholder="full"
                resizeMode="contain"
                style={[styles.fill, background]}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={styles.bar}>
        {hasSeveralPhotos && (
          <IconButton
            icon={ChevronLeft}
            label={t('media.previousPhoto')}
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
        )}
        <AppText
          variant="secondary"
          align="center"
          numberOfLines={4}
          style={styles.fill}
        >
          {caption}
        </AppText>
        {hasSeveralPhotos && (
          <IconButton
            icon={ChevronRight}
            label={t('media.nextPhoto')}
            disabled={index === lastIndex}
            onPress={() => showPhoto(index + 1)}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullHeight: { height: '100%' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET + 2 * spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
  // The margin mirrors the close button, which centres the title on the screen.
  title: { flex: 1, marginRight: TOUCH_TARGET + spacing.md },
});
