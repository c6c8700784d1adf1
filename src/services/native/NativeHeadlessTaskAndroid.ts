import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Runs the task that `AppRegistry.registerHeadlessTask` registered as `taskKey`, with `{ taskId }`. */
  startTask(taskKey: string, taskId: string, timeoutMs: number): void;
}

/** `null` on iOS. */
export const headlessTaskModule = TurboModuleRegistry.get<Spec>(
  'HeadlessTaskAndroid',
);
