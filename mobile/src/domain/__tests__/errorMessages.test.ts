import { getErrorMessage } from '../errorMessages';
import { ApiError } from '../errors';

test('uses the specified wording for the daily limit', () => {
  const error = new ApiError(429, { code: 'daily_limit_reached', message: 'limit is 60' });

  expect(getErrorMessage(error)).toBe('Daily limit reached, try again tomorrow.');
});

test('prefers a field error to the wording of the code', () => {
  const fieldErrors = { text: 'This can’t be empty.' };
  const error = new ApiError(400, { code: 'validation_failed', message: '', fieldErrors });

  expect(getErrorMessage(error)).toBe(fieldErrors.text);
});

test.each([
  ['an unknown code', new ApiError(400, { code: 'new_code', message: 'internal detail' })],
  ['a programming error', new TypeError('internal detail')],
])('uses the default wording for %s', (_, error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
