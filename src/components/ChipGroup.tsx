import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../themes/tokens';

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
      <ScrollView
        horizontal
        role={role}
        aria-label={accessibilityLabel}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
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
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
