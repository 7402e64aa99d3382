import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '@/src/adapters/NativeDatePicker';
import { launchOnDevice, relaunchApp } from '@/test/support/appLifecycle';
import { createTestDevice, readStoredData } from '@/test/support/createTestDevice';
import { openTab, pressButton } from '@/test/support/userActions';
import { openSettingsRow } from '@/test/support/userFlows';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function getNativePickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

async function openNativePicker() {
  const device = await launchOnDevice({ ...createTestDevice(), DatePicker: NativeDatePicker });
  await openSettingsRow('Add donation');
  await pressButton(/^Date,/);
  return device;
}

async function pickNativeInstant(instant) {
  await act(async () => getNativePickerProps().onValueChange({}, instant));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

it('opens at local noon', async () => {
  await openNativePicker();

  expect(getNativePickerProps().value).toEqual(new Date('2027-01-08T12:00:00+01:00'));
});

// In each zone, the second and third dates are the days on which the clocks change.
describe.each([
  ['Pacific/Auckland', '2027-01-08', '8 January 2027'],
  ['Pacific/Auckland', '2027-04-04', '4 April 2027'],
  ['Pacific/Auckland', '2027-09-26', '26 September 2027'],
  ['America/Los_Angeles', '2027-01-08', '8 January 2027'],
  ['America/Los_Angeles', '2027-03-14', '14 March 2027'],
  ['America/Los_Angeles', '2027-11-07', '7 November 2027'],
  ['Europe/Zurich', '2027-01-08', '8 January 2027'],
  ['Europe/Zurich', '2027-03-28', '28 March 2027'],
  ['Europe/Zurich', '2027-10-31', '31 October 2027'],
])('in %s on %s', (timeZone, date, expectedText) => {
  it.each(['00:15', '23:45'])('a donation saved at %s keeps the picked day', async (time) => {
    setTimeZone(timeZone);
    const localInstant = new Date(`${date}T${time}`);
    jest.setSystemTime(localInstant);
    const device = await openNativePicker();

    await pickNativeInstant(localInstant);
    await pressButton('Save donation');
    await relaunchApp(device);
    await openTab('Settings');

    expect(readStoredData(device, 'donations').donations).toMatchObject([{ date }]);
    expect(screen.getByLabelText(`Last donation date, ${expectedText}`)).toBeOnTheScreen();
  });
});
