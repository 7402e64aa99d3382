import pg from 'pg';

// SQLSTATE classes: connection, authorization, unknown database, insufficient resources, and
// operator intervention, which includes shutdown and statement timeout.
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|53|57)/;
const UNDEFINED_TABLE_SQL_STATE = '42P01';
const NETWORK_ERROR_CODE = /^(ECONN|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE)/;
// pg reports its own timeouts and lost connections without an error code.
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True when a query failed because of PostgreSQL's state instead of the query itself. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQL_STATE.test(error.code ?? '');
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', syscall, message }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' || NETWORK_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(message)
  );
}

export function isMissingTableError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQL_STATE;
}
