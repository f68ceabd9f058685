import type { FactAttribute, FactCategory } from '../../schemas/memory.ts';

/** One thing that a user says about themselves. */
export interface Statement {
  category: FactCategory;
  /** A note without a subject, at most 200 characters: "loves hiking". */
  text: string;
  /** The verbatim part of the message that the note rests on. */
  sourceExcerpt: string;
  isDislike: boolean;
  attribute: FactAttribute | null;
  value: string | number | null;
}

export type StatementContent = Pick<Statement, 'category' | 'text'> &
  Partial<Pick<Statement, 'isDislike' | 'attribute' | 'value'>>;
