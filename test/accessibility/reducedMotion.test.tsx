import { AccessibilityInfo, Animated } from 'react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { answerQuestions, openQuestionnaire } from '@/test/support/userFlows';

it.each([true, false])(
  'animates the questionnaire unless reduced motion is on (%s)',
  async (isMotionReduced) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
    await launchApp();
    await openQuestionnaire();
    const timingSpy = jest.spyOn(Animated, 'timing').mockClear();

    await answerQuestions();

    expect(timingSpy.mock.calls.length === 0).toBe(isMotionReduced);
  },
);
