import { describeAdditionalRequirement } from '../../../src/domain/careers/nextRoles.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import type { ModelSuggestion } from '../../../src/schemas/modelOutput.ts';
import { createCard, describeDrawbacks, MAX_CARD_COUNT, sortByFit } from '../cards.ts';
import { describeRegionCaveat, describeSalaryDifference } from '../figures.ts';
import { listHigherLevels } from '../levels.ts';
import { FACTOR_QUESTIONS, suggestNextStep } from '../nextSteps.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import type { Turn } from '../turn.ts';
import { formatBullets, formatName, formatRole, joinSentences } from '../wording.ts';
import { formatRequirements } from './careerAnswers.ts';

const MANAGER_STEP =
  'This week, ask your manager what the next level takes, and write the answer down.';

const PROMOTION_ADVICE = formatBullets([
  'Take on one piece of the job above yours',
  'Keep a record of results, with numbers',
  'If no opening is coming, look at other employers',
]);

function createNextRoleCard(
  turn: Turn,
  current: ContextCareer,
  nextRole: ContextCareer,
): ModelSuggestion {
  return createCard(
    nextRole,
    joinSentences(
      describeSalaryDifference(turn, current, nextRole),
      `${describeAdditionalRequirement(current.career, nextRole.career)}.`,
    ),
  );
}

function draftMove(
  turn: Turn,
  current: ContextCareer | undefined,
  goal: ContextCareer,
): ReplyDraft {
  return {
    paragraphs: [
      `Moving ${current ? `from ${formatName(current)}` : 'up'} to ${formatName(goal)} usually takes:`,
      formatRequirements(goal.career.requirements),
      joinSentences(describeDrawbacks(goal), suggestNextStep(turn, goal)),
    ],
    suggestions: current && [createNextRoleCard(turn, current, goal)],
  };
}

function draftLevels(turn: Turn, current: ContextCareer): ReplyDraft {
  const nextRoles = turn.careers.filter(({ relation }) => relation === 'next_role');
  const suitableRoles = nextRoles.filter(
    ({ assessment }) => !assessment.isDisliked && assessment.brokenLimits.length === 0,
  );
  const shownRoles = sortByFit(suitableRoles.slice(0, MAX_CARD_COUNT));
  const levels = listHigherLevels(current).map(
    ({ title, requirement }) => `**${title}.** ${requirement}`,
  );
  return {
    paragraphs: [
      `Here’s how you can move up as ${formatRole(current)}:`,
      formatBullets(levels) || PROMOTION_ADVICE,
      joinSentences(
        shownRoles.length > 0 &&
          `For a bigger change, look at the ${shownRoles.length > 1 ? 'roles' : 'role'} below.`,
        shownRoles.length < MAX_CARD_COUNT &&
          suitableRoles.length < nextRoles.length &&
          'I left out next roles that break your limits or that you’d rather avoid.',
        describeRegionCaveat(turn),
        shownRoles.length > 1 ? 'Want me to compare them?' : MANAGER_STEP,
      ),
    ],
    suggestions: shownRoles.map((nextRole) => createNextRoleCard(turn, current, nextRole)),
  };
}

export function draftAdvancement(turn: Turn): ReplyDraft {
  const current = turn.careers.find(({ relation }) => relation === 'current_role');
  const goal = turn.careers.find(({ relation }) => relation === 'requested');
  if (goal) return draftMove(turn, current, goal);
  if (current) return draftLevels(turn, current);
  if (turn.profile.currentJobTitle === null) {
    return { paragraphs: [`Let’s map it out from where you are. ${FACTOR_QUESTIONS.experience}`] };
  }
  return {
    paragraphs: [
      'I have no data on your job title, but promotions work much the same way everywhere:',
      PROMOTION_ADVICE,
      MANAGER_STEP,
    ],
  };
}
