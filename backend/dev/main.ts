import { createApp } from '../src/app.ts';
import { runCommand } from '../src/cli/runCommand.ts';
import { createChatCompletionsClient } from '../src/clients/chatCompletionsClient.ts';
import { readModelConfig, readServerConfig } from '../src/config.ts';
import { createPool } from '../src/db/pool.ts';
import { systemClock } from '../src/domain/clock.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { allowCrossOrigin } from './allowCrossOrigin.ts';
import { consoleMailer } from './consoleMailer.ts';
import { prepareDatabase, readDevDatabaseConfig } from './database.ts';
import { DEMO_CREDENTIALS, seedDemoAccount } from './demoAccount.ts';
import { createRuleBasedModelClient } from './ruleBasedModel/ruleBasedModelClient.ts';

const DEMO_TOKEN_INTERVAL_MS = 20;

await runCommand(async () => {
  const databaseConfig = readDevDatabaseConfig();
  const modelConfig = process.env.MODEL_BASE_URL ? readModelConfig(process.env) : null;
  const config = readServerConfig(process.env);
  await prepareDatabase(databaseConfig);

  const pool = createPool(databaseConfig);
  try {
    const app = await createApp({
      pool,
      modelClient: modelConfig
        ? createChatCompletionsClient(modelConfig)
        : createRuleBasedModelClient(DEMO_TOKEN_INTERVAL_MS),
      mailer: consoleMailer,
      clock: systemClock,
      // Request lines would scroll Expo's QR code out of the shared terminal.
      logger: createLogger().child({}, { level: 'warn' }),
      config,
    });
    await seedDemoAccount(app.dependencies);
    const { port } = await startServer(allowCrossOrigin(app));
    console.log(`
Metier API:       http://localhost:${port}
Browser preview:  http://localhost:8081
Demo login:       ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
Model:            ${modelConfig?.MODEL_NAME ?? 'none; replies are rule-based (set MODEL_BASE_URL in backend/.env)'}
`);
  } catch (error) {
    await pool.end();
    throw error;
  }
});
