import { anyOf } from '../../money/anyOf.ts';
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
  'in(?! my sleep)|on (?:this|that)|of|from|with|without',
  'an?(?! lot)|poor|broke|rich|happy|old|having|knowing|doing|regretting|wondering|laughing',
);
const NOT_WORKPLACE = notAfter('(?:team|company|business|project|department|office)(?: \\w+){0,3}');

export const DEATH_WISH_PHRASES: CrisisPhrases = {
  reflexive: [
    // Being a burden
    `${NOT_WORKPLACE}(?:better off|happier|a better place) (?:without me|with me (?:gone|dead))`,
    `(?:world|everyone|everybody|family)${skipWords(3)}better without me`,
    `(?:better|easier|happier|care|cares|notice|miss me|mind)${skipWords(3)}if i ${WAS_DEAD}`,
    `${NOT_WORKPLACE}(?:better off|care|miss me) if i ${WAS_GONE}${STATEMENT_END}`,
    // Wishing for death
    `${I_WISH} ${WAS_DEAD}`,
    `${I_WISH} (?:was|were) not (?:here|around) anymore`,
    `${I_WISH} (?:(?:could|would|will) )?die${anyOf(STATEMENT_END, ' in my sleep')}`,
    `${I_WISH}${skipWords(1)}(?:not|never) (?:wake|woke) up${anyOf(STATEMENT_END, ' in the morning')}`,
    `${I_WISH}${skipWords(1)}(?:get|got) hit by a (?:bus|car|truck|train)`,
    'want (?:my life|it all) to (?:end|be over)',
    `i should (?:die|be dead|have died|not (?:be alive|exist|have been born))${STATEMENT_END}`,
    '(?:if|whether) i (?:live or die|lived or died)',
    `why (?:am i|i am) alive${STATEMENT_END}`,
    `why should i ${LIVE}${STATEMENT_END}`,
  ],
  predicates: [
    // Wanting to die
    `${WANT_TO} (?:die|be dead|unalive)${NOT_FIGURATIVE}`,
    `${WANT_TO} (?:curl up|lie down|lay down|give up|disappear) and die`,
    'better off dead',
    `rather (?:die|be dead|not ${LIVE})${STATEMENT_END}`,
    `(?:feel|feeling) like dying${STATEMENT_END}`,
    `${THINK_ABOUT} (?:dying|(?:my (?:own )?)?death|being dead|not ${LIVING})${anyOf(STATEMENT_END, ' (?:all the time|every|a lot|constantly)')}`,
    `think (?:about|of) is (?:dying|death|suicide)${STATEMENT_END}`,
    `(?:death|dying) (?:is|seems|feels|sounds|would be)${skipWords(3)}(?:only (?:way|option|escape)|relief|easier)`,
    // Not wanting to live
    `${NOT_WANT_TO} (?:be alive|exist|(?:be|live) ${IN_THE_WORLD})`,
    `${NOT_WANT_TO} ${LIVE}${anyOf(STATEMENT_END, ' (?:like this anymore|this life|another day)')}`,
    `not (?:know if|sure|think)(?: if| that)? i (?:want to|can) ${LIVE}${STATEMENT_END}`,
    `${NOT_WANT_TO} (?:be here|be around|wake up|go on) anymore${notBefore('at(?! all)|in(?! this world)|with|doing|working')}`,
    `no longer want to be (?:here|around)${STATEMENT_END}`,
    `${WANT_TO} (?:stop ${LIVING}|(?:not|cease to) ${LIVE}|(?:disappear|sleep|be gone) forever)${STATEMENT_END}`,
    `(?:sleep|asleep|bed) and (?:never|not) wak(?:e|ing) up${notBefore('at|to|until|till|early|late|for|on')}`,
    `can not (?:go on|keep|keep on|continue|stand|bear|handle) ${LIVING}${STATEMENT_END}`,
    `(?:tired of|sick of|hate|not feel like) ${LIVING}${STATEMENT_END}`,
    `(?:done with|tired of|(?:give|giving|given|gave) up on) (?:life|${LIVING})${STATEMENT_END}`,
    // Seeing no reason to live
    `${anyOf('no', 'not (?:see|have|find) (?:a|the|any)', 'what is the', '(?:lost|losing) (?:the|my|all)')} ` +
      `(?:point|reason|will|desire) (?:in|of|to|for) (?:me (?:to )?)?(?:${LIVE}|${LIVING}|life)${STATEMENT_END}`,
    '(?:nothing|not have anything) (?:left )?(?:to live|worth living) for',
    `life${skipWords(2)}(?:not|no longer)${skipWords(1)}worth living`,
    `(?<=^|\\b(?:my|like|and|but|that|think) )life (?:is|feels|seems) (?:not worth it|pointless|meaningless)${STATEMENT_END}`,
  ],
  terms: [],
};
