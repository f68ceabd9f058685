import { describe, expect, it } from 'vitest';
import { assessCareer, createIndex, getCareer } from './fixtures.ts';

const USERS = {
  'a user with no facts': {},
  'a high school graduate': { educationLevel: 'high_school' },
  'a graduate in an unknown field': { educationLevel: 'bachelor' },
  'a history graduate': { educationLevel: 'bachelor', experience: ['studied history'] },
  'a nursing graduate': { educationLevel: 'bachelor', experience: ['has a degree in nursing'] },
  'a graduate studying nursing': { educationLevel: 'bachelor', currentJobTitle: 'Nursing student' },
  'a nurse with a bachelor’s': { educationLevel: 'bachelor', currentJobTitle: 'Registered nurse' },
  'a nurse with an associate’s': {
    educationLevel: 'associate',
    currentJobTitle: 'Registered nurse',
  },
  'a nurse of unknown education': { currentJobTitle: 'Registered nurse' },
  'a teacher': { educationLevel: 'bachelor', currentJobTitle: 'Elementary school teacher' },
  'a former accountant': { experience: ['former accountant'] },
  'a former electrician': { experience: ['former electrician'] },
};

describe('trainingMonths', () => {
  it.each([
    ['a user with no facts', 48, 'Accountant'],
    ['a high school graduate', 0, 'School bus driver'],
    ['a high school graduate', 12, 'Truck driver'],
    ['a high school graduate', 18, 'Machinist'],
    ['a high school graduate', 48, 'Electrician'],
    ['a high school graduate', 72, 'Nurse practitioner'],
    ['a high school graduate', 132, 'Family doctor'],
    ['a graduate in an unknown field', 0, 'Mechanical engineer'],
    ['a graduate in an unknown field', 24, 'Registered nurse'],
    ['a history graduate', 0, 'Marketing specialist'],
    ['a history graduate', 0, 'Stockbroker'],
    ['a history graduate', 12, 'High school teacher'],
    ['a history graduate', 24, 'Dental hygienist'],
    ['a history graduate', 24, 'Registered nurse'],
    ['a history graduate', 24, 'Mechanical engineer'],
    ['a history graduate', 48, 'Nurse practitioner'],
    ['a history graduate', 48, 'Lawyer'],
    ['a history graduate', 24, 'Airline pilot'],
    ['a nursing graduate', 0, 'Registered nurse'],
    ['a graduate studying nursing', 24, 'Registered nurse'],
    ['a nurse with a bachelor’s', 24, 'Nurse practitioner'],
    ['a nurse with a bachelor’s', 24, 'Dental hygienist'],
    ['a nurse with an associate’s', 0, 'Registered nurse'],
    ['a nurse with an associate’s', 48, 'Nurse practitioner'],
    ['a nurse of unknown education', 24, 'Nurse practitioner'],
    ['a teacher', 0, 'Middle school teacher'],
    ['a former accountant', 0, 'Financial analyst'],
    ['a former electrician', 0, 'Electrician'],
  ])('for %s is %i to become %s', (userName, expectedMonths, title) => {
    expect(assessCareer(USERS[userName], title).trainingMonths).toBe(expectedMonths);
  });

  it('treats a health practitioner as licensed when isLicenseRequired is null', () => {
    const index = createIndex([
      { ...getCareer('Dental hygienist'), isLicenseRequired: null, isBundled: false },
    ]);

    expect(
      assessCareer({ educationLevel: 'master' }, 'Dental hygienist', index).trainingMonths,
    ).toBe(24);
  });
});
