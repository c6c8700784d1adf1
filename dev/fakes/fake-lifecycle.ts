import type { Lifecycle } from '../../src/services/lifecycle/lifecycle';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { Emitter } from './emitter';

export type LifecycleState = 'foreground' | 'background';

export class FakeLifecycle implements Lifecycle {
  private state: LifecycleState = 'foreground';
  private readonly changes = new Emitter<LifecycleState>();

  onChange(listener: (state: LifecycleState) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  isForeground(): boolean {
    return this.state === 'foreground';
  }

  setState(state: LifecycleState): void {
    if (state !== this.state) {
      this.state = state;
      this.changes.emit(state);
    }
  }
}
