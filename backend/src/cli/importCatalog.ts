import { formatCount } from '../domain/text/text.ts';
import { applyBundledText } from '../importer/applyBundledText.ts';
import { formatSkippedCareers } from '../importer/formatSkippedCareers.ts';
import { getManifestPath } from '../importer/getManifestPath.ts';
import { readPublishedCatalog } from '../importer/readPublishedCatalog.ts';
import { readBundledCatalog } from '../services/catalog/bundledCatalog.ts';
import { saveImportedCatalog } from '../services/catalog/saveCatalog.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async (pool) => {
  const manifestPath = getManifestPath(process.argv.slice(2), process.env);
  const bundledCatalog = await readBundledCatalog();
  const { release, careers, skippedCareers } = await readPublishedCatalog(
    manifestPath,
    console.log,
  );

  console.log(`Saving ${formatCount(careers.length, 'career')}`);
  const { addedCount, changedCount, unchangedCount, retainedCount } = await saveImportedCatalog(
    pool,
    { release, careers: applyBundledText(careers, bundledCatalog.careers) },
  );

  for (const block of formatSkippedCareers(skippedCareers)) console.log(`\n${block}`);
  console.log(
    `\nImported ${formatCount(careers.length, 'career')}: ${addedCount} added, ` +
      `${changedCount} changed, ${unchangedCount} unchanged. Skipped ${skippedCareers.length}.`,
  );
  if (retainedCount > 0) {
    console.log(`Retained ${formatCount(retainedCount, 'stored career')} that this import lacks.`);
  }
});
