import { describe, expect, it } from 'vitest';
import { useTestDatabase } from '../../../test/useTestDatabase.ts';
import { executeStatement, runTransaction, selectRow } from '../queries.ts';

const { pool } = useTestDatabase();

describe('a failed query', () => {
  it('has its caller in the stack', async () => {
    async function selectUnknownColumn() {
      await selectRow(pool, 'SELECT unknown_column');
    }

    await expect(selectUnknownColumn()).rejects.toMatchObject({
      stack: expect.stringContaining('selectUnknownColumn'),
    });
  });
});

describe('runTransaction', () => {
  it('rolls back when its operation throws', async () => {
    const result = runTransaction(pool, async (transaction) => {
      await executeStatement(transaction, 'DELETE FROM catalog_state');
      throw new Error('operation failed');
    });

    await expect(result).rejects.toThrow('operation failed');
    expect(await selectRow(pool, 'SELECT id FROM catalog_state')).toEqual({ id: 1 });
  });
});
