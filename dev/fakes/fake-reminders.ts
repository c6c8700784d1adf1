import type {
  Reminder,
  Reminders,
} from '../../src/services/reminders/reminders';

export class FakeReminders implements Reminders {
  scheduled: readonly Reminder[] = [];

  async replaceAll(reminders: readonly Reminder[]): Promise<void> {
    this.scheduled = reminders;
  }
}
