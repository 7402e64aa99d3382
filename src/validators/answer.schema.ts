import { z } from 'zod';
import type { Answer, Question } from '@/src/types/questionnaire.types';

/** Parses the typed text of a number question, or the choice of a yes/no question. */
export function createAnswerSchema(question: Question): z.ZodType<Answer> {
  if (question.type === 'bool') {
    return z.boolean('Choose yes or no');
  }
  const { minimum, maximum, allowsDecimals } = question.input;
  const message = `Enter a ${allowsDecimals ? 'number' : 'whole number'} from ${minimum} to ${maximum}`;
  // In many locales the comma is the only decimal separator on the iOS keypad.
  const numberPattern = allowsDecimals ? /^\d+([.,]\d*)?$/ : /^\d+$/;
  return z
    .string(message)
    .trim()
    .regex(numberPattern, message)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}
