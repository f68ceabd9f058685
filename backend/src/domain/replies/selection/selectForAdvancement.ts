import type { CareerRecord } from '../../../schemas/catalog.ts';
import { listNextRoles } from '../../careers/nextRoles.ts';
import {
  assignRelation,
  createSelection,
  type SelectedCareer,
  type Selection,
  type SelectionInput,
} from './selection.ts';

/** "Move up as a welder" and "move up from teller" name the starting role, not the goal. */
const STARTING_ROLE_PATTERN = /\b(as an?|for an?|from|after|lead\W*$)/i;
const GOAL_ROLE_PATTERN = /\b(up|advance|promoted|promotion|get) (to|into)\b/i;
const DISCUSSED_ROLE_PATTERN = /\b((it|that|this) lead|from (there|that)|after that)\b/i;

function findStartingRole(
  { profile, requestedCareers, messageText }: SelectionInput,
  discussed: SelectedCareer[],
): CareerRecord | null {
  const [namedCareer] = requestedCareers;
  if (!namedCareer) {
    const [subject] = DISCUSSED_ROLE_PATTERN.test(messageText) ? discussed : [];
    return subject?.career ?? profile.currentCareer;
  }
  if (STARTING_ROLE_PATTERN.test(messageText)) return namedCareer;
  const isGoal = profile.currentJobTitle !== null || GOAL_ROLE_PATTERN.test(messageText);
  return isGoal ? profile.currentCareer : namedCareer;
}

export function selectForAdvancement(
  input: SelectionInput,
  discussed: SelectedCareer[],
): Selection {
  const requested = assignRelation('requested', input.requestedCareers);
  const startingRole = findStartingRole(input, discussed);
  if (!startingRole) return createSelection(requested);
  return createSelection([
    ...assignRelation('current_role', [startingRole]),
    ...requested,
    ...assignRelation('next_role', listNextRoles(input.catalog, startingRole)),
  ]);
}
