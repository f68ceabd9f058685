import { createApp } from './app.ts';
import { runCommand, runWithPool } from './cli/runCommand.ts';
import { createChatCompletionsClient } from './clients/chatCompletionsClient.ts';
import { createSmtpMailer } from './clients/mailer.ts';
import { readMailConfig, readProductionConfig } from './config.ts';
import { systemClock } from './domain/clock.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';
import { warmUpReplyPath } from './services/operations/warmUpReplyPath.ts';

/** The listeners stay, because npm forwards a second copy of a signal sent to its process group. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, resolve);
  });
}

await runCommand(async () => {
  const config = readProductionConfig(process.env);
  const mailer = process.env.SMTP_URL ? createSmtpMailer(readMailConfig(process.env)) : null;
  const modelClient = createChatCompletionsClient(config);
  const logger = createLogger();
  await runWithPool(config, async (pool) => {
    const app = await createApp({ pool, modelClient, mailer, clock: systemClock, logger, config });
    warmUpReplyPath(app.dependencies.getCatalog());
    const server = await startServer(app);
    const stopSignal = waitForStopSignal();
    logger.info({ port: server.port }, 'Server started');

    await stopSignal;
    logger.info('Draining running replies');
    await server.stop();
  });
});
