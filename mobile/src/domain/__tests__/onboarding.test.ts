import { buildFact } from '../../../test/fixtures';
import { excludeRememberedTags, getInterestsError, mergeInterests } from '../onboarding';

test.each([
  ['maps a typed tag to the tag', ' Helping  People ', ['chess', 'helping people']],
  ['ignores a duplicate in another case', 'CHESS', ['chess']],
  ['splits a list', 'yoga, Go; anime,', ['chess', 'yoga', 'Go', 'anime']],
  ['keeps a thousands separator', '1,000-piece puzzles', ['chess', '1,000-piece puzzles']],
  ['ignores blank text', ' , ', ['chess']],
])('mergeInterests %s', (_, draft, expectedInterests) => {
  expect(mergeInterests(['chess'], draft)).toEqual(expectedInterests);
});

test('rejects more than 40 interests', () => {
  expect(getInterestsError(Array(41).fill('chess'))).toBe('Pick up to 40 interests.');
});

test('counts an emoji as one character', () => {
  expect(getInterestsError(['🎨'.repeat(200)])).toBeUndefined();
});

test('still offers a tag that memory holds as a dislike', () => {
  const facts = [buildFact({ text: 'Design' }), buildFact({ text: 'law', isDislike: true })];

  expect(excludeRememberedTags(['design', 'law'], facts)).toEqual(['law']);
});
