import {
  isQuestion,
  normalizeRequest,
} from '../../../src/domain/replies/interpretation/requestText.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { formatEntryRequirement, formatGrowth, formatMedian } from '../figures.ts';
import { suggestNextStep } from '../nextSteps.ts';
import type { OptionalText, ReplyDraft } from '../replyDraft.ts';
import { listSubjects, namesUnlistedCareer } from '../subjects.ts';
import { findUnusedSentence, type Turn } from '../turn.ts';
import { formatBullets, formatTitle, lowerCaseFirstLetter } from '../wording.ts';
import * as answers from './careerAnswers.ts';
import { askForCareer } from './clarification.ts';

interface QuestionTopic {
  pattern: RegExp;
  describeCareer(subject: ContextCareer, turn: Turn): OptionalText[];
  summaryIntroduction?: string;
  /** One line of an answer about several careers. */
  summarizeCareer?(subject: ContextCareer, turn: Turn): string;
  /** Replaces the usual next step. */
  suggestFollowUp?(subject: ContextCareer, turn: Turn): OptionalText;
}

/** A longer message without a career is more likely about something else. */
const MAX_FOLLOW_UP_WORD_COUNT = 8;
const WHICH_CAREER_QUESTION = 'Which career do you mean';
const SAME_QUESTION_PATTERN = /^(ok )?(and|what about|how about)\b/;

const OVERVIEW_TOPIC: QuestionTopic = {
  pattern:
    /\b(tell me (more|about)|know about|more (about|info|detail)|good career|what(s| is) an? \w+( \w+)?\W*$|worth it)/,
  describeCareer: answers.describeOverview,
  summarizeCareer: ({ career }) => lowerCaseFirstLetter(career.summary),
};

/** Narrow patterns come before broad ones. */
const QUESTION_TOPICS: QuestionTopic[] = [
  {
    pattern: /\b(ai|automat(ed|ion)|robots?|chatgpt|obsolete)\b(?! engineer)/,
    describeCareer: answers.describeAiExposure,
    summarizeCareer: answers.formatAiExposure,
    suggestFollowUp: ({ career }, turn) =>
      career.figures.aiExposure?.endsWith('high') &&
      findUnusedSentence(turn, 'Want me to suggest careers that are safer from AI?'),
  },
  {
    pattern:
      /\b(pays?|paid|paying|salar(y|ies)|wages?|earn\w*|income|money)\b|\b(whats?|wat|much) (\S+ ){1,5}mak(es?|ing)\b|\bmake (\$?\d|six fig)/,
    describeCareer: answers.describeSalary,
    summarizeCareer: formatMedian,
  },
  {
    pattern:
      /\b(outlook|demand|grow(th|ing)|openings|job (market|security)|prospects|future|dying|saturated|stable)\b/,
    describeCareer: answers.describeOutlook,
    summarizeCareer: formatGrowth,
  },
  { pattern: /\b(licen[sc]\w+|certif\w+|certs?)\b/, describeCareer: answers.describeLicense },
  {
    pattern: /\b(need|without|require|have to) (\S+ ){0,3}(degree|college|school)\b/,
    describeCareer: answers.describeDegree,
    summarizeCareer: formatEntryRequirement,
  },
  {
    pattern: /\b(skills?|need to be good at)\b/,
    describeCareer: answers.describeSkills,
    summarizeCareer: answers.formatSkills,
  },
  {
    pattern:
      /\b(stress\w*|hours|balance|remote\w*|from home|dangerous|difficult|challenges|(it|job) (hard|boring|fun)|downsides?|cons|worst part)\b(?! to (get|break|become))/,
    describeCareer: answers.describeConditions,
    summaryIntroduction:
      'I have no data on hours, stress or remote work, but a typical task gives a clue:',
    summarizeCareer: answers.formatDailyTask,
  },
  {
    pattern: /\b((typical|normal|average|a|the) day|day[ -](to|in)|daily|it like)\b/,
    describeCareer: answers.describeTypicalDay,
  },
  {
    pattern: /\b(major|study)\b/,
    describeCareer: answers.describeEntry,
    summarizeCareer: answers.formatEducation,
  },
  {
    pattern: /\bhow (long|many years)\b/,
    describeCareer: answers.describeEntry,
    summarizeCareer: answers.formatTrainingTime,
  },
  {
    pattern:
      /\b(becom(e|ing)|(get|break)(ting)? (back )?(in|into|hired|started)|(start|(can|i) work) as|(want|wanna|how) (to )?be|(does|would) it take|do (i|you|u) need|degree|school(ing)? (for|do)|education|qualif\w+|requirements?|training|trade school|first step|where do i start)\b/,
    describeCareer: answers.describeEntry,
    summarizeCareer: formatEntryRequirement,
  },
  {
    pattern: /\b(duties|responsibilit\w+|tasks)\b|\bwhat (do|does|would) (\S+ ){1,5}do\b/,
    describeCareer: answers.describeDuties,
    summarizeCareer: OVERVIEW_TOPIC.summarizeCareer,
  },
  {
    pattern: /^(but )?why\b( (that|this|these|those|the|did you|do you|tho)\b|\W*$)/,
    describeCareer: (subject, turn) => [
      `**${formatTitle(subject)}:** ${answers.describeReasons(subject, turn)}`,
    ],
    summarizeCareer: answers.describeReasons,
  },
  OVERVIEW_TOPIC,
];

