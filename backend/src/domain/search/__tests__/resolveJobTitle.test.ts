import { describe, expect, it } from 'vitest';
import { resolveJobTitle } from '../resolveJobTitle.ts';
import { careers, createIndexWithImportedCareer, getTitles, index } from './searchFixtures.ts';

describe('resolveJobTitle', () => {
  it.each([
    ['RN', 'Registered nurse'],
    [' NURSE ', 'Registered nurse'],
    ['retail manager', 'Retail store manager'],
    ['store manager', 'Retail store manager'],
    ['Sr. software engineer II', 'Software developer'],
    ['part-time cashier at a pharmacy', 'Cashier'],
    ['Manager of a restaurant', 'Restaurant manager'],
    ['weekend night shift nurse', 'Registered nurse'],
    ['electrican', 'Electrician'],
    ['sofware engineer', 'Software developer'],
    ['retail', 'Retail salesperson'],
  ])('resolves "%s" to %s', (title, expectedTitle) => {
    expect(resolveJobTitle(index, title)?.title).toBe(expectedTitle);
  });

  it('resolves every career’s title to that career', () => {
    const titles = careers.map(({ title }) => resolveJobTitle(index, title)?.title);

    expect(titles).toEqual(getTitles(careers));
  });

  it.each([
    '',
    '?',
    'n/a',
    'not sure',
    'dragon tamer',
    'dragon trainer',
    'stay-at-home parent',
    'nursing student',
    'high school',
    'assistant',
    'law',
    'hiking',
  ])('returns null for "%s"', (title) => {
    expect(resolveJobTitle(index, title)).toBeNull();
  });

  describe('after an import', () => {
    const importedIndex = createIndexWithImportedCareer({
      title: 'Nanny',
      jobTitles: ['Governess', 'Assistant', 'Homemaker'],
    });

    it.each(['nanny', 'governess'])('resolves "%s" to the imported career', (title) => {
      expect(resolveJobTitle(importedIndex, title)?.title).toBe('Nanny');
    });

    it.each(['assistant', 'homemaker'])(
      'returns null for "%s" although O*NET lists it',
      (title) => {
        expect(resolveJobTitle(importedIndex, title)).toBeNull();
      },
    );
  });
});
