import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type LiveActivity = {
  id: string;
  entryId: string;
  startedAt: number;
  /** `false` once iOS has ended it. It then stays on the lock screen but takes no updates. */
  isActive: boolean;
};

/** `stateJson` is a `WorkTimerAttributes.ContentState` (ios/Shared/WorkTimerAttributes.swift). */
export interface Spec extends TurboModule {
  /** `false` before iOS 16.2, or if the user has switched Live Activities off. */
  isEnabled(): boolean;
  listActivities(): Promise<LiveActivity[]>;
  /** Rejects unless the app is in the foreground. */
  startActivity(entryId: string, stateJson: string): Promise<void>;
  updateActivity(activityId: string, stateJson: string): Promise<void>;
  endActivity(activityId: string): Promise<void>;
}

/** `null` on Android. */
export const liveActivityModule =
  TurboModuleRegistry.get<Spec>('LiveActivityIOS');
