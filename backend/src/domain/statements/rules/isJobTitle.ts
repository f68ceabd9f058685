import { anyOf } from '../../text/anyOf.ts';

/** The last word of a job title: an agent noun, or one of the common titles without such a suffix. */
const JOB_NOUN_PATTERN = new RegExp(
  `\\b${anyOf(
    '[a-z]{2,}(?:er|or|ist|ian|ant|man|woman|person|smith)',
    'nurse|midwife|aide|medic|paramedic|surgeon|vet|tech|chef|cook|barista|waitress|host|hostess',
    'clerk|agent|rep|representative|analyst|architect|associate|executive|secretary|admin|lead|dev',
    'pilot|mechanic|guard|lifeguard|coach|nanny|maid|attorney|paralegal|judge|cop|detective|guide',
    'principal|superintendent|president|chief|captain|sergeant|marine|intern|apprentice|actress',
    'rn|lpn|lvn|cna|np|emt|cpa|ceo|cfo|cto|vp|pm|swe|dj',
  )}$`,
  'i',
);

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
