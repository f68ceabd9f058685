import { educationLevelSchema } from '../../schemas/careerEnums.ts';
import { factTextSchema } from '../../schemas/memory.ts';
import { parseSentiment } from '../memory/sentiment.ts';
import { type ClauseResult, parseClause } from './parseClause.ts';
import { selectOwnClauses } from './selectOwnClauses.ts';
import { splitClauses } from './splitClauses.ts';
import type { Statement } from './statement.ts';

/** Returns what the writer of `text` says about themselves, with one statement per attribute. */
export function parseStatements(text: string): Statement[] {
  const clauses = splitClauses(text);
  const ownClauses = new Set(selectOwnClauses(clauses));
  const statements: Statement[] = [];
  let result: ClauseResult | null = null;

  for (const clause of clauses) {
    result = ownClauses.has(clause) ? parseClause(clause, result, text) : null;
    if (!result) continue;
    const sourceExcerpt = text.slice(result.start, clause.end).trim();
    for (const content of result.contents) {
      if (!factTextSchema.safeParse(content.text).success) continue;
      statements.push({
        isDislike: false,
        attribute: null,
        value: null,
        ...content,
        sourceExcerpt,
      });
    }
  }
  return removeDuplicates(statements);
}

/** Keeps the last statement per attribute or subject, but the highest education level. */
function removeDuplicates(statements: Statement[]): Statement[] {
  const statementsByKey = new Map<string, Statement>();
  for (const statement of statements) {
    const key = statement.attribute ?? parseSentiment(statement.text).subject;
    const earlier = statementsByKey.get(key);
    if (!earlier || getEducationRank(statement) >= getEducationRank(earlier))
      statementsByKey.set(key, statement);
  }
  return [...statementsByKey.values()];
}

function getEducationRank({ value }: Statement): number {
  return educationLevelSchema.options.findIndex((level) => level === value);
}
