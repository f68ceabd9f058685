import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  catalog,
  createTypedFact,
  getReply,
  NURSE_FACTS,
  runConversation,
} from './conversationFixtures.ts';

const DEMO_NOTICE_PATTERN = /\n\n_This is a demo reply with no AI model connected\._$/;
/** A redacted figure, a leaked value, doubled punctuation or a second question. */
const DEFECT_PATTERN = /\[no data\]|\b(undefined|null|false|NaN)\b|\.\.| {2}|\?(?!”).*\?(?!”)/s;

const STARTER_QUESTIONS = catalog.counselors.flatMap(({ id, starterQuestions }) =>
  starterQuestions.map((question) => [question, id]),
);

describe('composeReply', () => {
  it('ends only the first reply with the demo notice', () => {
    const replies = runConversation(['hi', 'thanks']);

    expect(replies.map(({ text }) => DEMO_NOTICE_PATTERN.test(text))).toEqual([true, false]);
  });

  it.each(STARTER_QUESTIONS)('answers the starter question "%s"', (question, counselorId) => {
    expect(getReply(question, { counselorId }).text).not.toMatch(
      /didn’t understand|can’t answer|Which (career|one)|no data|no further match/,
    );
  });

  it.each([undefined, 'assess_fit', 'create_plan', 'advise_advancement', 'compare_careers'])(
    'writes a well-formed reply with intent %s for every career',
    (intent) => {
      const facts = [...NURSE_FACTS, createTypedFact('minSalary', 70_000)];
      for (const { id, title } of catalog.careers) {
        const reply = getReply(
          { text: `Salary as a ${title}`, intent, careerIds: [id] },
          { facts },
        );
        const reasons = reply.suggestions?.map(({ reason }) => reason) ?? [];
        const steps = reply.plan?.steps.map(({ text }) => text) ?? [];

        expect([reply.text, ...reasons, ...steps].join('\n')).not.toMatch(DEFECT_PATTERN);
        expect(reply.plan !== null, title).toBe(intent === 'create_plan');
      }
    },
  );

  it('writes a well-formed reply to any sequence of messages', () => {
    const messages = fc.oneof(
      fc.string({ minLength: 1 }),
      fc.constantFrom(...STARTER_QUESTIONS.map(([question]) => question)),
      fc.constantFrom(
        'yes',
        'more',
        'why',
        'the third one',
        'compare',
        'make a plan',
        'my fit',
        'pay?',
        'animals',
      ),
    );

    fc.assert(
      fc.property(fc.array(messages, { maxLength: 5 }), (texts) => {
        for (const { text } of runConversation(texts)) expect(text).not.toMatch(DEFECT_PATTERN);
      }),
      { seed: 1 },
    );
  });

  it('lists every fact when asked what it knows', () => {
    const facts = [
      { category: 'interests', text: 'loves hiking' },
      { category: 'interests', text: 'sales', isDislike: true },
      createTypedFact('ageBand', '25-34'),
    ];

    expect(getReply('What do you know about me?', { facts }).text).toContain(
      '- **Demographics:** aged 25–34\n- **Interests:** sales (not for you); loves hiking',
    );
  });

  it('says so when it knows nothing', () => {
    expect(getReply('What do you know about me?').text).toContain(
      'I don’t know anything about you yet',
    );
  });

  it('answers a stated interest with careers', () => {
    expect(getReply('I love animals').suggestions).toHaveLength(3);
  });

  it.each([
    ['I live in Ohio', 'I’ll keep that in mind'],
    ['hey there', 'Hi, good to see you'],
    ['thx!', 'You’re welcome'],
    ['are you human?', 'I’m not a person'],
    ['Can you help with my résumé?', 'A good résumé'],
    ['i have an interview tomorrow, what should i do', 'Most interviews'],
    ['how do I ask for a raise', 'Asking is normal'],
    ['im so burnt out', 'That sounds draining'],
    ['I feel hopeless', '“Get help now”'],
    ['please forget what I said', 'Open Profile'],
  ])('answers "%s"', (message, expectedText) => {
    expect(getReply(message).text).toContain(expectedText);
  });

  it('leads a user who answers "idk" to suggestions', () => {
    expect(runConversation(['hi', 'idk', 'animals'])[2].suggestions).toHaveLength(3);
  });

  it('asks the next question after a short answer that it cannot use', () => {
    expect(runConversation(['hi', 'nope', 'homeschooled'])[2].text).toContain('most recent job');
  });

  it('lists what it can do when it does not understand', () => {
    expect(getReply('tell me a joke').text).toMatch(/didn’t understand.*- Suggest careers/s);
  });
});
