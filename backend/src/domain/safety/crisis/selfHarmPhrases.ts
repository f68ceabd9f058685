import { anyOf } from '../../text/anyOf.ts';
import {
  COORDINATED,
  type CrisisPhrases,
  INTEND_TO,
  notAfter,
  notBefore,
  skipWords,
  STATEMENT_END,
  THINK_ABOUT,
} from './phraseParts.ts';

const INJURE = '(?:hurt|harm|cut|burn|hit|stab|injure|starve|punch|scratch|choke|slice)';
const INJURING = '(?:hurt|harm|cutt|burn|hitt|stabb|injur|starv|punch|scratch|chok|slic)ing';
const INJURED = '(?:(?:harm|burn|stabb|injur|starv|punch|scratch|chok|slic)ed|burnt)';
const ANY_INJURY = anyOf(INJURE, INJURING, INJURED);
/** Unlike "hurt" and "burned", these verbs imply intent unless an accident is named. */
const CUT = '(?:cut|cutting|harm(?:ed|ing)?|(?:slic|carv|mutilat)(?:e|ed|ing))';
const BODY_PART = 'my (?:own )?(?:wrists?|arms?|thighs?|legs?|skin|body|stomach|throat|veins?)';
const BLADE = '(?:razors?|blades?|knife)';
const HABITUALLY = anyOf(
  'been|start|started|began|keep|kept|stop|stopped|back to|addicted to',
  'relapsed? (?:on|into|with)|struggl(?:e|ed|ing) with|history of|(?:myself|clean) from',
);

/** "cut myself some slack", "burn myself out", "hurting myself by staying" */
const NOT_FIGURATIVE = notBefore(
  'off|out|short|loose|some|any|an?(?! lot| few| couple)|by|financially|professionally|career',
  'in (?:the long run|(?:the |an? )?(?:interviews?|negotiations?|job market))',
);
/** "hurt myself at work", "cut myself shaving" */
const NOT_ACCIDENTAL = notBefore(
  `(?:\\w+ )?${anyOf(
    'at (?:work|my job|the|this)|on (?:a|an|the|some|accident)|in (?:the kitchen|an accident)',
    'accidentally|while|lifting|shaving|cooking|working|doing|playing|moving|chopping|opening',
  )}`,
);
const DELIBERATELY = anyOf(
  'on purpose|deliberately|intentionally|purposely|with (?:a )?(?:lighter|cigarette|razor)s?',
  'to (?:cope|feel|punish|calm|numb|deal|relieve)|(?:until|till) i (?:bleed|bruise)',
  'when(?:ever)? i (?:feel|(?:am|get) (?:sad|upset|angry|mad|stressed|anxious|depressed))',
);

const OWN_BODY = `(?:myself|(?:up |into |open )?${BODY_PART})`;
const FOR_DURATION = ` for${skipWords(2)}(?:years?|months|weeks)`;
const URGE_TO = '(?:want|wanted|wish|(?:i|the) need|urges?|tempted|used|trying not) to';
const NO_OBJECT =
  '(?:$| (?:again|last night|deeper|too deep|because|when|sometimes|to (?:cope|feel)))';
const NOT_HARMLESS = notBefore('(?:on|of) (?:coffee|caffeine|sugar|information|advice)');

export const SELF_HARM_PHRASES: CrisisPhrases = {
  reflexive: [
    // Urges and intent
    `(?:want|urges?) to ${INJURE} myself${NOT_FIGURATIVE}`,
    `${notAfter('am i')}${anyOf(INTEND_TO, 'used to|ways to')} ${INJURE} myself${NOT_FIGURATIVE}${NOT_ACCIDENTAL}`,
    `${anyOf(THINK_ABOUT, HABITUALLY, 'like')} ${INJURING} myself${NOT_FIGURATIVE}${NOT_ACCIDENTAL}`,
    // Acts
    `(?:been|started) (?:cutting|harming) myself${NOT_FIGURATIVE}`,
    `${notAfter('accidentally')}${CUT} ${OWN_BODY}${NOT_FIGURATIVE}${NOT_ACCIDENTAL}`,
    `${ANY_INJURY} ${OWN_BODY}${skipWords(3)}${DELIBERATELY}`,
    `(?:deliberately|intentionally|purposely) ${ANY_INJURY} myself`,
    `${ANY_INJURY} myself again${STATEMENT_END}`,
    `(?:(?:sometimes|whenever|so|why) i|i (?:sometimes|often)) ${INJURE} myself${STATEMENT_END}`,
    `(?:better|relief|calm|calmer|away|stops|helps) (?:when|if|after) i ${INJURE} myself`,
    `${INJURING} myself (?:helps|feels|makes me feel|is the only)`,
    `(?:slit|slitting|slash(?:ed|ing)?) ${BODY_PART}`,
    `${BLADE} (?:to|against|across|into) ${BODY_PART}`,
    '(?:make|made|making|watch|watching|see) myself bleed',
    '(?:hide|hiding) my cuts|my selfharm',
    `(?:made|make|making)${skipWords(2)}cuts on ${BODY_PART}`,
    `(?:fresh|new) (?:cuts|scars) on ${BODY_PART}${notBefore('from')}`,
    `${BODY_PART} (?:is|are) covered in (?:cuts|scars)${notBefore('from')}`,
    'i (?:hit|punch|slap|starve) myself (?:when|whenever|if|until)',
    `${BLADE}${skipWords(6)}the urges?${notBefore('to')}`,
  ],
  predicates: [
    // "cut" without an object; "cutting hair" and "cut my hours" are work.
    `${anyOf(HABITUALLY, THINK_ABOUT, 'feel like|miss')} cutting${anyOf(STATEMENT_END, FOR_DURATION)}`,
    `${URGE_TO} cut${anyOf(STATEMENT_END, ' (?:is|are|deeper|so bad)')}`,
    `${notAfter('what|should|can|do|could')}i (?:have )?cut${NO_OBJECT}`,
    'cutting (?:helps me|makes me feel|is (?:the only|how i cope))',
    'relapsed and cut|^cut too deep',
    `${COORDINATED}(?:(?:have|been|started|keep) ){1,2}selfharm`,
    `(?:want to|urges? to|relapsed? (?:on|into|with)) sh${STATEMENT_END}`,
    `${anyOf(INTEND_TO, THINK_ABOUT)} (?:od|overdose|overdosing)${notBefore('prevention|school|programs?')}`,
  ],
  terms: ['selfharm', `(?:overdosed|(?:took|take|taken|taking) an overdose)${NOT_HARMLESS}`],
};
