import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildValidBody, buildValidPath, listOperationCases } from '../../../test/apiOperations.ts';
import { createPopulatedUser } from '../../../test/createPopulatedUser.ts';
import { useTestServer } from '../../../test/useTestServer.ts';

const server = useTestServer();
let user;

beforeAll(async () => {
  user = await createPopulatedUser(server);
});

const encodedTextArbitrary = fc
  .oneof(fc.string({ unit: 'binary' }), fc.string())
  .map(encodeURIComponent);

const queryValueArbitrary = fc.oneof(
  encodedTextArbitrary,
  fc.double().map(String),
  fc.stringMatching(/^\d{1,20}(_[0-9a-f-]{36})?$/),
  fc.constantFrom('', '%00', '%ED%A0%BE', '%', '__proto__', 'constructor', 'toString'),
);

describe.each(listOperationCases(({ path }) => path.includes('{')))(
  'the path of %s',
  (_name, operation) => {
    function sendWithId(id) {
      const path = operation.path.replace(/\{\w+\}/g, id);
      return user.request(operation.method, path, buildValidBody(operation, user));
    }

    it('gets a 400 that names each malformed id', async () => {
      const expectedNames = operation.path.match(/(?<=\{)\w+/g);
      const property = fc.asyncProperty(encodedTextArbitrary, async (text) => {
        const { status, body } = await sendWithId(`${text}!`);

        expect(status).toBe(400);
        expect(Object.keys(body.error.fieldErrors)).toEqual(expectedNames);
      });

      await fc.assert(property, { seed: 1, numRuns: 15, examples: [['%00'], ["1'%20OR%20'1"]] });
    });

    it('gets a 400 for an encoded lone surrogate', async () => {
      const { status, body } = await sendWithId('%ED%A0%BE');

      expect(status).toBe(400);
      expect(body.error.message).toBe('path must be valid percent-encoded UTF-8');
    });
  },
);

describe('a query string', () => {
  it.each(listOperationCases(({ queryNames }) => queryNames.length > 0))(
    'of %s is accepted or gets a 4xx that names the parameter',
    async (_name, operation) => {
      const property = fc.asyncProperty(
        fc.constantFrom(...operation.queryNames),
        fc.array(queryValueArbitrary, { minLength: 1, maxLength: 2 }),
        async (name, values) => {
          const query = values.map((value) => `${name}=${value}`).join('&');

          const { status, body } = await user.get(`${buildValidPath(operation, user)}?${query}`);

          expect(`${status} ${body.error?.message}`).toMatch(
            new RegExp(`^(200|400 ${name}|404 counselor)`),
          );
        },
      );

      await fc.assert(property, { seed: 1, numRuns: 40 * operation.queryNames.length });
    },
  );

  it.each(listOperationCases(({ queryNames }) => queryNames.includes('cursor')))(
    'of %s gets a 400 for a malformed cursor',
    async (_name, operation) => {
      for (const cursor of ['', '-1', '1e9', '9'.repeat(30), "1'--", '1_1']) {
        const { status, body } = await user.get(
          `${buildValidPath(operation, user)}?cursor=${cursor}`,
        );

        expect(status).toBe(400);
        expect(body.error.fieldErrors).toHaveProperty('cursor');
      }
    },
  );
});
