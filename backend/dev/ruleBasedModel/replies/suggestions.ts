import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { createSuggestionCards, isLowFit, MAX_CARD_COUNT, sortByFit } from '../cards.ts';
import { askForMissingFact } from '../nextSteps.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import { findUnusedSentence, type Turn } from '../turn.ts';
import { describeLimits, summarizeSuggestions } from './suggestionSummary.ts';

function draftNoMatch(turn: Turn): ReplyDraft {
  const [limitName] = turn.blockingLimits;
  const scope = turn.counselor.categories.length > 0 ? ' in my field' : '';
  if (!limitName) {
    return {
      paragraphs: [
        'I have no further match for that. Tell me something else you enjoy, or browse the Careers tab.',
      ],
    };
  }
  return {
    paragraphs: [
      `I can’t find a career${scope} open to you with ${describeLimits(turn)}.`,
      limitName === 'minSalary'
        ? 'Your salary minimum is the limit to relax first. If you had to bend, what’s the lowest salary you could accept?'
        : 'Your training time is the limit to relax first. If you had to stretch, how long could you train?',
    ],
  };
}

/** A low fit is shown only when there is nothing better. */
function selectSuggestedCareers({ careers, criteria }: Turn): ContextCareer[] {
  const recommended = careers.filter(({ relation }) => relation === 'recommended');
  if (criteria.salaryPreference === 'highest') return recommended.slice(0, MAX_CARD_COUNT);
  const suitable = recommended.filter((subject) => !isLowFit(subject));
  return sortByFit((suitable.length > 0 ? suitable : recommended).slice(0, MAX_CARD_COUNT));
}

export function draftSuggestions(turn: Turn): ReplyDraft {
  const subjects = selectSuggestedCareers(turn);
  if (subjects.length === 0) return draftNoMatch(turn);
  return {
    paragraphs: [
      summarizeSuggestions(turn, subjects),
      askForMissingFact(turn) ||
        findUnusedSentence(
          turn,
          'Open the one you’re most curious about and read its typical day.',
        ) ||
        'Save any you like, or ask me to compare them.',
    ],
    suggestions: createSuggestionCards(turn, subjects),
  };
}
