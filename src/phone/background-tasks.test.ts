import notifee, { EventType } from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import * as backgroundWork from '../redux/live-timer/background-work';
import * as headlessTask from '../services/native/NativeHeadlessTaskAndroid';
import {
  registerBackgroundTasks,
  startBackgroundSchedule,
} from './background-tasks';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('../redux/live-timer/background-work', () => ({
  handleLiveTimerEventInBackground: jest.fn(),
  selectNeedsBackgroundSend: jest.fn(),
  sendInBackground: jest.fn(),
}));
jest.mock('../redux/store', () => ({
  getAppStore: () => ({ getState: () => ({}), subscribe: () => () => {} }),
}));
jest.mock('../services/native/NativeHeadlessTaskAndroid', () => ({
  __esModule: true,
  headlessTaskModule: null,
}));

const services = {};
const flushPromises = () => new Promise(setImmediate);

function registerTasks(loadServices = async () => services) {
  registerBackgroundTasks(loadServices);
  return {
    runHeadlessTask: BackgroundFetch.registerHeadlessTask.mock.lastCall[0],
    emitNotificationEvent: notifee.onBackgroundEvent.mock.lastCall[0],
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  BackgroundFetch.configure.mockResolvedValue(2);
  BackgroundFetch.stop.mockResolvedValue(true);
  backgroundWork.selectNeedsBackgroundSend.mockReturnValue(true);
  headlessTask.headlessTaskModule = null;
});

describe('the headless task', () => {
  it.each([
    [true, 0],
    [false, 1],
  ])(
    'with work left=%s stops the schedule %d times',
    async (isNeeded, expectedCount) => {
      backgroundWork.selectNeedsBackgroundSend.mockReturnValue(isNeeded);

      await registerTasks().runHeadlessTask({ taskId: 'task' });

      expect(BackgroundFetch.stop).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('finishes and stays scheduled while the Keychain is unavailable', async () => {
    const { runHeadlessTask } = registerTasks(() =>
      Promise.reject(new Error('Locked')),
    );

    await runHeadlessTask({ taskId: 'task' });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
    expect(BackgroundFetch.stop).not.toHaveBeenCalled();
  });

  it('finishes without sending when its time is up', async () => {
    await registerTasks().runHeadlessTask({ taskId: 'task', timeout: true });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
    expect(backgroundWork.sendInBackground).not.toHaveBeenCalled();
  });
});

describe('a notification event', () => {
  it('of the timer is handled', async () => {
    await registerTasks().emitNotificationEvent({
      type: EventType.DISMISSED,
      detail: { notification: { id: 'live-timer' } },
    });

    expect(
      backgroundWork.handleLiveTimerEventInBackground,
    ).toHaveBeenCalledWith(services, 'dismissed');
  });

  it('of a reminder loads no services', async () => {
    const loadServices = jest.fn();

    await registerTasks(loadServices).emitNotificationEvent({
      type: EventType.DELIVERED,
      detail: { notification: { id: 'break_due:entry' } },
    });

    expect(loadServices).not.toHaveBeenCalled();
  });
});

describe('the schedule', () => {
  it('is stopped while nothing needs sending', () => {
    backgroundWork.selectNeedsBackgroundSend.mockReturnValue(false);

    startBackgroundSchedule(services);

    expect(BackgroundFetch.stop).toHaveBeenCalled();
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  it('logs that Background App Refresh is switched off', async () => {
    const error = new Error('1');
    BackgroundFetch.configure.mockRejectedValue(error);

    startBackgroundSchedule(services);
    await flushPromises();

    expect(console.error).toHaveBeenCalledWith(expect.any(String), error);
  });

  it('sends directly on iOS', async () => {
    startBackgroundSchedule(services);

    BackgroundFetch.configure.mock.lastCall[1]('task');
    await flushPromises();

    expect(backgroundWork.sendInBackground).toHaveBeenCalledWith(services);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
  });

  it('sends through the headless task on Android', () => {
    const startTask = jest.fn();
    headlessTask.headlessTaskModule = { startTask };
    startBackgroundSchedule(services);

    BackgroundFetch.configure.mock.lastCall[1]('task');

    expect(startTask).toHaveBeenCalledWith('BackgroundFetch', 'task', 30_000);
  });
});
