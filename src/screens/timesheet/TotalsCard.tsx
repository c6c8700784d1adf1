import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import type { AbsenceTotals } from '../../domain/calendar/absence-days';
import { absenceTypeSchema } from '../../domain/schemas/absence';
import { useFormats } from '../../hooks/useFormats';
import { iconSize, spacing } from '../../themes/tokens';
import { ABSENCE_APPEARANCES } from '../absence/absence-appearance';

interface TotalsCardProps {
  netMinutes: number;
  plannedMinutes: number;
  absenceTotals?: AbsenceTotals;
}

export function TotalsCard({
  netMinutes,
  plannedMinutes,
  absenceTotals,
}: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatHours } = useFormats();
  const plannedText = t('timesheet.planned', {
    hours: formatHours(plannedMinutes),
  });
  const absenceTypes = absenceTypeSchema.options.filter(
    type => absenceTotals && absenceTotals[type] > 0,
  );

  return (
    <Card variant="inverse">
      <View style={styles.totals}>
        <View
          accessible
          aria-label={`${t('timesheet.worked')}: ${formatHours(netMinutes)}`}
        >
          <AppText variant="secondary" color="onInverseSurfaceMuted">
            {t('timesheet.worked')}
          </AppText>
          <View style={styles.hours}>
            <AppText variant="display" color="onInverseSurface">
              {formatDuration(netMinutes)}
            </AppText>
            <AppText weight="bold" color="onInverseSurfaceMuted">
              {t('timesheet.hourUnit')}
            </AppText>
          </View>
        </View>
        {plannedMinutes > 0 && (
          <AppText
            variant="secondary"
            color="onInverseSurfaceMuted"
            style={styles.planned}
          >
            {plannedText}
          </AppText>
        )}
      </View>
      {plannedMinutes > 0 && (
        <ProgressBar
          variant="onInverse"
          value={netMinutes}
          maximum={plannedMinutes}
          label={plannedText}
        />
      )}
      {absenceTypes.length > 0 && (
        <View style={styles.absences}>
          {absenceTypes.map(type => (
            <View key={type} style={styles.absence}>
              <Icon
                icon={ABSENCE_APPEARANCES[type].icon}
                color="accent"
                size={iconSize.small}
              />
              <AppText variant="secondary" color="onInverseSurface">
                {`${t(`absence.types.${type}`)}: ${absenceTotals?.[type]}`}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  hours: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  planned: { paddingBottom: spacing.xs },
  absences: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  absence: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
