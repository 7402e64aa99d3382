import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { createHistory } from '@/test/support/fixtures';
import { enterText, pressButton } from '@/test/support/userActions';
import { addDonation, openSettingsRow } from '@/test/support/userFlows';

describe('"Your impact"', () => {
  beforeEach(async () => {
    await launchApp({
      history: createHistory(['2025-05-01', '2026-02-01', '2026-06-01'], {
        enteredDate: '2026-09-01',
      }),
    });
    await openSettingsRow(/^Your impact/);
  });

  it('shows the total, the volume and the donations by year', () => {
    for (const label of [
      'Total donations: 4',
      'Litres, roughly: 1.8',
      '2026: 3 donations',
      '2025: 1 donation',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('shows the earned badges', () => {
    expect(screen.getAllByRole('img', { name: /, earned$/ })).toHaveLength(2);
  });

  it('shows the progress to the next badge', () => {
    expect(screen.getByText('1 donation to your next badge')).toBeOnTheScreen();
  });

  it('adds earlier donations to the total without affecting eligibility', async () => {
    await enterText('Earlier donations', '21');
    await pressButton('Save');
    await pressButton('Go back');

    expect(screen.getByText('25 donations so far')).toBeOnTheScreen();
    expect(screen.getByText('You may donate now')).toBeOnTheScreen();
  });

  it.each(['-1', '2.5', '1000'])('rejects %s earlier donations', async (text) => {
    await enterText('Earlier donations', text);
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 0 to 999')).toBeOnTheScreen();
  });
});

describe('the thank-you screen', () => {
  it('celebrates a new milestone', async () => {
    await launchApp({ history: createHistory([], { earlierDonationCount: 9 }) });

    await addDonation('2027-01-08');

    expect(screen.getByText('10 donations!')).toBeOnTheScreen();
  });

  it('has no celebration between milestones', async () => {
    await launchApp({ history: createHistory(['2026-06-01']) });

    await addDonation('2027-01-08');

    expect(screen.queryByText('New milestone')).toBeNull();
  });

  it('shares an image without personal history', async () => {
    const device = await launchApp();
    await addDonation('2027-01-08');

    await pressButton('Share as image');

    expect(device.files.shareViewAsImage.mock.lastCall[0]).toBe('i-gave-blood.png');
    expect(screen.getByRole('img', { name: /^Picture to share/ })).toHaveTextContent(
      'DropByI gave blood.Drop by. Give blood.',
    );
  });
});
