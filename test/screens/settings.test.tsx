import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp } from '@/test/support/appLifecycle';
import { readStoredData } from '@/test/support/createTestDevice';
import { createHistory } from '@/test/support/fixtures';
import { openTab, pressButton, selectOption } from '@/test/support/userActions';
import { pickDate } from '@/test/support/userFlows';

const fourDonations = createHistory(['2026-04-01', '2026-06-01', '2026-08-01', '2026-10-01']);

async function launchSettings(options) {
  const device = await launchApp(options);
  await openTab('Settings');
  return device;
}

it('reads "You may donate now" after midnight when left open on day 55', async () => {
  jest.setSystemTime(Date.parse('2027-01-08T23:59:00+01:00'));
  await launchSettings({ history: createHistory(['2026-11-14']) });
  expect(screen.getByText('1 day to go')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('You may donate now')).toBeOnTheScreen();
});

it('mentions the limit for women when sex is not stated', async () => {
  await launchSettings({ history: fourDonations });

  expect(screen.getByText(/The yearly limit for women is 4/)).toBeOnTheScreen();
});

it('applies the cap when the sex changes', async () => {
  await launchSettings({ history: fourDonations });

  await selectOption('Female');

  expect(screen.getByText('You may donate again from 1 April 2027')).toBeOnTheScreen();
});

it('says when a newer Donation overrides the entered date', async () => {
  await launchSettings({ history: createHistory(['2026-12-01']) });

  await pickDate(/^Last donation date/, '2026-09-01');

  expect(
    screen.getByText('You entered 1 September 2026, but your history has a newer donation.'),
  ).toBeOnTheScreen();
});

it('removes the entered date from its history row', async () => {
  await launchSettings({ history: createHistory([], { enteredDate: '2026-12-01' }) });

  await pressButton('Remove 1 December 2026');

  expect(screen.getByRole('button', { name: 'Last donation date, Not set' })).toBeOnTheScreen();
});

it('shows older donations on request', async () => {
  await launchSettings({
    history: createHistory([2020, 2021, 2022, 2023, 2024, 2025].map((year) => `${year}-03-01`)),
  });

  await pressButton('Show 1 more');

  expect(screen.getByText('1 March 2020')).toBeOnTheScreen();
});

it('edits the same filters as the list', async () => {
  await launchSettings();
  await pressButton(/^Default filters/);
  await selectOption('30 days');
  await pressButton('Apply');

  await openTab('List');

  expect(screen.getByText('From your location · 30 days')).toBeOnTheScreen();
});

it('applies the dark theme to the app and to native controls', async () => {
  const device = await launchSettings();

  await selectOption('Dark');

  expect(screen.getByText('You may donate now')).toHaveStyle({ color: '#FFFFFF' });
  expect(device.systemPreferences.applyTheme).toHaveBeenLastCalledWith('dark');
});

it('shows the version, the transmitted data and the credits in "About and privacy"', async () => {
  await launchSettings();

  await pressButton('About and privacy');

  for (const text of [
    'Version 1.2.3',
    'Town searches',
    'Map tiles',
    'Pictures in articles',
    'GeoNames',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('stores nothing when the shown last donation date is confirmed unchanged', async () => {
  const history = createHistory(['2026-12-20'], { enteredDate: '2026-11-01' });
  const device = await launchSettings({ history });

  await pickDate(/^Last donation date/, '2026-12-20');

  expect(readStoredData(device, 'donations')).toEqual(history);
});

it('warns when the entered date is within 56 days of a Donation', async () => {
  const device = await launchSettings({ history: createHistory(['2026-10-01']) });

  await pickDate(/^Last donation date/, '2026-10-02');

  expect(device.dialog.requestConfirmation.mock.lastCall[0].title).toBe('Less than 56 days apart');
});

it('corrects the entered date by 55 days without a question', async () => {
  const device = await launchSettings({
    history: createHistory([], { enteredDate: '2026-12-20' }),
  });

  await pickDate(/^Last donation date/, '2026-10-26');

  expect(device.dialog.requestConfirmation).not.toHaveBeenCalled();
});

describe('a date picked 56 days before the entered date', () => {
  async function pickEarlierDate({ isReplacementConfirmed }) {
    const history = createHistory([], { enteredDate: '2026-12-20' });
    const device = await launchSettings({ history });
    device.dialog.requestConfirmation.mockResolvedValue(isReplacementConfirmed);
    await pickDate(/^Last donation date/, '2026-10-25');
    return device;
  }

  it('asks about the entered date', async () => {
    const device = await pickEarlierDate({ isReplacementConfirmed: false });

    expect(device.dialog.requestConfirmation.mock.calls).toMatchObject([
      [{ title: 'Did you also donate on 20 December 2026?', cancelLabel: 'Yes, keep both' }],
    ]);
  });

  it('keeps both dates unless the replacement is confirmed', async () => {
    await pickEarlierDate({ isReplacementConfirmed: false });

    expect(screen.getByText('2 donations so far')).toBeOnTheScreen();
    expect(screen.getByText('You may donate again from 14 February 2027')).toBeOnTheScreen();
  });

  it('replaces the entered date when that is confirmed', async () => {
    const device = await pickEarlierDate({ isReplacementConfirmed: true });

    expect(readStoredData(device, 'donations')).toMatchObject({
      donations: [],
      enteredDate: '2026-10-25',
    });
  });
});

it('opens the privacy policy', async () => {
  const device = await launchSettings();
  await pressButton('About and privacy');

  await pressButton('Privacy policy');

  expect(device.links.openUrl).toHaveBeenCalledWith('https://example.org/privacy');
});
