import { describe, expect, it } from 'vitest';
import { createTestMessage } from '../../../../../test/createReplyContext.ts';
import { readBundledCatalog } from '../../../../services/catalog/bundledCatalog.ts';
import { createCatalog } from '../../../careers/catalog.ts';
import { interpretMessage } from '../interpretMessage.ts';

const catalog = createCatalog(await readBundledCatalog(), []);

/** Electrician, plumber and lawyer. */
const careerIds = ['47-2111.00', '47-2152.00', '23-1011.00'];
const CARDS_REPLY = {
  intent: 'suggest_careers',
  careerIds,
  suggestions: careerIds.map((careerId) => ({ careerId })),
};

function interpretText(text, replies = [], messageFields = {}) {
  const { intent, requestedCareers, statedFacts } = interpretMessage(
    catalog,
    createTestMessage('user', text, messageFields),
    replies.map((fields) => createTestMessage('assistant', 'Noted.', fields)),
    'Hi. What do you love to make?',
  );
  return { intent, statedFacts, titles: requestedCareers.map(({ title }) => title) };
}

describe('interpretMessage', () => {
  it('prefers the intent and careers that a button sent', () => {
    const fields = { intent: 'assess_fit', careerIds: [careerIds[2]] };

    expect(interpretText('Make a plan for welder', [], fields)).toMatchObject({
      intent: 'assess_fit',
      titles: ['Lawyer'],
    });
  });

  it.each([
    ['I’m a cashier. How well do I fit welder?', ['Welder']],
    ['I love animals and design', []],
    ['Marine vet, and I have the GI bill', []],
    ['Should I be a civil or a mechanical engineer?', ['Civil engineer', 'Mechanical engineer']],
    ['How do I go from server to restaurant manager?', ['Restaurant server', 'Restaurant manager']],
  ])('finds the requested careers of "%s"', (text, expectedTitles) => {
    expect(interpretText(text).titles).toEqual(expectedTitles);
  });

  it.each([
    ['the second one', ['Plumber']],
    ['what about the last?', ['Lawyer']],
    ['compare the first two', ['Electrician', 'Plumber']],
    ['compare the 1st and 3rd', ['Electrician', 'Lawyer']],
    ['2', ['Plumber']],
    ['tell me about #3', ['Lawyer']],
    ['what is the first step', []],
    ['what should I do first?', []],
  ])('resolves "%s" against the latest cards', (text, expectedTitles) => {
    expect(interpretText(text, [CARDS_REPLY, {}]).titles).toEqual(expectedTitles);
  });

  it('reads "yes" as a request for what the previous reply offered', () => {
    const offer = { text: 'It pays well. Want me to make a plan for becoming a welder?' };

    expect(interpretText('Yes please!', [offer])).toMatchObject({
      intent: 'create_plan',
      titles: ['Welder'],
    });
  });

  it.each([
    ['a new fact after cards', 'I hate sales', CARDS_REPLY, 'suggest_careers'],
    ['a condition after cards', 'dont want grad school', CARDS_REPLY, 'suggest_careers'],
    ['a question about the cards', 'do they pay well', CARDS_REPLY, null],
    ['a salary negotiation', 'i need more money from my boss', CARDS_REPLY, null],
    ['a choice of two careers', 'mechanic or electrician', CARDS_REPLY, 'compare_careers'],
    ['a topic before any career', 'animals', {}, 'suggest_careers'],
    ['a rejected card', 'not the first one', CARDS_REPLY, 'suggest_careers'],
    ['a new fact beside a question', 'I live in Ohio, what do they pay?', CARDS_REPLY, null],
    ['the career that a fit check asked for', 'welder', { intent: 'assess_fit' }, 'assess_fit'],
    ['a new question instead of an answer', 'what do welders earn', { intent: 'assess_fit' }, null],
    [
      'another career after a fit check',
      'what about welder',
      { ...CARDS_REPLY, intent: 'assess_fit' },
      'assess_fit',
    ],
  ])('infers the intent of %s', (_name, text, reply, expectedIntent) => {
    expect(interpretText(text, [reply]).intent).toBe(expectedIntent);
  });

  it.each([
    ['i was a cashier for 5 years. what can i do', 'suggest_careers'],
    ['im 17 and i like drawing. what should i study next year', 'suggest_careers'],
    ['im a cashier. what should i do about my boss', null],
  ])('reads the open question in "%s" as %s', (text, expectedIntent) => {
    expect(interpretText(text).intent).toBe(expectedIntent);
  });

  it('reads a first message as the answer to the greeting', () => {
    expect(interpretText('comics').statedFacts).toMatchObject([{ text: 'likes comics' }]);
  });
});
