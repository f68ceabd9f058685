import type { ConversationStatus, paths, Region } from '../generated/api';

export type CareerFilters = Omit<
  NonNullable<paths['/careers']['get']['parameters']['query']>,
  'cursor' | 'limit'
>;

/** The first element of a key selects its offline policy in cache/cachePolicy.ts. */
export const queryKeys = {
  account: ['account'],
  memory: ['memory'],
  counselors: ['counselors'],
  plans: ['plans'],
  savedCareers: ['savedCareers'],
  recommendations: ['recommendations'],

  allCareerLists: ['careerList'],
  careerList: (filters: CareerFilters) => ['careerList', filters] as const,
  allCareers: ['career'],
  career: (careerId: string, region?: Region) => ['career', careerId, region ?? null] as const,

  allConversationLists: ['conversationList'],
  conversationList: (status: ConversationStatus) => ['conversationList', status] as const,
  allConversations: ['conversation'],
  conversation: (conversationId: string) => ['conversation', conversationId] as const,
  allMessages: ['messages'],
  messages: (conversationId: string) => ['messages', conversationId] as const,
} as const;
