import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { careerCategorySchema } from '../../../schemas/careerEnums.ts';

const server = useTestServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
});

describe('counselors', () => {
  it('are the General counselor followed by 12 specialists', async () => {
    const [generalCounselor, ...specialists] = await user.listItems('/counselors');

    expect(generalCounselor).toMatchObject({ id: 'general', name: 'General counselor' });
    expect(specialists).toHaveLength(12);
  });

  it('cover each career category exactly once', async () => {
    const counselors = await user.listItems('/counselors');

    const categories = counselors.flatMap((counselor) =>
      counselor.active ? counselor.categories : [],
    );

    expect(categories.toSorted()).toEqual(careerCategorySchema.options.toSorted());
  });

  it('are the same by id as in the list', async () => {
    const { body } = await user.get('/counselors/healthcare');

    expect(body.id).toBe('healthcare');
    expect(await user.listItems('/counselors')).toContainEqual(body);
  });

  it.each(['/counselors', '/counselors/healthcare'])('have no systemPrompt at %s', async (path) => {
    const { status, body } = await user.get(path);

    expect(status).toBe(200);
    expect(JSON.stringify(body)).not.toContain('systemPrompt');
  });

  it('return 404 for an unknown id', async () => {
    expect((await user.get('/counselors/unknown')).status).toBe(404);
  });
});
