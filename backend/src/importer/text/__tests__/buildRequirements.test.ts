import { describe, expect, it } from 'vitest';
import { buildRequirements } from '../buildRequirements.ts';

describe('buildRequirements', () => {
  it('lists education, experience and training in that order', () => {
    const requirements = buildRequirements({
      entryEducation: 'master',
      experienceLevel: 'five_years_or_more',
      trainingLevel: 'residency',
    });

    expect(requirements).toMatchObject([
      { kind: 'education', title: 'Master’s degree' },
      { kind: 'experience', detail: 'Five years or more in a related job' },
      { kind: 'training', title: 'Internship or residency' },
    ]);
  });

  it('omits experience and training that entry does not require', () => {
    const requirements = buildRequirements({
      entryEducation: 'some_college',
      experienceLevel: 'none',
      trainingLevel: 'none',
    });

    expect(requirements).toMatchObject([{ kind: 'education', title: 'Some college' }]);
  });
});
