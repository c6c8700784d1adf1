import notifee from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { SECOND_MS } from '../domain/time/units';
import {
  handleLiveTimerEventInBackground,
  selectNeedsBackgroundSend,
  sendInBackground,
} from '../redux/live-timer/background-work';
import { getAppStore } from '../redux/store';
import { watchState } from '../redux/watch-state';
import { parseLiveTimerEvent } from '../services/live-timer/phone-timer-notification';
import { createPhoneLogger } from '../services/logger/phone-logger';
import { headlessTaskModule } from '../services/native/NativeHeadlessTaskAndroid';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/unsubscribe';

/** The key under which react-native-background-fetch registers its headless task. */
const HEADLESS_TASK_KEY = 'BackgroundFetch';
const HEADLESS_TASK_TIMEOUT_MS = 30 * SECOND_MS;
/** The shortest interval that either system accepts. */
const FETCH_INTERVAL_MINUTES = 15;

type ServicesLoader = () => Promise<Services>;

const logger = createPhoneLogger();

async function runFetchTask(
  loadServices: ServicesLoader,
  taskId: string,
): Promise<void> {
  try {
    const services = await loadServices();
    await sendInBackground(services);
    if (!selectNeedsBackgroundSend(getAppStore(services).getState())) {
      await BackgroundFetch.stop();
    }
  } catch (error) {
    logger.logError(`The background task taskId=${taskId} failed.`, error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Must run while the entry file is evaluated: Android starts these tasks without a root component. */
export function registerBackgroundTasks(loadServices: ServicesLoader): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runFetchTask(loadServices, taskId);
    }
  });
  notifee.onBackgroundEvent(async event => {
    const timerEvent = parseLiveTimerEvent(event);
    if (!timerEvent) {
      return;
    }
    try {
      await handleLiveTimerEventInBackground(await loadServices(), timerEvent);
    } catch (error) {
      logger.logError(`Handling timerEvent=${timerEvent} failed.`, error);
    }
  });
}

function scheduleFetchTask(services: Services): Promise<unknown> {
  return BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    taskId => {
      if (headlessTaskModule) {
        // Behind a paused activity, Android runs timers only during a headless task, and `fetch` needs one to resolve.
        headlessTaskModule.startTask(
          HEADLESS_TASK_KEY,
          taskId,
          HEADLESS_TASK_TIMEOUT_MS,
        );
      } else {
        void runFetchTask(async () => services, taskId);
      }
    },
    taskId => BackgroundFetch.finish(taskId),
  );
}

/** The system wakes the app only while it may have something to send. The store must be ready. */
export function startBackgroundSchedule(services: Services): Unsubscribe {
  return watchState(
    getAppStore(services),
    selectNeedsBackgroundSend,
    isNeeded => {
      const change = isNeeded
        ? scheduleFetchTask(services)
        : BackgroundFetch.stop();
      // iOS rejects if the user has switched Background App Refresh off.
      change.catch(error =>
        logger.logError('Scheduling the background task failed.', error),
      );
    },
  );
}
