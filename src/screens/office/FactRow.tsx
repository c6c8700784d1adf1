import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconComponent } from '../../components/Icon';
import type { ColorName } from '../../themes/colors';
import { spacing } from '../../themes/tokens';

const ICON_SIZE = 18;

/** One fact of a card. `children` are further lines below `text`. */
export function FactRow({
  icon,
  text,
  color,
  children,
}: {
  icon: IconComponent;
  text: string;
  color?: ColorName;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color ?? 'textMuted'} size={ICON_SIZE} />
      <View style={styles.texts}>
        <AppText variant="secondary" color={color}>
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export function FactDetail({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="secondary" color="textMuted">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1 },
});
