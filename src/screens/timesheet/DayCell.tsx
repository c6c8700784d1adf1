import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon, type IconComponent } from '../../components/Icon';
import { MAX_GRID_FONT_SCALE } from '../../components/MonthGrid';
import type { TimesheetDay } from '../../domain/working-time/timesheet';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, TOUCH_TARGET } from '../../themes/tokens';
import { type Tone, tones } from '../../themes/tones';
import { ABSENCE_APPEARANCES } from '../absence/absence-appearance';
import { TIME_STATE_APPEARANCES, type TimeState } from './entry-appearance';
import { describeAbsence } from './timesheet-texts';

interface DayCellProps {
  day: TimesheetDay;
  /** The state of an open item of this day, which outranks its other markers. */
  openState: TimeState | undefined;
  isToday: boolean;
  onPress(): void;
}

interface Marker {
  icon: IconComponent;
  tone: Tone;
  label: string;
}

function getMarker(
  day: TimesheetDay,
  openState: TimeState | undefined,
  t: TFunction,
): Marker | null {
  const isRunning = day.entries.some(({ status }) => status === 'running');
  const state = openState ?? (isRunning ? 'running' : undefined);
  if (state) {
    return {
      ...TIME_STATE_APPEARANCES[state],
      label: t(`timesheet.status.${state}`),
    };
  }
  const absence = describeAbsence(day, t);
  return (
    absence && { ...ABSENCE_APPEARANCES[absence.type], label: absence.label }
  );
}

export function DayCell({
  day,
  openState,
  isToday,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration, formatHours, formatLongDate } = useFormats();
  const marker = getMarker(day, openState, t);
  const hasHours = day.netMinutes > 0;
  const tone = marker?.tone ?? (hasHours ? 'primary' : null);
  const foreground = tone ? tones[tone].foreground : 'textMuted';
  const label = [
    formatLongDate(day.date),
    hasHours && formatHours(day.netMinutes),
    marker?.label,
  ];

  return (
    <AppPressable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        tone && { backgroundColor: colors[tones[tone].container] },
        isToday && { borderColor: colors.primary },
      ]}
    >
      <AppText
        variant={tone ? 'label' : 'secondary'}
        color={foreground}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {Number(day.date.slice(-2))}
      </AppText>
      {hasHours && (
        <AppText
          variant="caption"
          weight="bold"
          color={foreground}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {formatDuration(day.netMinutes)}
        </AppText>
      )}
      {marker && (
        <Icon icon={marker.icon} color={foreground} size={iconSize.small} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
});
