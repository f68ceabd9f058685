import { RIGGER } from './sourceFiles.ts';

/** A bundled career file without its figures. */
export function buildBundledText(overrides = {}) {
  return {
    id: RIGGER.id,
    title: 'Kite builder',
    category: 'arts_media',
    summary: 'Build kites and keep them flying.',
    responsibilities: ['Cut sails', 'Shape spars', 'Tune bridles', 'Test each kite'],
    dailyTasks: ['Read the forecast', 'Sew until noon', 'Fly after lunch'],
    requirements: [{ kind: 'license', title: 'Kite license', detail: 'Pass a flight test' }],
    skills: ['Sewing', 'Knots', 'Weather', 'Math'],
    alternateTitles: ['Kite maker', 'Kitesmith', 'Sail cutter'],
    fieldTerms: ['kite making'],
    hobbyTerms: ['outdoors'],
    levels: ['Apprentice', 'Builder', 'Master'].map((title) => ({
      title,
      requirement: 'Practice',
    })),
    nextCareerIds: [],
    isLicenseRequired: true,
    ...overrides,
  };
}
