import * as Location from 'expo-location';
import { locationProvider } from '@/src/adapters/locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 1, longitude: 2 } })),
}));

it('prefers a position of the last 5 minutes', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 0, longitude: 0 },
  });

  expect(await locationProvider.getPosition({ isUserInitiated: true })).toEqual({
    lat: 0,
    lng: 0,
    isApproximate: false,
  });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
});

it('allows no settings dialog for an automatic request', async () => {
  await locationProvider.getPosition({ isUserInitiated: false });

  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it('rejects an automatic request while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(locationProvider.getPosition({ isUserInitiated: false })).rejects.toThrow(
    'disabled',
  );
});

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'marks the position as approximate for %j',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, ...details });

    expect((await locationProvider.getPosition({ isUserInitiated: true })).isApproximate).toBe(
      true,
    );
  },
);

it('requests a permission that has not been granted', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: true,
  });

  expect(await locationProvider.requestPermission()).toBe('granted');
});

it('does not prompt again after the user granted approximate access', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: true,
    android: { accuracy: 'coarse' },
  });

  await locationProvider.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a permission that cannot be requested again as blocked', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });

  expect(await locationProvider.getPermission()).toBe('blocked');
});
