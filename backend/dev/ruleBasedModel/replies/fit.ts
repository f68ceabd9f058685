import { getFitLabel } from '../../../src/domain/fit/fitScore.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { formatDuration } from '../../../src/domain/text/text.ts';
import type { FitLabel } from '../../../src/schemas/fit.ts';
import {
  createCard,
  describeEvidence,
  describeWork,
  getFitScore,
  isFirstGuess,
  isLowFit,
} from '../cards.ts';
import { askForMissingFact, hasPlan } from '../nextSteps.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import { findOnlySubject, listSubjects } from '../subjects.ts';
import type { Turn } from '../turn.ts';
import {
  formatRole,
  formatTitle,
  joinSentences,
  joinWithAnd,
  lowerCaseFirstLetter,
} from '../wording.ts';
import { askForCareer } from './clarification.ts';

const VERDICTS: Record<FitLabel, string> = {
  Strong: 'looks like a strong fit for you',
  Moderate: 'looks like a moderate fit for you',
  Low: 'looks like a stretch for now',
};

function describeVerdict(turn: Turn, subject: ContextCareer): string {
  const title = formatTitle(subject);
  if (isFirstGuess(subject))
    return `I don’t know enough about you yet, so my score for **${title}** is a first guess.`;
  return joinSentences(
    turn.statements.length > 0 && turn.earlierReplies.length > 0 && 'Thanks, that helps.',
    `**${title}** ${VERDICTS[getFitLabel(getFitScore(subject))]}.`,
    !isLowFit(subject) && describeEvidence(turn, subject),
  );
}

function describeGaps(subject: ContextCareer): string {
  const { factors, mainGap, brokenLimits, salaryCut, trainingMonths } = subject.assessment;
  const isDurationStated = mainGap?.includes(formatDuration(trainingMonths));
  const limits = brokenLimits.map(({ name, description }) =>
    name === 'maxTrainingMonths' && isDurationStated
      ? 'That’s longer than your limit for training.'
      : description,
  );
  if (isFirstGuess(subject)) return joinSentences(mainGap, ...limits);
  const gaps = joinSentences(
    mainGap && `The main gap: ${lowerCaseFirstLetter(mainGap)}`,
    ...limits,
    salaryCut !== mainGap && salaryCut,
  );
  if (gaps) return gaps;
  const unknownNames = factors.filter(({ score }) => score === null).map(({ name }) => name);
  return unknownNames.length > 0
    ? `Nothing speaks against it so far, but the score leaves out your ${joinWithAnd(unknownNames)}.`
    : 'I see no real gap.';
}

function suggestAction(turn: Turn, subject: ContextCareer): string {
  if (subject.career === turn.profile.currentCareer)
    return 'Want to see how you could advance from here?';
  if (isLowFit(subject)) return 'Want me to suggest careers that sit closer to you?';
  return hasPlan(turn, subject)
    ? 'Pick up the next open step of your plan.'
    : `Want me to make a plan for becoming ${formatRole(subject)}?`;
}

export function draftFit(turn: Turn): ReplyDraft {
  const subject = findOnlySubject(turn);
  if (!subject)
    return askForCareer(turn, 'Which career should I check your fit for', listSubjects(turn));
  return {
    paragraphs: [
      describeVerdict(turn, subject),
      describeGaps(subject),
      askForMissingFact(turn) || suggestAction(turn, subject),
    ],
    suggestions: [createCard(subject, describeWork(subject))],
  };
}
