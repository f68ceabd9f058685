import {
  buildAccountExport,
  buildCareerSummary,
  buildConversation,
  buildCounselor,
  buildFact,
  buildInterestScores,
  buildMessage,
  buildPlan,
  buildPlanDraft,
  TIMESTAMP,
} from '../../../test/fixtures';
import { formatAccountExport, splitExportText } from '../accountExport';

const createdAt = new Date(2027, 0, 6, 15, 30).toISOString();
const messages = [
  buildMessage({ role: 'user', text: 'What suits me?', createdAt }),
  buildMessage({
    role: 'assistant',
    text: 'Try this.',
    suggestions: [{ title: 'Geologist', fitScore: 63, reason: 'You like rocks.' }],
    plan: buildPlanDraft({ steps: [{ text: 'Visit a quarry', timeframe: 'this_month' }] }),
    createdAt,
  }),
];
const accountExport = buildAccountExport({
  facts: [
    buildFact({ text: 'sales', isDislike: true, source: 'chat', updatedAt: createdAt }),
    buildFact({ attribute: 'interestScores', value: buildInterestScores() }),
  ],
  conversations: [{ ...buildConversation({ title: 'Ideas', status: 'archived' }), messages }],
  savedCareers: [{ career: buildCareerSummary({ title: 'Electrician' }) }],
  fitScores: [{ title: 'Architect', fitScore: 69 }],
  plans: [buildPlan()],
  reports: [{ reason: 'unhelpful', replyText: 'Give up.', createdAt: TIMESTAMP }],
});

test.each([
  '- Interests: sales (dislike) (From chat, Jan 6, 2027, 3:30 PM)',
  'Hands-on 60, Analytical 45',
  '--- Ideas (archived) ---',
  'You (Jan 6, 2027, 3:30 PM):\nWhat suits me?',
  'General counselor (Jan 6, 2027, 3:30 PM):\nTry this.',
  '- Geologist, fit 63 of 100: You like rocks.',
  '- This month: Visit a quarry',
  'SAVED CAREERS\n- Electrician',
  '- Architect: 69 of 100',
  'Shadow an NP for one shift',
  'Give up.',
])('the export contains %j', (expectedText) => {
  expect(formatAccountExport(accountExport, [buildCounselor()])).toContain(expectedText);
});

test('splits long text into bounded parts without losing a line', () => {
  const text = Array.from({ length: 250 }, (_, index) => `${index}`.padEnd(999, 'a')).join('\n');

  const parts = splitExportText(text);

  expect(parts.map(({ length }) => length)).toEqual([100_000, 100_000, 50_000]);
  expect(parts.join('')).toBe(`${text}\n`);
});
