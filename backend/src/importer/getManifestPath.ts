import { resolve } from 'node:path';

/** npm runs a script in the package directory and sets INIT_CWD to where it was invoked. */
export function getManifestPath(
  commandArguments: string[],
  environment: NodeJS.ProcessEnv,
): string {
  const [manifestPath] = commandArguments;
  if (!manifestPath || commandArguments.length > 1) {
    throw new Error(
      `Expected one argument, the path of manifest.json; received ${JSON.stringify(commandArguments)}`,
    );
  }
  return resolve(environment.INIT_CWD ?? '.', manifestPath);
}
