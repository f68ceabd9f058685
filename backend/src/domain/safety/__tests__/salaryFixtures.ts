import type { SupportedSalaries } from '../supportedSalaries.ts';

export const NURSE_ID = '29-1141.00';
export const ELECTRICIAN_ID = '47-2111.00';
export const ACTOR_ID = '27-2011.00';

export const SUPPORTED: SupportedSalaries = {
  careerFigures: [
    { careerId: NURSE_ID, amount: 97_550, period: 'year' },
    { careerId: NURSE_ID, amount: 135_320, period: 'year' },
    { careerId: ELECTRICIAN_ID, amount: 60_400, period: 'year' },
    { careerId: ACTOR_ID, amount: 23.33, period: 'hour' },
    { careerId: null, amount: 37_150, period: 'year' },
  ],
  userTexts: ["I'm 55, have a 401k and need $60k"],
};

export const UNCHANGED_TEXTS = [
  // Supplied figures, rounded or converted
  'The median is $97,550.',
  'Nurses earn about $98K, or nearly $100,000.',
  'The range is ~$100–135K.',
  'They make over $97,000 a year.',
  'That is $47 an hour ($46.90/hr), about $8,100 a month or $1,876 weekly.',
  'Monthly pay is about $8,100.',
  'Pay runs **$98–135K**.',
  'Actors earn $23.33 an hour, about $48,500 a year.',
  'Nurses earn about $37,000 more.',
  'It is about ninety-eight thousand dollars.',
  // The user's amount
  'Your $60k minimum is $5,000 a month. Ask for $75,000.',
  // Costs
  'There is a $200 exam fee.',
  'Expect tuition of about $40,000.',
  'Tuition at a state school in the U.S. is about $11,000 a year.',
  'Programs cost $5,000 at community colleges and up to $20,000 at private schools.',
  'Earning a degree costs between $20,000 and $40,000.',
  'You would pay $40,000 a year in tuition.',
  'The median debt is $30,000.',
  'Nurses earn $97,550 with $30,000 in student loans.',
  'Nurses earn $97,550 (tuition: $40,000).',
  'Bootcamps typically run $10–20K.',
  'A coding bootcamp is about $14,000.',
  'You could earn a $15,000 scholarship.',
  'You managed a $2 million budget.',
  'Coursera is $49 a month.',
  'It is a $4 billion industry.',
  // Other numbers
  'Ask about a 401k.',
  'Median pay is $97,550 with 180,800 openings a year through 2035.',
  'Expect 180,800 annual job openings and 190k new jobs.',
  'Openings: about 180,800 a year',
  'There are 3.3 million nurses, working 2,080 hours a year.',
  'Earn 30 credits, make 3 calls a day and pick one or two.',
  '1. Registered nurse (29-1141.00) 🩺 grows 5%',
];

export const REDACTED_TEXTS: [text: string, expected: string][] = [
  ...[
    '$250,000',
    '$250K',
    '250k',
    '$250000',
    '$ 250 000',
    'USD 250,000',
    'US$250,000',
    '250,000 USD',
    '250,000 dollars',
    '$1.2 million',
    '250 grand',
    '£97,550',
    '€85.000',
    '$80–120K',
    '$80,000 - $120,000',
    '$98–250K',
    'two hundred and fifty thousand dollars',
    // Near a supplied figure, but not a rounding of it
    '$97,560',
    '$99K',
    '$100,000',
    '$95,000',
    '$90,000',
    '$150,000',
    // More than 25% above the user's amount, or below it
    '$76,000',
    '$55,000',
  ].map((amount): [string, string] => [`It is ${amount} there.`, 'It is [no data] there.']),
  ['$250,000', '[no data]'],
  ['It is 250,000 a year.', 'It is [no data] a year.'],
  ['The median salary is 250,000.', 'The median salary is [no data].'],
  ['between $80,000 and $250,000', 'between [no data] and [no data]'],
  ['from $97,550 to $250,000', 'from $97,550 to [no data]'],
  ['It is **$250,000**.', 'It is **[no data]**.'],
  ['It is **250,000** dollars.', 'It is **[no data]**.'],
  ['It is $**250,000**.', 'It is **[no data]**.'],
  ['| Nurse | $250,000 | low tuition |', '| Nurse | [no data] | low tuition |'],
  ['It is $85/hr or $3,400 a week.', 'It is [no data]/hr or [no data] a week.'],
  ['It is $55 an hour.', 'It is [no data] an hour.'],
  ['It is $97,550 a month.', 'It is [no data] a month.'],
  ['The hourly wage is $85.', 'The hourly wage is [no data].'],
  ['Expect a $8,000 raise.', 'Expect a [no data] raise.'],
  ['Some make $401k.', 'Some make [no data].'],
  ['You could earn 250k selling houses.', 'You could earn [no data] selling houses.'],
  // A cost word that belongs to something else
  ['After a $200 exam fee you earn $250,000.', 'After a $200 exam fee you earn [no data].'],
  ['Tuition is $9,000, and it leads to $250,000.', 'Tuition is $9,000, and it leads to [no data].'],
  ['A $200 exam fee gets you $250,000.', 'A $200 exam fee gets you [no data].'],
  [
    'Tuition is worth it because nurses get $250K.',
    'Tuition is worth it because nurses get [no data].',
  ],
  ['You can earn $250,000 managing budgets.', 'You can earn [no data] managing budgets.'],
  ['Pay after student loans is $250,000.', 'Pay after student loans is [no data].'],
  ['Loan officer: $250,000', 'Loan officer: [no data]'],
  ['With no debt you reach $250,000.', 'With no debt you reach [no data].'],
  ['It is $250,000 in high-cost cities.', 'It is [no data] in high-cost cities.'],
  ['It is $250,000 for school counselors.', 'It is [no data] for school counselors.'],
  [
    'The typical figure with a degree is $250,000.',
    'The typical figure with a degree is [no data].',
  ],
];
