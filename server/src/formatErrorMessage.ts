import { isDatabaseUnavailableError, isMissingTableError } from './database/databaseErrors';

function getMessage(error: unknown): string {
  // A host name with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError && !error.message) {
    return error.errors.map(getMessage).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Returns one line that tells the operator what failed. */
export function formatErrorMessage(error: unknown): string {
  // The migration library puts a stack trace into its messages.
  const message = getMessage(error)
    .replace(/\n +at .*/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (/^SASL: .*client password must be/.test(message)) {
    return 'PostgreSQL requires a password, but DATABASE_URL has none.';
  }
  if (isDatabaseUnavailableError(error)) {
    return `PostgreSQL is unavailable (${message}). Check DATABASE_URL and the database server.`;
  }
  if (isMissingTableError(error)) {
    return `The database is not migrated (${message}). Run the migrate command first.`;
  }
  return message;
}
