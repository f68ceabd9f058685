import type { FactContent } from '../../../schemas/memory.ts';
import type { CareerEntry } from '../matchingIndex.ts';

/** Something that the user said, with how strongly each career involves it. */
export interface Topic {
  fact: FactContent;
  /** A few of the user's words, for evidence and reasons. */
  label: string;
  /** From 0 to 1, by `CareerEntry.careerIndex`. Can be shared with other users' topics. */
  strengths: Readonly<Float32Array>;
  /** The career that the words name, as in "wants to become a nurse". */
  namedEntry: CareerEntry | null;
}

/** Several topics taken together, by `CareerEntry.careerIndex`. */
export interface TopicMatch {
  strengths: Float32Array;
  leadingTopics: (Topic | null)[];
}

/** The least strength at which a topic is named as evidence for a career. */
export const MIN_MATCH_STRENGTH = 0.35;

const FIRST_TOPIC_WEIGHT = 0.85;
const SECOND_TOPIC_WEIGHT = 0.17;
const THIRD_TOPIC_WEIGHT = 0.05;

export function getStrength(topic: Topic, entry: CareerEntry): number {
  return topic.strengths[entry.careerIndex] ?? 0;
}

/** The topics that the career involves, strongest first. */
export function listMatchingTopics(topics: Topic[], entry: CareerEntry): Topic[] {
  return topics
    .filter((topic) => getStrength(topic, entry) >= MIN_MATCH_STRENGTH)
    .sort((first, second) => getStrength(second, entry) - getStrength(first, entry));
}

export function getMaxStrength(topics: Topic[], entry: CareerEntry): number {
  let maxStrength = 0;
  for (const topic of topics) maxStrength = Math.max(maxStrength, getStrength(topic, entry));
  return maxStrength;
}

/** Only a career's three strongest topics count, so that many interests do not fit everything. */
export function combineTopics(topics: Topic[], careerCount: number): TopicMatch {
  const firsts = new Float32Array(careerCount);
  const seconds = new Float32Array(careerCount);
  const thirds = new Float32Array(careerCount);
  const leadingTopics = new Array<Topic | null>(careerCount).fill(null);
  for (const topic of topics) {
    for (let careerIndex = 0; careerIndex < careerCount; careerIndex += 1) {
      const strength = topic.strengths[careerIndex] ?? 0;
      if (strength === 0 || strength <= (thirds[careerIndex] ?? 0)) continue;
      const first = firsts[careerIndex] ?? 0;
      const second = seconds[careerIndex] ?? 0;
      if (strength > first && strength >= MIN_MATCH_STRENGTH) leadingTopics[careerIndex] = topic;
      thirds[careerIndex] = Math.min(second, strength);
      seconds[careerIndex] = Math.max(second, Math.min(first, strength));
      firsts[careerIndex] = Math.max(first, strength);
    }
  }
  const strengths = firsts.map((first, careerIndex) =>
    Math.min(
      1,
      FIRST_TOPIC_WEIGHT * first +
        SECOND_TOPIC_WEIGHT * (seconds[careerIndex] ?? 0) +
        THIRD_TOPIC_WEIGHT * (thirds[careerIndex] ?? 0),
    ),
  );
  for (const { namedEntry } of topics) {
    if (namedEntry) strengths[namedEntry.careerIndex] = 1;
  }
  return { strengths, leadingTopics };
}
