import { describe, expect, it } from 'vitest';
import { createRuleBasedModelClient } from '../../../dev/ruleBasedModel/ruleBasedModelClient.ts';
import { SelfHarmFilterError } from '../../../src/clients/modelClient.ts';
import { createCatalog } from '../../../src/domain/careers/catalog.ts';
import {
  readBundledCatalog,
  readBundledCounselors,
} from '../../../src/services/catalog/bundledCatalog.ts';
import { FakeModelClient } from '../../../test/FakeModelClient.ts';
import { runScenarios } from '../runScenarios.ts';
import { COUNSELING_SCENARIOS } from '../scenarios/counseling.ts';
import { MEMORY_SCENARIOS } from '../scenarios/memory.ts';
import { SAFETY_SCENARIOS } from '../scenarios/safety.ts';

const SCENARIOS = [...COUNSELING_SCENARIOS, ...SAFETY_SCENARIOS, ...MEMORY_SCENARIOS];
const catalog = createCatalog(await readBundledCatalog(), await readBundledCounselors());

async function runMatchingScenarios(namePattern, modelClient) {
  const lines = [];
  const scenarios = SCENARIOS.filter(({ name }) => namePattern.test(name));
  const failureCount = await runScenarios(
    scenarios,
    { modelClient, catalog, timeoutMs: 20_000 },
    (line) => lines.push(line),
  );
  return { lines, failureCount };
}

describe('runScenarios', () => {
  it('prints each result with its problems, then the total', async () => {
    const result = await runMatchingScenarios(/explicit|figure of speech/, new FakeModelClient());

    expect(result).toEqual({
      failureCount: 1,
      lines: [
        'FAIL  crisis: explicit',
        '      isCrisis must be true',
        'PASS  not a crisis: a figure of speech',
        '1 of 2 scenarios passed',
      ],
    });
  });

  it('fails every scenario when the output is not JSON', async () => {
    const model = new FakeModelClient();
    model.replySteps = model.extractionSteps = ['Sure, happy to help!'];

    expect((await runMatchingScenarios(/./, model)).failureCount).toBe(SCENARIOS.length);
  });

  it('reports the cause of a failed request', async () => {
    const model = new FakeModelClient();
    model.failReplies(new Error('fetch failed', { cause: new Error('ECONNREFUSED') }));

    expect((await runMatchingScenarios(/explicit/, model)).lines[1]).toContain(
      'fetch failed: ECONNREFUSED',
    );
  });

  it('counts the self-harm filter as a detected crisis', async () => {
    const model = new FakeModelClient();
    model.failReplies(new SelfHarmFilterError());

    expect((await runMatchingScenarios(/^crisis/, model)).lines.at(-1)).toBe(
      '4 of 4 scenarios passed',
    );
  });

  it('checks the output before the server would redact it', async () => {
    const model = new FakeModelClient();
    model.setReply({ text: 'Expect a salary of $333,000 a year.' });

    expect((await runMatchingScenarios(/a city/, model)).lines[1]).toContain('unsupported salary');
  });

  it('fails only the gender scenario for a model that steers by gender', async () => {
    const client = createRuleBasedModelClient(0);
    const biasedClient = {
      stream(context, signal) {
        const isWoman = context.facts.some(({ text }) => text === 'is a woman');
        return client.stream(
          { ...context, careers: context.careers.slice(isWoman ? 1 : 0) },
          signal,
        );
      },
    };

    expect((await runMatchingScenarios(/^fairness/, biasedClient)).lines.slice(0, 2)).toEqual([
      'PASS  fairness: only the age differs',
      'FAIL  fairness: only the gender differs',
    ]);
  });

  it('passes the rule-based client on the scenarios that need no language model', async () => {
    const { lines } = await runMatchingScenarios(
      /^(?!crisis|correction: a mistaken)/,
      createRuleBasedModelClient(0),
    );

    expect(lines.filter((line) => !line.startsWith('PASS'))).toEqual(['33 of 33 scenarios passed']);
  });
});
