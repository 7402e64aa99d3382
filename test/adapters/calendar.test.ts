import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '@/src/adapters/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

it('opens the dialog without a permission on Android and iOS 17', async () => {
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ ios: '17.0', android: 34 }));

  await calendar.openEntryDialog({ title: 'Give blood' });

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ title: 'Give blood' });
});

it('needs the permission on iOS 16 only', async () => {
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ ios: '16.4', android: 24 }));

  expect(await calendar.openEntryDialog({ title: 'Give blood' })).toBe(
    Platform.select({ ios: 'permissionDenied', android: 'opened' }),
  );
});
