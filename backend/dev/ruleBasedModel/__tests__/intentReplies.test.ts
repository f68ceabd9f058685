import { describe, expect, it } from 'vitest';
import {
  createTypedFact,
  getReply,
  listCardTitles,
  NURSE_FACTS,
  runConversation,
} from './conversationFixtures.ts';

const SUGGEST = 'Suggest careers for me';
const ONE_YEAR_LIMIT = createTypedFact('maxTrainingMonths', 12);

describe('suggestions', () => {
  it('calls three cards a first guess when nothing is known', () => {
    expect(getReply(SUGGEST)).toMatchObject({
      text: expect.stringContaining('first guess'),
      suggestions: { length: 3 },
    });
  });

  it('gives each card its own reason, traced to what the user said', () => {
    const reasons = getReply(`I love animals. ${SUGGEST}`).suggestions.map(({ reason }) => reason);

    expect([...new Set(reasons)]).toEqual(
      Array(3).fill(expect.stringContaining('your interest in animals')),
    );
  });

  it('says what its suggestions rest on', () => {
    expect(getReply(SUGGEST, { facts: NURSE_FACTS }).text).toMatch(
      /^Going by your work as a registered nurse/,
    );
  });

  it('acknowledges both limits', () => {
    const { text } = getReply(SUGGEST, {
      facts: [createTypedFact('minSalary', 60_000), ONE_YEAR_LIMIT],
    });

    expect(text).toContain('at least $60,000 a year and no more than 1 year of training');
  });

  it('names the limit to relax, then suggests within the new one', () => {
    const facts = [createTypedFact('minSalary', 900_000)];

    expect(runConversation([SUGGEST, 'ok 50k'], { facts })).toMatchObject([
      { text: expect.stringContaining('salary minimum is the limit to relax'), suggestions: null },
      { text: expect.stringContaining('$50,000'), suggestions: { length: 3 } },
    ]);
  });

  it('asks for no fact that is known', () => {
    expect(getReply(SUGGEST, { facts: NURSE_FACTS }).text).not.toContain('?');
  });

  it('does not repeat an unanswered question', () => {
    const replies = runConversation([SUGGEST, 'Show me other options']);

    expect(replies.map(({ text }) => text.includes('What do you enjoy'))).toEqual([true, false]);
  });
});

describe('fit', () => {
  it('names the career and its main gap above a card with factors', () => {
    expect(getReply('How well do I fit Nurse practitioner?', { facts: NURSE_FACTS })).toMatchObject(
      {
        text: expect.stringMatching(/Nurse practitioner.*main gap.*master’s/s),
        suggestions: [{ title: 'Nurse practitioner', breakdown: { factors: { length: 4 } } }],
      },
    );
  });

  it('states a broken limit', () => {
    expect(getReply('How well do I fit Lawyer?', { facts: [ONE_YEAR_LIMIT] }).text).toContain(
      'your limit',
    );
  });

  it('invites an unknown factor and uses the answer', () => {
    const [question, answer] = runConversation(['How well do I fit Veterinarian?', 'animals']);

    expect(question.text).toContain('What do you enjoy');
    expect(answer.suggestions).toMatchObject([{ title: 'Veterinarian', isFirstGuess: false }]);
  });

  it('asks which career when there is none', () => {
    expect(getReply('How well do I fit?').text).toContain('Which career');
  });
});

describe('advancement', () => {
  it('gives the levels, and next roles with their salary differences', () => {
    const reply = getReply('How do I advance?', { facts: NURSE_FACTS });

    expect(reply.text).toContain('Charge nurse');
    expect(reply.suggestions).toContainEqual(
      expect.objectContaining({
        title: 'Nurse practitioner',
        reason: expect.stringMatching(/\$[\d,]+ a year higher. Needs a master’s/),
      }),
    );
  });

  it('says that it left out next roles that break a limit', () => {
    const reply = getReply('How do I advance?', { facts: [...NURSE_FACTS, ONE_YEAR_LIMIT] });

    expect(reply.text).toContain('I left out next roles');
    expect(listCardTitles(reply)).toEqual(['Health services manager']);
  });

  it('asks for the role when it is unknown', () => {
    expect(getReply('How do I advance?').text).toContain('What’s your current or most recent job?');
  });

  it('still advises on a title that matches no career', () => {
    const { text } = getReply('How do I advance?', {
      facts: [createTypedFact('currentJobTitle', 'Falconer')],
    });

    expect(text).toMatch(/no data on your job title.*ask your manager/s);
  });
});

describe('comparison', () => {
  it('quotes each career and recommends one that is not the current role', () => {
    const reply = getReply('Help me compare Registered nurse and Nurse practitioner', {
      facts: NURSE_FACTS,
    });

    expect(reply.sources.map(({ title }) => title)).toEqual([
      'Registered nurse',
      'Nurse practitioner',
    ]);
    expect(reply.text).toMatch(/nurse practitioner first.*trade-off/);
  });

  it('compares the careers on the cards when the offer is accepted', () => {
    const [offer, comparison] = runConversation(['How do I advance?', 'yes'], {
      facts: NURSE_FACTS,
    });

    expect(comparison.sources.map(({ title }) => title)).toEqual(listCardTitles(offer));
  });

  it.each([
    ['which pays more, welder or lawyer', 'Lawyer comes out ahead'],
    ['which pays more, actor or lawyer', 'don’t compare directly'],
  ])('answers "%s"', (question, expectedText) => {
    expect(getReply(question).text).toContain(expectedText);
  });

  it('asks for a second career', () => {
    expect(getReply('Compare welder').text).toContain('Which one should I compare it with?');
  });
});
