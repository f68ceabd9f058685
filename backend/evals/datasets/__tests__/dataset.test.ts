import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { formatShare, readDataset } from '../dataset.ts';
import { writeDatasets } from './writeDatasets.ts';

describe('readDataset', () => {
  it('names the file and line of an invalid row', async () => {
    const directory = await writeDatasets({ 'rows.jsonl': [{ text: 'a' }, { text: 1 }] });

    const rows = readDataset(directory, 'rows.jsonl', z.object({ text: z.string() }));

    await expect(rows).rejects.toThrow('rows.jsonl line 2 is invalid');
  });
});

describe('formatShare', () => {
  it('gives no percentage for zero rows', () => {
    expect(formatShare(0, 0)).toBe('no rows');
  });
});
