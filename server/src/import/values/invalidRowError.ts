const MAX_QUOTED_LENGTH = 120;

/** Skips one row. Any other error refuses the whole source. */
export class InvalidRowError extends Error {}

export function quoteValue(value: string): string {
  const isTooLong = value.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isTooLong ? `${value.slice(0, MAX_QUOTED_LENGTH)}...` : value);
}

export function describeInvalidField(field: string, expected: string, value?: string): string {
  const received = value === undefined ? 'no value' : quoteValue(value);
  return `Invalid ${field}: expected ${expected}, received ${received}`;
}

export function rejectField(field: string, expected: string, value?: string): never {
  throw new InvalidRowError(describeInvalidField(field, expected, value));
}

/** Returns the message of an InvalidRowError, and rethrows any other `error`. */
export function getRowProblem(error: unknown): string {
  if (error instanceof InvalidRowError) {
    return error.message;
  }
  throw error;
}
