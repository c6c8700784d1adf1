import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../themes/tokens';
import { ChipScrollView } from './ChipScrollView';

interface ChipGroupProps {
  children: ReactNode;
  /** `fill` wraps and stretches the chips; `scroll` is one line that extends over the screen margins. */
  layout?: 'wrap' | 'fill' | 'scroll';
  role?: 'radiogroup' | 'tablist';
  accessibilityLabel?: string;
}

export function ChipGroup({
  children,
  layout = 'wrap',
  role,
  accessibilityLabel,
}: ChipGroupProps): ReactElement {
  if (layout === 'scroll') {
    return (
      <ChipScrollView role={role} aria-label={accessibilityLabel}>
        {children}
      </ChipScrollView>
    );
  }
  return (
    <View
      role={role}
      aria-label={accessibilityLabel}
      style={styles.wrappingRow}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={[styles.cell, layout === 'fill' && styles.fillingCell]}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { maxWidth: '100%' },
  fillingCell: { flexGrow: 1 },
});
