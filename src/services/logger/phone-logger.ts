import type { Logger } from './logger';

export function createPhoneLogger(): Logger {
  return {
    logError: (message, cause) => console.error(message, cause ?? ''),
  };
}
