import type { Question } from '@/src/types/questionnaire.types';
import {
  FEVER_WAIT_DAYS,
  MAXIMUM_AGE_YEARS,
  MINIMUM_AGE_YEARS,
  MINIMUM_WEIGHT_KG,
  TATTOO_WAIT_DAYS,
} from './donationRules';

/** The questionnaire shows these in order. A new entry needs no other change. */
export const QUESTIONS: Question[] = [
  {
    id: 'age',
    type: 'number',
    text: 'How old are you?',
    explanation: 'Age limits make sure that giving blood is safe for you.',
    input: { label: 'Age in years', minimum: 0, maximum: 120, allowsDecimals: false },
    rule: {
      blockIf: { below: MINIMUM_AGE_YEARS, above: MAXIMUM_AGE_YEARS },
      outcome: 'no',
      reason: `Donors need to be ${MINIMUM_AGE_YEARS} to ${MAXIMUM_AGE_YEARS} years old.`,
    },
  },
  {
    id: 'weight',
    type: 'number',
    text: 'Just between us, what do you weigh?',
    explanation: 'Everyone gives the same amount, so your body needs enough to spare.',
    input: { label: 'Weight in kg', minimum: 20, maximum: 300, allowsDecimals: true },
    rule: {
      blockIf: { below: MINIMUM_WEIGHT_KG },
      outcome: 'no',
      reason: `Donors need to weigh at least ${MINIMUM_WEIGHT_KG} kg.`,
    },
  },
  {
    id: 'tattoo',
    type: 'bool',
    text: 'Any new tattoo or piercing in the last 4 months?',
    explanation: 'Needles can pass on infections that take a while to show in a blood test.',
    rule: {
      blockIf: true,
      outcome: 'wait',
      waitDays: TATTOO_WAIT_DAYS,
      reason: `A new tattoo or piercing means a wait of ${TATTOO_WAIT_DAYS} days.`,
    },
  },
  {
    id: 'fever',
    type: 'bool',
    text: 'Any fever or antibiotics in the past 2 weeks?',
    explanation: 'You need your strength back first, and patients need blood free of infection.',
    rule: {
      blockIf: true,
      outcome: 'wait',
      waitDays: FEVER_WAIT_DAYS,
      reason: `A fever or antibiotics mean a wait of ${FEVER_WAIT_DAYS} days.`,
    },
  },
];

export const RECENT_DONATION_REASON = 'Your body needs more time after your recent donations.';

export const STAFF_TOPICS = ['Pregnancy', 'Travel', 'Surgery', 'Medicines', 'Long-term illness'];
