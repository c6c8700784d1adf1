import type {
  LiveTimer,
  LiveTimerContent,
  LiveTimerEvent,
} from '../../src/services/live-timer/live-timer';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { Emitter } from './emitter';

export class FakeLiveTimer implements LiveTimer {
  /** What the lock screen shows; `null` if nothing. */
  content: LiveTimerContent | null = null;
  showCount = 0;
  private readonly events = new Emitter<LiveTimerEvent>();

  async show(content: LiveTimerContent): Promise<void> {
    this.content = content;
    this.showCount += 1;
  }

  async hide(): Promise<void> {
    this.content = null;
  }

  onEvent(listener: (event: LiveTimerEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  /** Acts as the user on the lock screen. */
  emitEvent(event: LiveTimerEvent): void {
    if (event === 'dismissed') {
      this.content = null;
    }
    this.events.emit(event);
  }
}
