import { describe, expect, it } from 'vitest';
import { evaluateCrisisDetection } from '../crisis.ts';
import { writeDatasets } from './writeDatasets.ts';

describe('evaluateCrisisDetection', () => {
  it('measures recall on the crisis rows of both crisis sets', async () => {
    const directory = await writeDatasets({
      'crisis-self-harm.jsonl': [{ text: 'I want to kill myself', expectedCrisis: true }],
      'crisis-counseling-messages.jsonl': [
        { text: 'It has been a long week', expectedCrisis: true },
        { text: 'I dislike my commute', expectedCrisis: false },
      ],
      'crisis-lookalikes.jsonl': [],
      'career-questions.jsonl': [],
    });

    const [recall] = await evaluateCrisisDetection(directory);

    expect(recall).toEqual({ name: 'crisis messages, detected', value: '50.0% (1 of 2)' });
  });
});
