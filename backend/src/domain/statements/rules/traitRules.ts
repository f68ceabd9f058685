import { anyOf } from '../../text/anyOf.ts';
import type { StatementContent } from '../statement.ts';
import { createRule, DEGREE_ADVERB, formatItem, ITEM } from './statementRule.ts';

const TRAIT_ADJECTIVE = anyOf(
  'introverted|extr[oa]verted|outgoing|shy|quiet|reserved|social|sociable|friendly|talkative',
  'creative|artistic|imaginative|curious|analytical|logical|practical|hands[- ]on|outdoorsy',
  'organi[sz]ed|methodical|meticulous|detail[- ]oriented|reliable|disciplined|hard[- ]?working',
  'patient|calm|caring|empathetic|compassionate|sensitive|easy[- ]?going|adaptable',
  'ambitious|competitive|driven|independent|energetic|adventurous|persistent',
);
const TRAIT_NOUN = anyOf(
  '(?:people|morning|numbers) person|night owl|perfectionist|team player|self[- ]starter',
  '(?:fast|quick|visual|hands[- ]on) learner|hard worker|problem[- ]solver|good listener',
);
const TOOL = anyOf(
  'python|java|javascript|sql|html|css|c\\+\\+|c#|excel|photoshop|figma|(?:auto)?cad|quickbooks',
);
const LANGUAGE = anyOf(
  'english|spanish|french|german|portuguese|italian|russian|arabic|hindi',
  'mandarin|cantonese|chinese|japanese|korean|vietnamese|tagalog',
);
const PREPOSITION = '(?<preposition>at|with|in)';

const SKILLED = `${DEGREE_ADVERB}(?:good|great|excellent|skilled|decent|strong|proficient|handy)`;
const UNSKILLED = anyOf(`(?:not|no) ${SKILLED}`, `${DEGREE_ADVERB}(?:bad|terrible|awful)`, 'suck');

export const PERSONALITY_RULES = [
  createRule(`(?:am |is |tend to be )?${DEGREE_ADVERB}(?<trait>${TRAIT_ADJECTIVE})`, describeTrait),
  createRule(
    `am an? ${DEGREE_ADVERB}(?<trait>${TRAIT_ADJECTIVE}) (?:person|type|guy|girl)`,
    describeTrait,
  ),
  createRule(`(?:am )?${DEGREE_ADVERB}an? (?<trait>${TRAIT_NOUN})`, describeTrait),
  createRule(
    `(?:am )?${DEGREE_ADVERB}(?:an? )?(?:total |huge |big )?(?<trait>introvert|extr[oa]vert)`,
    ({ trait }) => describeTrait({ trait: `${trait}ed` }),
  ),
];

export const SKILL_RULES = [
  createRule(`(?:am |is |have been )?${SKILLED} ${PREPOSITION} ${ITEM}`, ({ preposition, item }) =>
    describeSkill(`good ${preposition}`, item),
  ),
  createRule(
    `(?:am )?${UNSKILLED} ${PREPOSITION} ${ITEM}`,
    // A weakness lowers the careers that need the skill, as a dislike does.
    ({ preposition, item }) => ({
      ...describeSkill(`not good ${preposition}`, item),
      isDislike: true,
    }),
  ),
  createRule(`my (?:\\w+ )?(?:skill|strength)s? (?:is|are|include) ${ITEM}`, ({ item }) =>
    describeSkill('good at', item),
  ),
  createRule('have (?:good|great|strong|excellent) (?<skill>[\\w -]+) skills', ({ skill }) =>
    describeSkill('strong', `${skill} skills`),
  ),
  createRule(`know how to ${ITEM}`, ({ item }) => describeSkill('knows how to', item)),
  createRule('can (?<item>code|program|weld|draw|paint|cook|bake|sew|sing)(?: well)?', ({ item }) =>
    describeSkill('knows how to', item),
  ),
  createRule(`know (?:some )?(?<item>${anyOf(TOOL, LANGUAGE)})(?: well)?`, ({ item }) =>
    describeSkill('knows', item),
  ),
  createRule(`(?:speak|(?:am )?fluent in) (?<item>${LANGUAGE})(?: fluently)?`, ({ item }) =>
    describeSkill('speaks', item),
  ),
];

function describeTrait({ trait = '' }: { trait?: string }): StatementContent {
  return { category: 'personality', text: trait.toLowerCase() };
}

function describeSkill(noteVerb: string, item: string | undefined): StatementContent {
  return { category: 'skills', text: `${noteVerb.toLowerCase()} ${formatItem(item)}` };
}
