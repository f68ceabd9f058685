import type { CareerSummary, SendMessageRequest } from '../generated/api';

/** A message before it has a client id. */
export type MessageRequest = Omit<SendMessageRequest, 'id'>;

type CareerReference = Pick<CareerSummary, 'id' | 'title'>;

export const SUGGESTION_REQUEST: MessageRequest = {
  text: 'Suggest careers for me',
  intent: 'suggest_careers',
};

export const ADVANCEMENT_REQUEST: MessageRequest = {
  text: 'How do I advance?',
  intent: 'advise_advancement',
};

/** For a conversation that has a `planId`. */
export const CHECK_IN_REQUEST: MessageRequest = { text: 'Let’s check in on my plan.' };

export function buildFitRequest({ id, title }: CareerReference): MessageRequest {
  return { text: `How well do I fit ${title}?`, intent: 'assess_fit', careerIds: [id] };
}

export function buildPlanRequest({ id, title }: CareerReference): MessageRequest {
  return { text: `Make a plan for ${title}`, intent: 'create_plan', careerIds: [id] };
}

export function buildAdvisorRequest({ id, title }: CareerReference): MessageRequest {
  return { text: `What should I know about ${title}?`, careerIds: [id] };
}

/** `careers` has at least two elements. */
export function buildComparisonRequest(careers: CareerReference[]): MessageRequest {
  const titles = careers.map(({ title }) => title);
  return {
    text: `Help me compare ${titles.slice(0, -1).join(', ')} and ${titles.at(-1)}`,
    intent: 'compare_careers',
    careerIds: careers.map(({ id }) => id),
  };
}
