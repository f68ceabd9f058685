import { describe, expect, it } from 'vitest';
import { ACTIVITY_LEXICON } from '../lexicon/activities.ts';
import { FIELD_LEXICON } from '../lexicon/fields.ts';
import { TRAIT_LEXICON } from '../lexicon/traits.ts';
import { getTopicKey } from '../phrases.ts';
import {
  assessCareer,
  bundledIndex,
  careers,
  createProfile,
  getFactor,
  listTitles,
} from './fixtures.ts';

function listLabels(topics) {
  return topics.map(({ label }) => label);
}

describe('buildUserProfile', () => {
  it.each([
    ['loves animals but hates blood', ['animals'], ['blood']],
    ['LOVES  Hiking, cooking and music!', ['Hiking', 'cooking', 'music'], []],
    ['interested in UX design', ['UX design'], []],
    ['wants to switch from teaching to tech', ['tech'], ['teaching']],
    ['wants to get out of retail', [], ['retail']],
    ['wants an outdoor job without math', ['outdoor job'], ['math']],
    ['doesn’t want a desk job', [], ['desk job']],
    ['likes working with their hands', ['working with your hands'], []],
    ["doesn't mind blood", [], []],
  ])('reads "%s" as interests %j and dislikes %j', (text, expectedInterests, expectedDislikes) => {
    const { interests, dislikes } = createProfile({ goals: [text] });

    expect(listLabels(interests)).toEqual(expectedInterests);
    expect(listLabels(dislikes)).toEqual(expectedDislikes);
  });

  it.each([
    'wants better work-life balance',
    'wants to excel in her studies',
    'wants to build a career',
    'wants to get promoted',
    'wants a career change',
    'hates her current job',
    'needs health insurance',
    'wants to protect her mental health',
    "doesn't want to go back to school",
    'dislikes his manager',
    'dislikes office politics',
  ])('finds no topic in "%s"', (text) => {
    const { interests, dislikes } = createProfile({ goals: [text] });

    expect(listLabels([...interests, ...dislikes])).toEqual([]);
  });

  it.each([
    ['store manager, 15 years', 'Retail store manager', 180],
    ['was a nurse for twenty years', 'Registered nurse', 240],
    ['worked as an electrician for 18 months', 'Electrician', 18],
    ['cashier at a grocery store', 'Cashier', null],
  ])('reads "%s" as the job %s', (text, expectedTitle, expectedMonths) => {
    const [job] = createProfile({ experience: [text] }).jobs;

    expect([job.entry.career.title, job.months]).toEqual([expectedTitle, expectedMonths]);
  });

  it.each([
    'works at a law firm',
    'shadowed a doctor',
    'nursing student',
    'has an MBA',
    'no experience as a nurse',
    'volunteered as a teacher',
  ])('finds no job in "%s"', (text) => {
    expect(listLabels(createProfile({ experience: [text] }).jobs)).toEqual([]);
  });

  it.each(['not very organized', 'has social anxiety', 'gets stressed under pressure'])(
    'finds no trait or dislike in "%s"',
    (text) => {
      const { traits, dislikes } = createProfile({ personality: [text] });

      expect(listLabels([...traits, ...dislikes])).toEqual([]);
    },
  );

  it('reads a preference filed under personality as an interest', () => {
    const { interests } = createProfile({ personality: ['prefers working outdoors'] });

    expect(listLabels(interests)).toEqual(['working outdoors']);
  });

  it('distinguishes words that share a stem', () => {
    expect(listTitles({ interests: ['animals'] })).not.toContain('Animator');
    expect(listTitles({ interests: ['animation'] })).not.toContain('Veterinarian');
  });

  it('gives a repeated interest no extra weight', () => {
    const { estimatedScore } = assessCareer({ interests: ['design', 'loves design'] }, 'Architect');

    expect(estimatedScore).toBe(
      assessCareer({ interests: ['design'] }, 'Architect').estimatedScore,
    );
  });

  it.each([
    ['RN', '4 years as an RN'],
    ['ICU Nurse', '4 years as an ICU nurse'],
    ['REGISTERED NURSE', '4 years as a registered nurse'],
  ])('words the job title "%s" as "%s"', (currentJobTitle, expectedEvidence) => {
    const { evidence } = getFactor(
      { currentJobTitle, years: 4 },
      'Nurse practitioner',
      'experience',
    );

    expect(evidence).toBe(expectedEvidence);
  });
});

describe('lexicon', () => {
  it('names only terms and O*NET elements that bundled careers have', () => {
    const termKeys = new Set(
      careers
        .flatMap(({ hobbyTerms, fieldTerms, skills }) => [...hobbyTerms, ...fieldTerms, ...skills])
        .map(getTopicKey),
    );

    const unknownFeatures = [...FIELD_LEXICON, ...ACTIVITY_LEXICON, ...TRAIT_LEXICON]
      .flatMap(([, weights]) => Object.keys(weights))
      .filter((feature) => !feature.startsWith('code:') && !bundledIndex.features.has(feature))
      .filter((feature) => !termKeys.has(getTopicKey(feature.replace('term:', ''))));

    expect(unknownFeatures).toEqual([]);
  });
});
