/** Writes to the device's log only. Nothing leaves the phone. */
export interface Logger {
  logError(message: string, cause?: unknown): void;
}
