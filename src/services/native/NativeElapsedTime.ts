import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot. Unlike `performance.now()`, it includes deep sleep. */
  getElapsedMs(): number;
}

export const elapsedTimeModule =
  TurboModuleRegistry.getEnforcing<Spec>('ElapsedTime');
