import { describe, expect, it } from 'vitest';
import { careerCategorySchema } from '../../../schemas/careerEnums.ts';
import { readBundledCatalog, readBundledCounselors } from '../bundledCatalog.ts';

const { careers } = await readBundledCatalog();
const counselors = await readBundledCounselors();

function findDuplicates(texts) {
  const sortedTexts = texts.map((text) => text.toLowerCase()).sort();
  return [...new Set(sortedTexts.filter((text, index) => text === sortedTexts[index - 1]))];
}

function listSentences({ summary, responsibilities, dailyTasks, requirements, levels }) {
  return [
    summary,
    ...responsibilities,
    ...dailyTasks,
    ...requirements.map(({ detail }) => detail),
    ...levels.map(({ requirement }) => requirement),
  ];
}

function listTitles(predicate) {
  return careers.filter(predicate).map(({ title }) => title);
}

describe('the bundled careers', () => {
  it('number 300', () => {
    expect(careers).toHaveLength(300);
  });

  it('cover every category', () => {
    expect(new Set(careers.map(({ category }) => category))).toEqual(
      new Set(careerCategorySchema.options),
    );
  });

  it.each(['id', 'title'])('each have their own %s', (fieldName) => {
    expect(findDuplicates(careers.map((career) => career[fieldName]))).toEqual([]);
  });

  it('lead only to other bundled careers', () => {
    const ids = new Set(careers.map(({ id }) => id));

    const titles = listTitles((career) =>
      career.nextCareerIds.some((nextId) => nextId === career.id || !ids.has(nextId)),
    );

    expect(titles).toEqual([]);
  });

  it('repeat no sentence, even with the title substituted', () => {
    const sentences = careers.flatMap((career) =>
      listSentences(career).map((sentence) =>
        sentence.toLowerCase().replaceAll(career.title.toLowerCase(), '{title}'),
      ),
    );

    expect(findDuplicates(sentences)).toEqual([]);
  });

  it('name the license when one gates entry', () => {
    const titles = listTitles(
      ({ isLicenseRequired, requirements }) =>
        isLicenseRequired && !requirements.some(({ kind }) => kind === 'license'),
    );

    expect(titles).toEqual([]);
  });

  it('have a median between the low and high salary', () => {
    const titles = listTitles(
      ({ figures: { salary } }) => salary.median < salary.low || salary.median > salary.high,
    );

    expect(titles).toEqual([]);
  });

  it.each([
    ['Registered nurse', { salary: { median: 97_550 }, growthPercent: 5.6 }],
    ['Electrician', { salary: { median: 63_190 } }],
    ['Software developer', { salary: { median: 135_980 } }],
  ])('hold the published figures of %s', (title, expectedFigures) => {
    expect(careers.find((career) => career.title === title).figures).toMatchObject(expectedFigures);
  });
});

describe('the bundled counselors', () => {
  it.each(['id', 'name', 'greeting', 'starterQuestions', 'systemPrompt'])(
    'share no %s',
    (fieldName) => {
      expect(findDuplicates(counselors.flatMap((counselor) => counselor[fieldName]))).toEqual([]);
    },
  );
});
