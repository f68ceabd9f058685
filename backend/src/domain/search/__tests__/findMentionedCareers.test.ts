import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findMentionedCareers, findNamedCareers } from '../findMentionedCareers.ts';
import { careers, createIndexWithImportedCareer, getTitles, index } from './searchFixtures.ts';

function findNamedTitles(text: string) {
  return getTitles(findNamedCareers(index, text));
}

describe('findNamedCareers', () => {
  it('returns one career per mention, in order of mention', () => {
    expect(findNamedTitles('compare nurse and electrician')).toEqual([
      'Registered nurse',
      'Electrician',
    ]);
  });

  it('puts job titles before field terms', () => {
    expect(findNamedTitles('I study computer science but want to be a pilot')).toEqual([
      'Airline pilot',
      'Software developer',
    ]);
  });

  it('matches only the longest phrase', () => {
    expect(findNamedTitles('Are nurse practitioners in demand?')).toEqual(['Nurse practitioner']);
  });

  it('does not join a phrase across a comma', () => {
    expect(findNamedTitles('nurse, midwife')).toEqual(['Registered nurse', 'Nurse midwife']);
  });

  it('resolves every career’s title to that career', () => {
    const titles = careers.flatMap(({ title }) => findNamedTitles(`Is ${title} in demand?`));

    expect(titles).toEqual(getTitles(careers));
  });

  it.each([
    ['how well do I fit nursing?', 'Registered nurse'],
    ['I’m pre-med', 'Family doctor'],
    ['is psychology worth it', 'Psychologist'],
    ['Do RNs work nights?', 'Registered nurse'],
    ['Is IT support stressful?', 'IT support specialist'],
    ['I want to work in IT', 'IT support specialist'],
    ['How much does an electrican make?', 'Electrician'],
    ['my plumber apprenticeship starts soon', 'Plumber'],
  ])('reads "%s" as %s', (text, expectedTitle) => {
    expect(findNamedTitles(text)).toEqual([expectedTitle]);
  });

  it.each([
    ['How do I become a PA?', 'Physician assistant'],
    ['what do cooks make?', 'Restaurant cook'],
    ['Is a career in law realistic?', 'Lawyer'],
    ['what about music?', 'Musician or singer'],
    ['Model', 'Fashion model'],
  ])('accepts the ambiguous word of "%s" as %s', (text, expectedTitle) => {
    expect(findNamedTitles(text)).toEqual([expectedTitle]);
  });

  it('accepts an ambiguous word that is listed with a career', () => {
    expect(findNamedTitles('cook or welder?')).toEqual(['Restaurant cook', 'Welder']);
  });

  describe('after an import', () => {
    const importedIndex = createIndexWithImportedCareer({
      title: 'Neurologist',
      jobTitles: ['Headache Specialist', 'Epileptologist', 'Reader', 'Team Member'],
    });

    it.each([
      'Are neurologists happy?',
      'Is neurology hard?',
      'Are headache specialists happy?',
      'I met an epileptologist',
      'Can I become a reader?',
    ])('finds the imported career in "%s"', (text) => {
      expect(getTitles(findNamedCareers(importedIndex, text))).toEqual(['Neurologist']);
    });

    it.each(['I was never a fast reader', 'I am a reader', 'I am a team member'])(
      'ignores the everyday O*NET title in "%s"',
      (text) => {
        expect(findNamedCareers(importedIndex, text)).toEqual([]);
      },
    );

    it('matches an own title that contains commas', () => {
      const title = 'Ship captain, mate, or pilot';

      const namedCareers = findNamedCareers(
        createIndexWithImportedCareer({ title }),
        `Is ${title} for me?`,
      );

      expect(getTitles(namedCareers)).toEqual([title]);
    });
  });
});

describe('findMentionedCareers', () => {
  it('lists further candidates after the best career of each mention', () => {
    const titles = getTitles(findMentionedCareers(index, 'pilot or plumber?'));

    expect(titles).toEqual(['Airline pilot', 'Plumber', 'Commercial pilot']);
  });

  it('returns the first 5 of more careers', () => {
    const text = 'welder, baker, dentist, lawyer, barber, florist';

    expect(getTitles(findMentionedCareers(index, text))).toEqual([
      'Welder',
      'Baker',
      'Dentist',
      'Lawyer',
      'Barber',
    ]);
  });

  it.each([
    '',
    'and what does it pay?',
    'AND WHAT DOES IT PAY?',
    'I am interested in it',
    'Suggest careers for me',
    'How do I advance?',
    'What do you know about me?',
    'make a plan',
    'my manager is awful',
    'My teacher says I should try',
    'Should I talk to a lawyer first?',
    'I live in PA',
    'thanks, counselor',
    'What education do I need?',
    'What about insurance?',
    'What about healthcare benefits?',
    'Does it involve coding?',
    'Will AI replace it?',
    'I make $20/hr rn',
    'Should I act or wait?',
    'Don’t judge me',
    'Is there job security?',
    'Can it support a family?',
    'I like animals',
  ])('finds nothing in "%s"', (text) => {
    expect(getTitles(findMentionedCareers(index, text))).toEqual([]);
  });

  it('starts with the named careers for any text', () => {
    const phrases = careers.flatMap((career) => [...career.alternateTitles, ...career.fieldTerms]);
    const parts = fc.array(fc.oneof(fc.constantFrom(...phrases), fc.string({ unit: 'binary' })));

    fc.assert(
      fc.property(parts, (textParts) => {
        const text = textParts.join(' ');
        const expectedTitles = findNamedTitles(text);
        const titles = getTitles(findMentionedCareers(index, text));
        expect(titles.slice(0, expectedTitles.length)).toEqual(expectedTitles);
      }),
      { seed: 1 },
    );
  });
});
