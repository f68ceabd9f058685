import { DEMOGRAPHIC_RULES } from './rules/demographicRules.ts';
import { EDUCATION_RULES } from './rules/educationRules.ts';
import { EXPERIENCE_RULES } from './rules/experienceRules.ts';
import { GOAL_RULES } from './rules/goalRules.ts';
import { INTEREST_RULES } from './rules/interestRules.ts';
import { JOB_RULES } from './rules/jobRules.ts';
import { LIMIT_RULES } from './rules/limitRules.ts';
import type { StatementRule } from './rules/statementRule.ts';
import { PERSONALITY_RULES, SKILL_RULES } from './rules/traitRules.ts';
import type { Clause } from './splitClauses.ts';
import type { StatementContent } from './statement.ts';

export interface ClauseResult {
  contents: StatementContent[];
  /** Offset of the clause that holds the verb. */
  start: number;
  /** The words that a further list item would share: "love " in "love design". */
  listPrefix: string | null;
}

/** The first group with a match wins, so "want to earn $60k" is a limit and not also a goal. */
const RULE_GROUPS: StatementRule[][] = [
  LIMIT_RULES,
  INTEREST_RULES,
  [
    ...DEMOGRAPHIC_RULES,
    ...EDUCATION_RULES,
    ...JOB_RULES,
    ...EXPERIENCE_RULES,
    ...PERSONALITY_RULES,
    ...SKILL_RULES,
  ],
  GOAL_RULES,
];

const AUXILIARY_PATTERN = /^(?:am|have) /i;

/** "I'm 34 and a nurse", "I'm a nurse, 34", "I have a BA and an MBA" */
const NOUN_ITEM_PATTERN = /^an? |^\d\d$/i;
/** "I want to teach and live in Texas" */
const GOAL_ITEM_PATTERN =
  /^(?:be|become|build|get|go|help|lead|learn|live|move|start|study|teach|travel|work)\b/i;
/** A short phrase or a gerund phrase. Longer text is usually a new clause. */
const OBJECT_ITEM_PATTERN = /^\w+ing\b|^\S+(?: \S+){0,2}$/;

/** Reads `clause` on its own or as the next item of the list that `previous` began. */
export function parseClause(
  clause: Clause,
  previous: ClauseResult | null,
  message: string,
): ClauseResult {
  const { predicate, connector, startsWithI, start } = clause;
  // A clause after "or" can be under an earlier negation: "I'm not creative or outgoing".
  const isDependent = connector === 'or' && !startsWithI;
  const { contents, listPrefix } = isDependent
    ? { contents: [], listPrefix: null }
    : applyRules(predicate, message);
  const auxiliary = contents.length > 0 ? AUXILIARY_PATTERN.exec(predicate)?.[0] : null;
  const ownResult = { contents, start, listPrefix: listPrefix ?? auxiliary ?? null };
  const canContinueList = !startsWithI && ['comma', 'and', 'or'].includes(connector);
  if (!canContinueList || !previous?.listPrefix) return ownResult;

  // In "I hate sales, like cold calling", "like" introduces an example and is not a verb.
  const item = connector === 'comma' ? predicate.replace(/^like /i, '') : predicate;
  const hasOwnVerb = item === predicate && (contents.length > 0 || ownResult.listPrefix !== null);
  if (!isListItem(item, hasOwnVerb, previous)) return ownResult;
  return { ...previous, contents: applyRules(previous.listPrefix + item, message).contents };
}

function isListItem(
  item: string,
  hasOwnVerb: boolean,
  { contents, listPrefix }: ClauseResult,
): boolean {
  if (contents[0]?.category === 'goals') return GOAL_ITEM_PATTERN.test(item);
  const sharesOnlyAuxiliary = listPrefix?.replace(AUXILIARY_PATTERN, '') === '';
  return !hasOwnVerb && (sharesOnlyAuxiliary ? NOUN_ITEM_PATTERN : OBJECT_ITEM_PATTERN).test(item);
}

function applyRules(predicate: string, message: string): Omit<ClauseResult, 'start'> {
  const contents: StatementContent[] = [];
  let listPrefix: string | null = null;
  for (const rules of RULE_GROUPS) {
    for (const { pattern, read } of rules) {
      const match = pattern.exec(predicate);
      if (!match) continue;
      const content = read(match.groups ?? {}, message);
      if (content) contents.push(content);
      const itemStart = match.indices?.groups?.item?.[0];
      if (itemStart) listPrefix = predicate.slice(0, itemStart);
    }
    if (contents.length > 0) break;
  }
  return { contents, listPrefix };
}