/** One topic for each part of "the pay and the outlook". */
function findTopics(text: string): QuestionTopic[] {
  const topics = text
    .split(/ and (?=how|what|is|do|the|outlook|pay)|\? /)
    .flatMap((part) => QUESTION_TOPICS.find(({ pattern }) => pattern.test(part)) ?? []);
  return [...new Set(topics)].slice(0, 2);
}

/** "What about plumbers?" and an answer to "Which career do you mean?" repeat the earlier question. */
function findRepeatedTopics({ text, history, earlierReplies }: Turn): QuestionTopic[] {
  const isRepeated =
    SAME_QUESTION_PATTERN.test(text) ||
    earlierReplies.at(-1)?.text.startsWith(WHICH_CAREER_QUESTION);
  if (!isRepeated) return [];
  const earlierQuestion = history
    .slice(0, -1)
    .filter(({ role }) => role === 'user')
    .map((message) => normalizeRequest(message.text))
    .findLast(
      (question) => !SAME_QUESTION_PATTERN.test(question) || findTopics(question).length > 0,
    );
  return findTopics(earlierQuestion ?? '');
}

function draftSummaries(
  turn: Turn,
  subjects: ContextCareer[],
  topics: QuestionTopic[],
): ReplyDraft {
  const summarizers = topics.flatMap(({ summarizeCareer }) => summarizeCareer ?? []);
  if (summarizers.length === 0) return askForCareer(turn, WHICH_CAREER_QUESTION, subjects);
  const lines = subjects.map(
    (subject) =>
      `**${formatTitle(subject)}:** ${summarizers.map((summarizeCareer) => summarizeCareer(subject, turn)).join(', ')}`,
  );
  return {
    paragraphs: [
      topics[0]?.summaryIntroduction ?? 'Here’s each of them:',
      formatBullets(lines),
      findUnusedSentence(turn, 'Want me to compare them in full?') ||
        'Name one and I’ll go deeper.',
    ],
  };
}

/** Null unless the message names a career or asks something about one. */
export function draftCareerAnswer(turn: Turn): ReplyDraft | null {
  const subjects = listSubjects(turn);
  const [subject] = subjects;
  // A title can contain a topic's word, as "licensed practical nurse" does.
  const question = subjects.reduce(
    (text, { career }) => text.replace(career.title.toLowerCase(), 'one'),
    turn.text,
  );
  const askedTopics = findTopics(question);
  if (!subject) {
    const isShort = question.split(' ').length <= MAX_FOLLOW_UP_WORD_COUNT;
    const isAboutCareer = askedTopics.length > 0 && (isShort || namesUnlistedCareer(turn));
    return isAboutCareer ? askForCareer(turn, WHICH_CAREER_QUESTION, []) : null;
  }
  if (askedTopics.length === 0 && subject.relation !== 'requested') return null;

  const knownTopics = askedTopics.length > 0 ? askedTopics : findRepeatedTopics(turn);
  const topics = knownTopics.length > 0 ? knownTopics : [OVERVIEW_TOPIC];
  if (subjects.length > 1) return draftSummaries(turn, subjects, topics);
  const isUnanswered =
    knownTopics.length === 0 && isQuestion(question) && !SAME_QUESTION_PATTERN.test(question);
  return {
    paragraphs: [
      isUnanswered && 'I can’t answer that exact question, but here’s what I know.',
      ...topics.flatMap((topic) => topic.describeCareer(subject, turn)),
      topics[0]?.suggestFollowUp?.(subject, turn) || suggestNextStep(turn, subject),
    ],
  };
}
