import { basename, join } from 'node:path';
import type { AiExposure } from '../schemas/careerEnums.ts';
import type { Salary } from '../schemas/catalog.ts';
import { readCrosswalk } from './bls/readCrosswalk.ts';
import { readAiExposures, readProjections, type Projections } from './bls/readProjections.ts';
import { readNationalSalaries, readStateSalaries } from './bls/readSalaries.ts';
import type { Manifest } from './manifest.ts';
import {
  readJobTitles,
  readOnetCareers,
  readRelatedCareerIds,
  readReportedTitles,
  readTasks,
  type OnetCareer,
  type Task,
} from './onet/readOnetTables.ts';
import {
  readImportanceRatings,
  readInterestRatings,
  readWorkStyleRatings,
  type Rating,
} from './onet/readRatings.ts';

export type ProgressListener = (message: string) => void;

/** O*NET tables and blsCodes are keyed by career id, the other BLS tables by BLS code. */
export interface SourceTables {
  blsCodes: Map<string, string>;
  projections: Projections;
  aiExposures?: Map<string, AiExposure | null>;
  nationalSalaries: Map<string, Salary | null>;
  stateSalaries?: Map<string, Record<string, Salary>>;
  careers: OnetCareer[];
  tasks: Map<string, Task[]>;
  relatedCareerIds: Map<string, string[]>;
  jobTitles: Map<string, string[]>;
  reportedTitles: Map<string, string[]>;
  interestTypes: Map<string, Rating[]>;
  interestAreas: Map<string, Rating[]>;
  workStyles: Map<string, Rating[]>;
  essentialSkills: Map<string, Rating[]>;
  transferableSkills: Map<string, Rating[]>;
  knowledgeAreas: Map<string, Rating[]>;
}

/** Reads one workbook at a time, so that only one is held in memory. */
export async function readSourceTables(
  { onet, wages, projections, crosswalk }: Manifest,
  onProgress: ProgressListener,
): Promise<SourceTables> {
  function readSource<Table>(
    filePath: string,
    readWorkbook: (filePath: string) => Promise<Table>,
  ): Promise<Table> {
    onProgress(`Reading ${basename(filePath)}`);
    return readWorkbook(filePath);
  }
  const getOnetPath = (tableName: string): string => join(onet.directory, `${tableName}.xlsx`);
  const { aiExposureFile } = projections;
  const { stateFile } = wages;

  return {
    blsCodes: await readSource(crosswalk.file, readCrosswalk),
    projections: await readSource(projections.file, (filePath) =>
      readProjections(filePath, projections.period),
    ),
    aiExposures: aiExposureFile ? await readSource(aiExposureFile, readAiExposures) : undefined,
    nationalSalaries: await readSource(wages.nationalFile, readNationalSalaries),
    stateSalaries: stateFile ? await readSource(stateFile, readStateSalaries) : undefined,
    careers: await readSource(getOnetPath('Occupation Data'), readOnetCareers),
    tasks: await readSource(getOnetPath('Task Statements'), readTasks),
    relatedCareerIds: await readSource(getOnetPath('Related Occupations'), readRelatedCareerIds),
    jobTitles: await readSource(getOnetPath('Job Titles'), readJobTitles),
    reportedTitles: await readSource(getOnetPath('Sample of Reported Titles'), readReportedTitles),
    interestTypes: await readSource(getOnetPath('Career Interest Types'), readInterestRatings),
    interestAreas: await readSource(getOnetPath('Specific Interest Areas'), readInterestRatings),
    workStyles: await readSource(getOnetPath('Work Styles'), readWorkStyleRatings),
    essentialSkills: await readSource(getOnetPath('Essential Skills'), readImportanceRatings),
    transferableSkills: await readSource(getOnetPath('Transferable Skills'), readImportanceRatings),
    knowledgeAreas: await readSource(getOnetPath('Knowledge'), readImportanceRatings),
  };
}
