import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** react-native-notifications neither reports a failed token request nor deletes a token on Android. */
export interface Spec extends TurboModule {
  getToken(): Promise<string>;
  /** Needs the network. */
  deleteToken(): Promise<void>;
}

/** `null` on iOS. */
export const fcmTokenModule = TurboModuleRegistry.get<Spec>('FcmTokenAndroid');
