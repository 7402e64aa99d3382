import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { readStoredData } from '@/test/support/createTestDevice';
import { addDonation } from '@/test/support/userFlows';

it('refuses a donation dated tomorrow', async () => {
  const device = await launchApp();

  await addDonation('2027-01-09');

  expect(screen.getByText('Date cannot be in the future')).toBeOnTheScreen();
  expect(readStoredData(device, 'donations')).toBeUndefined();
});
