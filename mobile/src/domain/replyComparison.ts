import type { Message } from '../generated/api';
import { MAX_COMPARED_CAREER_COUNT } from './comparison';

interface ReplyComparison {
  label: string;
  careerIds: string[];
}

/** The "Compare" action under a reply's cards. Null when fewer than two careers qualify. */
export function buildReplyComparison(
  { intent, suggestions }: Message,
  currentCareerId: string | undefined,
  rejectedCareerIds: Set<string>,
): ReplyComparison | null {
  const suggestedIds = (suggestions ?? [])
    .flatMap(({ careerId }) => careerId ?? [])
    .filter((careerId) => !rejectedCareerIds.has(careerId));
  const hasCurrentRole = intent === 'advise_advancement' && currentCareerId !== undefined;
  const ids = [...new Set(hasCurrentRole ? [currentCareerId, ...suggestedIds] : suggestedIds)];
  if (ids.length < 2) return null;

  const careerIds = ids.slice(0, MAX_COMPARED_CAREER_COUNT);
  if (hasCurrentRole) return { label: 'Compare with your job', careerIds };
  const isTruncated = careerIds.length < ids.length;
  return { label: isTruncated ? `Compare the first ${careerIds.length}` : 'Compare', careerIds };
}
