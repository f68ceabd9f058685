import { anyOf } from '../../text/anyOf.ts';

// Cues are matched against the lower-case words of an amount's clause, separated by single spaces.

const FUNCTION_WORD = anyOf(
  'an?|the|and|or|but|plus|as|at|in|on|of|for|to|by|from|with|without|after|before|across|versus|vs',
  'despite|including|excluding|given|even',
  'is|was|has|means|seems|sounds|puts|covers|than|if|unless|once|when|while|that|this|no|less|minus',
);
/** An optional word that describes the noun after it: "exam" in "$200 exam fee". */
const MODIFIER = `(?:(?!${FUNCTION_WORD} )\\w+ )?`;
const HEDGE = anyOf(
  'about|around|roughly|near|nearly|almost|approx(?:imately)?|approach(?:es|ing)?|close to',
  'over|under|above|below|(?:more|less) than',
);
const QUALIFIER = anyOf(HEDGE, 'up to|at least|between|from|only|just|well');

const EARN = anyOf(
  'earn(?:s|ed|ing|ers?)?|mak(?:e|es|ing)|made',
  '(?:bring|pull)s? in|takes? home|commands?',
);
const SALARY_NOUN = anyOf(
  'salary|salaries|wages?|income|earnings|compensation|paychecks?|raises?|bonus(?:es)?|percentile',
  // Not "you pay $300" or "pay off a loan".
  '(?<!\\b(?:you|youll|youd|you \\w+|expect to) )pay(?! (?:for|off|back|down|tuition))',
);
export const COST_NOUN = anyOf(
  'costs?|costing|prices?|priced|fees?|tuition|expenses?|dues|rent|mortgage|debts?|loans?',
  'scholarships?|grants?|aid|savings|funds?|funding|budgets?|revenue|investment|reimbursement',
);
const COST_VERB =
  'spend|spending|borrow|borrowing|owe|save|saved|saving|set aside|invest|(?:youll|youd|you|expect to) pay';
const PURCHASE = `${anyOf(
  'exam|test|course|class(?:es)?|program|bootcamp|degree|certificate|certification|license|training',
  'school|college|book|tool|equipment|supplies|subscription|membership|laptop|project',
)}s?`;

/** "no debt" and "tuition-free" name no cost, nor do "loan officer" and "cost of living". */
const COST_TERM =
  '(?<!\\b(?:no|zero|without|little|low|high)(?: student)? )' +
  anyOf(COST_NOUN, COST_VERB) +
  `\\b(?! ${anyOf(
    'free|of living|(?:is|are) (?:low|free|covered)',
    '(?:officer|estimator|analyst|manager|writer|banker|accountant|collector|advisor|director)s?',
    'analysis|banking|management|writing|accounting|estimating',
  )}\\b)`;

const NOT_DEDUCTED = '(?<!(?:after|before|minus|despite)(?: \\w+){0,2} )';

/** Matched against the words before an amount. */
export const PRECEDING_CUES = {
  /** Marks a figure as rounded: "roughly", "just under". */
  hedge: new RegExp(`\\b${HEDGE}(?: [a-z]+){0,2}$`),
  earnVerb: new RegExp(`\\b${EARN}(?: ${QUALIFIER}){0,2}$`),
  salary: new RegExp(
    `\\b${anyOf(
      SALARY_NOUN,
      `(?:${EARN}|pays|paid|paying)(?! (?:an?|the|your|it|sure|sense|for|off)\\b)`, // not "earning a degree"
      `(?:median|hourly)(?! ${MODIFIER}${COST_NOUN}\\b)`,
    )}\\b`,
  ),
  cost: new RegExp(
    `\\b${anyOf(COST_TERM, `${PURCHASE} (?:\\w+ )?(?:runs?|charges?)\\b`)}(?: \\w+){0,9}$`,
  ),
  /** "tuition of about", but not "pay after tuition is". */
  adjacentCost: new RegExp(
    `${NOT_DEDUCTED}\\b${anyOf(COST_TERM, 'exam')}(?: is| are| of)?(?: ${QUALIFIER})?$`,
  ),
  /** "The bootcamp is", but not "with a degree it is". */
  purchase: new RegExp(
    `^(?:an? |the )?${MODIFIER}${MODIFIER}${PURCHASE} (?:is|are)(?: \\w+){0,2}$`,
  ),
  /** Tells a weight in pounds from money: "trucks rated up to". */
  weight: new RegExp(
    `\\b(?:(?:weigh|haul|lift|tow)(?:s|ing)?|rated|(?:truck|vehicle|load)s?)(?: of| at| ${QUALIFIER}){0,2}$`,
  ),
  count:
    /\b(?:openings|vacancies|employment|employs|workforce|population|enrollment)(?: [a-z]+){0,4}$/,
};

/** Matched against the words after an amount. */
export const FOLLOWING_CUES = {
  salary: new RegExp(`^(?:in )?${MODIFIER}${anyOf(SALARY_NOUN, 'median')}\\b`),
  cost: new RegExp(
    anyOf(
      `^(?:(?:in|of|for|on) )?${MODIFIER}${COST_TERM}`,
      // The purchase must end its phrase, unlike "school" in "$90,000 for school counselors".
      `^(?:(?:for|on|per) (?:an? |the )?)?${MODIFIER}${PURCHASE}(?:$| ${FUNCTION_WORD}\\b)`,
    ),
  ),
  /** The only counts that follow a period: "180,800 annual job openings". */
  jobCount: new RegExp(`^${MODIFIER}(?:openings|vacancies|hires|graduates)\\b`),
  /** A plural noun: "180,800 openings", "250k new jobs". */
  count: new RegExp(
    `^${MODIFIER}(?!${FUNCTION_WORD}\\b)(?:\\w+s|people|staff|children|men|women|feet|run|race)\\b`,
  ),
};
