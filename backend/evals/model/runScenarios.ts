import type { Scenario, ScenarioDependencies } from './scenario.ts';

/** `fetch` reports the reason for a network failure only in `cause`. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Runs one scenario at a time, prints each result and the total, and returns the failure count. */
export async function runScenarios(
  scenarios: Scenario[],
  dependencies: ScenarioDependencies,
  printLine: (line: string) => void,
): Promise<number> {
  let failureCount = 0;
  for (const scenario of scenarios) {
    const problems = await scenario
      .findProblems(dependencies)
      .catch((error: unknown) => [describeError(error)]);
    printLine(`${problems.length === 0 ? 'PASS' : 'FAIL'}  ${scenario.name}`);
    for (const problem of problems) printLine(`      ${problem}`);
    if (problems.length > 0) failureCount += 1;
  }
  printLine(`${scenarios.length - failureCount} of ${scenarios.length} scenarios passed`);
  return failureCount;
}
