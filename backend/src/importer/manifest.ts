import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../files/jsonFiles.ts';

export interface ProjectionPeriod {
  startYear: number;
  endYear: number;
}

/** The files of one import. Every path is absolute. */
export interface Manifest {
  onet: { directory: string; release: string };
  wages: { nationalFile: string; stateFile?: string; period: string; releaseDate: string };
  projections: { file: string; aiExposureFile?: string; period: ProjectionPeriod };
  crosswalk: { file: string };
}

const textSchema = z.string().trim().min(1);
const dateSchema = z.iso.date('must be a date such as 2026-05-15');

function parseProjectionPeriod(period: string): ProjectionPeriod {
  const [startYear = 0, endYear = 0] = period.split(/[-–—]/).map(Number);
  const centuryYear = startYear - (startYear % 100);
  return { startYear, endYear: endYear < 100 ? centuryYear + endYear : endYear };
}

const projectionPeriodSchema = textSchema
  .regex(/^\d{4} ?[-–—] ?(\d{2}|\d{4})$/, 'must be a range of years such as 2025-35')
  .transform(parseProjectionPeriod)
  .refine((period) => period.endYear > period.startYear, 'must end after it starts');

/** Reads a manifest, resolving its paths against the manifest's own directory. */
export async function readManifest(manifestPath: string): Promise<Manifest> {
  const pathSchema = textSchema.transform((path) => resolve(dirname(manifestPath), path));
  // Strict, so that a misspelled optional key fails instead of dropping that file's figures.
  const manifestSchema = z.strictObject({
    onet: z.strictObject({ directory: pathSchema, release: textSchema }),
    wages: z.strictObject({
      nationalFile: pathSchema,
      stateFile: pathSchema.optional(),
      period: textSchema,
      releaseDate: dateSchema,
    }),
    projections: z.strictObject({
      file: pathSchema,
      aiExposureFile: pathSchema.optional(),
      period: projectionPeriodSchema,
      releaseDate: dateSchema.optional(),
    }),
    crosswalk: z.strictObject({ file: pathSchema }),
  });
  return readJsonFile(manifestPath, manifestSchema);
}
