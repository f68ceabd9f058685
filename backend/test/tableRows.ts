import type { RowDataPacket } from 'mysql2/promise';
import type { TestServer } from './startTestServer.ts';

type PoolOwner = Pick<TestServer, 'pool'>;

/** Every other table must have a `user_id` column, so a new table counts as user-owned. */
const SHARED_TABLES = ['careers', 'catalog_state', 'counselors', 'rate_limits', 'schemaversion'];

export async function queryRows({ pool }: PoolOwner, sql: string, values: unknown[] = []) {
  const [rows] = await pool.query<RowDataPacket[]>(sql, values);
  return rows;
}

export async function listTableNames(server: PoolOwner): Promise<string[]> {
  const rows = await queryRows(
    server,
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()',
  );
  return rows.map(({ name }) => name);
}

export function selectUserRows(server: PoolOwner, tableName: string, userId: string) {
  const columnName = tableName === 'users' ? 'id' : 'user_id';
  return queryRows(server, 'SELECT * FROM ?? WHERE ?? = ?', [tableName, columnName, userId]);
}

export async function countUserRows(server: PoolOwner, tableName: string, userId: string) {
  return (await selectUserRows(server, tableName, userId)).length;
}

/** The user's rows in every user-owned table, keyed by table name. */
export async function selectAllUserRows(server: PoolOwner, userId: string) {
  const rowsByTable: Record<string, RowDataPacket[]> = {};
  for (const tableName of await listTableNames(server)) {
    if (SHARED_TABLES.includes(tableName)) continue;
    rowsByTable[tableName] = await selectUserRows(server, tableName, userId);
  }
  return rowsByTable;
}

/** The user's rows in every user-owned table, as one list. */
export async function listAllUserRows(server: PoolOwner, userId: string) {
  return Object.values(await selectAllUserRows(server, userId)).flat();
}
