import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import {
  getBerlinDate,
  getBerlinTimeOfDay,
} from '../../domain/time/berlin-time';
import { findOpenBreak } from '../../domain/working-time/clock-events';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { selectCurrentUser } from '../../redux/session/session-selectors';
import { spacing } from '../../themes/tokens';
import { regionFontScales } from '../../themes/typography';

function getPartOfDay(now: number): 'morning' | 'day' | 'evening' {
  const timeOfDay = getBerlinTimeOfDay(now);
  if (timeOfDay >= '03:00' && timeOfDay < '11:00') {
    return 'morning';
  }
  return timeOfDay >= '11:00' && timeOfDay < '18:00' ? 'day' : 'evening';
}

function getAvatarStatus(
  entry: TimeEntry | undefined,
): 'idle' | 'working' | 'paused' {
  if (!entry) {
    return 'idle';
  }
  return findOpenBreak(entry) ? 'paused' : 'working';
}

export function TodayHeader({
  now,
  runningEntry,
}: {
  now: number;
  runningEntry: TimeEntry | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormats();
  const { username } = useAccount();
  const displayName =
    useAppSelector(selectCurrentUser)?.displayName ?? username;

  return (
    <View style={styles.header}>
      <Avatar name={displayName} status={getAvatarStatus(runningEntry)} />
      <View testID="screen-title" style={styles.texts}>
        <AppText
          variant="secondary"
          color="textMuted"
          maxFontSizeMultiplier={regionFontScales.screenHeader}
        >
          {formatLongDate(getBerlinDate(now))}
        </AppText>
        <AppText
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={regionFontScales.screenHeader}
        >
          {t(`today.greeting.${getPartOfDay(now)}`, {
            name: displayName.split(' ')[0],
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
