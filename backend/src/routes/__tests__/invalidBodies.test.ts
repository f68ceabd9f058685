import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  buildValidBody,
  buildValidPath,
  listOperationCases,
  sendRawBody,
} from '../../../test/apiOperations.ts';
import { createPopulatedUser } from '../../../test/createPopulatedUser.ts';
import { useTestServer } from '../../../test/useTestServer.ts';
import { factAttributeSchema } from '../../schemas/memory.ts';

const server = useTestServer();

const PLACEHOLDER = '<placeholder>';
const NESTING_DEPTH = 10_000;

/** JSON texts that no field of the API accepts. */
const INVALID_JSON_VALUES = [
  '{"toString":1,"length":1}',
  '[[]]',
  '"some \\ud83e text"',
  '"some \\u0000 text"',
  '1e999',
  JSON.stringify('x'.repeat(2_001)),
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary', maxLength: 250, size: 'max' }),
  fc.string({ unit: 'grapheme' }),
  fc.double(),
  fc.constantFrom('', ' ', '__proto__', 'constructor', -1, 0, 2 ** 53, null, true),
);

/** The path of every value in `value`, such as `steps`, `steps.0` and `steps.0.text`. */
function listFieldPaths(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listFieldPaths(child).map((path) => `${key}.${path}`),
  ]);
}

function replaceField(body, fieldPath, value) {
  const copy = structuredClone(body);
  const keys = fieldPath.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], copy)[keys.at(-1)] = value;
  return copy;
}

describe.each(listOperationCases(({ bodyFieldNames }) => bodyFieldNames.length > 0))(
  'the body of %s',
  (_name, operation) => {
    let user, path, validBody, fieldPaths;

    beforeAll(async () => {
      user = await createPopulatedUser(server);
      path = buildValidPath(operation, user);
      validBody = buildValidBody(operation, user);
      fieldPaths = [...new Set([...operation.bodyFieldNames, ...listFieldPaths(validBody)])];
    });

    it('gets a 400 that names an invalid field', async () => {
      for (const fieldPath of fieldPaths) {
        const template = JSON.stringify(replaceField(validBody, fieldPath, PLACEHOLDER));
        for (const json of INVALID_JSON_VALUES) {
          const text = template.replace(`"${PLACEHOLDER}"`, json);

          const { status, body } = await sendRawBody(user, operation.method, path, text);

          expect(status, `${fieldPath} = ${json.slice(0, 30)}`).toBe(400);
          expect(Object.keys(body.error.fieldErrors).join()).toContain(fieldPath);
        }
      }
    });

    it('gets a 400 that names the body when it is not a JSON object', async () => {
      const property = fc.asyncProperty(fc.uint8Array({ minLength: 3 }), async (content) => {
        const { status, body } = await sendRawBody(user, operation.method, path, content);

        expect(status).toBe(400);
        expect(body.error.message).toMatch(/^body/);
      });
      const examples = [['null'], ['[]'], ['"text"'], ['{"text":'], ['text=form']];

      await fc.assert(property, { seed: 1, numRuns: 10, examples });
    });

    it('gets a 413 that names the limit above 100 kB', async () => {
      const oversizedBody = { ...validBody, padding: 'x'.repeat(102_400) };

      const { status, body } = await user.request(operation.method, path, oversizedBody);

      expect(status).toBe(413);
      expect(body.error.message).toBe('body must be at most 102400 bytes');
    });

    it('causes no server error with any value in any field', async () => {
      const property = fc.asyncProperty(
        fc.constantFrom(...fieldPaths),
        valueArbitrary,
        async (fieldPath, value) => {
          const body = replaceField(buildValidBody(operation, user), fieldPath, value);

          const { status, events } = await user.request(operation.method, path, body);

          expect(status).toBeLessThan(500);
          expect(events.filter(({ type }) => type === 'failed')).toEqual([]);
        },
      );

      await fc.assert(property, { seed: 1, numRuns: 60 });
    });
  },
);

describe('the value of a typed fact', () => {
  it.each(factAttributeSchema.options)('is stored or named in a 400 for %s', async (attribute) => {
    const user = await server.createUser();
    const property = fc.asyncProperty(valueArbitrary, async (value) => {
      const { status, body } = await user.post('/memory', { category: 'goals', attribute, value });

      expect(`${status} ${body.error?.message}`).toMatch(/^(201|400 value)/);
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('the encoding of a body', () => {
  it.each([
    { 'Content-Encoding': 'gzip' },
    { 'Content-Encoding': 'unknown' },
    { 'Content-Type': 'application/json; charset=latin1' },
  ])('gets a 400 when the header is %j', async (headers) => {
    const response = await sendRawBody(
      await server.createUser(),
      'PATCH',
      '/account',
      '{}',
      headers,
    );

    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: 'body must be a JSON object in UTF-8' } },
    });
  });
});
