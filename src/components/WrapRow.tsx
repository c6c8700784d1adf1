import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../themes/tokens';

/** A row whose children move to the next line when they do not fit. `spread` puts them at both ends. */
export function WrapRow({
  children,
  spread = false,
}: {
  children: ReactNode;
  spread?: boolean;
}): ReactNode {
  return <View style={[styles.row, spread && styles.spread]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexShrink: 1,
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
});
