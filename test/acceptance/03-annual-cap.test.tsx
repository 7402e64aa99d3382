import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { createHistory } from '@/test/support/fixtures';
import { openTab } from '@/test/support/userActions';

it('shows the oldest donation plus 365 days to a woman with 4 donations, the latest 70 days ago', async () => {
  const history = createHistory(['2026-03-20', '2026-06-01', '2026-08-15', '2026-10-30']);
  await launchApp({ history, settings: { sex: 'female' } });

  await openTab('Settings');

  expect(screen.getByText('You may donate again from 20 March 2027')).toBeOnTheScreen();
});
