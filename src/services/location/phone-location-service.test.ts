import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { requestMultiple } from 'react-native-permissions';
import { FakeLogger } from '../../../dev/fakes/fake-logger';
import { createPhoneLocationService } from './phone-location-service';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
    ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
  },
  RESULTS: { GRANTED: 'granted' },
  requestMultiple: jest.fn(),
}));

const location = createPhoneLocationService(new FakeLogger());

function answerWithAccuracy(accuracy) {
  Geolocation.getCurrentPosition.mockImplementation(succeed =>
    succeed({ coords: { latitude: 48.1, longitude: 11.6, accuracy } }),
  );
}

afterEach(() => jest.useRealTimers());

describe('requestPermission', () => {
  it.each([
    ['ios', ['whenInUse']],
    ['android', ['fine', 'coarse']],
  ])('asks %s for foreground access only', async (os, expectedPermissions) => {
    jest.replaceProperty(Platform, 'OS', os);
    requestMultiple.mockResolvedValue({});

    await location.requestPermission();

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  });

  it('accepts approximate access', async () => {
    requestMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });

    expect(await location.requestPermission()).toBe(true);
  });

  it.each(['denied', 'blocked', 'unavailable'])(
    'returns false for the status %s',
    async status => {
      requestMultiple.mockResolvedValue({ fine: status, coarse: status });

      expect(await location.requestPermission()).toBe(false);
    },
  );

  it('returns false if the request rejects', async () => {
    requestMultiple.mockRejectedValue(new Error('No activity'));

    expect(await location.requestPermission()).toBe(false);
  });
});

describe('getCurrentPosition', () => {
  it('returns the position with its accuracy', async () => {
    answerWithAccuracy(12);

    expect(await location.getCurrentPosition(10_000)).toEqual({
      lat: 48.1,
      lng: 11.6,
      accuracyMeters: 12,
    });
  });

  it.each([0, -1])('treats the accuracy %d as unknown', async accuracy => {
    answerWithAccuracy(accuracy);

    const position = await location.getCurrentPosition(10_000);

    expect(position.accuracyMeters).toBeNull();
  });

  it('forbids a cached position', async () => {
    answerWithAccuracy(12);

    await location.getCurrentPosition(10_000);

    expect(Geolocation.getCurrentPosition.mock.lastCall[2].maximumAge).toBe(0);
  });

  it.each([1, 2, 3, 4, 5, -1])(
    'returns null for the error code %d',
    async code => {
      Geolocation.getCurrentPosition.mockImplementation((_succeed, fail) =>
        fail({ code }),
      );

      expect(await location.getCurrentPosition(10_000)).toBeNull();
    },
  );

  it('returns null at the timeout if the library never answers', async () => {
    jest.useFakeTimers();
    Geolocation.getCurrentPosition.mockImplementation(() => {});

    const position = location.getCurrentPosition(10_000);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await position).toBeNull();
  });
});
