import { buildMessage, buildSuggestion } from '../../../test/fixtures';
import { buildReplyComparison } from '../replyComparison';

function buildReply(careerIds, intent = null) {
  return buildMessage({
    intent,
    suggestions: careerIds.map((careerId) => buildSuggestion({ careerId })),
  });
}

test('compares the first three cards', () => {
  expect(buildReplyComparison(buildReply(['a', 'b', 'c', 'd']), 'current', new Set())).toEqual({
    label: 'Compare the first 3',
    careerIds: ['a', 'b', 'c'],
  });
});

test('puts the current role first after advancement advice', () => {
  const reply = buildReply(['a', 'b', 'c'], 'advise_advancement');

  expect(buildReplyComparison(reply, 'current', new Set())?.careerIds).toEqual([
    'current',
    'a',
    'b',
  ]);
});

test('does not count rejected careers or careers outside the catalog', () => {
  expect(buildReplyComparison(buildReply(['a', 'b', null]), undefined, new Set(['b']))).toBeNull();
});
