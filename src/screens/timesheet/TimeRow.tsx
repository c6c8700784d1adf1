import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { WrapRow } from '../../components/WrapRow';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { CONTROL_HEIGHT, spacing } from '../../themes/tokens';
import type { TimeState } from './entry-appearance';

interface TimeRowProps {
  /** Omitted where the surrounding card names the date. */
  date?: string;
  times: string;
  siteId: string | null;
  /** Read by screen readers in place of `badges`. */
  state: TimeState;
  notes?: readonly string[];
  minutes?: number;
  badges: ReactNode;
  onPress(): void;
}

/** An entry or a missing shift in a list. */
export function TimeRow({
  date,
  times,
  siteId,
  state,
  notes = [],
  minutes,
  badges,
  onPress,
}: TimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatHours, formatShortDate } = useFormats();
  const { document: site } = useDocument('sites', siteId);
  const title = date ? `${formatShortDate(date)} · ${times}` : times;
  const details = site ? [site.name, ...notes] : notes;
  const label = [
    title,
    ...details,
    t(`timesheet.status.${state}`),
    minutes !== undefined && formatHours(minutes),
  ];

  return (
    <AppPressable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText weight="medium">{title}</AppText>
        {details.map(detail => (
          <AppText key={detail} variant="secondary" color="textMuted">
            {detail}
          </AppText>
        ))}
        <WrapRow>{badges}</WrapRow>
      </View>
      {minutes !== undefined && (
        <AppText weight="medium" color="textMuted" style={styles.minutes}>
          {formatDuration(minutes)}
        </AppText>
      )}
      <Icon icon={ChevronRight} color="textMuted" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  minutes: { flexShrink: 0 },
});
