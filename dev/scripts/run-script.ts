import { constants } from 'node:os';
import { stopAllProcesses } from './processes';
import { ScriptError } from './script-error';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_BASE = 128;

/** Runs `main`, stops every child process however it ends, and exits with the code that it returns. */
export function runScript(main: () => Promise<number>): void {
  let isExiting = false;

  async function exit(exitCode: number): Promise<void> {
    if (isExiting) {
      return;
    }
    isExiting = true;
    await stopAllProcesses();
    process.exit(exitCode);
  }

  function reportFailure(error: unknown): void {
    if (!isExiting) {
      console.error(error instanceof ScriptError ? error.message : error);
    }
    void exit(1);
  }

  for (const signal of STOP_SIGNALS) {
    process.on(signal, () =>
      exit(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]),
    );
  }
  process.on('uncaughtException', reportFailure);
  main().then(exit, reportFailure);
}
