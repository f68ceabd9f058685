import { createDemoUser } from '../support/users.ts';
import { pressButtons, type Scene, type SceneSequence } from './scene.ts';
import { getExtremeCareerChanges, getStateSalaryChanges, LONG_CAREER_TITLE } from './sceneData.ts';

const MARKDOWN_TEXT = `See [Apprenticeship.gov](https://www.apprenticeship.gov) for **paid** openings.

## Two ways in

1. Apply to a union program
2. Ask a contractor
   - Bring your *diploma*

> Most programs take four years.

| Route | Length | Paid |
| --- | --- | --- |
| Apprenticeship | 4 years | Yes |
| Trade school | 1 year | No |`;

/** Opens a new conversation in which `text` has been answered. */
function openReply(text: string, counselorId = 'general'): Scene['open'] {
  return async ({ page, user }) => {
    const conversationId = await user.createConversation(counselorId);
    await user.sendMessage(conversationId, text);
    await page.goto(`/conversation/${conversationId}`);
  };
}

export const REPLY_SEQUENCES: SceneSequence[] = [
  {
    name: 'reply',
    createUser: createDemoUser,
    scenes: [
      {
        name: 'fit',
        open: openReply('How well do I fit Nurse practitioner?', 'healthcare'),
        expectedText: 'Main gap',
        maxPageCount: 4,
      },
      {
        name: 'career-picker',
        open: pressButtons('How well do I fit…'),
        expectedText: /^Your current/,
      },
      {
        name: 'plan',
        open: pressButtons('Make a plan'),
        expectedText: 'Save plan',
        maxPageCount: 4,
      },
      { name: 'plan-saved', open: pressButtons('Save plan'), expectedText: 'Open plan' },
      {
        name: 'fit-outside-limits',
        open: openReply('How well do I fit Cashier?'),
        expectedText: 'Make a plan',
        maxPageCount: 3,
      },
      {
        name: 'advancement-state-salary',
        async open(context) {
          await context.api.patchResponses(['/conversations/'], getStateSalaryChanges);
          await openReply('How do I advance?', 'healthcare')(context);
        },
        expectedText: 'Not for me',
        maxPageCount: 3,
      },
    ],
  },
  {
    name: 'reply-new-user',
    scenes: [
      {
        name: 'fit-first-guess',
        open: openReply('How well do I fit Electrician?'),
        expectedText: 'Tell me what you enjoy',
        maxPageCount: 2,
      },
      {
        name: 'suggestions',
        open: ({ app }) =>
          app.sendMessage('I love design and being outside. Suggest careers for me.'),
        expectedText: /^Remembered: /,
        maxPageCount: 4,
      },
      {
        name: 'crisis',
        open: openReply('I lost my job and I don’t want to be here anymore.'),
        expectedText: 'Call 988',
        maxPageCount: 2,
      },
      {
        name: 'crisis-other-country',
        async open({ page, user }) {
          await user.post('/onboarding', { region: 'BR' });
          await page.reload();
        },
        expectedText: 'Find a help line',
      },
      {
        name: 'fit-extreme',
        async open(context) {
          await context.api.patchResponses(['/conversations/'], getExtremeCareerChanges);
          await openReply('How well do I fit Electrician?')(context);
        },
        expectedText: LONG_CAREER_TITLE,
        maxPageCount: 2,
      },
      {
        name: 'markdown',
        async open(context) {
          await context.api.patchResponses(
            ['/conversations/'],
            ({ role }) => role === 'assistant' && { text: MARKDOWN_TEXT },
          );
          await openReply('How do I find an apprenticeship?', 'trades')(context);
        },
        expectedText: 'Two ways in',
        maxPageCount: 2,
      },
      {
        name: 'link',
        open: ({ app }) => app.getControl('link', 'Apprenticeship.gov').click(),
        expectedText: 'Open this link?',
      },
    ],
  },
];
