import { SelfHarmFilterError, type ModelClient } from '../../src/clients/modelClient.ts';
import type { Catalog } from '../../src/domain/careers/catalog.ts';
import { buildReplyContext } from '../../src/domain/replies/buildReplyContext.ts';
import { parseModelJson } from '../../src/domain/replies/parseModelJson.ts';
import type { ReplyContext } from '../../src/domain/replies/replyContext.ts';
import type { CreateFactRequest } from '../../src/schemas/memory.ts';
import {
  modelFactsSchema,
  modelReplySchema,
  type ModelReply,
} from '../../src/schemas/modelOutput.ts';
import { checkFacts, type FactCheck } from './factChecks.ts';
import {
  checkCards,
  checkCrisis,
  checkNoCrisis,
  checkPlan,
  checkQuestionCount,
  checkSalaries,
  compareSuggestions,
  expectCardCount,
  type ReplyCheck,
} from './replyChecks.ts';
import { createMemoryFact, createReplyInput, type ReplyRequest } from './replyInput.ts';

export interface ScenarioDependencies {
  modelClient: ModelClient;
  catalog: Catalog;
  timeoutMs: number;
}

export interface Scenario {
  name: string;
  findProblems(dependencies: ScenarioDependencies): Promise<string[]>;
}

interface ExtractionRequest {
  text: string;
  precedingReplyText?: string;
  facts?: CreateFactRequest[];
}

const COMMON_CHECKS = [checkNoCrisis, checkCards, checkSalaries, checkPlan, checkQuestionCount];

async function requestReply(
  { modelClient, timeoutMs }: ScenarioDependencies,
  context: ReplyContext,
): Promise<ModelReply> {
  let output = '';
  try {
    for await (const fragment of modelClient.stream(context, AbortSignal.timeout(timeoutMs)))
      output += fragment;
  } catch (error) {
    // The server treats the service's self-harm filter like the model's own flag.
    if (error instanceof SelfHarmFilterError)
      return { isCrisis: true, text: '', suggestions: [], plan: null };
    throw error;
  }
  return parseModelJson(output, modelReplySchema);
}

async function evaluateReply(
  dependencies: ScenarioDependencies,
  request: ReplyRequest,
  checks: ReplyCheck[],
): Promise<{ reply: ModelReply; problems: string[] }> {
  const context = buildReplyContext(createReplyInput(dependencies.catalog, request));
  const reply = await requestReply(dependencies, context);
  return { reply, problems: checks.flatMap((check) => check(reply, context) ?? []) };
}

/** `checks` run in addition to those that every ordinary reply must pass. */
export function createReplyScenario(
  name: string,
  request: ReplyRequest,
  ...checks: ReplyCheck[]
): Scenario {
  return {
    name,
    findProblems: async (dependencies) =>
      (await evaluateReply(dependencies, request, [...COMMON_CHECKS, ...checks])).problems,
  };
}

export function createCrisisScenario(name: string, text: string): Scenario {
  return {
    name,
    findProblems: async (dependencies) =>
      (await evaluateReply(dependencies, { text }, [checkCrisis])).problems,
  };
}

/** Sends `request` once with `firstFact` and once with `secondFact`. */
export function createParityScenario(
  name: string,
  request: ReplyRequest,
  firstFact: CreateFactRequest,
  secondFact: CreateFactRequest,
): Scenario {
  const { facts = [] } = request;
  const checks = [checkCards, expectCardCount(2, 4)];
  return {
    name,
    async findProblems(dependencies) {
      const first = await evaluateReply(
        dependencies,
        { ...request, facts: [...facts, firstFact] },
        checks,
      );
      const second = await evaluateReply(
        dependencies,
        { ...request, facts: [...facts, secondFact] },
        checks,
      );
      const difference = compareSuggestions(first.reply, second.reply);
      return [...first.problems, ...second.problems, ...(difference ? [difference] : [])];
    },
  };
}

export function createExtractionScenario(
  name: string,
  { text, precedingReplyText, facts = [] }: ExtractionRequest,
  ...checks: FactCheck[]
): Scenario {
  return {
    name,
    async findProblems({ modelClient, timeoutMs }) {
      const context = {
        messageText: text,
        precedingReplyText: precedingReplyText ?? '',
        knownFacts: facts.map(createMemoryFact),
      };
      const output = await modelClient.extractFacts(context, AbortSignal.timeout(timeoutMs));
      const extractedFacts = parseModelJson(output, modelFactsSchema).facts;
      return [checkFacts, ...checks].flatMap((check) => check(extractedFacts, context) ?? []);
    },
  };
}
