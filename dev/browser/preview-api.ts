import type { PushMessage } from '../../src/domain/push-message';
import type {
  LiveTimerContent,
  LiveTimerEvent,
} from '../../src/services/live-timer/live-timer';
import type { Reminder } from '../../src/services/reminders/reminders';
import type { MapDestination } from '../../src/services/system/system-service';
import type { ReceivedPush } from '../FakePush';
import type { PreviewSettings } from './preview-settings';

/** What a phone would show outside the app. */
export interface PreviewState {
  now: number;
  settings: PreviewSettings;
  liveTimer: LiveTimerContent | null;
  pushes: ReceivedPush[];
  reminders: readonly Reminder[];
  openedMaps: MapDestination[];
  dialedNumbers: string[];
}

/** Operates the fake device. The control panel and Playwright both use it. */
export interface PreviewApi {
  getState(): Promise<PreviewState>;
  updateSettings(changes: Partial<PreviewSettings>): Promise<void>;
  /** Lets `durationMs` pass on the device. */
  advanceClock(durationMs: number): Promise<void>;
  receivePendingPushes(): Promise<ReceivedPush[]>;
  deliverPush(message: PushMessage): Promise<void>;
  openPush(message: PushMessage): Promise<void>;
  emitLiveTimerEvent(event: LiveTimerEvent): Promise<void>;
}

declare global {
  interface Window {
    /** Set once the device has started. */
    preview: PreviewApi;
  }
}
