import { describe, expect, it } from 'vitest';
import {
  createTypedFact,
  getReply,
  listCardTitles,
  NURSE_FACTS,
  runConversation,
} from './conversationFixtures.ts';

const SUGGEST = 'Suggest careers for me';
const COMPARE = 'Help me compare Registered nurse and Nurse practitioner';
const ONE_YEAR_LIMIT = createTypedFact('maxTrainingMonths', 12);
const UNREACHABLE_SALARY = createTypedFact('minSalary', 900_000);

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

  it('suggests for a requested trait as it does for a stated one', () => {
    const statedReply = getReply(SUGGEST, {
      facts: [{ category: 'personality', text: 'introverted' }],
    });

    const requestedReply = getReply('What jobs are good for introverts?');

    expect(listCardTitles(requestedReply).toSorted()).toEqual(
      listCardTitles(statedReply).toSorted(),
    );
  });

  it('acknowledges both limits', () => {
    const { text } = getReply(SUGGEST, {
      facts: [createTypedFact('minSalary', 60_000), ONE_YEAR_LIMIT],
    });

    expect(text).toContain('at least $60,000 a year and no more than 1 year of training');
  });

  it('names the limit to relax', () => {
    expect(getReply(SUGGEST, { facts: [UNREACHABLE_SALARY] })).toMatchObject({
      text: expect.stringContaining('salary minimum is the limit to relax'),
      suggestions: null,
    });
  });

  it('suggests within a relaxed limit', () => {
    const [, reply] = runConversation([SUGGEST, 'ok 50k'], { facts: [UNREACHABLE_SALARY] });

    expect(reply).toMatchObject({
      text: expect.stringContaining('$50,000'),
      suggestions: { length: 3 },
    });
  });

  it('answers facts and an open question with suggestions', () => {
    const reply = getReply(
      'hey im 17, i like video games and drawing but im bad at math. what should i do after high school',
    );

    expect(listCardTitles(reply)).toContain('Video game designer');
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

  it('states a large salary cut beside the main gap', () => {
    expect(getReply('How well do I fit Medical assistant?', { facts: NURSE_FACTS }).text).toMatch(
      /certificate.*53% lower/,
    );
  });

  it('names the unknown factors instead of ruling out a gap', () => {
    expect(getReply('I’m a barista. How well do I fit Cashier?').text).toContain(
      'leaves out your interests, personality and education',
    );
  });

  it('invites an unknown factor', () => {
    expect(getReply('How well do I fit Veterinarian?').text).toContain('What do you enjoy');
  });

  it('uses the answer about an unknown factor', () => {
    const [, answer] = runConversation(['How well do I fit Veterinarian?', 'animals']);

    expect(answer.suggestions).toMatchObject([{ title: 'Veterinarian', isFirstGuess: false }]);
  });

  it('asks which career when there is none', () => {
    expect(getReply('How well do I fit?').text).toContain('Which career');
  });
});

describe('advancement', () => {
  it('gives the levels of the current career', () => {
    expect(getReply('How do I advance?', { facts: NURSE_FACTS }).text).toContain('Charge nurse');
  });

  it('calls the job by the user’s own title', () => {
    expect(getReply('im a barista. how do i advance').text).toContain('move up as a barista');
  });

  it('gives next roles with their salary differences', () => {
    const reply = getReply('How do I advance?', { facts: NURSE_FACTS });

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
  it('quotes each career', () => {
    const reply = getReply(COMPARE, { facts: NURSE_FACTS });

    expect(reply.sources.map(({ title }) => title)).toEqual([
      'Registered nurse',
      'Nurse practitioner',
    ]);
  });

  it('does not call a nearly equal salary higher', () => {
    expect(getReply('electrician vs plumber').text).not.toContain('pays more');
  });

  it('recommends a career that is not the current role', () => {
    const reply = getReply(COMPARE, { facts: NURSE_FACTS });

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
