import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import {
  planReminders,
  type ReminderSources,
} from '../../domain/reminders/plan-reminders';
import { createFormats } from '../../i18n/formats';
import { getTranslator } from '../../i18n/translator';
import type { Reminder } from '../../services/reminders/reminders';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import {
  selectOwnAbsences,
  selectOwnEntries,
  selectOwnShifts,
  selectRunningEntry,
} from '../clock/clock-selectors';
import { runInOrder } from '../run-in-order';
import { selectLanguage } from '../settings/settings-selectors';
import type { ReduxStore, RootState } from '../types';
import { watchState } from '../watch-state';

/** The first reminder brings up the system's permission prompt, which must not cover the PIN set-up. */
function selectAreRemindersActive({ session, settings }: RootState): boolean {
  return settings.areRemindersEnabled && session.stage !== 'pinSetup';
}

const selectReminderSources = createSelector(
  [
    selectAreRemindersActive,
    selectOwnShifts,
    selectOwnEntries,
    selectOwnAbsences,
    selectRunningEntry,
  ],
  (
    isActive,
    shifts,
    entries,
    absences,
    runningEntry,
  ): ReminderSources | null =>
    isActive
      ? { shifts, entries, absences, runningEntry: runningEntry ?? null }
      : null,
);

function listReminders(
  state: RootState,
  { appInfo, clock }: Services,
): Reminder[] {
  const sources = selectReminderSources(state);
  if (!sources) {
    return [];
  }
  const language = selectLanguage(state, appInfo);
  const { t } = getTranslator(language);
  const { formatTime } = createFormats(language);
  return planReminders(sources, clock.getNow()).map(
    ({ kind, subjectId, eventAt, firesAt }) => ({
      id: `${kind}:${subjectId}`,
      firesAt,
      title: t(`notifications.reminders.${kind}.title`),
      body: t(`notifications.reminders.${kind}.body`, {
        time: formatTime(eventAt),
      }),
    }),
  );
}

/** The reminders that each store has last scheduled, so that an unrelated change schedules nothing. */
const scheduledReminders = new WeakMap<ReduxStore, Reminder[]>();

/** Makes the scheduled reminders follow the current state. After a failure, the next call tries again. */
export function updateReminders(
  store: ReduxStore,
  services: Services,
): Promise<void> {
  return runInOrder(services.reminders, async () => {
    const state = store.getState();
    const reminders = listReminders(state, services);
    if (!isEqual(reminders, scheduledReminders.get(store))) {
      const { t } = getTranslator(selectLanguage(state, services.appInfo));
      scheduledReminders.delete(store);
      await services.reminders.replaceAll(
        reminders,
        t('notifications.channels.reminders'),
      );
      scheduledReminders.set(store, reminders);
    }
  }).catch(error =>
    services.logger.logError('Could not schedule the reminders', error),
  );
}

export function startReminders(
  store: ReduxStore,
  services: Services,
): Unsubscribe {
  const update = (): Promise<void> => updateReminders(store, services);
  const stopFunctions = [
    watchState(store, selectReminderSources, update),
    watchState(store, state => selectLanguage(state, services.appInfo), update),
    services.lifecycle.onChange(state => {
      // The user may have changed the notification or alarm permission in the system's settings.
      if (state === 'foreground') {
        scheduledReminders.delete(store);
        void update();
      }
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
