/** A failure that the developer can fix. Its message is one sentence, printed without a stack. */
export class ScriptError extends Error {}
