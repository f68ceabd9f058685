import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchCareers } from '../searchCareers.ts';
import { createSearchIndex } from '../searchIndex.ts';
import { careers, createIndexWithImportedCareer, getTitles, index } from './searchFixtures.ts';

function searchTitles(query: string) {
  return getTitles(searchCareers(index, query));
}

describe('searchCareers', () => {
  it('orders the titles that a prefix starts by employment', () => {
    expect(searchTitles('nu').slice(0, 4)).toEqual([
      'Registered nurse',
      'Nursing assistant',
      'Licensed practical nurse',
      'Nurse practitioner',
    ]);
  });

  it.each([
    ['elec', 'Electrician'],
    ['plumb', 'Plumber'],
    ['cas', 'Cashier'],
    ['software dev', 'Software developer'],
    ['physical th', 'Physical therapist'],
    ['registered n', 'Registered nurse'],
  ])('completes "%s" to %s', (query, expectedTitle) => {
    expect(searchTitles(query)[0]).toBe(expectedTitle);
  });

  it.each([
    ['RN', 'Registered nurse'],
    ['HR', 'Human resources specialist'],
    ['UX', 'UX designer'],
    ['IT support', 'IT support specialist'],
    ['cop', 'Police officer'],
    ['coder', 'Software developer'],
    ['3rd grade teacher', 'Elementary school teacher'],
    ['TRUCK DRIVER ', 'Truck driver'],
    ['hotel mgr', 'Hotel manager'],
    ['hair dresser', 'Hairstylist'],
    ['firemen', 'Firefighter'],
    ['senior welder jobs', 'Welder'],
    ['architecture', 'Architect'],
  ])('reads "%s" as %s', (query, expectedTitle) => {
    expect(searchTitles(query)[0]).toBe(expectedTitle);
  });

  it.each([
    ['electrican', 'Electrician'],
    ['nusre', 'Registered nurse'],
    ['docter', 'Family doctor'],
    ['vetranarian', 'Veterinarian'],
    ['overnight truckdriver', 'Truck driver'],
  ])('corrects "%s" to %s', (query, expectedTitle) => {
    expect(searchTitles(query)[0]).toBe(expectedTitle);
  });

  it.each([
    ['animals', 'Veterinarian'],
    ['hiking', 'Park ranger'],
    ['excel', 'Accountant'],
    ['work with kids', 'Preschool teacher'],
  ])('finds the interest or skill "%s" in %s', (query, expectedTitle) => {
    expect(searchTitles(query).slice(0, 5)).toContain(expectedTitle);
  });

  it('puts title matches above interest matches', () => {
    expect(searchTitles('animals').slice(0, 2)).toEqual(['Animal caretaker', 'Animal trainer']);
  });

  it('does not relate animals to animation', () => {
    expect(searchTitles('animals')).not.toContain('Animator');
  });

  it('leaves out careers that share only a common word with the query', () => {
    expect(searchTitles('dental assistant')).not.toContain('Executive assistant');
  });

  it('puts every career first for its own title', () => {
    expect(careers.map(({ title }) => searchTitles(title)[0])).toEqual(getTitles(careers));
  });

  it('ranks an own title above the alternate title of a larger career', () => {
    const importedIndex = createIndexWithImportedCareer({ title: 'Barista' });

    const titles = getTitles(searchCareers(importedIndex, 'barista'));

    expect(titles.slice(0, 2)).toEqual(['Barista', 'Fast food worker']);
  });

  it('finds an imported career by an O*NET job title', () => {
    const importedIndex = createIndexWithImportedCareer({
      title: 'Glazier',
      jobTitles: ['Window Setter'],
    });

    expect(searchCareers(importedIndex, 'window setter')[0].title).toBe('Glazier');
  });

  it('prefers the completion of a prefix to an equal O*NET abbreviation', () => {
    const importedIndex = createIndexWithImportedCareer({ title: 'Glazier', jobTitles: ['NU'] });

    expect(searchCareers(importedIndex, 'nu')[0].title).toBe('Registered nurse');
  });

  it.each(['c++', 'C#'])('matches "%s" as a whole word', (query) => {
    expect(searchTitles(query)).toEqual(['Software developer']);
  });

  it('ignores quotes', () => {
    expect(searchTitles('"welder"')[0]).toBe('Welder');
  });

  it.each(['', '  ', '%', '%%', "''", '🙂', 'zzzz', 'asdfgh', 'lorem ipsum'])(
    'returns nothing for "%s"',
    (query) => {
      expect(searchTitles(query)).toEqual([]);
    },
  );

  it('returns nothing from an empty catalog', () => {
    expect(searchCareers(createSearchIndex([]), 'nurse')).toEqual([]);
  });

  it('returns each career at most once for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const titles = searchTitles(query);
        expect(new Set(titles).size).toBe(titles.length);
      }),
      { seed: 1 },
    );
  });
});
