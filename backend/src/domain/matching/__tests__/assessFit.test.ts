import { describe, expect, it } from 'vitest';
import { assessCareer, careers, createIndex, getFactor, listTitles } from './fixtures.ts';

const NURSE = {
  currentJobTitle: 'Registered nurse',
  years: 6,
  educationLevel: 'bachelor',
  interests: ['health', 'helping people', 'science'],
  personality: ['calm under pressure', 'curious'],
};

function createScores(scores) {
  return {
    realistic: 20,
    investigative: 20,
    artistic: 20,
    social: 20,
    enterprising: 20,
    conventional: 20,
    ...scores,
  };
}

describe('assessFit', () => {
  it('gives the evidence of the four factors in order', () => {
    expect(assessCareer(NURSE, 'Nurse practitioner').factors).toMatchObject([
      { name: 'interests', evidence: 'Health, helping people, science' },
      { name: 'personality', evidence: 'Curious, calm under pressure' },
      { name: 'experience', evidence: '6 years as a registered nurse' },
      { name: 'education', evidence: 'Needs a master’s; you have a bachelor’s' },
    ]);
  });

  it('counts only the facts behind the factors', () => {
    expect(assessCareer({ ...NURSE, ageBand: '25-34' }, 'Nurse practitioner').factCount).toBe(7);
  });

  it('returns unknown factors, a score of 50 and market reasons when nothing is known', () => {
    expect(assessCareer({}, 'Software developer')).toMatchObject({
      factors: Array(4).fill({ score: null, evidence: null }),
      estimatedScore: 50,
      factCount: 0,
      reasons: ['Fast growing', 'Many openings', 'Pays well'],
    });
  });

  it.each([
    ['Nurse practitioner', NURSE],
    ['Veterinarian', { interests: ['loves animals'], educationLevel: 'high_school' }],
    ['Landscape architect', { interests: ['design', 'outdoors'], currentJobTitle: 'Cashier' }],
    ['Registered nurse', { goals: ['wants to become a nurse'], currentJobTitle: 'Cashier' }],
    ['Graphic designer', { interestScores: createScores({ artistic: 90 }) }],
  ])('estimates at least 70 for a good match: %s', (title, user) => {
    expect(assessCareer(user, title).estimatedScore).toBeGreaterThanOrEqual(70);
  });

  it.each([
    ['Roofer', NURSE],
    ['Accountant', { interests: ['loves animals'], educationLevel: 'bachelor' }],
    ['Bookkeeper', { interestScores: createScores({ artistic: 90 }) }],
    ['Insurance agent', { interests: ['business'], dislikes: ['hates sales'] }],
    ['Nurse practitioner', { ...NURSE, rejected: ['Nurse practitioner'] }],
  ])('estimates below 40 for an unrelated or disliked career: %s', (title, user) => {
    expect(assessCareer(user, title).estimatedScore).toBeLessThan(40);
  });

  it('does not treat education alone as a strong fit', () => {
    expect(assessCareer({ educationLevel: 'doctorate' }, 'Cashier').estimatedScore).toBe(55);
  });

  it('lowers the estimate of a career that breaks a limit', () => {
    const { estimatedScore } = assessCareer(
      { ...NURSE, maxTrainingMonths: 6 },
      'Nurse practitioner',
    );

    expect(estimatedScore).toBeLessThan(assessCareer(NURSE, 'Nurse practitioner').estimatedScore);
  });

  it.each([
    ['interests', { interests: ['music'] }, 'Little overlap with what you like: music'],
    ['interests', { dislikes: ['hates math'] }, 'Involves something you’d rather avoid: math'],
    [
      'interests',
      { interestScores: createScores({ conventional: 90 }) },
      'Your quiz points to organizing work',
    ],
    [
      'interests',
      { interestScores: createScores({ artistic: 90 }) },
      'Your quiz points more to creative work',
    ],
    ['personality', { personality: ['creative'] }, 'Less central here: creative'],
    [
      'experience',
      { experience: ['Roofer, 3 years'] },
      'Little carries over from 3 years as a roofer',
    ],
    ['experience', { skills: ['bad at math'] }, 'You find math hard'],
    [
      'education',
      { educationLevel: 'high_school' },
      'Needs a bachelor’s; you have a high school diploma',
    ],
  ])('explains the %s factor of Accountant for %j', (factorName, user, expectedEvidence) => {
    expect(getFactor(user, 'Accountant', factorName).evidence).toBe(expectedEvidence);
  });

  it('leaves interests unknown when every quiz score is equal', () => {
    expect(getFactor({ interestScores: createScores({}) }, 'Welder', 'interests').score).toBeNull();
  });

  it.each([
    ['Nurse practitioner', NURSE, 'You would need a master’s, which can take 2 years.'],
    ['Roofer', NURSE, 'The work has little in common with your interests.'],
    ['Judge', { interests: ['law'] }, 'It usually takes 5 or more years in a related job first.'],
    ['Dentist', {}, 'It usually takes a doctoral or professional degree.'],
    [
      'Corporate trainer',
      { currentJobTitle: 'Teacher' },
      'You would need a bachelor’s, if you don’t have that yet.',
    ],
    [
      'Janitor',
      { currentJobTitle: 'Software developer' },
      'Its median pay is 73% lower than in your current line of work.',
    ],
    ['Janitor', { currentJobTitle: 'Software developer', minSalary: 30_000 }, null],
    ['Registered nurse', NURSE, null],
    ['Cashier', {}, null],
  ])('names the main gap for %s', (title, user, expectedGap) => {
    expect(assessCareer(user, title).mainGap).toBe(expectedGap);
  });

  it('keeps a reason for experience beside the interests', () => {
    expect(assessCareer(NURSE, 'Nurse practitioner').reasons).toEqual([
      'Health',
      'Helping people',
      'Builds on your work as a registered nurse',
    ]);
  });

  describe('on careers that have only O*NET ratings', () => {
    const index = createIndex(
      careers.map((career) => ({ ...career, hobbyTerms: [], fieldTerms: [], isBundled: false })),
    );

    it.each([
      ['loves hiking', 'Forester'],
      ['loves animals', 'Veterinarian'],
      ['cooking', 'Restaurant cook'],
      ['working with kids', 'Preschool teacher'],
    ])('matches "%s" to %s', (interest, title) => {
      expect(listTitles({ interests: [interest] }, {}, index)).toContain(title);
    });
  });
});
