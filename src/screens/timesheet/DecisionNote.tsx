import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Absence } from '../../domain/schemas/absence';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../themes/tokens';

/** Shows who decided on `record`, when, and the comment. It is hidden before a decision. */
export function DecisionNote({
  record: { status, decidedByName, decidedAt, officeComment },
}: {
  record: Absence | TimeEntry;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormats();
  if (decidedByName === null || decidedAt === null) {
    return null;
  }
  const decision = status === 'rejected' ? 'rejected' : 'approved';
  return (
    <View style={[styles.note, { backgroundColor: colors.background }]}>
      <View style={styles.heading}>
        <AppText variant="label">
          {t(`timesheet.decision.${decision}`, { name: decidedByName })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDateTime(decidedAt)}
        </AppText>
      </View>
      {officeComment ? <AppText>{officeComment}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.input },
  heading: { gap: 2 },
});
