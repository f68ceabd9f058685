import { describe, expect, it } from 'vitest';
import { createTypedFact, getReply, NURSE_FACTS, runConversation } from './conversationFixtures.ts';

const CHECK_IN = 'Let’s check in on my plan.';

function createPlan(...doneFlags) {
  const steps = doneFlags.map((isDone, index) => ({
    text: `Task ${index + 1}`,
    timeframe: 'this_week',
    isDone,
  }));
  return { title: 'Become a welder', steps };
}

describe('plans', () => {
  it.each([
    [
      'Nurse practitioner',
      NURSE_FACTS,
      'Become a nurse practitioner',
      'options for a master’s degree in nursing',
    ],
    ['Registered nurse', NURSE_FACTS, 'Move up as a registered nurse', 'a move to specialty nurse'],
    ['Electrician', [], 'Become an electrician', 'electrician apprenticeships'],
    ['Chef', [], 'Become a chef', 'one step below'],
    ['Welder', [], 'Become a welder', 'Practice MIG welding'],
    [
      'Health services manager',
      NURSE_FACTS,
      'Become a health services manager',
      'Rewrite your résumé',
    ],
    [
      'Bookkeeper',
      [{ category: 'experience', text: 'former bookkeeper' }],
      'Work again as a bookkeeper',
      'what has changed',
    ],
    [
      'Lawyer',
      [createTypedFact('educationLevel', 'high_school')],
      'Become a lawyer',
      'bachelor’s programs',
    ],
    [
      'UX designer',
      [createTypedFact('ageBand', '13-17')],
      'Become a UX designer',
      'school counselor',
    ],
  ])('fits the plan for %s to the user’s gap', (title, facts, expectedTitle, expectedStep) => {
    const { plan } = getReply(`Make a plan for ${title}`, { facts });

    expect(plan.title).toBe(expectedTitle);
    expect(plan.steps.map(({ text }) => text)).toContainEqual(
      expect.stringContaining(expectedStep),
    );
  });

  it('leaves out a license and experience that the user has', () => {
    const { plan } = getReply('Make a plan for Nursing instructor', { facts: NURSE_FACTS });

    expect(plan.steps.filter(({ text }) => /license|nursing practice/.test(text))).toEqual([]);
  });

  it('asks which of several cards to plan for', () => {
    const [, question] = runConversation(['Suggest careers for me', 'make a plan']);

    expect(question.text).toContain('Which career');
  });

  it('plans for the card that the user then picks', () => {
    const [cards, , answer] = runConversation([
      'Suggest careers for me',
      'make a plan',
      'the last one',
    ]);

    expect(answer.plan.title.toLowerCase()).toContain(cards.suggestions[2].title.toLowerCase());
  });
});

describe('check-ins', () => {
  it.each([
    [
      'reports progress and the next open step',
      createPlan(true, false, false),
      /1 of 3 steps.*\*\*Task 2\*\*/s,
    ],
    ['gives no praise before the first step', createPlan(false), /^Nothing is ticked off/],
    ['recognizes a finished plan', createPlan(true, true), /the whole plan/],
    ['handles a plan without steps', createPlan(), /no steps yet/],
  ])('%s', (_name, plan, expectedText) => {
    expect(getReply(CHECK_IN, { plan }).text).toMatch(expectedText);
  });

  it('does not take "I haven’t done it" for progress', () => {
    expect(getReply('I haven’t done it', { plan: createPlan(false) }).text).toContain(
      'Shrink the step',
    );
  });

  it('moves on when the user has finished a step', () => {
    expect(getReply('did that yesterday', { plan: createPlan(false, false) }).text).toContain(
      'After it comes **Task 2**',
    );
  });
});
