import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { AppText } from '../AppText';

/** The footer does not scroll, so it must leave room for the fields on a small phone. */
const MAX_SUMMARY_FONT_SCALE = 1.3;
/** Below this width, the value moves to its own line. */
const MIN_NOTE_WIDTH = 110;

interface FormSummaryProps {
  /** The first note stands beside `value`, and the others below it. */
  notes: readonly string[];
  value?: string;
}

function Note({ text }: { text: string | undefined }): ReactElement {
  return (
    <AppText
      variant="secondary"
      color="textMuted"
      maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

/** The result of a form's input, above its send button. */
export function FormSummary({
  notes: [firstNote, ...otherNotes],
  value,
}: FormSummaryProps): ReactElement {
  return (
    <View aria-live="polite">
      <View style={styles.row}>
        <View style={styles.firstNote}>
          <Note text={firstNote} />
        </View>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
        >
          {value}
        </AppText>
      </View>
      {otherNotes.map(note => (
        <Note key={note} text={note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  firstNote: { flexGrow: 1, flexBasis: MIN_NOTE_WIDTH },
});
