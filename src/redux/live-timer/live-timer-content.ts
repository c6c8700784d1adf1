import type { Language } from '../../domain/schemas/language';
import type { TimeEntryRecord } from '../../domain/schemas/time-entry';
import { MINUTE_MS } from '../../domain/time/units';
import { findOpenBreak } from '../../domain/working-time/clock-events';
import { getWorkedMs } from '../../domain/working-time/net-time';
import { createFormats } from '../../i18n/formats';
import { getTranslator } from '../../i18n/translator';
import type { LiveTimerContent } from '../../services/live-timer/live-timer';

/** Names neither the site nor the user, because anyone can read the lock screen. */
export function createLiveTimerContent(
  entry: TimeEntryRecord,
  now: number,
  language: Language,
): LiveTimerContent {
  const { t } = getTranslator(language);
  const { formatDuration, formatTime } = createFormats(language);
  const openBreak = findOpenBreak(entry);
  const workedMs = getWorkedMs(entry, now);
  const stateLabels = openBreak
    ? {
        title: t('notifications.timer.onBreak', {
          time: formatTime(openBreak.start),
        }),
        status: t('notifications.timer.worked', {
          duration: formatDuration(workedMs / MINUTE_MS),
        }),
        breakAction: t('notifications.timer.endBreak'),
      }
    : {
        title: t('notifications.timer.working'),
        status: t('notifications.timer.since', {
          time: formatTime(entry.clockIn),
        }),
        breakAction: t('notifications.timer.startBreak'),
      };
  return {
    entryId: entry.id,
    isOnBreak: openBreak !== undefined,
    timerOrigin: now - workedMs,
    workedMs,
    labels: {
      ...stateLabels,
      endAction: t('notifications.timer.end'),
      channelName: t('notifications.channels.liveTimer'),
    },
  };
}
