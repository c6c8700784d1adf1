import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { AppText } from '../AppText';

/** The footer does not scroll, so it must leave room for the fields on a small phone. */
const MAX_SUMMARY_FONT_SCALE = 1.3;

interface FormSummaryProps {
  notes: readonly string[];
  value?: string;
}

/** The result of a form's input, above its send button. */
export function FormSummary({ notes, value }: FormSummaryProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.summary}>
      <View style={styles.notes}>
        {notes.map(note => (
          <AppText
            key={note}
            variant="secondary"
            color="textMuted"
            maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
          >
            {note}
          </AppText>
        ))}
      </View>
      <AppText variant="heading" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  notes: { flex: 1 },
});
