import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { readStoredData } from '@/test/support/createTestDevice';
import { createCurrentEvent } from '@/test/support/fixtures';
import { pressButton } from '@/test/support/userActions';
import { openEventDetails } from '@/test/support/userFlows';

let device;

beforeEach(async () => {
  device = await launchApp({ events: [createCurrentEvent()] });
  await openEventDetails();
  await pressButton('I donated');
  await pressButton('Save donation');
});

it('saves a Donation with the date and site of the event', () => {
  expect(readStoredData(device, 'donations').donations).toMatchObject([
    { date: '2027-01-08', eventId: 'city-hall', siteName: 'City Hall' },
  ]);
});

it('thanks the donor and shows the date plus 56 days', () => {
  expect(screen.getByText('Thank you!')).toBeOnTheScreen();
  expect(screen.getByText('You may donate again from 5 March 2027')).toBeOnTheScreen();
});

it('opens the share sheet with a message that has no personal history', async () => {
  await pressButton('Share the news');

  expect(device.shareSheet.shareText).toHaveBeenCalledWith(
    'I gave blood! A little of my time could be the rest of someone’s life. Join me?\n\n' +
      'Find a blood drive near you with DropBy. Drop by. Give blood.\nhttps://example.org/app',
  );
});
