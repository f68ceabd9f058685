import { join } from 'node:path';
import writeExcelFile from 'write-excel-file/node';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import { readPublishedCatalog } from '../readPublishedCatalog.ts';
import { convertToSheetRows, writeJson } from './files.ts';
import {
  buildProjectionRow,
  buildRatingRows,
  buildSalaryRow,
  buildStateSalaryRow,
  buildTotalProjectionRow,
} from './sourceRows.ts';

export const RIGGER = { id: '47-2901.00', title: 'Kite Riggers', blsCode: '47-2901' };
export const STUNT_RIGGER = { id: '47-2901.01', title: 'Stunt Kite Riggers', blsCode: '47-2901' };

const INTERESTS = {
  Realistic: 7,
  Investigative: 4,
  Artistic: 1,
  Social: 2,
  Enterprising: 2.5,
  Conventional: 5.5,
};

export function buildManifest() {
  return {
    onet: { directory: '.', release: '31.0' },
    wages: {
      nationalFile: 'national.xlsx',
      stateFile: 'state.xlsx',
      period: 'May 2025',
      releaseDate: '2026-05-15',
    },
    projections: {
      file: 'projections.xlsx',
      aiExposureFile: 'exposure.xlsx',
      period: '2025-35',
      releaseDate: '2026-08-27',
    },
    crosswalk: { file: 'crosswalk.xlsx' },
  };
}

/** The rows of every workbook, keyed by file name, in which each of careers is complete. */
export function buildTables(careers = [RIGGER]) {
  const buildOnetRows = (buildRows) =>
    careers.flatMap((career) =>
      buildRows(career).map((row) => ({ 'O*NET-SOC Code': career.id, ...row })),
    );
  const buildRatings = (scaleId, valuesByName) =>
    careers.flatMap((career) => buildRatingRows(career.id, scaleId, valuesByName));
  const blsCodes = [...new Set(careers.map((career) => career.blsCode))];
  return {
    crosswalk: careers.map((career) => ({
      'O*NET-SOC code': career.id,
      'NEM Code': career.blsCode,
    })),
    national: blsCodes.map((code) => buildSalaryRow({ OCC_CODE: code })),
    state: blsCodes.map((code) => buildStateSalaryRow({ OCC_CODE: code })),
    projections: [
      buildTotalProjectionRow(),
      ...blsCodes.map((code) => buildProjectionRow({ code })),
    ],
    exposure: blsCodes.map((code) => ({
      '2025 National Employment Matrix code': code,
      'Relative AI exposure': 'Very high',
    })),
    'Occupation Data': buildOnetRows(({ title }) => [
      { Title: title, Description: 'Rig kites for U.S. festivals. May repair sails.' },
    ]),
    'Task Statements': buildOnetRows(() => [
      { Task: 'Tie bridles.', 'Task Type': 'Core' },
      { Task: 'Check the wind.', 'Task Type': null },
    ]),
    'Related Occupations': buildOnetRows(() => [buildRelatedRow('55-9901.00', 1)]),
    'Job Titles': buildOnetRows(() => [
      { 'Job Title': 'Kite Line Technician', 'Short Title': 'KLT' },
      { 'Job Title': 'Kite Hand', 'Short Title': null },
    ]),
    'Sample of Reported Titles': buildOnetRows(() => [
      { 'Reported Job Title': 'Bridler', 'Shown in My Next Move': 'N' },
      { 'Reported Job Title': 'Kite Hand', 'Shown in My Next Move': 'Y' },
    ]),
    'Career Interest Types': buildRatings('OI', INTERESTS),
    'Specific Interest Areas': buildRatings('OI', { 'Nature/Outdoors': 6, Law: 1 }),
    'Work Styles': buildRatings('WI', { 'Attention to Detail': 2, Humility: -1 }),
    'Essential Skills': buildRatings('IM', { 'Active Listening': 3 }),
    'Transferable Skills': buildRatings('IM', { 'Equipment Maintenance': 4 }),
    Knowledge: buildRatings('IM', { Physics: 3.5 }),
  };
}

export function buildRelatedRow(relatedId, index, tier = 'Primary-Short') {
  return { 'Related O*NET-SOC Code': relatedId, 'Relatedness Tier': tier, Index: index };
}

/** Writes the workbooks and their manifest, and reads them back as a catalog. */
export async function importTables(
  tables,
  { manifest = buildManifest(), onProgress = () => {} } = {},
) {
  const directory = await createTemporaryDirectory();
  for (const [name, records] of Object.entries(tables)) {
    await writeExcelFile(convertToSheetRows(records)).toFile(join(directory, `${name}.xlsx`));
  }
  const manifestPath = await writeJson(join(directory, 'manifest.json'), manifest);
  return readPublishedCatalog(manifestPath, onProgress);
}
