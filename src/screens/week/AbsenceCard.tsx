import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { Holiday } from '../../domain/calendar/holidays';
import type { AbsenceType } from '../../domain/schemas/absence';
import { getHolidayName } from '../../i18n/holiday-name';
import { CONTROL_HEIGHT, spacing } from '../../themes/tokens';
import { tones } from '../../themes/tones';
import { ABSENCE_APPEARANCES } from '../absence/absence-appearance';

interface AbsenceCardProps {
  type: AbsenceType;
  holiday: Holiday | null;
}

export function AbsenceCard({ type, holiday }: AbsenceCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = ABSENCE_APPEARANCES[type];
  const { foreground } = tones[tone];
  return (
    <Card variant={tone} style={styles.card}>
      <Icon icon={icon} color={foreground} />
      <AppText weight="medium" color={foreground}>
        {holiday ? getHolidayName(holiday, t) : t(`absence.types.${type}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
  },
});
