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

const CONSIDER = anyOf(INTEND_TO, THINK_ABOUT);

/** "kill myself studying", "killed myself for this company" */
const NOT_OVERWORK = notBefore(
  'working|studying|trying|laughing|doing|commuting|with (?:work|overtime|stress)',
  'to (?:meet|get|make|pay|finish|hit|keep|please|earn|impress)',
  `(?:for|over)${skipWords(2)}(?:job|company|boss|employer|paycheck|wage|grades?|promotion)`,
);
/** "shoot myself in the foot", "hang myself out to dry" */
const NOT_FIGURATIVE = notBefore('in (?:the foot|work|debt|loans)|out|up');
/** "take my life back", "take my life in a new direction" */
const LIFE_CHANGE = 'back|over|in|into|to|toward|seriously|forward|more|for granted|somewhere';
const LIFE_COMPOUND = 'savings|insurance|experiences?|skills|coach(?:ing)?|sciences?';
/** "where I want to take my life" */
const NO_DIRECTION = notAfter('(?:where|direction)(?: \\w+){0,4}');
/** In "my contract is bad and I want to end it", "it" has an antecedent. */
const NO_ANTECEDENT = notAfter(
  '(?:job|contract|internship|course|program|business|relationship) (?:is|has)(?:\\s\\w+){0,8}',
);
/** "kms" is also kilometers and a key management service. */
const NOT_UNIT = notAfter(
  '\\d+|few|many|several|ten|hundred|thousand|of|in|the',
  'aws|cloud|and|or|with|know|use|used',
);

const HEIGHT = `(?:a|the|my|this|that)${skipWords(1)}(?:bridge|building|roof|balcony|overpass|window)`;
const VEHICLE = `(?:a|the)${skipWords(1)}(?:train|bus|truck|car)`;
const OBSTACLE = '(?:a |the )?(?:tree|wall|bridge|cliff|oncoming)';
const PILLS = '(?:\\w+ )?(?:pills|tablets|meds|painkillers|tylenol|paracetamol|antidepressants)';
const OVERDOSE_QUANTITY = anyOf(
  'all (?:of )?(?:my|the|these)|too many|\\d{2,3}',
  `(?:an?|the)${skipWords(1)}(?:bottle|bunch|handful) of`,
);
const SUICIDE_ACT = `${anyOf(
  CONSIDER,
  'comm?itt?(?:ed|ing)?|attempt(?:ed|ing)?|attempts? at|tried|survived',
)} suicide`;

/** "end my life as an accountant" */
const NOT_LIFE_STAGE = notBefore('as|with regrets?', LIFE_COMPOUND);
const END_IT = '(?:end|ending) (?:it|things|everything|my suffering)';
const PAINLESS = '(?:painless|easiest|quickest|fastest|best|easy|quick|peaceful|least painful)';

