import { buildFact } from '../../../test/fixtures';
import { formatFactOrigin, listMemoryItems } from '../facts';

function createTimestamp(dayOfMonth: number) {
  return new Date(2027, 0, dayOfMonth).toISOString();
}

function listLabels(facts, expandedCategories = []) {
  return listMemoryItems(facts, expandedCategories).map((item) => item.fact?.text ?? item.category);
}

function buildDailyFacts(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildFact({ text: `day ${index + 1}`, updatedAt: createTimestamp(index + 1) }),
  );
}

test.each([
  [{ source: 'chat' }, 'From chat · Jan 6'],
  [{ source: 'manual' }, 'Added by you · Jan 6'],
  [{ source: 'manual', attribute: 'interestScores' }, 'From the quiz · Jan 6'],
])('formats the origin of %j', (fields, expectedText) => {
  const fact = buildFact({ ...fields, updatedAt: createTimestamp(6) });

  expect(formatFactOrigin(fact, new Date(2027, 5, 1))).toBe(expectedText);
});

test('groups facts by category, newest first', () => {
  const facts = [buildFact({ category: 'goals', text: 'lead' }), ...buildDailyFacts(2)];

  expect(listLabels(facts)).toEqual(['interests', 'day 2', 'day 1', 'goals', 'lead']);
});

test('lists all of 20 facts', () => {
  expect(listLabels(buildDailyFacts(20))).toContain('day 1');
});

test('collapses a category to its newest facts above 20 facts', () => {
  expect(listLabels(buildDailyFacts(21))).toEqual(['interests', 'day 21', 'day 20', 'day 19']);
});

test('lists every fact of an expanded category', () => {
  expect(listLabels(buildDailyFacts(200), ['interests'])).toHaveLength(201);
});
