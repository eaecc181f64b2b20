import * as Location from 'expo-location';
import {country} from './country';

jest.mock('expo-location', () => ({
  Accuracy: {Low: 2},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({granted: true});
});

afterEach(() => jest.useRealTimers());

test.each([
  ['Ulaanbaatar', 'MN', {latitude: 47.92, longitude: 106.92}],
  ['Hohhot', 'CN', {latitude: 40.84, longitude: 111.75}],
  ['Seoul', 'KR', {latitude: 37.57, longitude: 126.98}],
  ['Chicago', 'US', {latitude: 41.88, longitude: -87.63}],
  ['Paris', 'FR', {latitude: 48.86, longitude: 2.35}],
  ['the mid-Atlantic', null, {latitude: 20, longitude: -40}],
])('resolves %s to %s with no geocoder', async (_, expectedCode, coords) => {
  Location.getCurrentPositionAsync.mockResolvedValue({coords});
  expect(await country.getCountryCode()).toBe(expectedCode);
});

test('reads no position when permission is refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  });
  expect(await country.getCountryCode()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('resolves to null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error('location is unavailable'),
  );
  expect(await country.getCountryCode()).toBeNull();
});

test('resolves to null when no position arrives within 3 s', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const countryCode = country.getCountryCode();
  await jest.advanceTimersByTimeAsync(3000);
  expect(await countryCode).toBeNull();
});
