import { compareEducationLevels } from '../../../src/domain/careers/education.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { isTeenager } from '../nextSteps.ts';
import type { Turn } from '../turn.ts';

/** What mainly stands between the user and the career. */
export type Route =
  | 'promotion'
  | 'return'
  | 'high_school'
  | 'apprenticeship'
  | 'study'
  | 'experience'
  | 'application';

/** The least experience score at which the user's background counts as related experience. */
const MIN_RELATED_EXPERIENCE_SCORE = 56;

export function hasRelatedExperience({ assessment }: ContextCareer): boolean {
  const score = assessment.factors.find(({ name }) => name === 'experience')?.score ?? 0;
  return score >= MIN_RELATED_EXPERIENCE_SCORE;
}

export function selectRoute(turn: Turn, subject: ContextCareer): Route {
  const { career, assessment } = subject;
  const { educationLevel, experienceLevel, trainingLevel } = career.figures;
  if (career === turn.profile.currentCareer) return 'promotion';
  if (turn.profile.jobs.some(({ entry }) => entry.career === career)) return 'return';
  if (isTeenager(turn)) return 'high_school';
  if (assessment.trainingMonths > 0 && trainingLevel === 'apprenticeship') return 'apprenticeship';
  if (assessment.trainingMonths > 0 && compareEducationLevels(educationLevel, 'high_school') > 0)
    return 'study';
  return experienceLevel !== 'none' && !hasRelatedExperience(subject)
    ? 'experience'
    : 'application';
}
