import { ACCOUNT_SEQUENCES } from './account.ts';
import { AUTH_SEQUENCES } from './auth.ts';
import { CAREER_SEQUENCES } from './career.ts';
import { CAREER_LIST_SEQUENCES } from './careerList.ts';
import { COMPARISON_SEQUENCES } from './comparison.ts';
import { CONVERSATION_SEQUENCES } from './conversation.ts';
import { CONVERSATION_LIST_SEQUENCES } from './conversationList.ts';
import { COUNSELOR_SEQUENCES } from './counselors.ts';
import { NAVIGATION_SEQUENCES } from './navigation.ts';
import { ONBOARDING_SEQUENCES } from './onboarding.ts';
import { PLAN_SEQUENCES } from './plan.ts';
import { PROFILE_SEQUENCES } from './profile.ts';
import { QUIZ_SEQUENCES } from './quiz.ts';
import { REPLY_SEQUENCES } from './replies.ts';
import type { SceneSequence } from './scene.ts';

/** Every screen and sheet in each of its states, for the screenshots and the accessibility test. */
export const SCENE_SEQUENCES: SceneSequence[] = [
  ...AUTH_SEQUENCES,
  ...ONBOARDING_SEQUENCES,
  ...QUIZ_SEQUENCES,
  ...CONVERSATION_LIST_SEQUENCES,
  ...CONVERSATION_SEQUENCES,
  ...REPLY_SEQUENCES,
  ...CAREER_LIST_SEQUENCES,
  ...CAREER_SEQUENCES,
  ...COMPARISON_SEQUENCES,
  ...COUNSELOR_SEQUENCES,
  ...PLAN_SEQUENCES,
  ...PROFILE_SEQUENCES,
  ...ACCOUNT_SEQUENCES,
  ...NAVIGATION_SEQUENCES,
];
