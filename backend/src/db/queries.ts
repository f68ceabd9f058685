import type { Connection, Pool, ResultSetHeader, RowDataPacket } from 'mysql2/promise';

/** The pool, or the connection of a transaction. */
export type Database = Pick<Connection, 'query'>;

type SqlValue = string | number | boolean | Date | Buffer | null | SqlValue[];

const CONNECTION_ERROR_CODES = [
  'ER_CON_COUNT_ERROR',
  'ER_SERVER_SHUTDOWN',
  'ECONNREFUSED',
  'POOL_ENQUEUELIMIT',
];

/** The driver's own stack shows only its socket handler. */
function rethrowWithCallerStack(error: Error): never {
  Error.captureStackTrace(error, rethrowWithCallerStack);
  throw error;
}

export async function selectRows<Row>(
  database: Database,
  sql: string,
  values: SqlValue[] = [],
): Promise<Row[]> {
  const [rows] = await database
    .query<(Row & RowDataPacket)[]>(sql, values)
    .catch(rethrowWithCallerStack);
  return rows;
}

export async function selectRow<Row>(
  database: Database,
  sql: string,
  values: SqlValue[] = [],
): Promise<Row | null> {
  const [row] = await selectRows<Row>(database, sql, values);
  return row ?? null;
}

export async function selectDatabaseName(database: Database): Promise<string> {
  const row = await selectRow<{ name: string | null }>(database, 'SELECT DATABASE() AS name');
  if (!row?.name) throw new Error('DATABASE_URL must name a database');
  return row.name;
}

/** Returns the number of matched rows. */
export async function executeStatement(
  database: Database,
  sql: string,
  values: SqlValue[] = [],
): Promise<number> {
  const [result] = await database.query<ResultSetHeader>(sql, values).catch(rethrowWithCallerStack);
  return result.affectedRows;
}

export async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.getConnection();
  try {
    await connection.beginTransaction();
    const result = await operation(connection);
    await connection.commit();
    return result;
  } catch (error) {
    // Closing a connection also rolls back its transaction.
    await connection.rollback().catch(() => connection.destroy());
    throw error;
  } finally {
    connection.release();
  }
}

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_DUP_ENTRY';
}

export function isUnknownDatabaseError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_BAD_DB_ERROR';
}

export function isConnectionError(error: unknown): boolean {
  const isFatal = error instanceof Error && 'fatal' in error && error.fatal === true;
  return isFatal || CONNECTION_ERROR_CODES.includes(getErrorCode(error));
}
