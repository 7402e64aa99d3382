import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { openTab } from '@/test/support/userActions';
import { pickDate } from '@/test/support/userFlows';

it('shows a next date 46 days away after a donation 10 days ago', async () => {
  await launchApp({ settings: { sex: 'male' } });
  await openTab('Settings');

  await pickDate(/^Last donation date/, '2026-12-29');

  expect(screen.getByText('You may donate again from 23 February 2027')).toBeOnTheScreen();
  expect(screen.getByText('46 days to go')).toBeOnTheScreen();
});
