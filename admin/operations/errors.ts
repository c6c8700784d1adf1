/** A failure that the operator can correct. The command line prints it without a stack trace. */
export class AdminError extends Error {}

export interface InputIssue {
  /** The position in the operation's list of inputs. */
  inputIndex: number;
  field: string;
  message: string;
}

/** Inputs that conflict with each other or with stored data. Nothing was written. */
export class InvalidInputError extends AdminError {
  constructor(readonly issues: readonly InputIssue[]) {
    super(
      issues
        .map(issue => `${issue.inputIndex}.${issue.field}: ${issue.message}`)
        .join('\n'),
    );
  }
}

export function assertNoIssues(issues: readonly InputIssue[]): void {
  if (issues.length > 0) {
    throw new InvalidInputError(issues);
  }
}

const MAX_LISTED_ERROR_COUNT = 100;

/** Returns the message for a run that stops before its first write. */
export function formatErrorList(errors: readonly string[]): string {
  const omittedCount = errors.length - MAX_LISTED_ERROR_COUNT;
  return [
    ...errors.slice(0, MAX_LISTED_ERROR_COUNT),
    ...(omittedCount > 0 ? [`… and ${omittedCount} more.`] : []),
    `Errors: ${errors.length}. Nothing was written.`,
  ].join('\n');
}
