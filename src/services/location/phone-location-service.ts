import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import {
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Logger } from '../logger/logger';
import type { LocationService } from './location-service';

function requestPosition(timeoutMs: number): Promise<GeoPosition> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      accuracy: { android: 'high', ios: 'nearestTenMeters' },
      maximumAge: 0,
      timeout: timeoutMs,
      // The dialog about location settings has no timeout: its position could be minutes late.
      showLocationDialog: false,
      forceRequestLocation: true,
    });
  });
}

export function createPhoneLocationService(logger: Logger): LocationService {
  return {
    async requestPermission() {
      // Android 12 needs both in one request, and the user may grant the approximate one alone.
      const permissions =
        Platform.OS === 'ios'
          ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
          : [
              PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
              PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
            ];
      try {
        const statuses = await requestMultiple(permissions);
        return Object.values(statuses).includes(RESULTS.GRANTED);
      } catch (error) {
        logger.logError('The location permission request failed.', error);
        return false;
      }
    },
    async getCurrentPosition(timeoutMs) {
      try {
        // The library's timeout starts only after its check of the location settings.
        const { coords } = await pTimeout(requestPosition(timeoutMs), {
          milliseconds: timeoutMs,
        });
        return {
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy > 0 ? coords.accuracy : null,
        };
      } catch (error) {
        logger.logError(`No position within timeoutMs=${timeoutMs}.`, error);
        return null;
      }
    },
  };
}
