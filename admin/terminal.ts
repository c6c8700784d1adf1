import { type Change, countChanges } from './operations/changes';

const PROGRESS_INTERVAL_MS = 2000;
let lastProgressTime: number | undefined;

/** Writes to stderr, so that stdout holds only the result. A quick command prints no progress. */
export function reportProgress(
  completedCount: number,
  totalCount: number,
): void {
  lastProgressTime ??= Date.now();
  if (Date.now() - lastProgressTime >= PROGRESS_INTERVAL_MS) {
    lastProgressTime = Date.now();
    console.error(`${completedCount} of ${totalCount} done`);
  }
}

export function printSummary(
  subject: string,
  changes: readonly Change[],
  isDryRun = false,
): void {
  const { created, updated, unchanged } = countChanges(changes);
  console.log(
    `${subject}: ${created} created, ${updated} updated, ${unchanged} unchanged.`,
  );
  if (isDryRun) {
    printDryRunNotice();
  }
}

export function printDryRunNotice(): void {
  console.log('Dry run: nothing was written.');
}
