/** Socket errors, and the SQLSTATE classes for connection, login, database, resources, shutdown. */
const CONNECTION_ERROR_CODE =
  /^(?:ECONN|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE|E(?:HOST|NET)UNREACH|08|28|3D|53|57P)/;
/** pg's own connection errors have no code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|trying to connect$|not queryable$|^SASL/;

function getErrorCode(error: Error): string {
  return 'code' in error ? String(error.code) : '';
}

export function isConnectionError(error: unknown): error is Error {
  return (
    error instanceof Error &&
    (CONNECTION_ERROR_CODE.test(getErrorCode(error)) ||
      CONNECTION_ERROR_MESSAGE.test(error.message))
  );
}

function hidePassword(databaseUrl: string): string {
  return databaseUrl
    .replace(/(:\/\/[^:/]*:).*@/, '$1***@')
    .replace(/([?&]password=)[^&]*/, '$1***');
}

/** Returns a message for a terminal. For a connection error, it names the address and the fix. */
export function describeError(error: unknown, databaseUrl: string): string {
  if (!isConnectionError(error)) return error instanceof Error ? error.message : String(error);
  // Node reports a refusal on both IPv4 and IPv6 as an AggregateError without a message.
  const reason = error.message || getErrorCode(error);
  return (
    `Cannot connect to PostgreSQL at ${hidePassword(databaseUrl)} (${reason}).\n` +
    'Start PostgreSQL, or set DATABASE_URL to its address in the environment or in .env.'
  );
}
