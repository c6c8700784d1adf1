import { Linking, Platform, Vibration } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Logger } from '../logger/logger';
import type { MapDestination, SystemService } from './system-service';

/** iOS ignores the duration. */
const VIBRATION_MS = 40;

/** The address is the query, because it names the entrance. Coordinates only centre the search. */
function createMapUrl({ address, lat, lng }: MapDestination): string {
  const query = encodeURIComponent(address);
  const center = lat !== null && lng !== null ? `${lat},${lng}` : null;
  if (Platform.OS === 'ios') {
    return center ? `maps://?q=${query}&sll=${center}` : `maps://?q=${query}`;
  }
  return `geo:${center ?? '0,0'}?q=${query}`;
}

/** In "+49 (0)89 …", the trunk prefix is not dialled. */
function createDialerUrl(phoneNumber: string): string {
  const dialledNumber = phoneNumber
    .replace(/^(\s*\+.*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
  return `tel:${dialledNumber}`;
}

export function createPhoneSystemService(logger: Logger): SystemService {
  return {
    openSettings: () => Linking.openSettings(),
    openMap: destination => Linking.openURL(createMapUrl(destination)),
    openDialer: phoneNumber => Linking.openURL(createDialerUrl(phoneNumber)),
    vibrate: () => Vibration.vibrate(VIBRATION_MS),
    hideSplashScreen() {
      BootSplash.hide({ fade: true }).catch(error =>
        logger.logError('Hiding the splash screen failed.', error),
      );
    },
  };
}
