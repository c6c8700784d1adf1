import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../themes/tokens';
import { Divider } from './Divider';

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive cells look like a `ListGroup`. */
export function ListGroupCell({
  isFirst,
  isLast,
  children,
}: ListGroupCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
