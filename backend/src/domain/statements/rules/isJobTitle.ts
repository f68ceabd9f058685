import { anyOf } from '../../text/anyOf.ts';

/** Last words that mean a job even without an article before the title. */
const COMMON_JOB_NOUN = anyOf(
  'nurse|midwife|aide|medic|paramedic|surgeon|doctor|therapist|pharmacist|chef|barista|waitress',
  'waiter|bartender|hostess|cashier|clerk|agent|rep|representative|analyst|architect|secretary',
  'teacher|professor|manager|supervisor|engineer|developer|dev|programmer|designer|accountant',
  'driver|trucker|technician|electrician|plumber|welder|mechanic|worker|assistant|receptionist',
  'pilot|lifeguard|nanny|maid|lawyer|attorney|paralegal|officer|cop|detective|rn|lpn|lvn|cna|emt',
  '(?:line|prep) cook|(?:vet|pharmacy|lab) tech',
);
const COMMON_JOB_NOUN_PATTERN = new RegExp(`\\b${COMMON_JOB_NOUN}$`, 'i');

/** The last word of a job title: an agent noun, or one of the common titles without such a suffix. */
const JOB_NOUN_PATTERN = new RegExp(
  `\\b${anyOf(
    '[a-z]{2,}(?:er|or|ist|ian|ant|man|woman|person|smith)',
    COMMON_JOB_NOUN,
    'vet|tech|cook|host|associate|executive|admin|lead|guard|coach|judge|guide|actress',
    'principal|superintendent|president|chief|captain|sergeant|marine|intern|apprentice',
    'np|cpa|ceo|cfo|cto|vp|pm|swe|dj',
  )}$`,
  'i',
);

/** Phrases that only end like a title: "I'm tired rn", "I'm considering nurse". */
const NON_TITLE_PATTERN =
  /\b(?:not|no|any|maybe|told|considering|thinking|becoming|studying|picking|choosing|getting|leaning|going|doing)\b|(?<!\b(?:icu|er|nicu|travel)) rn$/i;

/** Agent nouns that name a relative, a belief, a pastime or a stage of life. */
const NON_JOB_NOUN_PATTERN = new RegExp(
  `\\b${anyOf(
    '(?:grand|step)?(?:mother|father)|sister|brother|daughter|widower|woman|human|teenager|minor',
    'grader|schooler|freshman|junior|senior|major|beginner|starter|newcomer|fresher|learner|seeker|changer|leaver',
    'veteran|immigrant|foreigner|survivor|member|user|customer|applicant|homeowner|volunteer',
    'christian|buddhist|atheist|feminist|lesbian|vegetarian|canadian|australian|indian|asian|german',
    'lover|gamer|runner|hiker|reader|traveler|swimmer|smoker|believer|follower|sucker',
    '(?:over)?thinker|listener|talker|solver|player|doer|dreamer|loner|pleaser|(?:over)?achiever',
    'perfectionist|optimist|pessimist|realist|generalist|procrastinator|worrier|bloomer',
    'loser|quitter|disaster|imposter|impostor|older|younger|better|over|under|after|for|semester',
  )}$`,
  'i',
);

/** Words that make the phrase a judgment or an ambition: "a good writer", "an aspiring chef". */
const NON_JOB_MODIFIER_PATTERN = new RegExp(
  `^${anyOf(
    'bit|little|lot|very|pretty|big|huge|total|avid|amateur|natural|born|aspiring|future|wannabe',
    'good|great|decent|excellent|strong|hard|fast|quick|slow|bad|poor|terrible',
  )}\\b`,
  'i',
);

/** Tells a job ("retail manager") from the other things that follow "I'm a" ("single mother"). */
export function isJobTitle(phrase: string): boolean {
  return (
    JOB_NOUN_PATTERN.test(phrase) &&
    !NON_JOB_NOUN_PATTERN.test(phrase) &&
    !NON_JOB_MODIFIER_PATTERN.test(phrase)
  );
}

/** The stricter test for a phrase without an article: "I was civil engineer", "teacher here". */
export function isCommonJobTitle(phrase: string): boolean {
  return (
    COMMON_JOB_NOUN_PATTERN.test(phrase) && !NON_TITLE_PATTERN.test(phrase) && isJobTitle(phrase)
  );
}
