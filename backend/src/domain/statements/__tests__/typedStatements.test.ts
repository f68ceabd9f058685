import { describe, expect, it } from 'vitest';
import { parseStatements } from '../parseStatements.ts';

function parseTypedValues(message: string) {
  const typedStatements = parseStatements(message).filter(({ attribute }) => attribute);
  return Object.fromEntries(typedStatements.map(({ attribute, value }) => [attribute, value]));
}

describe('parseStatements with typed statements', () => {
  it.each([
    'I was laid off after 15 years as a retail manager, no degree, I need at least $60k and can study for a year',
    'I was laid off from my retail manager job after 15 years. No degree. I need at least $60k and can study for a year.',
    'I lost my job as a retail manager after 15 years. No degree. I need at least $60k and can study for a year.',
    'Retail manager, 15 years, no degree. $60,000 minimum, 12 months to train',
    "I'm a retail manager with 15 years of experience and no degree. I need $60,000 and have 12 months to retrain.",
    "I was a retail manager for fifteen years and just got laid off. I never went to college. I can't go below 60k and could spend up to a year on training",
    "I've been a retail manager for 15 years and don't have a degree. Suggest careers that pay at least $60,000 and need at most 12 months of training.",
  ])('reads the job, education and limits in %j', (message) => {
    expect(parseStatements(message)).toMatchObject([
      {
        category: 'experience',
        attribute: 'currentJobTitle',
        value: 'retail manager',
        text: 'retail manager, 15 years',
      },
      { category: 'demographics', attribute: 'educationLevel', value: 'high_school' },
      { category: 'goals', attribute: 'minSalary', value: 60_000 },
      { category: 'goals', attribute: 'maxTrainingMonths', value: 12 },
    ]);
  });

  it.each([
    ['im 17', '13-17'],
    ['im a junior in high school', '13-17'],
    ['I am twenty-four', '18-24'],
    ['I just turned 35', '35-44'],
    ['61 years old', '55+'],
    ["I'm 12", undefined],
  ])('reads the age band of %j as %s', (message, ageBand) => {
    expect(parseTypedValues(message)).toEqual({ ageBand });
  });

  it.each([
    ['I live in Ohio', 'US-OH'],
    ['I moved to Texas last month', 'US-TX'],
    ["I'm in Columbus, Ohio", 'US-OH'],
    ['i live in austin, TX', 'US-TX'],
    ['I live in rural West Virginia', 'US-WV'],
    ['I live in New Mexico', 'US-NM'],
    ["I'm based in the UK", 'GB'],
    ["I'm from Ohio", 'US-OH'],
    ["I live in Texas but I'm from India", 'US-TX'],
    ['I moved from Ohio to Texas', 'US-TX'],
    ['I want to move to Texas', undefined],
  ])('reads the region of %j as %s', (message, region) => {
    expect(parseTypedValues(message)).toEqual({ region });
  });

  it.each([
    ['I dropped out of high school', 'none'],
    ['I got my GED', 'high_school'],
    ['some college, no degree', 'certificate'],
    ['I dropped out of college', 'certificate'],
    ['just graduated w a psych degree', 'bachelor'],
    ['bsn', 'bachelor'],
    ['I have a welding certificate', 'certificate'],
    ['i have an associates degree', 'associate'],
    ['I have a computer science degree', 'bachelor'],
    ['I have an MBA and a BA', 'master'],
    ['I have a PhD in physics', 'doctorate'],
  ])('reads the education level of %j as %s', (message, educationLevel) => {
    expect(parseTypedValues(message)).toEqual({ educationLevel });
  });

  it.each([
    ["I'm a nurse", 'nurse', 'nurse'],
    ['I’ve been an RN for 6 years', 'RN', 'RN, 6 years'],
    ['I work as a line cook at a diner', 'line cook', 'line cook'],
    [
      'im a 5th grade teacher, 11 years in and burnt out',
      '5th grade teacher',
      '5th grade teacher, 11 years',
    ],
    ['senior software dev here, 10 yrs.', 'senior software dev', 'senior software dev, 10 years'],
    ['ive been a cna 4 yrs', 'CNA', 'CNA, 4 years'],
    ['I am civil engineer', 'civil engineer', 'civil engineer'],
    [
      'got laid off after 15 yrs managing a grocery store',
      'store manager',
      'store manager, 15 years',
    ],
    ['I drive a truck', 'truck driver', 'truck driver'],
    ['I lost my job as a welder', 'welder', 'welder'],
    ["I'm a Software Engineer at a bank", 'software engineer', 'software engineer'],
  ])('reads the current job of %j as %s', (message, value, text) => {
    expect(parseStatements(message)).toMatchObject([{ attribute: 'currentJobTitle', value, text }]);
  });

  it.each([
    ['I want to earn 80k', 80_000],
    ['I make $45k and want at least 60k', 60_000],
    ["I can't go below $25/hr", 52_000],
    ['I need a job that pays $70k or more', 70_000],
    ['i make about 65k now and cant go lower', 65_000],
    ['My minimum is 5k a month', 60_000],
    ["I'm hoping for $60-70k", 60_000],
  ])('reads the minimum salary of %j as %i', (message, value) => {
    expect(parseStatements(message)).toMatchObject([{ attribute: 'minSalary', value }]);
  });

  it.each([
    ['I can train for up to 18 months', 18],
    ["I'm willing to go back to school for 1-2 years", 24],
    ['I could study for a year and a half', 18],
    ["I don't want to study for more than six months", 6],
    ["I can't go back to school", 0],
    ["I can't do any training", 0],
    ['i dont want to go back to school', 0],
  ])('reads the training limit of %j as %i months', (message, value) => {
    expect(parseStatements(message)).toMatchObject([{ attribute: 'maxTrainingMonths', value }]);
  });

  it('reads several attributes from one noun phrase', () => {
    expect(parseTypedValues("I'm a 34-year-old nurse in Ohio with no degree")).toEqual({
      ageBand: '25-34',
      region: 'US-OH',
      currentJobTitle: 'nurse',
      educationLevel: 'high_school',
    });
  });
});
