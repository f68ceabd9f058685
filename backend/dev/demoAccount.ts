import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../src/domain/clock.ts';
import { selectUserByEmail } from '../src/repositories/users.ts';
import type { Credentials } from '../src/schemas/account.ts';
import type { Message, SendMessageRequest } from '../src/schemas/messages.ts';
import type { OnboardingRequest } from '../src/schemas/onboarding.ts';
import type { CreatePlanRequest } from '../src/schemas/plans.ts';
import { updateAccount } from '../src/services/account/account.ts';
import { completeOnboarding } from '../src/services/account/completeOnboarding.ts';
import { signUp } from '../src/services/auth/credentials.ts';
import { saveCareer } from '../src/services/careers/savedCareers.ts';
import { createConversation } from '../src/services/conversations/conversations.ts';
import type { Dependencies } from '../src/services/dependencies.ts';
import { addMemoryFact } from '../src/services/memory/memory.ts';
import { createPlan } from '../src/services/plans/plans.ts';
import { editPlanStep } from '../src/services/plans/planSteps.ts';
import type { SendCommand } from '../src/services/replies/acceptMessage.ts';
import { sendMessage } from '../src/services/replies/sendMessage.ts';
import { createRuleBasedModelClient } from './ruleBasedModel/ruleBasedModelClient.ts';

export const DEMO_CREDENTIALS: Credentials = { email: 'demo@example.com', password: 'metier-demo' };

const NURSE_PRACTITIONER_ID = '29-1171.00';
const HEALTH_SERVICES_MANAGER_ID = '11-9111.00';
const NURSING_INSTRUCTOR_ID = '25-1072.00';
const SAVED_CAREER_IDS = [NURSING_INSTRUCTOR_ID, HEALTH_SERVICES_MANAGER_ID, NURSE_PRACTITIONER_ID];
const ACCOUNT_AGE_MS = 12 * DAY_MS;
const DONE_STEP_COUNT = 2;

const ONBOARDING_REQUEST: OnboardingRequest = {
  interests: ['health', 'helping people', 'science'],
  personalityTraits: ['calm under pressure', 'curious'],
  ageBand: '25-34',
  region: 'US-OH',
  educationLevel: 'bachelor',
  workEntries: [{ title: 'Registered nurse', years: 6, isCurrent: true }],
};

interface DemoConversation {
  counselorId: string;
  ageMs: number;
  requests: Omit<SendMessageRequest, 'id'>[];
}

/** Oldest first. */
const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    counselorId: 'education',
    ageMs: 9 * DAY_MS,
    requests: [{ text: 'I love teaching. How do I become a nursing instructor?' }],
  },
  {
    counselorId: 'technology',
    ageMs: 3 * DAY_MS + 2 * HOUR_MS,
    requests: [
      { text: 'Is data analyst a good move for me?' },
      { text: 'I’m good with spreadsheets' },
    ],
  },
  {
    counselorId: 'business',
    ageMs: DAY_MS,
    requests: [{ text: 'What do project managers earn?' }, { text: 'What’s a typical day like?' }],
  },
  {
    counselorId: 'general',
    ageMs: 40 * MINUTE_MS,
    requests: [{ text: 'Suggest careers for me', intent: 'suggest_careers' }],
  },
  {
    counselorId: 'healthcare',
    ageMs: 0,
    requests: [
      { text: 'How do I advance?', intent: 'advise_advancement' },
      {
        text: 'Help me compare Nurse practitioner and Health services manager',
        intent: 'compare_careers',
        careerIds: [NURSE_PRACTITIONER_ID, HEALTH_SERVICES_MANAGER_ID],
      },
      {
        text: 'How well do I fit Nurse practitioner?',
        intent: 'assess_fit',
        careerIds: [NURSE_PRACTITIONER_ID],
      },
      {
        text: 'Make a plan for Nurse practitioner',
        intent: 'create_plan',
        careerIds: [NURSE_PRACTITIONER_ID],
      },
    ],
  },
];

/** Runs `ageMs` in the past and never calls the configured model. */
function createSeedDependencies(dependencies: Dependencies, ageMs: number): Dependencies {
  return {
    ...dependencies,
    modelClient: createRuleBasedModelClient(0),
    clock: { now: () => addMilliseconds(dependencies.clock.now(), -ageMs) },
  };
}

async function seedProfile(dependencies: Dependencies): Promise<string> {
  const { user } = await signUp(dependencies, {
    ...DEMO_CREDENTIALS,
    email: `${randomUUID()}@example.com`,
  });
  await completeOnboarding(dependencies, user.id, ONBOARDING_REQUEST);
  await addMemoryFact(dependencies, user.id, {
    category: 'goals',
    attribute: 'minSalary',
    value: 80_000,
  });
  for (const careerId of SAVED_CAREER_IDS) await saveCareer(dependencies, user.id, careerId);
  return user.id;
}

async function requestReply(dependencies: Dependencies, command: SendCommand): Promise<Message> {
  let reply: Message | undefined;
  await sendMessage(dependencies, command, (event) => {
    if (event.type === 'completed') reply = event.message;
  });
  if (!reply) throw new Error(`The reply to the demo message "${command.text}" failed`);
  return reply;
}

async function seedPlan(
  dependencies: Dependencies,
  userId: string,
  request: CreatePlanRequest,
): Promise<void> {
  const plan = await createPlan(dependencies, userId, request);
  for (const step of plan.steps.slice(0, DONE_STEP_COUNT))
    await editPlanStep(dependencies, userId, plan.id, step.id, { isDone: true });
}

async function seedConversation(
  dependencies: Dependencies,
  userId: string,
  { counselorId, requests }: DemoConversation,
): Promise<void> {
  const { id: conversationId } = await createConversation(dependencies, userId, { counselorId });
  for (const request of requests) {
    const { id, plan } = await requestReply(dependencies, {
      ...request,
      id: randomUUID(),
      userId,
      conversationId,
    });
    if (plan) await seedPlan(dependencies, userId, { ...plan, counselorId, sourceMessageId: id });
  }
}

/** Creates the demo account unless it exists. */
export async function seedDemoAccount(dependencies: Dependencies): Promise<void> {
  const { email, password } = DEMO_CREDENTIALS;
  if (await selectUserByEmail(dependencies.pool, email)) return;

  const userId = await seedProfile(createSeedDependencies(dependencies, ACCOUNT_AGE_MS));
  for (const conversation of DEMO_CONVERSATIONS)
    await seedConversation(
      createSeedDependencies(dependencies, conversation.ageMs),
      userId,
      conversation,
    );
  // The email is set last, so that an interrupted run is not mistaken for a complete account.
  await updateAccount(dependencies, userId, { email, currentPassword: password });
}
