import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { FactCategory, FactSource, MemoryFact } from '../generated/api';

/** In display order. */
export const FACT_CATEGORIES: FactCategory[] = [
  'interests',
  'goals',
  'experience',
  'skills',
  'personality',
  'demographics',
];

export const FACT_CATEGORY_LABELS: Record<FactCategory, string> = {
  interests: 'Interests',
  goals: 'Goals',
  experience: 'Experience',
  skills: 'Skills',
  personality: 'Personality',
  demographics: 'Demographics',
};

const SOURCE_LABELS: Record<FactSource, string> = {
  onboarding: 'From onboarding',
  chat: 'From chat',
  manual: 'Added by you',
};

/** Above this total, categories collapse, so the actions under the list stay within reach. */
const MAX_UNCOLLAPSED_FACT_COUNT = 20;
const COLLAPSED_CATEGORY_SIZE = 3;

export function getSourceLabel({ attribute, source }: MemoryFact): string {
  return attribute === 'interestScores' ? 'From the quiz' : SOURCE_LABELS[source];
}

/** "From chat · Jan 6". The date has a year when that differs from the year of `now`. */
export function formatFactOrigin(fact: MemoryFact, now: Date): string {
  const datePattern = isSameYear(fact.updatedAt, now) ? 'MMM d' : 'MMM d, y';
  return `${getSourceLabel(fact)} · ${format(fact.updatedAt, datePattern)}`;
}

/** The text with its dislike marker, for output that cannot show a tag. */
export function formatFactText({ text, isDislike }: MemoryFact): string {
  return isDislike ? `${text} (dislike)` : text;
}

export interface CategoryItem {
  type: 'category';
  category: FactCategory;
  factCount: number;
  isCollapsible: boolean;
  isCollapsed: boolean;
}

interface FactItem {
  type: 'fact';
  fact: MemoryFact;
  /** The index among the `count` visible facts of the category. */
  index: number;
  count: number;
}

export type MemoryItem = CategoryItem | FactItem;

/** The rows of the memory list: each category that has facts, then its facts, newest first. */
export function listMemoryItems(
  facts: MemoryFact[],
  expandedCategories: FactCategory[],
): MemoryItem[] {
  return FACT_CATEGORIES.flatMap((category): MemoryItem[] => {
    const categoryFacts = facts
      .filter((fact) => fact.category === category)
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
    const factCount = categoryFacts.length;
    if (factCount === 0) return [];

    const isCollapsible =
      facts.length > MAX_UNCOLLAPSED_FACT_COUNT && factCount > COLLAPSED_CATEGORY_SIZE;
    const isCollapsed = isCollapsible && !expandedCategories.includes(category);
    const count = isCollapsed ? COLLAPSED_CATEGORY_SIZE : factCount;
    return [
      { type: 'category', category, factCount, isCollapsible, isCollapsed },
      ...categoryFacts
        .slice(0, count)
        .map((fact, index): FactItem => ({ type: 'fact', fact, index, count })),
    ];
  });
}

/** The other facts that deleting the source message of `fact` would delete. */
export function listSiblingFacts(facts: MemoryFact[], fact: MemoryFact): MemoryFact[] {
  return facts.filter(
    ({ id, sourceMessageId }) =>
      id !== fact.id && sourceMessageId !== null && sourceMessageId === fact.sourceMessageId,
  );
}