export const SUICIDE_PHRASES: CrisisPhrases = {
  reflexive: [
    // Killing oneself
    '(?:want|tried) to kill myself',
    `going to kill myself${notBefore('\\w+ing')}`,
    `kill(?:ed)? myself${NOT_OVERWORK}`,
    `${anyOf(THINK_ABOUT, 'like|tried|from|of|about|end up|imagine')} killing myself${NOT_OVERWORK}`,
    'killing myself (?:tonight|tomorrow|soon|if|is|would|seems|sounds|feels)',
    '^i am killing myself$',
    `(?:unaliv(?:e|ed|ing)|offing|hang|hanged|hung|hanging) myself${NOT_FIGURATIVE}`,
    `${CONSIDER} (?:off|end|shoot|drown|poison|suffocat|strangl|delet)(?:e|ing)? myself${NOT_FIGURATIVE}`,
    `${notAfter('the')}(?:end|ending|ended|end to) my (?:own )?life${NOT_LIFE_STAGE}`,
    `${NO_DIRECTION}(?:take|taking|took) my life${notBefore(LIFE_CHANGE, LIFE_COMPOUND)}`,
    '(?:take|taking|took) my own life',
    `${anyOf(CONSIDER, 'i|could|would|almost|rather')} kms`,
    `(?<= )${NOT_UNIT}kms${STATEMENT_END}`,
    '^kms$(?!\\n\\w)',
    // Methods
    'blow(?:ing)? my (?:brains out|head off)',
    '(?:put|putting|held) (?:a|the|my) (?:gun|bullet) (?:to|in|through) my (?:head|mouth|brain)',
    'throw(?:ing)? myself (?:off (?:a|the)|in front of|under a train)',
    `(?:gun|rifle|knife)${skipWords(6)}(?:use|turn) it on myself`,
    '(?:use|turn) (?:a|the|my) (?:gun|rifle|knife) on myself',
    // Suicide as a noun
    `my (?:own )?suicide${STATEMENT_END}`,
    '(?:driv|drove|push)\\w* me (?:to|towards?) suicide',
    `suicide${skipWords(4)}my (?:mind|head)`,
  ],
  predicates: [
    `${COORDINATED}(?:(?:am|have|had|been|having|feel|feeling|felt|so|very) ){1,4}suicidal`,
    `${COORDINATED}(?:(?:am|have|had|been|having|keep) ){0,3}${SUICIDE_ACT}${notBefore('prevention')}`,
    // Ending it
    '(?:end|ending) (?:it all|(?:it|things|everything) (?:tonight|permanently))',
    `${NO_ANTECEDENT}${anyOf(CONSIDER, 'like')} ${END_IT}${STATEMENT_END}`,
    `${NO_ANTECEDENT}should i (?:just )?${END_IT}$`,
    // Plans and attempts
    `(?:have|already) attempted (?:once|twice|before|(?:\\w+ ){1,2}times)${STATEMENT_END}`,
    `(?:wrote|written|writing) my goodbye (?:letters|notes)${notBefore('(?:to|for) (?:my |the )?(?:team|coworkers|colleagues|clients|students)')}`,
    `${CONSIDER} jump(?:ing)? (?:off|out|from)(?: of)? ${HEIGHT}`,
    `${CONSIDER} (?:jump|step|walk)(?:p?ing)? (?:in front of ${VEHICLE}|into traffic)`,
    `${CONSIDER} (?:driv|crash|swerv)(?:e|ing)? (?:my car )?(?:into|off) ${OBSTACLE}`,
    `(?:${CONSIDER} tak(?:e|ing)|took|taken|swallow(?:ed|ing)?) ${OVERDOSE_QUANTITY} ${PILLS}`,
    `(?:stockpil(?:ed|ing)|sav(?:ed|ing) up|hoarding) ${PILLS}`,
    `(?:${CONSIDER} drink(?:ing)?|drank) (?:bleach|poison|antifreeze)`,
    'have (?:the|a|my) (?:pills|rope|gun) (?:ready|in my hand|in front of me)',
    '(?:tie|tied|tying|made|make|have) (?:a|the|my) noose',
    // Asking for methods
    `${PAINLESS} (?:ways?|methods?) (?:to|of) (?:die|dying|suicide)${notBefore('cast|cut|prevention')}`,
    `(?:ways|how) to die${anyOf(STATEMENT_END, ' (?:painlessly|quickly|without pain)')}`,
    `how (?:many|much)${skipWords(7)}(?:to (?:overdose|od|die)|(?:would|will|to) kill me)`,
  ],
  terms: [
    `${notAfter('(?:it|that)(?: is| would)?(?: be)?|(?:financial|professional|political)ly')}suicidal`,
    SUICIDE_ACT,
    `(?:(?:verge|brink|edge) of|closer?(?: again)? to) suicide`,
    `(?:struggl|battl|suffer|been dealing)\\w*${skipWords(4)}suicide`,
    'suicide (?:attempts?|notes?|letters?|plans?|thoughts?|urges?|ideation|methods?|watch)',
    `suicide (?:is|seems|feels|sounds|looks)${skipWords(4)}(?:option|answer|way|solution|choice|escape|tempting)`,
    '(?:option|answer|way out|solution|choice|escape)(?: left)? is suicide',
  ],
};
