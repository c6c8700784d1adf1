import type { Logger } from '../../src/services/logger/logger';

export interface LoggedError {
  message: string;
  cause: unknown;
}

export class FakeLogger implements Logger {
  readonly errors: LoggedError[] = [];

  logError(message: string, cause?: unknown): void {
    this.errors.push({ message, cause });
  }
}
