/** The lower-case words on each side of a phrase, up to the ends of its sentence. */
export interface MentionContext {
  before: string;
  after: string;
}

function endsWithAny(...patterns: string[]): RegExp {
  return new RegExp(`(?:^| )(?:${patterns.join('|')})$`);
}

function startsWithAny(...patterns: string[]): RegExp {
  return new RegExp(`^(?:${patterns.join('|')})(?: |$)`);
}

const BEFORE_GOAL_PATTERN = endsWithAny(
  'becom(?:e|ing)(?: an?)?',
  '(?:(?:to|wanna|i) be|(?:career|job|work) as) an?',
  '(?:what|much) (?:does|do|can|would) an?',
);
const BEFORE_TITLE_PATTERN = endsWithAny('(?:be|being|as|am|im) an?');
const BEFORE_CHOICE_PATTERN = endsWithAny(
  '(?:compare|between|vs|versus|i fit|fit for|plan for)(?: an?)?',
  'compare .+ (?:and|with|to)(?: an?)?',
  '(?:switch|switching|change|changing|transition|transitioning|pivot) (?:careers? )?(?:to|into)',
);
const BEFORE_TOPIC_PATTERN = endsWithAny(
  '(?:what|how|me|more|think|thinking) about(?: an?)?',
  'considering',
);
const AFTER_TOPIC_PATTERN = startsWithAny(',|and|or|but|instead');
const BEFORE_FIELD_PATTERN = endsWithAny(
  '(?:careers?|jobs?|work|working|internships?|future|roles?|interest|interested) in(?: the)?',
  '(?:degree|major|majoring|majored|minor|bachelors|masters|phd|diploma|speciali[sz]e) in',
  '(?:go|going|get|getting|break|breaking|move|moving) into(?: the)?',
  'study|studying|studied|pursue|pursuing|field of',
);
const AFTER_CAREER_PATTERN = startsWithAny(
  '(?:career|job|role|position|major|degree|field|internship|apprenticeship|student)s?',
  'salary|salaries|industry|vs|versus',
  '(?:make|earn)$',
  '(?:a good|right|good) (?:career|job|fit|for me)',
);
const BEFORE_OTHER_PERSON_PATTERN = endsWithAny(
  '(?:my|our|his|her|their|your)(?: old| new| former| current| own| favorite)?',
  '(?:talk|talked|talking|speak|spoke|go|went) (?:to|with) (?:an?|the)',
  '(?:ask|asked|see|seeing|saw|call|called|hire|hired) (?:an?|the)',
);
const BEFORE_REQUIREMENT_PATTERN = endsWithAny(
  '(?:needs?|requires?|involves?|includes?|without)(?: an?| any| to know)?',
  'come with|lot of|much|bad at',
);
const AFTER_VERB_PATTERN = startsWithAny('me|my|them');
const AFTER_BENEFIT_PATTERN = startsWithAny('benefits|coverage|costs');

/** "Become a …". */
export function hasGoalCue({ before }: MentionContext): boolean {
  return BEFORE_GOAL_PATTERN.test(before);
}

/** "Become a …" or "I am a …". */
export function hasTitleCue(context: MentionContext): boolean {
  return hasGoalCue(context) || BEFORE_TITLE_PATTERN.test(context.before);
}

/** "What about …?" */
export function hasTopicCue({ before, after }: MentionContext): boolean {
  return BEFORE_TOPIC_PATTERN.test(before) && (after === '' || AFTER_TOPIC_PATTERN.test(after));
}

/** "A career in …". */
export function hasFieldCue({ before }: MentionContext): boolean {
  return BEFORE_FIELD_PATTERN.test(before);
}

/** "Compare …" or "… salary", for a title and a field alike. */
export function hasCareerCue({ before, after }: MentionContext): boolean {
  return BEFORE_CHOICE_PATTERN.test(before) || AFTER_CAREER_PATTERN.test(after);
}

/** "My teacher said", "ask a lawyer". */
export function isOtherPerson({ before }: MentionContext): boolean {
  return BEFORE_OTHER_PERSON_PATTERN.test(before);
}

/** "Does it involve coding?" asks about the career that is already under discussion. */
export function isJobCondition({ before, after }: MentionContext): boolean {
  return BEFORE_REQUIREMENT_PATTERN.test(before) || AFTER_BENEFIT_PATTERN.test(after);
}

/** "Don't judge me". */
export function isUsedAsVerb({ after }: MentionContext): boolean {
  return AFTER_VERB_PATTERN.test(after);
}
