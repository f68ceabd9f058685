import { readDatabaseConfig } from '../config.ts';
import { runMigrations } from '../db/runMigrations.ts';
import { formatCount } from '../domain/text/text.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const migrationCount = await runMigrations(readDatabaseConfig(process.env));
  console.log(`Applied ${formatCount(migrationCount, 'migration')}.`);
});
