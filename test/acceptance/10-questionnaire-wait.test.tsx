import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { answerQuestions, openQuestionnaire } from '@/test/support/userFlows';

it('gives "Not now" with a date 120 days ahead and the tattoo reason', async () => {
  await launchApp();
  await openQuestionnaire();

  await answerQuestions({ age: '30', weight: '70', tattoo: 'Yes' });

  expect(screen.getByRole('heading', { name: 'Not now' })).toBeOnTheScreen();
  expect(screen.getByText('Wait until 8 May 2027')).toBeOnTheScreen();
  expect(screen.getByText('A new tattoo or piercing means a wait of 120 days.')).toBeOnTheScreen();
});
