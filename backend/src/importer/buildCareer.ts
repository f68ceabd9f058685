import type { InterestScores } from '../schemas/careerEnums.ts';
import type { CareerFigures, CareerRecord, Salary } from '../schemas/catalog.ts';
import type { Projection } from './bls/readProjections.ts';
import type { OnetCareer, Task } from './onet/readOnetTables.ts';
import {
  computeInterestScores,
  selectInterestAreas,
  selectKnowledgeAreas,
  selectSkills,
  selectWorkStyles,
} from './onet/summarizeRatings.ts';
import type { SourceTables } from './readSourceTables.ts';
import { buildRequirements } from './text/buildRequirements.ts';
import { buildTitle } from './text/buildTitle.ts';
import { expandJobTitles } from './text/expandJobTitles.ts';
import { getCategory } from './text/getCategory.ts';
import { convertToSentenceCase, getFirstSentence } from './text/sentences.ts';
import { MIN_TASK_COUNT, splitTasks } from './text/splitTasks.ts';

export interface SkippedCareer {
  id: string;
  title: string;
  reason: string;
}

/** A career joined with everything that a complete record requires. */
interface JoinedCareer extends OnetCareer {
  blsCode: string;
  salary: Salary;
  projection: Projection;
  tasks: Task[];
  interestScores: InterestScores;
}

const MAX_RELATED_CAREER_COUNT = 8;

export function joinCareer(career: OnetCareer, tables: SourceTables): JoinedCareer | SkippedCareer {
  const { id, officialTitle } = career;
  const skipCareer = (reason: string): SkippedCareer => ({ id, title: officialTitle, reason });

  const tasks = tables.tasks.get(id) ?? [];
  if (tasks.length < MIN_TASK_COUNT) return skipCareer('no O*NET task list');
  const interestScores = computeInterestScores(tables.interestTypes.get(id) ?? []);
  if (!interestScores) return skipCareer('no O*NET interest scores');
  const blsCode = tables.blsCodes.get(id);
  if (!blsCode) return skipCareer('not in the BLS crosswalk');
  const salary = tables.nationalSalaries.get(blsCode);
  if (!salary) return skipCareer('no national BLS salary');
  const projection = tables.projections.projectionsByCode.get(blsCode);
  if (!projection) return skipCareer('no BLS projection');
  return { ...career, blsCode, salary, projection, tasks, interestScores };
}

function buildFigures(
  { id, officialTitle, blsCode, salary, projection, interestScores }: JoinedCareer,
  tables: SourceTables,
  importedIds: Set<string>,
): CareerFigures {
  const { entryEducation } = projection;
  return {
    officialTitle,
    blsCode,
    // A specialty (.01 and up) or a career merged into a combined code is only part of its row.
    blsGroupTitle: id === `${blsCode}.00` ? null : projection.blsTitle,
    salary,
    employmentCount: projection.employmentCount,
    growthPercent: projection.growthPercent,
    annualOpenings: projection.annualOpenings,
    // Both categories mean study after high school without a degree.
    educationLevel: entryEducation === 'some_college' ? 'certificate' : entryEducation,
    experienceLevel: projection.experienceLevel,
    trainingLevel: projection.trainingLevel,
    aiExposure: tables.aiExposures?.get(blsCode) ?? null,
    interestScores,
    interestAreas: selectInterestAreas(tables.interestAreas.get(id) ?? []),
    workStyles: selectWorkStyles(tables.workStyles.get(id) ?? []),
    ratedSkills: selectSkills([
      ...(tables.essentialSkills.get(id) ?? []),
      ...(tables.transferableSkills.get(id) ?? []),
    ]),
    knowledgeAreas: selectKnowledgeAreas(tables.knowledgeAreas.get(id) ?? []),
    relatedCareerIds: (tables.relatedCareerIds.get(id) ?? [])
      .filter((relatedId) => importedIds.has(relatedId))
      .slice(0, MAX_RELATED_CAREER_COUNT),
  };
}

/** importedIds limits related careers to those that the same import yields. */
export function buildCareer(
  career: JoinedCareer,
  tables: SourceTables,
  importedIds: Set<string>,
): CareerRecord {
  const { id } = career;
  const figures = buildFigures(career, tables, importedIds);
  const reportedTitles = expandJobTitles(tables.reportedTitles.get(id) ?? []);
  // O*NET rates the work styles of a new career before it surveys its skills.
  const skillNames = figures.ratedSkills.length > 0 ? figures.ratedSkills : figures.workStyles;
  return {
    id,
    title: buildTitle(id, career.officialTitle),
    category: getCategory(id),
    summary: getFirstSentence(career.description),
    ...splitTasks(career.tasks),
    requirements: buildRequirements(career.projection),
    skills: skillNames.map(convertToSentenceCase),
    alternateTitles: [],
    fieldTerms: [],
    hobbyTerms: [],
    levels: [],
    nextCareerIds: [],
    isLicenseRequired: null,
    isBundled: false,
    figures,
    reportedTitles,
    jobTitles: expandJobTitles(tables.jobTitles.get(id) ?? [], reportedTitles),
    stateSalaries: tables.stateSalaries?.get(career.blsCode) ?? {},
  };
}
