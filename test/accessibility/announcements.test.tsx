import { AccessibilityInfo } from 'react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { enterText, pressButton } from '@/test/support/userActions';
import { answerQuestions, openQuestionnaire } from '@/test/support/userFlows';

const getLastAnnouncement = () => AccessibilityInfo.announceForAccessibility.mock.lastCall[0];

beforeEach(async () => {
  await launchApp();
  await openQuestionnaire();
});

it('announces a field error', async () => {
  await pressButton('Next');

  expect(getLastAnnouncement()).toBe('Enter a whole number from 0 to 120');
});

it('announces the next question', async () => {
  await enterText('Age in years', '30');
  await pressButton('Next');

  expect(getLastAnnouncement()).toBe('Just between us, what do you weigh?');
});

it('announces the result', async () => {
  await answerQuestions({ fever: 'Yes' });

  expect(getLastAnnouncement()).toBe('Not now. Wait until 22 January 2027');
});
