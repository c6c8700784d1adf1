import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../themes/tokens';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="bold"
      color="textMuted"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
