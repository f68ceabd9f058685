import { describe, expect, it } from 'vitest';
import { readBundledCatalog } from '../../../services/catalog/bundledCatalog.ts';
import { createCatalog } from '../catalog.ts';
import { describeAdditionalRequirement, listNextRoles } from '../nextRoles.ts';

const catalog = createCatalog(await readBundledCatalog(), []);

function findCareer(title) {
  return catalog.careers.find((career) => career.title === title);
}

function listFallbackTitles(title, relatedTitles) {
  const career = findCareer(title);
  const relatedCareerIds = ['99-9999.00', ...relatedTitles.map((name) => findCareer(name).id)];
  const figures = { ...career.figures, relatedCareerIds };
  return listNextRoles(catalog, { ...career, nextCareerIds: [], figures }).map(
    (role) => role.title,
  );
}

describe('listNextRoles without a bundled list', () => {
  it('returns the related careers with a higher median', () => {
    const titles = listFallbackTitles('Registered nurse', ['Nursing assistant', 'Nurse midwife']);

    expect(titles).toEqual(['Nurse midwife']);
  });

  it('does not compare an hourly median with a yearly one', () => {
    const titles = listFallbackTitles('Actor', ['Cashier', 'Musician or singer']);

    expect(titles).toEqual(['Musician or singer']);
  });
});

describe('describeAdditionalRequirement', () => {
  it.each([
    ['Bank teller', 'Bookkeeper', 'Needs a certificate or some college'],
    ['Home health aide', 'Licensed practical nurse', 'Needs a certificate and a license'],
    ['Bank teller', 'Electrician', 'Needs an apprenticeship and a license'],
    ['Registered nurse', 'Health services manager', 'Needs related experience'],
    [
      'Registered nurse',
      'Nursing instructor',
      'Needs a doctoral or professional degree and related experience',
    ],
    [
      'Nurse practitioner',
      'Nursing instructor',
      'Needs a doctoral or professional degree and related experience',
    ],
    ['Dermatologist', 'Orthopedic surgeon', 'Needs an internship or residency'],
    ['Accountant', 'Financial analyst', 'Needs new skills, but no higher degree'],
  ])('describes the step from %s to %s as %j', (title, nextTitle, expectedText) => {
    const text = describeAdditionalRequirement(findCareer(title), findCareer(nextTitle));

    expect(text).toBe(expectedText);
  });
});
