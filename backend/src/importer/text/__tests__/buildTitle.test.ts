import { describe, expect, it } from 'vitest';
import { buildTitle } from '../buildTitle.ts';

describe('buildTitle', () => {
  it.each([
    ['Nuclear Engineers', 'Nuclear engineer'],
    ['Midwives', 'Midwife'],
    ['Solar Energy Systems Engineers', 'Solar energy systems engineer'],
    ['Senior GIS Analysts', 'Senior GIS analyst'],
    ['Business English Tutors', 'Business English tutor'],
    ['Treasurers and Controllers', 'Treasurer or controller'],
    ['Arbitrators, Mediators, and Conciliators', 'Arbitrator, mediator, or conciliator'],
    ['Soil and Plant Scientists', 'Soil and plant scientist'],
    ['Energy Engineers, Except Wind and Solar', 'Energy engineer'],
    ['Cooks, Short Order', 'Short order cook'],
    ['History Teachers, Postsecondary', 'History professor'],
    ['Career/Technical Education Teachers, Secondary School', 'High school vocational teacher'],
    ['First-Line Supervisors of Security Workers', 'Security supervisor'],
    ['Helpers--Roofers', 'Roofer helper'],
    ['Calibration Technologists and Technicians', 'Calibration technician'],
    [
      'Rolling Machine Setters, Operators, and Tenders, Metal and Plastic',
      'Rolling machine operator',
    ],
  ])('turns %j into %j', (officialTitle, expectedTitle) => {
    expect(buildTitle('47-2901.00', officialTitle)).toBe(expectedTitle);
  });

  it('prefers the override of a career', () => {
    expect(buildTitle('47-2082.00', 'Tapers')).toBe('Drywall taper');
  });
});
