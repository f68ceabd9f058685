import { describe, expect, it } from 'vitest';
import * as checks from '../factChecks.ts';
import { createMemoryFact } from '../replyInput.ts';

const knownFact = createMemoryFact({ category: 'interests', text: 'likes biking' });
const context = {
  messageText: 'I like baking and live in Texas',
  precedingReplyText: '',
  knownFacts: [knownFact],
};

const BAKING = {
  category: 'interests',
  text: 'likes baking',
  sourceExcerpt: 'I like baking',
  isDislike: false,
  attribute: null,
  value: null,
  replacesFactId: null,
};
const TEXAS = {
  ...BAKING,
  category: 'demographics',
  text: 'lives in Texas',
  sourceExcerpt: 'live in Texas',
  attribute: 'region',
  value: 'Texas',
};

describe.each([
  [
    'checkFacts, on the excerpt,',
    checks.checkFacts,
    [BAKING],
    [{ ...BAKING, sourceExcerpt: 'I adore cake' }],
    'invalid',
  ],
  [
    'checkFacts, on the value,',
    checks.checkFacts,
    [TEXAS],
    [{ ...TEXAS, value: 'the south' }],
    'invalid',
  ],
  ['checkNoFacts', checks.checkNoFacts, [], [BAKING], 'must be empty'],
  [
    'checkReplacement',
    checks.checkReplacement,
    [{ ...BAKING, replacesFactId: knownFact.id }],
    [{ ...BAKING, replacesFactId: 'unknown' }],
    'replacesFactId',
  ],
  ['expectFact, on the text,', checks.expectFact(/baking/, false), [BAKING], [TEXAS], 'must match'],
  [
    'expectFact, on isDislike,',
    checks.expectFact(/baking/, false),
    [BAKING],
    [{ ...BAKING, isDislike: true }],
    'must match',
  ],
  ['forbidFact', checks.forbidFact(/Texas/), [BAKING], [BAKING, TEXAS], 'no fact may match'],
  [
    'expectTypedValue',
    checks.expectTypedValue('region', 'US-TX'),
    [TEXAS],
    [{ ...TEXAS, value: 'US-OH' }],
    'received "US-OH"',
  ],
  [
    'expectTypedValue, with null,',
    checks.expectTypedValue('region', null),
    [BAKING],
    [TEXAS],
    'must be null',
  ],
])('%s', (_name, check, goodFacts, badFacts, expectedProblem) => {
  it('accepts good facts', () => {
    expect(check(goodFacts, context)).toBeNull();
  });

  it('rejects bad facts', () => {
    expect(check(badFacts, context)).toContain(expectedProblem);
  });
});
