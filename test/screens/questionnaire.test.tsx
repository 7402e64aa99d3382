import { screen } from '@testing-library/react-native';
import { launchApp, launchOnDevice } from '@/test/support/appLifecycle';
import { createTestDevice } from '@/test/support/createTestDevice';
import { createHistory } from '@/test/support/fixtures';
import { enterText, getTab, openTab, pressButton } from '@/test/support/userActions';
import { answerQuestions, openQuestionnaire } from '@/test/support/userFlows';

it('gives a donor at the annual cap "Not now" with the date that Settings shows', async () => {
  await launchApp({
    history: createHistory(['2026-04-01', '2026-06-01', '2026-08-01', '2026-10-01']),
    settings: { sex: 'female' },
  });
  await openTab('Settings');
  expect(screen.getByText('You may donate again from 1 April 2027')).toBeOnTheScreen();
  await openQuestionnaire();

  await answerQuestions();

  expect(screen.getByRole('heading', { name: 'Not now' })).toBeOnTheScreen();
  expect(screen.getByText('Wait until 1 April 2027')).toBeOnTheScreen();
});

it.each([
  ['a tattoo', 'Yes', 1],
  ['the donation interval', 'No', 0],
])(
  'calls the wait an estimate only when it counts from today: %s',
  async (_reason, tattoo, expectedCount) => {
    await launchApp({ history: createHistory(['2027-01-01']) });
    await openQuestionnaire();

    await answerQuestions({ tattoo });

    expect(screen.queryAllByText(/may end sooner or later/)).toHaveLength(expectedCount);
  },
);

describe('offline on first launch', () => {
  beforeEach(async () => {
    const device = createTestDevice();
    device.server.isUnreachable = true;
    await launchOnDevice(device);
    await openQuestionnaire();
  });

  it('gives "Likely eligible" with the advice that staff decide', async () => {
    await answerQuestions({ age: '18', weight: '50' });

    expect(screen.getByRole('heading', { name: 'Likely eligible' })).toBeOnTheScreen();
    expect(screen.getByText('On-site staff make the final decision')).toBeOnTheScreen();
  });

  it('gives "Not eligible" without a wait date for 49,9 kg and a tattoo', async () => {
    await answerQuestions({ weight: '49,9', tattoo: 'Yes' });

    expect(screen.getByRole('heading', { name: 'Not eligible' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Wait until/)).toBeNull();
  });

  it.each(['', '121'])('blocks Next for age "%s" and says why', async (age) => {
    await enterText('Age in years', age);

    await pressButton('Next');

    expect(screen.getByText('Enter a whole number from 0 to 120')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeOnTheScreen();
  });

  it('says why a question is asked', () => {
    expect(screen.getByText(/^Why we ask: Age limits/)).toBeOnTheScreen();
  });

  it('lists what staff will also ask about', async () => {
    await answerQuestions();

    expect(
      screen.getAllByText(/^(Pregnancy|Travel|Surgery|Medicines|Long-term illness)$/),
    ).toHaveLength(5);
  });

  it('keeps the answer after Back', async () => {
    await enterText('Age in years', '42');
    await pressButton('Next');

    await pressButton('Back');

    expect(screen.getByLabelText('Age in years')).toHaveDisplayValue('42');
  });

  it.each([
    ['30', 'happy'],
    ['17', 'sympathetic'],
  ])('reacts to age %s with a %s drop', async (age, expression) => {
    await enterText('Age in years', age);

    expect(
      screen.getByTestId(`drop-character-${expression}`, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('clears the answers on Retake', async () => {
    await answerQuestions();

    await pressButton('Retake');

    expect(screen.getByLabelText('Age in years')).toHaveDisplayValue('');
  });

  it('opens Map with "Find an event"', async () => {
    await answerQuestions();

    await pressButton('Find an event');

    expect(getTab('Map')).toBeSelected();
  });

  it('updates the result after a missing donation is added', async () => {
    await answerQuestions();

    await pressButton('Add donation');
    await pressButton('Save donation');
    await pressButton('Close');

    expect(screen.getByText('Wait until 5 March 2027')).toBeOnTheScreen();
  });
});
