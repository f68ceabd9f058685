import { isQuestion } from '../../../src/domain/replies/interpretation/requestText.ts';
import { DIRECTION_CATEGORIES } from '../../../src/domain/replies/selection/selectContextCareers.ts';
import { describeRegionCaveat } from '../figures.ts';
import { askForMissingFact } from '../nextSteps.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import { namesUnlistedCareer } from '../subjects.ts';
import { findUnusedSentence, type Turn } from '../turn.ts';
import { joinSentences } from '../wording.ts';
import { draftSuggestions } from './suggestions.ts';

/** True when the message asks nothing and names no career but the user's own. */
export function isPlainStatement(turn: Turn): boolean {
  const { statements, careers, text } = turn;
  const isCareerGoal =
    namesUnlistedCareer(turn) && statements.every(({ category }) => category === 'goals');
  const isCareerNamed = careers.some(
    ({ relation, userJobTitle }) => relation === 'requested' && !userJobTitle,
  );
  return !isCareerGoal && !isCareerNamed && !isQuestion(text);
}

/** Null unless the message tells something about the user. */
export function draftStatementAnswer(turn: Turn): ReplyDraft | null {
  const { statements, careers, profile } = turn;
  if (statements.length === 0) return null;

  const hasNewDirection = statements.some(({ category }) =>
    DIRECTION_CATEGORIES.includes(category),
  );
  const hasRecommendations = careers.some(({ relation }) => relation === 'recommended');
  if (
    hasNewDirection &&
    profile.basis !== 'none' &&
    (hasRecommendations || turn.blockingLimits.length > 0)
  )
    return draftSuggestions(turn);

  const isJobStated = statements.some(({ attribute }) => attribute === 'currentJobTitle');
  return {
    paragraphs: [
      joinSentences(
        findUnusedSentence(turn, 'Thanks, I’ll keep that in mind.', 'Good to know.') || 'Got it.',
        describeRegionCaveat(turn),
      ),
      isJobStated
        ? 'Want to see how you could advance from there? If you’d rather move on, ask for something different.'
        : askForMissingFact(turn) || 'Want me to suggest careers with that in mind?',
    ],
  };
}
