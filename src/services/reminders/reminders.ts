export interface Reminder {
  id: string;
  firesAt: number;
  title: string;
  body: string;
}

/** Local notifications, which fire without network. */
export interface Reminders {
  /** Replaces all scheduled reminders. `channelName` is shown in Android's settings. */
  replaceAll(
    reminders: readonly Reminder[],
    channelName: string,
  ): Promise<void>;
}
