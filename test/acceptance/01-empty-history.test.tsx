import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { createEvent } from '@/test/support/fixtures';
import { openTab, pressButton } from '@/test/support/userActions';

it('shows no last donation date and "You may donate now" after a fresh install', async () => {
  await launchApp({ isFreshInstall: true, events: [createEvent()] });
  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton('Skip');

  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Last donation date, Not set' })).toBeOnTheScreen();
  expect(screen.getByText('You may donate now')).toBeOnTheScreen();
});
