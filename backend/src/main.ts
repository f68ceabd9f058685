import { once } from 'node:events';
import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { createChatCompletionsClient } from './clients/chatCompletionsClient.ts';
import { createSmtpMailer } from './clients/mailer.ts';
import { readMailConfig, readProductionConfig } from './config.ts';
import { createPool } from './db/pool.ts';
import { systemClock } from './domain/clock.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';

await runCommand(async () => {
  const config = readProductionConfig(process.env);
  const mailer = process.env.SMTP_URL ? createSmtpMailer(readMailConfig(process.env)) : null;
  const modelClient = createChatCompletionsClient(config);
  const logger = createLogger();
  const pool = createPool(config);
  try {
    const server = await startServer(
      await createApp({ pool, modelClient, mailer, clock: systemClock, logger, config }),
    );
    logger.info({ port: server.port }, 'Server started');

    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    logger.info('Draining running replies');
    await server.stop();
  } finally {
    await pool.end();
  }
});
