import { describe, expect, it } from 'vitest';
import { formatSkippedCareers } from '../formatSkippedCareers.ts';

describe('formatSkippedCareers', () => {
  it('lists the careers under each reason', () => {
    const blocks = formatSkippedCareers([
      { id: '47-2901.00', title: 'Riggers', reason: 'no BLS projection' },
      { id: '47-2902.00', title: 'Flyers', reason: 'no O*NET task list' },
      { id: '51-6901.00', title: 'Tailors', reason: 'no BLS projection' },
    ]);

    expect(blocks).toEqual([
      'Skipped 2 careers: no BLS projection\n  47-2901.00 Riggers\n  51-6901.00 Tailors',
      'Skipped 1 career: no O*NET task list\n  47-2902.00 Flyers',
    ]);
  });
});
