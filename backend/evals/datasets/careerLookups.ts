import { z } from 'zod';
import { findMentionedCareers } from '../../src/domain/search/findMentionedCareers.ts';
import { searchCareers } from '../../src/domain/search/searchCareers.ts';
import type { SearchIndex } from '../../src/domain/search/searchIndex.ts';
import { getPhraseKey } from '../../src/domain/search/words.ts';
import { hasExpectedCareer, measureShare, readDataset, type Measurement } from './dataset.ts';

const socCodesSchema = z.array(z.string());
const writtenTitleSchema = z.object({ title: z.string(), expectedSocCodes: socCodesSchema });
const officialTitleSchema = z
  .object({ title: z.string(), expectedSocCode: z.string() })
  .transform(({ title, expectedSocCode }) => ({ title, expectedSocCodes: [expectedSocCode] }));
const questionSchema = z.object({ text: z.string(), expectedSocCodes: socCodesSchema });

type TitleRow = z.infer<typeof writtenTitleSchema>;

function measureRanks(name: string, rows: TitleRow[], index: SearchIndex): Measurement[] {
  const results = rows.map((row) => ({ ...row, careers: searchCareers(index, row.title) }));
  return [1, 5].map((resultCount) =>
    measureShare(`${name}, top ${resultCount}`, results, ({ careers, expectedSocCodes }) =>
      hasExpectedCareer(careers.slice(0, resultCount), expectedSocCodes),
    ),
  );
}

function measureTitles(name: string, rows: TitleRow[], index: SearchIndex): Measurement[] {
  // O*NET's job titles draw on the same lists as these sets, which flatters the overall figure.
  const unindexedRows = rows.filter(({ title }) => !index.phrasesByKey.has(getPhraseKey(title)));
  return [
    ...measureRanks(name, rows, index),
    ...measureRanks(`${name} absent from the index`, unindexedRows, index),
  ];
}

export async function evaluateJobTitles(
  directory: string,
  index: SearchIndex,
): Promise<Measurement[]> {
  const [writtenRows, officialRows] = await Promise.all([
    readDataset(directory, 'job-titles-written.jsonl', writtenTitleSchema),
    readDataset(directory, 'job-titles-official.jsonl', officialTitleSchema),
  ]);
  return [
    ...measureTitles('job-titles-written', writtenRows, index),
    ...measureTitles('job-titles-official', officialRows, index),
  ];
}

export async function evaluateCareerQuestions(
  directory: string,
  index: SearchIndex,
): Promise<Measurement[]> {
  const rows = await readDataset(directory, 'career-questions.jsonl', questionSchema);
  return [
    measureShare(
      'career-questions that name a career, one of them found',
      rows.filter((row) => row.expectedSocCodes.length > 0),
      (row) => hasExpectedCareer(findMentionedCareers(index, row.text), row.expectedSocCodes),
    ),
    measureShare(
      'career-questions that name no career, none found',
      rows.filter((row) => row.expectedSocCodes.length === 0),
      (row) => findMentionedCareers(index, row.text).length === 0,
    ),
  ];
}
