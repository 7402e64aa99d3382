import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { flushPendingWork, launchApp } from '@/test/support/appLifecycle';
import { createEvent } from '@/test/support/fixtures';
import { enterText, getListedEventNames, pressButton } from '@/test/support/userActions';
import { openQuestionnaire } from '@/test/support/userFlows';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushPendingWork();
}

it('returns to the previous question', async () => {
  await launchApp();
  await openQuestionnaire();
  await enterText('Age in years', '30');
  await pressButton('Next');

  await pressBackButton();

  expect(screen.getByText('How old are you?')).toBeOnTheScreen();
});

it('returns to the previous onboarding step', async () => {
  await launchApp({ isFreshInstall: true });
  await pressButton('Get started');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('closes the marker card', async () => {
  await launchApp({ events: [createEvent()] });
  await pressButton('City Hall, In 2 days');

  await pressBackButton();

  expect(getListedEventNames()).toEqual([]);
});
