import { formatCount } from '../domain/text/text.ts';
import { getManifestPath } from '../importer/getManifestPath.ts';
import { readPublishedCatalog } from '../importer/readPublishedCatalog.ts';
import { writeBundledFigures } from '../importer/writeBundledFigures.ts';
import { CATALOG_DIRECTORY } from '../services/catalog/bundledCatalog.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const manifestPath = getManifestPath(process.argv.slice(2), process.env);
  const publishedCatalog = await readPublishedCatalog(manifestPath, console.log);
  const careerCount = await writeBundledFigures(CATALOG_DIRECTORY, publishedCatalog);
  console.log(`Rewrote release.json and the figures of ${formatCount(careerCount, 'career')}.`);
});
