import type { CalendarDate } from '@/src/domain/calendarDate';

export type Answer = boolean | number;

type Rule<Condition> = { blockIf: Condition; reason: string } & (
  { outcome: 'no' } | { outcome: 'wait'; waitDays: number }
);

interface BaseQuestion {
  id: string;
  text: string;
  /** The "Why we ask" line. */
  explanation: string;
}

export interface BooleanQuestion extends BaseQuestion {
  type: 'bool';
  rule: Rule<boolean>;
}

export interface NumberQuestion extends BaseQuestion {
  type: 'number';
  /** Both limits are exclusive. */
  rule: Rule<{ below?: number; above?: number }>;
  /** `minimum` and `maximum` are inclusive. */
  input: { label: string; minimum: number; maximum: number; allowsDecimals: boolean };
}

export type Question = BooleanQuestion | NumberQuestion;

export interface QuestionnaireOutcome {
  result: 'likely' | 'wait' | 'no';
  reasons: string[];
  waitUntil: CalendarDate | null;
}
