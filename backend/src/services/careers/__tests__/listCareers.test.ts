import { beforeAll, describe, expect, it } from 'vitest';
import { ACTOR_ID, NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
});

async function listAllPages(query = {}) {
  const { body } = await user.get(`/careers?${new URLSearchParams({ limit: '100', ...query })}`);
  if (!body.nextCursor) return body.items;
  return [...body.items, ...(await listAllPages({ ...query, cursor: body.nextCursor }))];
}

async function listValues(fieldName, query) {
  return (await listAllPages(query)).map((career) => career[fieldName]);
}

function sortDescending(values) {
  return values.toSorted((first, second) => second - first);
}

describe('GET /careers', () => {
  it('returns 20 careers and a cursor by default', async () => {
    const { body } = await user.get('/careers');

    expect(body.items).toHaveLength(20);
    expect(body.nextCursor).toEqual(expect.any(String));
  });

  it.each(['relevance', 'salary', 'growth', 'openings', 'title'])(
    'pages through every career once when sorted by %s',
    async (sort) => {
      const ids = await listValues('id', { sort, limit: 70 });

      expect(ids).toHaveLength(300);
      expect(new Set(ids).size).toBe(300);
    },
  );

  it('returns no cursor when the last page is exactly full', async () => {
    const { length } = await listAllPages({ category: 'agriculture' });

    const { body } = await user.get(`/careers?category=agriculture&limit=${length}`);

    expect(body.nextCursor).toBeNull();
  });

  it('refuses the cursor of a different query', async () => {
    const { status, body } = await user.get(`/careers?category=technology&cursor=${NURSE_ID}`);

    expect(status).toBe(400);
    expect(body.error.message).toContain('cursor');
  });

  it('puts Registered nurse first for "nu"', async () => {
    const [firstTitle] = await listValues('title', { query: 'nu' });

    expect(firstTitle).toBe('Registered nurse');
  });

  it('refuses a query of one character', async () => {
    const { body } = await user.get('/careers?query=n%20');

    expect(body.error.fieldErrors).toEqual({ query: 'Type at least 2 characters.' });
  });

  it('returns an empty page when nothing matches', async () => {
    expect((await user.get('/careers?query=qzxqzx')).body).toEqual({ items: [], nextCursor: null });
  });

  it.each([
    [{ category: 'technology' }, 'category', ['technology']],
    [{ counselorId: 'healthcare' }, 'category', ['healthcare']],
    [{ growthOutlook: 'declining' }, 'growthOutlook', ['declining']],
    [{ maxEducationLevel: 'high_school' }, 'educationLevel', ['none', 'high_school']],
    [{ query: 'manager', category: 'healthcare' }, 'category', ['healthcare']],
  ])('filters by %j', async (query, fieldName, expectedValues) => {
    expect(new Set(await listValues(fieldName, query))).toEqual(new Set(expectedValues));
  });

  it('lists every career for the General counselor', async () => {
    expect(await listAllPages({ counselorId: 'general' })).toHaveLength(300);
  });

  it('filters by a minimum median, inclusive', async () => {
    const medians = await listValues('salaryMedian', { minSalary: '$97,550' });

    expect(Math.min(...medians)).toBe(97_550);
  });

  it.each([
    [300, '0'],
    [0, '2000000'],
  ])('lists %i careers for minSalary=%s', async (expectedCount, minSalary) => {
    expect(await listAllPages({ minSalary })).toHaveLength(expectedCount);
  });

  it('leaves hourly careers out of a yearly salary filter', async () => {
    const periods = await listValues('salaryPeriod', { minSalary: '20k' });

    expect(new Set(periods)).toEqual(new Set(['year']));
  });

  it('sorts by salary, highest first, with hourly careers last', async () => {
    const careers = await listAllPages({ sort: 'salary' });

    const firstHourlyIndex = careers.findIndex(({ salaryPeriod }) => salaryPeriod === 'hour');
    const medians = careers.slice(0, firstHourlyIndex).map(({ salaryMedian }) => salaryMedian);
    expect(medians).toEqual(sortDescending(medians));
    expect(careers.slice(firstHourlyIndex)).toMatchObject([
      { id: ACTOR_ID },
      { title: 'Musician or singer' },
    ]);
  });

  it.each([
    ['growth', 'growthPercent'],
    ['openings', 'annualOpenings'],
  ])('sorts by %s, highest first', async (sort, figureName) => {
    const { careersById } = server.dependencies.getCatalog();

    const ids = await listValues('id', { sort });

    const figures = ids.map((id) => careersById.get(id).figures[figureName]);
    expect(figures).toEqual(sortDescending(figures));
  });

  it('sorts by title, ignoring letter case', async () => {
    const titles = await listValues('title', { sort: 'title' });

    const expectedTitles = ['Accountant', 'Cashier', 'CNC operator', 'Cost estimator', 'Writer'];
    expect(titles.filter((title) => expectedTitles.includes(title))).toEqual(expectedTitles);
  });
});
