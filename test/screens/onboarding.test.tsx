import { screen } from '@testing-library/react-native';
import {
  changeAppState,
  flushPendingWork,
  launchApp,
  relaunchApp,
} from '@/test/support/appLifecycle';
import { readStoredData } from '@/test/support/createTestDevice';
import { getTab, pressButton } from '@/test/support/userActions';
import { answerQuestions, pickDate } from '@/test/support/userFlows';

let device;

beforeEach(async () => {
  device = await launchApp({ isFreshInstall: true, position: null });
  await pressButton('Get started');
});

it('gives the reason before it asks for the location permission', () => {
  expect(screen.getByText(/show how far away each drive is/)).toBeOnTheScreen();
  expect(device.locationProvider.requestPermission).not.toHaveBeenCalled();
});

it('prompts once and uses the position when the prompt backgrounds the app', async () => {
  const { locationProvider } = device;
  let resolvePrompt;
  locationProvider.requestPermission.mockReturnValue(
    new Promise((resolve) => (resolvePrompt = resolve)),
  );
  await pressButton('Continue');

  await changeAppState('background');
  await changeAppState('active');
  Object.assign(locationProvider, { permission: 'granted', position: { lat: 47, lng: 8 } });
  resolvePrompt('granted');
  await flushPendingWork();
  await pressButton('Skip');

  expect(locationProvider.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByText('From your location')).toBeOnTheScreen();
});

it('does not wait for a position request that never resolves', async () => {
  device.locationProvider.position = { lat: 47, lng: 8 };
  device.locationProvider.getPosition.mockReturnValue(new Promise(() => {}));

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

describe('after location is denied', () => {
  beforeEach(() => pressButton('Continue'));

  it('opens Map after Skip, also on the next launch', async () => {
    await pressButton('Skip');
    await relaunchApp(device);

    expect(getTab('Map')).toBeSelected();
  });

  it('stores the last donation date and opens Map', async () => {
    await pickDate('Set last donation date', '2026-12-01');

    expect(readStoredData(device, 'donations').enteredDate).toBe('2026-12-01');
    expect(getTab('Map')).toBeSelected();
  });

  it('refuses a future last donation date', async () => {
    await pickDate('Set last donation date', '2027-01-09');

    expect(screen.getByText('Date cannot be in the future')).toBeOnTheScreen();
    expect(readStoredData(device, 'donations')).toBeUndefined();
  });

  it('opens Map from the result of the questionnaire', async () => {
    await pressButton(/^Can I donate/);
    await answerQuestions();

    await pressButton('Find an event');

    expect(getTab('Map')).toBeSelected();
  });
});
