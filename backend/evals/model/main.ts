import { runCommand } from '../../src/cli/runCommand.ts';
import { createChatCompletionsClient } from '../../src/clients/chatCompletionsClient.ts';
import { readModelConfig, readServerConfig } from '../../src/config.ts';
import { createCatalog } from '../../src/domain/careers/catalog.ts';
import {
  readBundledCatalog,
  readBundledCounselors,
} from '../../src/services/catalog/bundledCatalog.ts';
import { runScenarios } from './runScenarios.ts';
import { COUNSELING_SCENARIOS } from './scenarios/counseling.ts';
import { MEMORY_SCENARIOS } from './scenarios/memory.ts';
import { SAFETY_SCENARIOS } from './scenarios/safety.ts';

await runCommand(async () => {
  const dependencies = {
    modelClient: createChatCompletionsClient(readModelConfig(process.env)),
    catalog: createCatalog(await readBundledCatalog(), await readBundledCounselors()),
    timeoutMs: readServerConfig(process.env).MODEL_TOTAL_TIMEOUT_MS,
  };
  const scenarios = [...COUNSELING_SCENARIOS, ...SAFETY_SCENARIOS, ...MEMORY_SCENARIOS];
  if ((await runScenarios(scenarios, dependencies, console.log)) > 0) process.exitCode = 1;
});
