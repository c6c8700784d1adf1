import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './connectivity';

export function createPhoneConnectivity(): Connectivity {
  // By default the library polls clients3.google.com on iOS to test reachability.
  NetInfo.configure({
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  return {
    onChange: listener =>
      // `null` is an unknown state, in which a request is worth trying.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
