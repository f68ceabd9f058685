import { executeStatement, selectRow, selectRows, type Database } from '../db/queries.ts';
import type { CareerRecord, CatalogRelease } from '../schemas/catalog.ts';
import type { CounselorRecord } from '../schemas/counselors.ts';

/** Keeps one statement near 1 MB, well below `max_allowed_packet`. */
const UPSERT_BATCH_SIZE = 100;

interface CatalogState {
  version: number;
  isImported: boolean;
  release: CatalogRelease;
}

interface RecordsByTable {
  careers: CareerRecord;
  counselors: CounselorRecord;
}

export async function requireCatalogState(database: Database): Promise<CatalogState> {
  const row = await selectRow<{ version: number; is_imported: number; data_release: string }>(
    database,
    'SELECT version, is_imported, data_release FROM catalog_state',
  );
  if (!row) throw new Error('The catalog is empty; run "npm run db:seed"');
  return {
    version: row.version,
    isImported: row.is_imported === 1,
    release: JSON.parse(row.data_release),
  };
}

/** Also locks the state row, so catalog writers run one at a time. */
export async function incrementCatalogVersion(
  transaction: Database,
  initialRelease: CatalogRelease,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO catalog_state (id, version, is_imported, data_release)
     VALUES (1, 1, FALSE, ?)
     ON DUPLICATE KEY UPDATE version = version + 1`,
    [JSON.stringify(initialRelease)],
  );
}

export async function updateCatalogState(
  database: Database,
  state: Omit<CatalogState, 'version'>,
): Promise<void> {
  await executeStatement(database, 'UPDATE catalog_state SET is_imported = ?, data_release = ?', [
    state.isImported,
    JSON.stringify(state.release),
  ]);
}

export async function selectCatalogRecords<Table extends keyof RecordsByTable>(
  database: Database,
  table: Table,
): Promise<RecordsByTable[Table][]> {
  const rows = await selectRows<{ record: string }>(database, 'SELECT record FROM ?? ORDER BY id', [
    table,
  ]);
  return rows.map((row) => JSON.parse(row.record));
}

export async function upsertCatalogRecords<Table extends keyof RecordsByTable>(
  database: Database,
  table: Table,
  records: RecordsByTable[Table][],
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += UPSERT_BATCH_SIZE) {
    const batch = records.slice(offset, offset + UPSERT_BATCH_SIZE);
    await executeStatement(
      database,
      'INSERT INTO ?? (id, record) VALUES ? ON DUPLICATE KEY UPDATE record = VALUES(record)',
      [table, batch.map((record) => [record.id, JSON.stringify(record)])],
    );
  }
}
