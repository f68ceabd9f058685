import { seedCatalog } from '../services/catalog/saveCatalog.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async (pool) => {
  const { careerCount, counselorCount } = await seedCatalog(pool);
  console.log(`Stored ${careerCount} careers and ${counselorCount} counselors.`);
});
