import { resolve } from 'node:path';
import { describe, expect, it } from 'vitest';
import { getManifestPath } from '../getManifestPath.ts';

describe('getManifestPath', () => {
  it('resolves a relative path against INIT_CWD', () => {
    const manifestPath = getManifestPath(['data/manifest.json'], { INIT_CWD: '/srv' });

    expect(manifestPath).toBe(resolve('/srv/data/manifest.json'));
  });

  it('resolves against the working directory outside npm', () => {
    expect(getManifestPath(['manifest.json'], {})).toBe(resolve(process.cwd(), 'manifest.json'));
  });

  it.each([[[]], [['my', 'manifest.json']]])('rejects the arguments %j', (commandArguments) => {
    expect(() => getManifestPath(commandArguments, {})).toThrow('Expected one argument');
  });
});
