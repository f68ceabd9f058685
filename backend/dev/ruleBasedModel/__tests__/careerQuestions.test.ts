import { describe, expect, it } from 'vitest';
import { createCatalog } from '../../../src/domain/careers/catalog.ts';
import {
  catalog,
  createTypedFact,
  getCareer,
  getReply,
  listCardTitles,
  runConversation,
} from './conversationFixtures.ts';

const electrician = getCareer('Electrician');

function listSourceTitles({ sources }) {
  return sources.map(({ title }) => title);
}

describe('questions about a career', () => {
  it.each([
    [
      'wat do electricians make',
      `**$${electrician.figures.salary.median.toLocaleString('en-US')}** a year`,
    ],
    ['can I make 200k as an electrician?', 'The top tenth start at'],
    ['Are electricians in demand?', `${electrician.figures.growthPercent}%`],
    ['will AI replace electricians', 'exposure to AI'],
    ['What’s a typical day for an electrician?', electrician.dailyTasks[0]],
    ['What does an electrician do?', electrician.responsibilities[0]],
    ['How do I become an electrician?', electrician.requirements[0].detail],
    ['is it hard to become an electrician?', electrician.requirements[0].detail],
    ['Does an electrician need a license?', 'You usually need a license'],
    ['Does an electrician need a degree?', 'You don’t usually need a degree'],
    ['electrician skills', electrician.skills[0]],
    ['What should I know about Electrician?', electrician.summary.slice(1)],
    ['Is being an electrician stressful?', 'I have no data on hours, stress'],
    ['Which boots do electricians wear?', 'I can’t answer that exact question'],
  ])('answers "%s"', (question, expectedText) => {
    expect(getReply(question).text).toContain(expectedText);
  });

  it('answers a follow-up about the career under discussion', () => {
    const replies = runConversation(['Tell me about nursing', 'and what does it pay?']);

    expect(listSourceTitles(replies[1])).toEqual(['Registered nurse']);
  });

  it('answers for every card when the follow-up names none', () => {
    const [cards, answer] = runConversation(['Suggest careers for me', 'what do they pay']);

    expect(listSourceTitles(answer)).toEqual(listCardTitles(cards));
  });

  it('repeats the question for another career', () => {
    const replies = runConversation(['What does a welder do?', 'what about electricians']);

    expect(replies[1].text).toContain(electrician.responsibilities[0]);
  });

  it('does not answer for the previous career when an unlisted one is named', () => {
    const replies = runConversation(['What does a welder do?', 'what do falconers earn']);

    expect(replies[1]).toMatchObject({
      text: expect.stringContaining('no data on that career'),
      sources: [],
    });
  });

  it('labels a state salary and a top-coded figure', () => {
    const salary = {
      period: 'year',
      low: 50_000,
      median: 90_000,
      high: 239_200,
      topCodedFigures: ['high'],
    };
    const careers = [{ ...electrician, stateSalaries: { 'US-OH': salary } }];

    const { text } = getReply('What do electricians earn?', {
      catalog: createCatalog({ release: catalog.release, careers }, []),
      facts: [createTypedFact('region', 'US-OH')],
    });

    expect(text).toMatch(/Ohio median.*\$90,000.*\$239,200\*\* or more/);
  });

  it('tells a user abroad that the figures are for the US', () => {
    expect(
      getReply('What do electricians earn?', { facts: [createTypedFact('region', 'GB')] }).text,
    ).toContain('are for the US');
  });
});
