import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NURSE_ID } from '../../../test/catalogFixtures.ts';
import { createReplyContext, createTestMessage } from '../../../test/createReplyContext.ts';
import { createMemoryFact } from '../../../test/memoryFixtures.ts';
import { modelReplySchema } from '../../schemas/modelOutput.ts';
import { COUNSELOR_RULES, INTENT_INSTRUCTIONS } from '../counselorRules.ts';
import { buildReplyPrompt } from '../replyPrompt.ts';
import { DELIMITER_TEXT, listTags, parseDataBlock } from './promptParsing.ts';

const buildPrompt = (input = {}) => buildReplyPrompt(createReplyContext(input));

function createPlan(text: string) {
  return { title: text, steps: [{ text, timeframe: 'this_week', isDone: true }] };
}

/** Puts `text` in every part of the context that a user can write or influence. */
function buildPromptWithUserText(text: string) {
  return buildPrompt({
    userMessage: createTestMessage('user', text),
    earlierMessages: [createTestMessage('user', text), createTestMessage('assistant', text)],
    facts: [
      createMemoryFact({ category: 'experience', attribute: 'currentJobTitle', value: text, text }),
    ],
    plan: createPlan(text),
  });
}

describe('the system message of a reply prompt', () => {
  it('starts with the shared rules and includes the prompt of the counselor', () => {
    const context = createReplyContext();

    const [{ content }] = buildReplyPrompt(context);

    expect(content.startsWith(COUNSELOR_RULES)).toBe(true);
    expect(content).toContain(context.counselor.systemPrompt.join('\n\n'));
  });

  it('describes every output field, for a server that does not enforce the schema', () => {
    const [{ content }] = buildPrompt();

    for (const field of Object.keys(modelReplySchema.shape))
      expect(content).toContain(`"${field}":`);
  });

  it('gives each career with its id and the salary of a named region', () => {
    const userMessage = createTestMessage('user', 'Tell me more', { careerIds: [NURSE_ID] });
    const context = createReplyContext({ userMessage });

    expect(parseDataBlock(buildReplyPrompt(context), 'careers')).toMatchObject([
      {
        careerId: NURSE_ID,
        salary: { ...context.careers[0].career.figures.salary, region: 'United States' },
      },
    ]);
  });

  it('gives the user’s own title for their career', () => {
    const userMessage = createTestMessage('user', 'I’m a barista. How do I advance?');

    expect(parseDataBlock(buildPrompt({ userMessage }), 'careers')[0]).toMatchObject({
      title: 'Fast food worker',
      userJobTitle: 'barista',
    });
  });

  it('ends with the instruction for the intent', () => {
    const userMessage = createTestMessage('user', 'Hello', { intent: 'create_plan' });

    const [{ content }] = buildPrompt({ userMessage });

    expect(content.endsWith(INTENT_INSTRUCTIONS.create_plan)).toBe(true);
  });

  it('gives the plan of a check-in with its progress', () => {
    const plan = createPlan('Call a school');

    expect(parseDataBlock(buildPrompt({ plan }), 'saved_plan')).toEqual(plan);
  });
});

describe('delimiters in user text', () => {
  it('add no tag or control token to the prompt', () => {
    const expectedTags = listTags(buildPromptWithUserText('Hello'));

    expect(listTags(buildPromptWithUserText(DELIMITER_TEXT))).toEqual(expectedTags);
  });

  it('are preserved as data', () => {
    const { facts } = parseDataBlock(buildPromptWithUserText(DELIMITER_TEXT), 'user');

    expect(facts[0].text).toBe(DELIMITER_TEXT);
  });

  it('do not include an ordinary less-than sign', () => {
    const text = 'I <3 design but earn < $40k';

    expect(buildPromptWithUserText(text).at(-1).content).toBe(text);
  });
});

describe('the turns of a reply prompt', () => {
  it('alternate from user to user after one system message, for any history', () => {
    const context = createReplyContext();
    const rolesArbitrary = fc.array(fc.constantFrom('user', 'assistant'), { maxLength: 19 });

    fc.assert(
      fc.property(rolesArbitrary, (roles) => {
        const history = [...roles, 'user'].map((role) => createTestMessage(role, 'Text'));

        const promptRoles = buildReplyPrompt({ ...context, history }).map(({ role }) => role);

        expect(promptRoles.join(' ')).toMatch(/^system user( assistant user)*$/);
      }),
      { seed: 1 },
    );
  });

  it('merge adjacent user messages', () => {
    const prompt = buildPrompt({ earlierMessages: [createTestMessage('user', 'First')] });

    expect(prompt.at(-1).content).toBe('First\n\nHello');
  });

  it('show an earlier reply in the output format', () => {
    const earlierMessages = [
      createTestMessage('user', 'Hi'),
      createTestMessage('assistant', '<b>'),
    ];

    const { content } = buildPrompt({ earlierMessages })[2];

    expect(JSON.parse(content)).toEqual({
      isCrisis: false,
      text: '<b>',
      suggestions: [],
      plan: null,
    });
  });
});
