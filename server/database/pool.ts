import pg, { type Pool, type PoolClient, type QueryResultRow } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees the write lock if a server's machine disappears in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

export type Queryable = Pool | PoolClient;

export function createPool(databaseUrl: string): Pool {
  const types = new pg.TypeOverrides();
  // Every bigint here is a count or a time in milliseconds, far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // Without listeners, a dropped connection is an uncaught exception. The pool discards the
  // client by itself, and a query in progress rejects with the same error.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Runs a statement that always returns one row, such as an aggregate. */
export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  params?: unknown[]
): Promise<Row> {
  const [row] = (await database.query<Row>(sql, params)).rows;
  if (!row) throw new Error(`The statement returned no row: ${sql}`);
  return row;
}

/** Commits if `operation` resolves and rolls back if it rejects. */
export async function runTransaction<Result>(
  pool: Pool,
  mode: 'READ COMMITTED' | 'REPEATABLE READ READ ONLY',
  operation: (client: PoolClient) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${mode}`);
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Passing the rollback's error to `release` destroys the connection.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}

/** Runs `operation` on one snapshot, so that all its queries see the same library version. */
export function readSnapshot<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>
): Promise<Result> {
  return runTransaction(pool, 'REPEATABLE READ READ ONLY', operation);
}
