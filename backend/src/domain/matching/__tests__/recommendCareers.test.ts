import { describe, expect, it } from 'vitest';
import {
  assessCareer,
  getCareer,
  getRecommendations,
  INTEREST_TAGS,
  listAllTitles,
  listCareers,
  listTitles,
  TRAIT_TAGS,
} from './fixtures.ts';

const MANAGER_PATTERN = /manager|supervisor/;

describe('recommendCareers', () => {
  describe.each([
    ['tags', ['design', 'outdoors']],
    ['free text', ['interested in design', 'loves being outside']],
    ['one sentence', ['I love design and being outside.']],
  ])('for a student who likes design and the outdoors, given as %s', (_, interests) => {
    const student = { interests, educationLevel: 'high_school' };

    it('ranks Landscape architect in the first five', () => {
      expect(listTitles(student, { limit: 5 })).toContain('Landscape architect');
    });

    it('includes a career without a degree in the first ten', () => {
      const levels = listCareers(student).map(({ figures }) => figures.educationLevel);

      expect(levels).toContainEqual(expect.stringMatching(/none|high_school|certificate/));
    });
  });

  describe.each([
    { experience: ['store manager, 15 years'] },
    { experience: ['15 years as a retail manager'] },
    { currentJobTitle: 'Retail manager', years: 15 },
  ])('for a retail manager with both limits, given as %j', (work) => {
    const manager = {
      ...work,
      educationLevel: 'high_school',
      minSalary: 60_000,
      maxTrainingMonths: 12,
    };

    it('ranks at least three supervisory roles in the first ten', () => {
      const supervisoryTitles = listTitles(manager).filter((title) => MANAGER_PATTERN.test(title));

      expect(supervisoryTitles.length).toBeGreaterThanOrEqual(3);
    });

    it('returns ten careers within both limits', () => {
      const recommendedCareers = listCareers(manager);

      expect(recommendedCareers).toHaveLength(10);
      for (const { figures } of recommendedCareers) {
        expect(figures.salary.median).toBeGreaterThanOrEqual(60_000);
        expect(figures.educationLevel).toMatch(/none|high_school|certificate/);
        expect(figures.trainingLevel).not.toMatch(/apprenticeship|long_term/);
      }
    });

    it.each(['Police supervisor', 'Maintenance supervisor', 'Fashion model', 'Family doctor'])(
      'never returns %s',
      (title) => {
        expect(listAllTitles(manager)).not.toContain(title);
      },
    );
  });

  it('returns management careers for the goal of leading people alone', () => {
    const titles = listTitles({ goals: ['I want to lead people'] }, { limit: 5 });

    expect(titles.filter((title) => MANAGER_PATTERN.test(title))).toHaveLength(5);
  });

  it('returns accounting and analysis careers for spreadsheet skill alone', () => {
    const titles = listTitles({ skills: ['good with spreadsheets'] });

    expect(titles).toEqual(expect.arrayContaining(['Accountant', 'Bookkeeper', 'Data analyst']));
  });

  it('ranks the career that a goal names first, even at a lower salary', () => {
    const user = { currentJobTitle: 'Software developer', goals: ['wants to become a paramedic'] };

    expect(listTitles(user)[0]).toBe('Paramedic');
  });

  it.each(INTEREST_TAGS)('gives the interest tag "%s" as the reason for the first three', (tag) => {
    const { recommendations } = getRecommendations({ interests: [tag] }, { limit: 3 });

    const reasons = recommendations.map(({ assessment }) => assessment.reasons[0].toLowerCase());
    expect(reasons).toEqual([tag, tag, tag]);
  });

  it.each(TRAIT_TAGS)('gives the trait tag "%s" as the reason for the first career', (tag) => {
    const [{ assessment }] = getRecommendations({ personality: [tag] }).recommendations;

    expect(assessment.reasons[0].toLowerCase()).toContain(tag);
  });

  it('represents each of several unrelated interests in the first ten', () => {
    const { recommendations } = getRecommendations({
      interests: ['technology', 'animals', 'music'],
    });

    const reasons = recommendations.flatMap(({ assessment }) => assessment.reasons);
    expect(new Set(reasons)).toEqual(new Set(['Technology', 'Animals', 'Music']));
  });

  it('removes every sales career for "hates sales"', () => {
    const user = { interests: ['business'], personality: ['outgoing', 'competitive'] };
    const isSalesTitle = (title) => getCareer(title).id.startsWith('41-') || /sales/i.test(title);

    expect(listTitles(user).filter(isSalesTitle)).not.toEqual([]);
    expect(listAllTitles({ ...user, dislikes: ['hates sales'] }).filter(isSalesTitle)).toEqual([]);
  });

  it.each([
    ['dislikes blood', 'Phlebotomist', 'Speech-language pathologist'],
    ["doesn't want a desk job", 'Accountant', 'Electrician'],
    ['does not want to be a nurse', 'Nurse practitioner', 'Pharmacist'],
  ])('for "%s" removes %s and keeps %s', (dislike, removedTitle, keptTitle) => {
    const titles = listAllTitles({ dislikes: [dislike] });

    expect(titles).not.toContain(removedTitle);
    expect(titles).toContain(keptTitle);
  });

  it('removes only the BLS row of a career marked "Not for me"', () => {
    const user = { interests: ['numbers'] };

    const remainingTitles = listAllTitles({ ...user, rejected: ['Data analyst'] });

    const removedTitles = listAllTitles(user).filter((title) => !remainingTitles.includes(title));
    expect(removedTitles).toEqual(['Data scientist']);
    expect(remainingTitles).not.toContain('Data analyst');
  });

  it('keeps the fit of a related career after "Not for me"', () => {
    const user = { interests: ['health'] };

    const assessment = assessCareer(
      { ...user, rejected: ['Registered nurse'] },
      'Nurse practitioner',
    );

    expect(assessment).toEqual(assessCareer(user, 'Nurse practitioner'));
  });

  it.each([
    { demographics: ['Single mother of two'] },
    { demographics: ['has two young kids'] },
    { experience: ['Single mother of two'] },
    { goals: ['wants more time with her kids'] },
    { currentJobTitle: 'Stay-at-home mom' },
  ])('does not raise childcare for %j', (family) => {
    const user = { interests: ['helping people'] };

    expect(listAllTitles({ ...user, ...family })).toEqual(listAllTitles(user));
  });

  it('does not return the current career', () => {
    expect(listAllTitles({ currentJobTitle: 'Registered nurse' })).not.toContain(
      'Registered nurse',
    );
  });

  it.each([
    ['Chief executive', { interests: ['business'], goals: ['wants to lead people'] }],
    ['Chief executive', { currentJobTitle: 'Accountant', years: 10 }],
    ['Judge', { currentJobTitle: 'Paralegal', years: 10, interests: ['law'] }],
    ['Judge', { currentJobTitle: 'Lawyer', years: 2 }],
    ['Police supervisor', { currentJobTitle: 'Security guard', years: 10 }],
    ['Construction supervisor', { experience: ['managed a team of 10'] }],
  ])('does not return %s without its experience: %j', (title, user) => {
    expect(listAllTitles(user)).not.toContain(title);
  });

  it.each([
    ['Judge', { currentJobTitle: 'Lawyer', years: 10 }],
    ['Police supervisor', { currentJobTitle: 'Police officer', years: 6 }],
    ['Retail store manager', { experience: ['worked in retail for 10 years'] }],
  ])('returns %s given its experience: %j', (title, user) => {
    expect(listTitles(user)).toContain(title);
  });

  it('returns Professional athlete only to a user who names it', () => {
    expect(listAllTitles({ interests: ['sports'] })).not.toContain('Professional athlete');
    expect(listTitles({ goals: ['wants to be a professional athlete'] })).toContain(
      'Professional athlete',
    );
  });

  it('returns Clergy member only to a user with an interest in faith', () => {
    expect(listAllTitles({ interests: ['helping people'] })).not.toContain('Clergy member');
    expect(listTitles({ interests: ['church'] })).toContain('Clergy member');
  });

  it('ranks the next role of a nurse first and the previous role outside the first ten', () => {
    const titles = listTitles({
      currentJobTitle: 'Registered nurse',
      years: 6,
      interests: ['helping people'],
    });

    expect(titles[0]).toBe('Nurse practitioner');
    expect(titles).not.toContain('Licensed practical nurse');
  });

  it('returns only the requested categories', () => {
    const recommendedCareers = listCareers(
      { interests: ['design'] },
      { categories: ['healthcare'] },
    );

    expect(recommendedCareers.map(({ category }) => category)).toEqual(
      Array(10).fill('healthcare'),
    );
  });

  it('varies categories and education levels when nothing is known', () => {
    const recommendedCareers = listCareers({});

    const categories = new Set(recommendedCareers.map(({ category }) => category));
    const levels = new Set(recommendedCareers.map(({ figures }) => figures.educationLevel));
    expect(categories.size).toBeGreaterThanOrEqual(6);
    expect(levels.size).toBeGreaterThanOrEqual(4);
  });

  it.each([
    [false, {}],
    [false, { ageBand: '18-24', educationLevel: 'bachelor', interests: ['loves qwzx'] }],
    [true, { interests: ['music'] }],
    [true, { currentJobTitle: 'Cashier' }],
  ])('sets isPersonalized to %s for %j', (expected, user) => {
    expect(getRecommendations(user).isPersonalized).toBe(expected);
  });
});
