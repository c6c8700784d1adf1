import type { Unsubscribe } from '../unsubscribe';

export interface LiveTimerContent {
  entryId: string;
  isOnBreak: boolean;
  /** The instant from which the system counts up: now minus the time worked. */
  timerOrigin: number;
  /** The time worked, which is shown standing still during a break. */
  workedMs: number;
  /** Translated texts. */
  labels: {
    title: string;
    status: string;
    breakAction: string;
    endAction: string;
    channelName: string;
  };
}

/** On `end` the system opens the app, where the user ends the shift with a position. */
export type LiveTimerEvent = 'toggle_break' | 'end' | 'dismissed';

/** The running time outside the app: lock screen, live status area and watch. */
export interface LiveTimer {
  show(content: LiveTimerContent): Promise<void>;
  hide(): Promise<void>;
  onEvent(listener: (event: LiveTimerEvent) => void): Unsubscribe;
}
