import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { readStoredData } from '@/test/support/createTestDevice';
import { BERN, createCurrentEvent, createEvent, createHistory } from '@/test/support/fixtures';
import { enterText, pressButton } from '@/test/support/userActions';
import { addDonation, openEventDetails, openSettingsRow, pickDate } from '@/test/support/userFlows';

const history = createHistory(['2026-12-01']);

const getStoredDates = (device) =>
  readStoredData(device, 'donations').donations.map(({ date }) => date);

async function launchConfirmation(event = createCurrentEvent()) {
  const device = await launchApp({ events: [event] });
  await openEventDetails();
  await pressButton('I donated');
  return device;
}

describe('"I donated"', () => {
  it('saves one Donation for a double tap', async () => {
    const device = await launchConfirmation();

    fireEvent.press(screen.getByRole('button', { name: 'Save donation' }));
    await pressButton('Save donation');

    expect(getStoredDates(device)).toEqual(['2027-01-08']);
  });

  it('refuses the date of a future event until it is edited', async () => {
    const device = await launchConfirmation(createEvent());
    await pressButton('Save donation');
    expect(screen.getByText('Date cannot be in the future')).toBeOnTheScreen();

    await pickDate('Date, 10 January 2027', '2027-01-07');
    await pressButton('Save donation');

    expect(getStoredDates(device)).toEqual(['2027-01-07']);
  });

  it('unlinks the event when the date is changed to another day', async () => {
    const device = await launchConfirmation();

    await pickDate(/^Date,/, '2027-01-02');
    await pressButton('Save donation');

    expect(readStoredData(device, 'donations').donations).toMatchObject([{ eventId: null }]);
  });

  it('pre-fills the date in the time zone of the event', async () => {
    await launchConfirmation(createCurrentEvent({ timeZone: 'Pacific/Pago_Pago' }));

    expect(screen.getByRole('button', { name: 'Date, 7 January 2027' })).toBeOnTheScreen();
  });

  it('shows an error and no thank-you when the write fails', async () => {
    const device = await launchConfirmation();
    device.storage.shouldFailWrite = () => true;

    await pressButton('Save donation');

    expect(screen.getByText('We couldn’t save that')).toBeOnTheScreen();
    expect(screen.queryByText('Thank you!')).toBeNull();
  });

  it('links Event details to the saved record', async () => {
    await launchConfirmation();
    await pressButton('Save donation');
    await pressButton('Close');
    expect(screen.getByText('You donated here')).toBeOnTheScreen();

    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'Edit donation' })).toBeOnTheScreen();
  });
});

describe('"Add donation"', () => {
  it('shows the date of the annual cap on the thank-you screen', async () => {
    await launchApp({
      history: createHistory(['2026-05-01', '2026-08-01', '2026-11-01']),
      settings: { sex: 'female' },
    });

    await addDonation('2027-01-07');

    expect(screen.getByText('You may donate again from 1 May 2027')).toBeOnTheScreen();
  });

  it.each([
    [true, ['2026-12-01', '2027-01-05']],
    [false, ['2026-12-01']],
  ])(
    'warns within 56 days, and with confirmation %s stores %j',
    async (isConfirmed, expectedDates) => {
      const device = await launchApp({ history });
      device.dialog.requestConfirmation.mockResolvedValue(isConfirmed);

      await addDonation('2027-01-05');

      expect(device.dialog.requestConfirmation.mock.calls).toMatchObject([
        [{ title: 'Less than 56 days apart' }],
      ]);
      expect(getStoredDates(device)).toEqual(expectedDates);
    },
  );

  it('suggests only nearby drives of the last 7 days', async () => {
    await launchApp({
      events: [
        createEvent({ siteName: 'Recent Hall', startsAt: '2027-01-04T08:00:00Z' }),
        createEvent({ siteName: 'Distant Hall', startsAt: '2027-01-04T08:00:00Z', ...BERN }),
        createEvent({ siteName: 'Old Hall', startsAt: '2026-12-30T08:00:00Z' }),
        createEvent({ siteName: 'Future Hall' }),
      ],
    });

    await openSettingsRow('Add donation');

    expect(screen.getByRole('button', { name: /Hall/ })).toHaveAccessibleName(/^Recent Hall/);
  });

  it('takes the date and site from a suggestion', async () => {
    const device = await launchApp({ events: [createEvent({ startsAt: '2027-01-04T08:00:00Z' })] });
    await openSettingsRow('Add donation');

    await pressButton(/^City Hall/);
    await pressButton('Save donation');

    expect(readStoredData(device, 'donations').donations).toMatchObject([
      { date: '2027-01-04', siteName: 'City Hall', eventId: 'city-hall' },
    ]);
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const device = await launchApp();
    device.dialog.requestConfirmation.mockResolvedValue(false);
    await openSettingsRow('Add donation');
    await enterText('Note (optional)', 'Left arm');

    await pressButton('Go back');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Left arm');
  });
});

describe('a history record', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ history });
    await openSettingsRow('1 December 2026, Old Library');
  });

  it('moves the next date when it is edited', async () => {
    await pickDate(/^Date,/, '2026-12-05');
    await pressButton('Save donation');

    expect(screen.getByText('You may donate again from 30 January 2027')).toBeOnTheScreen();
  });

  it('does not conflict with its own previous date', async () => {
    await pickDate(/^Date,/, '2026-12-05');
    await pressButton('Save donation');

    expect(device.dialog.requestConfirmation).not.toHaveBeenCalled();
  });

  it('clears the next date when it is deleted', async () => {
    await pressButton('Delete donation');

    expect(screen.getByText('You may donate now')).toBeOnTheScreen();
  });
});
