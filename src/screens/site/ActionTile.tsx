import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconComponent } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { CARD_GAP, SCREEN_MARGIN, spacing } from '../../themes/tokens';
import type { Tone } from '../../themes/tones';

/** Two tiles share a line only where each gets this width, so that a long word is not broken. */
const MIN_TILE_WIDTH = 156;
/** With the icon above the label, two tiles also fit 320 points. */
const MIN_STACKED_TILE_WIDTH = 128;

interface ActionTileProps {
  icon: IconComponent;
  tone: Tone;
  label: string;
  description?: string;
  onPress(): void;
}

export function ActionTile({
  icon,
  tone,
  label,
  description,
  onPress,
}: ActionTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const halfWidth = ((width - CARD_GAP) / 2 - SCREEN_MARGIN) / fontScale;
  const isStacked =
    halfWidth >= MIN_STACKED_TILE_WIDTH && halfWidth < MIN_TILE_WIDTH;
  const minWidth = isStacked ? MIN_STACKED_TILE_WIDTH : MIN_TILE_WIDTH;
  return (
    <Card
      accessibilityLabel={description ? `${label}, ${description}` : label}
      onPress={onPress}
      style={[
        styles.tile,
        !isStacked && styles.rowTile,
        { flexBasis: minWidth * fontScale },
      ]}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    padding: 10,
  },
  rowTile: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
});
