import pluralize from 'pluralize';
import { convertToSentenceCase } from './sentences.ts';
import { TITLE_OVERRIDES } from './titleOverrides.ts';

/** Endings of the plurals that name people, unlike "Systems" or "Economics". */
const ROLE_ENDINGS = [
  'ers|ors|eurs|ists|ysts|ians|ants|ents|ives|esses|smiths|masons|wrights|persons|guards',
  'actuaries|aides|architects|athletes|bailiffs|baristas|bellhops|chefs|clerks|coaches|concierges',
  'cooks|escorts|guides|hosts|jockeys|judges|magistrates|maids|mechanics|models|nannies|nurses',
  'orderlies|paralegals|paramedics|pilots|roustabouts|scouts|secretaries|surgeons|wardens',
];
const ROLE_PATTERN = new RegExp(`\\b[a-z]*(${ROLE_ENDINGS.join('|')})\\b`, 'i');

/** Applied in order to an O*NET title. */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  [/, (Except|Including) .*/, ''],
  [/^First-Line Supervisors of (.+?)( Workers)?$/, '$1 Supervisors'],
  [/^Helpers--(.+?)( Workers)?$/, '$1 Helpers'],
  [/Teachers, Postsecondary$/, 'Professors'],
  [/Secondary School$/, 'High School'],
  [/Career\/Technical Education/, 'Vocational'],
  [/(Setters, )?Operators,? and Tenders/, 'Operators'],
  [/Operators, Metal and Plastic$/, 'Operators'],
  [/ing Machine Tool/, 'ing Machine'],
  [/(Technologists and Technicians|Installers and Repairers)/, 'Technicians'],
  [/Mechanics and Service Technicians/, 'Mechanics'],
];

/** "Cooks, Short Order" becomes "Short Order Cooks". */
function moveQualifierToFront(title: string): string {
  const parts = title.split(', ');
  const qualifierIndex = parts.findLastIndex((part) => ROLE_PATTERN.test(part)) + 1;
  const qualifier = parts.slice(qualifierIndex).join(', ');
  return `${qualifier} ${parts.slice(0, qualifierIndex).join(', ')}`.trim();
}

/** One person holds one of several listed roles, so "and" after a role becomes "or". */
function singularizeRoles(title: string): string {
  return title
    .split(' ')
    .map((word, index, words) =>
      word === 'and' && ROLE_PATTERN.test(words[index - 1] ?? '')
        ? 'or'
        : word.replace(ROLE_PATTERN, (role) => pluralize.singular(role)),
    )
    .join(' ');
}

/** Turns an O*NET title into a singular, sentence-case one. */
export function buildTitle(careerId: string, officialTitle: string): string {
  const override = TITLE_OVERRIDES[careerId];
  if (override) return override;
  const rewrittenTitle = REWRITE_RULES.reduce(
    (title, [pattern, replacement]) => title.replace(pattern, replacement),
    officialTitle,
  );
  return convertToSentenceCase(singularizeRoles(moveQualifierToFront(rewrittenTitle)));
}
