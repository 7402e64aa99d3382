import { QUESTIONS } from '@/src/constants/questions';
import { evaluateQuestionnaire } from '@/src/domain/questionnaire';
import { createAnswerSchema } from '@/src/validators/answer.schema';

function evaluateAnswers(answers, nextEligibleDate = null) {
  const passingAnswers = { age: 30, weight: 70, tattoo: false, fever: false };
  return evaluateQuestionnaire({
    answers: { ...passingAnswers, ...answers },
    today: '2027-01-08',
    nextEligibleDate,
  });
}

function parseAnswer(questionId, text) {
  return createAnswerSchema(QUESTIONS.find(({ id }) => id === questionId)).safeParse(text);
}

describe('evaluateQuestionnaire', () => {
  it('returns "likely" without reasons for passing answers', () => {
    expect(evaluateAnswers({})).toEqual({ result: 'likely', reasons: [], waitUntil: null });
  });

  it.each([
    [{ age: 0 }, 'no'],
    [{ age: 17 }, 'no'],
    [{ age: 18 }, 'likely'],
    [{ age: 65 }, 'likely'],
    [{ age: 66 }, 'no'],
    [{ weight: 49.9 }, 'no'],
    [{ weight: 50 }, 'likely'],
  ])('for %j returns "%s"', (answers, expectedResult) => {
    expect(evaluateAnswers(answers).result).toBe(expectedResult);
  });

  it('waits 14 days after a fever', () => {
    expect(evaluateAnswers({ fever: true })).toMatchObject({
      result: 'wait',
      waitUntil: '2027-01-22',
    });
  });

  it('ranks "no" over "wait" and gives no date', () => {
    expect(evaluateAnswers({ age: 17, tattoo: true })).toMatchObject({
      result: 'no',
      waitUntil: null,
    });
  });

  it('lists every reason', () => {
    expect(evaluateAnswers({ weight: 45, fever: true }, '2027-02-01').reasons).toEqual([
      'Donors need to weigh at least 50 kg.',
      'A fever or antibiotics mean a wait of 14 days.',
      'Your body needs more time after your recent donations.',
    ]);
  });

  it.each([
    ['2027-02-01', '2027-05-08'],
    ['2027-06-01', '2027-06-01'],
  ])(
    'with a next eligible date of %s gives the latest of several waits',
    (nextEligibleDate, expectedDate) => {
      expect(evaluateAnswers({ tattoo: true, fever: true }, nextEligibleDate).waitUntil).toBe(
        expectedDate,
      );
    },
  );

  it('does not wait on the next eligible date itself', () => {
    expect(evaluateAnswers({}, '2027-01-08').result).toBe('likely');
  });
});

describe('createAnswerSchema', () => {
  it.each([
    ['age', ' 120 ', 120],
    ['weight', '49,9', 49.9],
    ['weight', '49.9', 49.9],
    ['weight', '300', 300],
  ])('parses %s "%s"', (questionId, text, expectedValue) => {
    expect(parseAnswer(questionId, text).data).toBe(expectedValue);
  });

  it.each(['121', '', '-1', '17.5', '1e1', '0x20', undefined])('rejects age %j', (text) => {
    expect(parseAnswer('age', text).error.issues[0].message).toBe(
      'Enter a whole number from 0 to 120',
    );
  });

  it.each(['300,5', '19', '7,0,1'])('rejects weight %j', (text) => {
    expect(parseAnswer('weight', text).error.issues[0].message).toBe(
      'Enter a number from 20 to 300',
    );
  });
});
