import { countries } from 'countries-list';

const US_STATE_NAMES = {
  AL: 'Alabama',
  AK: 'Alaska',
  AZ: 'Arizona',
  AR: 'Arkansas',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DE: 'Delaware',
  DC: 'District of Columbia',
  FL: 'Florida',
  GA: 'Georgia',
  GU: 'Guam',
  HI: 'Hawaii',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  IA: 'Iowa',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  ME: 'Maine',
  MD: 'Maryland',
  MA: 'Massachusetts',
  MI: 'Michigan',
  MN: 'Minnesota',
  MS: 'Mississippi',
  MO: 'Missouri',
  MT: 'Montana',
  NE: 'Nebraska',
  NV: 'Nevada',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NY: 'New York',
  NC: 'North Carolina',
  ND: 'North Dakota',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  PR: 'Puerto Rico',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  VI: 'US Virgin Islands',
  UT: 'Utah',
  VT: 'Vermont',
  VA: 'Virginia',
  WA: 'Washington',
  WV: 'West Virginia',
  WI: 'Wisconsin',
  WY: 'Wyoming',
};

/** BLS reports these territories as states, so they are not also listed as countries. */
const US_TERRITORY_CODES = ['GU', 'PR', 'VI'];

const REGION_ALIASES = {
  us: 'US',
  usa: 'US',
  america: 'US',
  dc: 'US-DC',
  'washington dc': 'US-DC',
  uk: 'GB',
  britain: 'GB',
  england: 'GB',
  scotland: 'GB',
  wales: 'GB',
  'northern ireland': 'GB',
};

/** Names by region code: US states (`US-OH`), then countries (`US`, `GB`). */
export const REGION_NAMES: Record<string, string> = Object.fromEntries([
  ...Object.entries(US_STATE_NAMES).map(([code, name]) => [`US-${code}`, name]),
  ...Object.entries(countries)
    .filter(([code]) => !US_TERRITORY_CODES.includes(code))
    .map(([code, country]) => [code, country.name]),
]);

const REGION_CODES_BY_NAME = new Map([
  // Reversed so that a state wins a name that it shares with a country (Georgia).
  ...Object.entries(REGION_NAMES)
    .reverse()
    .map(([code, name]): [string, string] => [name.toLowerCase(), code]),
  ...Object.entries(REGION_ALIASES),
]);

const STATE_MENTION_PATTERN = new RegExp(
  `\\bin (${Object.values(US_STATE_NAMES).join('|')})\\b(?!,? d\\.?c\\b)`,
  'i',
);

export function findRegionCode(name: string): string | null {
  return REGION_CODES_BY_NAME.get(name.trim().toLowerCase().replace(/^the /, '')) ?? null;
}

export function getRegionName(regionCode: string): string {
  return REGION_NAMES[regionCode] ?? regionCode;
}

/** `US-TX` for "What do nurses earn in Texas?". */
export function findMentionedState(text: string): string | null {
  return findRegionCode(STATE_MENTION_PATTERN.exec(text)?.[1] ?? '');
}
