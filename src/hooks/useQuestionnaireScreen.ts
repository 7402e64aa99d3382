import { useState } from 'react';
import { QUESTIONS } from '@/src/constants/questions';
import type { Answer, Question } from '@/src/types/questionnaire.types';
import { triggerHaptic } from '@/src/utils/haptics.utils';
import { createAnswerSchema } from '@/src/validators/answer.schema';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useAppNavigation } from './useAppNavigation';

/** The typed text of a number question, or the choice of a yes/no question. */
type AnswerInput = string | boolean;

interface QuestionnaireScreenState {
  /** Undefined once every question has been answered. */
  question: Question | undefined;
  questionIndex: number;
  inputs: Record<string, AnswerInput>;
  /** The valid inputs, parsed. */
  answers: Record<string, Answer>;
  errorMessage: string | null;
  changeInput(question: Question, input: AnswerInput): void;
  submitAnswer(question: Question): void;
  showPreviousStep(): void;
  restartQuestionnaire(): void;
}

function parseInputs(inputs: Record<string, AnswerInput>): Record<string, Answer> {
  const answers: Record<string, Answer> = {};
  for (const question of QUESTIONS) {
    const result = createAnswerSchema(question).safeParse(inputs[question.id]);
    if (result.success) {
      answers[question.id] = result.data;
    }
  }
  return answers;
}

export function useQuestionnaireScreen(): QuestionnaireScreenState {
  const navigation = useAppNavigation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [inputs, setInputs] = useState<Record<string, AnswerInput>>({});
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showPreviousStep(): void {
    setErrorMessage(null);
    if (questionIndex > 0) {
      setQuestionIndex(questionIndex - 1);
    } else {
      navigation.goBack();
    }
  }

  useAndroidBackButton(showPreviousStep);

  return {
    question: QUESTIONS[questionIndex],
    questionIndex,
    inputs,
    answers: parseInputs(inputs),
    errorMessage,
    showPreviousStep,
    changeInput(question, input) {
      setInputs({ ...inputs, [question.id]: input });
      setErrorMessage(null);
    },
    submitAnswer(question) {
      const { error } = createAnswerSchema(question).safeParse(inputs[question.id]);
      setErrorMessage(error?.issues[0]?.message ?? null);
      if (error) {
        triggerHaptic('warning');
      } else {
        setQuestionIndex(questionIndex + 1);
      }
    },
    restartQuestionnaire() {
      setInputs({});
      setQuestionIndex(0);
    },
  };
}
