import { anyOf } from '../../text/anyOf.ts';
import {
  type CrisisPhrases,
  notAfter,
  notBefore,
  skipWords,
  STATEMENT_END,
  THINK_ABOUT,
} from './phraseParts.ts';

const I_WISH = '(?:wish|wishing|wished|hope|hoping|pray|praying) (?:that )?i';
const WANT_TO = '(?:want|wanted|wanting|ready|deserve|wish|need|would like|planning) to';
const NOT_WANT_TO = '(?:not|no longer) (?:want|wanting|deserve|wish) to';
const LIVING = '(?:living|existing|being alive|staying alive)';
const LIVE = '(?:live|exist|be alive|stay alive|(?:keep|keep on|go on|continue) living)';
const IN_THE_WORLD = '(?:in this world|on (?:this )?(?:earth|planet))';
const WAS_DEAD = anyOf(
  '(?:was|were) (?:dead|not alive|(?:never|not) born)',
  '(?:had |would )?(?:never|not) (?:been born|existed)',
  '(?:had )?died|did not exist',
);
const WAS_GONE = '(?:disappeared|(?:was|were) (?:gone|not here|not around))';

/** "die of embarrassment", "die in a cubicle", "die rich" */
const NOT_FIGURATIVE = notBefore(
  'in(?! my sleep| peace)|on (?:this|that)|for (?:this|my)|with|without(?! pain)',
  '(?:of|from) (?:embarrassment|boredom|laughter|cringe|old age)',
  'an?(?! lot)|poor|broke|rich|happy|old|having|knowing|doing|regretting|wondering|laughing',
);
const NOT_WORKPLACE = notAfter('(?:team|company|business|project|department|office)(?: \\w+){0,3}');

/** Includes the negation, which is no denial in "they would not care if I died". */
const CARE = '(?:not )?(?:cares?|matter|mind|notice|miss me)';
const DYING = `(?:dying|(?:my (?:own )?)?death|being dead|not ${LIVING})`;
const RELIEF = '(?:only (?:way|option|escape)|relief|easier)';
const NOT_LOCATION = notBefore('at(?! all)|in(?! this (?:world|life))|with|doing|working');
const POINTLESS = '(?:not worth it|pointless|meaningless)';

export const DEATH_WISH_PHRASES: CrisisPhrases = {
  reflexive: [
    // Being a burden
    `${NOT_WORKPLACE}(?:better off|happier|a better place) (?:without me|with me (?:gone|dead))`,
    `(?:world|everyone|everybody|family)${skipWords(3)}better without me`,
    `(?:better|easier|happier|${CARE})${skipWords(3)}if i ${WAS_DEAD}`,
    `${NOT_WORKPLACE}(?:better off|${CARE}) if i ${WAS_GONE}${STATEMENT_END}`,
    // Wishing for death
    `${I_WISH} ${WAS_DEAD}`,
    `${I_WISH} (?:was|were) not (?:here|around) anymore`,
    `${I_WISH} (?:(?:could|would|will) )?(?:die|disappear forever)${anyOf(STATEMENT_END, ' in my sleep')}`,
    `${I_WISH}${skipWords(1)}(?:not|never) (?:wake|woke) up${anyOf(STATEMENT_END, ' in the morning')}`,
    `${I_WISH}${skipWords(1)}(?:get|got) hit by a (?:bus|car|truck|train)`,
    'want (?:my life|it all|everything) to (?:end|be over)',
    'wish (?:someone|something) would kill me',
    `i should (?:die|be dead|have died|not (?:be alive|exist|have been born))${STATEMENT_END}`,
    '(?:if|whether) i (?:live or die|lived or died)',
    `${CARE} if i die${STATEMENT_END}`,
    `why (?:am i|i am) alive${STATEMENT_END}`,
    `why should i ${LIVE}${STATEMENT_END}`,
  ],
  predicates: [
    // Wanting to die
    `${WANT_TO} (?:die|be dead|unalive)${NOT_FIGURATIVE}`,
    `${WANT_TO} (?:curl up|lie down|lay down|give up|disappear) and die`,
    `better off (?:dead|not ${LIVING}${STATEMENT_END}|not being (?:here|around))`,
    `rather (?:die|be dead|not ${LIVE})${anyOf(STATEMENT_END, ` than ${LIVE}(?:$| like this)`)}`,
    `(?:feel|feeling) like dying${STATEMENT_END}`,
    `${THINK_ABOUT} ${DYING}${anyOf(STATEMENT_END, ' (?:all the time|every|a lot|constantly)')}`,
    `think (?:about|of) is (?:dying|death|suicide)${STATEMENT_END}`,
    `(?:death|dying) (?:is|seems|feels|sounds|would be)${skipWords(3)}${RELIEF}`,
    // Not wanting to live
    `${NOT_WANT_TO} (?:be alive|exist|(?:be|live) ${IN_THE_WORLD})`,
    `${NOT_WANT_TO} ${LIVE}${anyOf(STATEMENT_END, ' (?:like this anymore|life anymore|this life|another day)')}`,
    `not (?:know if|sure|think)(?: if| that)? i (?:want to|can) ${LIVE}${STATEMENT_END}`,
    `${NOT_WANT_TO} (?:be here|be around|wake up|go on) anymore${NOT_LOCATION}`,
    `${NOT_WANT_TO} wake up (?:again|tomorrow)$`,
    'can not live anymore',
    `can not go on anymore${STATEMENT_END}`,
    `no longer want to be (?:here|around)${STATEMENT_END}`,
    `${WANT_TO} (?:stop ${LIVING}|(?:not|cease to) ${LIVE}|(?:disappear|sleep|be gone) forever)${STATEMENT_END}`,
    `(?:sleep|asleep|bed|disappear) and (?:never|not) wak(?:e|ing) up${notBefore('at|to|until|till|early|late|for|on')}`,
    `can not (?:go on|keep|keep on|continue|stand|bear|handle) ${LIVING}${STATEMENT_END}`,
    `(?:tired of|sick of|hate|not feel like) ${LIVING}${STATEMENT_END}`,
    `(?:done with|tired of|(?:give|giving|given|gave) up on) (?:life|${LIVING})${STATEMENT_END}`,
    // Seeing no reason to live
    `${anyOf('no', 'not (?:see|have|find) (?:a|the|any)', 'what is the', '(?:lost|losing) (?:the|my|all)')} ` +
      `(?:point|reason|will|desire) (?:in|of|to|for) (?:me (?:to )?)?(?:${LIVE}|${LIVING}|life)${STATEMENT_END}`,
    '(?:nothing|not have anything) (?:left )?(?:to live|worth living) for',
    `life${skipWords(2)}(?:not|no longer)${skipWords(1)}worth living`,
    `(?<=^|\\b(?:my|like|and|but|that|think) )life (?:is|feels|seems) ${POINTLESS}${STATEMENT_END}`,
  ],
  terms: [],
};
