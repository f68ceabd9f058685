import { describe, expect, it } from 'vitest';
import { index } from '../../../src/domain/search/__tests__/searchFixtures.ts';
import { evaluateCareerQuestions, evaluateJobTitles } from '../careerLookups.ts';
import { writeDatasets } from './writeDatasets.ts';

describe('evaluateJobTitles', () => {
  it('counts hits by rank, overall and for titles absent from the index', async () => {
    const directory = await writeDatasets({
      'job-titles-written.jsonl': [
        { title: 'SPARKY', expectedSocCodes: ['47-2111'] },
        { title: 'NUR', expectedSocCodes: ['29-1171'] },
      ],
      'job-titles-official.jsonl': [],
    });

    const measurements = await evaluateJobTitles(directory, index);

    expect(measurements.slice(0, 4)).toEqual([
      { name: 'job-titles-written, top 1', value: '50.0% (1 of 2)' },
      { name: 'job-titles-written, top 5', value: '100.0% (2 of 2)' },
      { name: 'job-titles-written absent from the index, top 1', value: '0.0% (0 of 1)' },
      { name: 'job-titles-written absent from the index, top 5', value: '100.0% (1 of 1)' },
    ]);
  });
});

describe('evaluateCareerQuestions', () => {
  it('scores questions with and without a career separately', async () => {
    const directory = await writeDatasets({
      'career-questions.jsonl': [
        { text: 'Is nursing hard?', expectedSocCodes: ['29-1141'] },
        { text: 'Is it hard?', expectedSocCodes: ['29-1141'] },
        { text: 'Where do I start?', expectedSocCodes: [] },
      ],
    });

    const measurements = await evaluateCareerQuestions(directory, index);

    expect(measurements.map(({ value }) => value)).toEqual(['50.0% (1 of 2)', '100.0% (1 of 1)']);
  });
});
