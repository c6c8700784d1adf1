import { availableParallelism } from 'node:os';
import { startEmulators } from './emulator-process';
import { findChromium } from './prerequisites';
import { getToolPath, runCommand } from './processes';
import { runScript } from './run-script';

const MIN_WORKER_COUNT = 2;
// The Functions emulator runs one trigger at a time, so more workers would only wait for it.
const MAX_WORKER_COUNT = 4;
const WORKER_OPTION_PATTERN = /^(-i|-w|--runInBand|--maxWorkers)/;

/** Leaves one core to the emulators, unless `args` sets the worker count. */
function getWorkerArgs(args: readonly string[]): string[] {
  if (args.some(arg => WORKER_OPTION_PATTERN.test(arg))) {
    return [];
  }
  const workerCount = Math.min(
    MAX_WORKER_COUNT,
    Math.max(MIN_WORKER_COUNT, availableParallelism() - 1),
  );
  return [`--maxWorkers=${workerCount}`];
}

function runJest(args: readonly string[]): Promise<number> {
  return runCommand(getToolPath('jest'), [...getWorkerArgs(args), ...args]);
}

runScript(async () => {
  const args = process.argv.slice(2);
  findChromium();
  await startEmulators();
  if (args.length > 0) {
    return runJest(args);
  }
  // The Firestore emulator keeps the listeners of closed pages, which slow down every later test.
  // Vite runs once for a project at a time, so the browser tests run in series.
  const exitCodes = [
    await runJest(['--ignoreProjects=browser']),
    await runJest(['--selectProjects=browser', '--runInBand']),
  ];
  return exitCodes.find(exitCode => exitCode !== 0) ?? 0;
});
