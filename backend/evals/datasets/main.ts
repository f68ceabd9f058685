import { existsSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../../src/cli/runCommand.ts';
import { createCatalog } from '../../src/domain/careers/catalog.ts';
import { applyBundledText } from '../../src/importer/applyBundledText.ts';
import { readPublishedCatalog } from '../../src/importer/readPublishedCatalog.ts';
import type { CatalogData } from '../../src/schemas/catalog.ts';
import { readBundledCatalog } from '../../src/services/catalog/bundledCatalog.ts';
import { evaluateCareerQuestions, evaluateJobTitles } from './careerLookups.ts';
import { evaluateCrisisDetection } from './crisis.ts';
import type { Measurement } from './dataset.ts';
import { evaluateInterestsMajors } from './interestsMajors.ts';

/** npm runs scripts in the package's directory and passes the caller's in INIT_CWD. */
function resolvePath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

function printMeasurements(heading: string, measurements: Measurement[]): void {
  const nameWidth = Math.max(...measurements.map(({ name }) => name.length));
  const lines = measurements.map(({ name, value }) => `  ${name.padEnd(nameWidth)}  ${value}`);
  console.log([heading, ...lines, ''].join('\n'));
}

async function reportCatalog(name: string, data: CatalogData, directory: string): Promise<void> {
  const catalog = createCatalog(data, []);
  printMeasurements(`${name} catalog (${catalog.careers.length} careers)`, [
    ...(await evaluateJobTitles(directory, catalog.searchIndex)),
    ...(await evaluateCareerQuestions(directory, catalog.searchIndex)),
    ...(await evaluateInterestsMajors(directory, catalog)),
  ]);
}

await runCommand(async () => {
  const [directory, manifestArgument] = process.argv.slice(2).map(resolvePath);
  if (!directory) throw new Error('Usage: npm run eval:datasets -- <directory> [manifest.json]');

  printMeasurements('Crisis detector', await evaluateCrisisDetection(directory));
  const bundledCatalog = await readBundledCatalog();
  await reportCatalog('Bundled', bundledCatalog, directory);

  const manifestPath = manifestArgument ?? path.join(directory, '../data/manifest.json');
  if (!manifestArgument && !existsSync(manifestPath)) {
    console.log(`Measured the bundled catalog only: ${manifestPath} does not exist.`);
    return;
  }
  const { release, careers } = await readPublishedCatalog(manifestPath, console.error);
  const importedCareers = applyBundledText(careers, bundledCatalog.careers);
  await reportCatalog('Imported', { release, careers: importedCareers }, directory);
});
