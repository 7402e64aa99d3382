import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DropCharacter, type Expression } from '@/src/components/brand/DropCharacter';
import { QuestionCard } from '@/src/components/questionnaire/QuestionCard';
import { ButtonPair } from '@/src/components/ui/ButtonPair';
import { FadeInView } from '@/src/components/ui/FadeInView';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { StepProgress } from '@/src/components/ui/StepProgress';
import { QUESTIONS } from '@/src/constants/questions';
import { isBlockingAnswer } from '@/src/domain/questionnaire';
import { useQuestionnaireScreen } from '@/src/hooks/useQuestionnaireScreen';
import type { Answer, Question } from '@/src/types/questionnaire.types';
import { QuestionnaireResult } from './QuestionnaireResult';

/** Leaves room for the question and its field above the keyboard. */
const CHARACTER_HEIGHT_FRACTION = 0.15;

function getExpression(question: Question, answer: Answer | undefined): Expression {
  if (answer === undefined) {
    return 'curious';
  }
  return isBlockingAnswer(question, answer) ? 'sympathetic' : 'happy';
}

export function QuestionnaireScreen(): ReactElement {
  const questionnaire = useQuestionnaireScreen();
  const { question, questionIndex, inputs, answers } = questionnaire;
  const { height } = useWindowDimensions();

  if (!question) {
    return <QuestionnaireResult answers={answers} onRetake={questionnaire.restartQuestionnaire} />;
  }

  const answer = answers[question.id];
  const answeredCount = questionIndex + (answer === undefined ? 0 : 1);
  const submitAnswer = (): void => questionnaire.submitAnswer(question);
  return (
    <ScreenContainer
      isDecorated
      header={
        <StackHeader isClosable>
          <StepProgress stepNumber={questionIndex + 1} stepCount={QUESTIONS.length} />
        </StackHeader>
      }
      footer={
        <ButtonPair
          secondary={{ label: 'Back', onPress: questionnaire.showPreviousStep }}
          primary={{ label: 'Next', onPress: submitAnswer }}
        />
      }
    >
      <DropCharacter
        expression={getExpression(question, answer)}
        fillFraction={answeredCount / QUESTIONS.length}
        height={Math.round(height * CHARACTER_HEIGHT_FRACTION)}
      />
      <FadeInView key={question.id}>
        <QuestionCard
          question={question}
          input={inputs[question.id]}
          errorMessage={questionnaire.errorMessage}
          onChange={(input) => questionnaire.changeInput(question, input)}
          onSubmit={submitAnswer}
        />
      </FadeInView>
    </ScreenContainer>
  );
}
