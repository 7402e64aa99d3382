import { expect, it } from 'vitest';
import { formatErrorMessage } from '../../src/formatErrorMessage';

it('removes a stack trace from the message', () => {
  const error = new Error('must be owner of table events\n    at query (client.js:1:1)');

  expect(formatErrorMessage(error)).toBe('must be owner of table events');
});

it('lists each refused address of a host name', () => {
  const errors = [new Error('refused ::1'), new Error('refused 127.0.0.1')];
  const error = Object.assign(new AggregateError(errors), { code: 'ECONNREFUSED' });

  expect(formatErrorMessage(error)).toContain(
    'PostgreSQL is unavailable (refused ::1; refused 127.0.0.1)',
  );
});
