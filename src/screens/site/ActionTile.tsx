import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconComponent } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../themes/tokens';
import type { Tone } from '../../themes/tones';

/** Two tiles share a line only where each gets this width, so that a long word is not broken. */
const MIN_TILE_WIDTH = 156;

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
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessibilityLabel={description ? `${label}, ${description}` : label}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
  },
  texts: { flex: 1 },
});
