import { getDistanceMeters } from './position';

test.each([
  ['the same point', { lat: 48, lng: 11 }, 0],
  ['0.001 degrees north', { lat: 48.001, lng: 11 }, 111],
  ['0.001 degrees east', { lat: 48, lng: 11.001 }, 74],
  ['the antipode', { lat: -48, lng: -169 }, 20_015_087],
])('the distance from 48° N, 11° E to %s', (_, to, expectedMeters) => {
  expect(getDistanceMeters({ lat: 48, lng: 11 }, to)).toBeCloseTo(
    expectedMeters,
    0,
  );
});
