/** Suspends its callers while it is closed, so that a test can observe a request in flight. */
export class Gate {
  private pendingCallbacks: (() => void)[] | null = null;

  close(): void {
    this.pendingCallbacks ??= [];
  }

  open(): void {
    this.pendingCallbacks?.forEach(callback => callback());
    this.pendingCallbacks = null;
  }

  waitUntilOpen(): Promise<void> {
    return new Promise(resolve => {
      if (this.pendingCallbacks) {
        this.pendingCallbacks.push(resolve);
      } else {
        resolve();
      }
    });
  }
}
