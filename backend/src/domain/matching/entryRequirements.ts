import type { CareerRecord } from '../../schemas/catalog.ts';
import { compareEducationLevels } from '../careers/education.ts';
import { getTopicKey } from './phrases.ts';

/** The course of study that leads into a career. */
export interface Program {
  /** Careers with one id are entered through the same program. */
  id: string;
  /** A noun phrase that follows "needs". */
  description: string;
  /** The phrase keys of the program's names, such as "nursing". */
  fieldKeys: string[];
  /** The length for somebody who already has the career's education level in another field. */
  months: number;
  /** False when a degree of an unknown field is given the benefit of the doubt. */
  isMandatory: boolean;
  /** The id of a career whose program comes first. */
  prerequisiteId: string | null;
}

const PROGRAM_MONTHS = { certificate: 12, associate: 24, bachelor: 24, master: 24, doctorate: 48 };
const TEACHER_CERTIFICATION_MONTHS = 12;
/** A career's first field terms name its own program; later ones name majors that lead to it. */
const PROGRAM_NAME_COUNT = 2;
const REGISTERED_NURSE_ID = '29-1141.00';

// The patterns below match O*NET-SOC codes.
const SCHOOL_TEACHER_PATTERN = /^25-20(?!11)/;
const PILOT_PATTERN = /^53-201/;
const PHYSICIAN_PATTERN = /^29-12[1-4]/;
const ADVANCED_NURSE_PATTERN = /^(?:29-11[567]1|29-1141\.0[24]|25-1072)/;
/** Teachers, physicians, lawyers, counselors, social workers, hair care and pilots. */
const SHARED_PROGRAM_PATTERN = /^(?:25-20(?!11)|29-12(?=[1-4])|23-10|21-101|21-102|39-501|53-201)/;
/** Health practitioners and support, psychologists, counselors, fire, funeral, beauty and trades. */
const MANDATORY_PROGRAM_PATTERN =
  /^(?:29|31|19-303|21-101|21-102[23]|23-10(?!22)|33-2|39-[45]|49|51|53-5)/;
/** Licensed by an exam or an employer's course: finance, sales and air traffic control. */
const ANY_MAJOR_PATTERN = /^(?:13|41|53-2021)/;
/** Accountants, actuaries, engineers and their technicians, and natural scientists. */
const SPECIALIZED_PATTERN = /^(?:13-2011|15-2011|17|19-[124])/;

function hasMandatoryProgram({ id, isLicenseRequired }: CareerRecord): boolean {
  if (ANY_MAJOR_PATTERN.test(id)) return false;
  return isLicenseRequired || MANDATORY_PROGRAM_PATTERN.test(id) || SCHOOL_TEACHER_PATTERN.test(id);
}

function describeProgram({ id, figures }: CareerRecord): string {
  if (SCHOOL_TEACHER_PATTERN.test(id)) return 'a teaching certificate';
  if (PILOT_PATTERN.test(id)) return 'flight school';
  return `a ${figures.educationLevel === 'certificate' ? 'certificate' : 'degree'} in this field`;
}

/** Null when the career's education level in any field is enough. */
export function getProgram(career: CareerRecord): Program | null {
  const { educationLevel, blsCode } = career.figures;
  if (educationLevel === 'none' || educationLevel === 'high_school') return null;
  const isMandatory = hasMandatoryProgram(career);
  const isGraduateLevel = compareEducationLevels(educationLevel, 'bachelor') > 0;
  if (!isMandatory && !isGraduateLevel && !SPECIALIZED_PATTERN.test(career.id)) return null;
  const isAdvancedNurse = ADVANCED_NURSE_PATTERN.test(career.id);
  return {
    id: isAdvancedNurse ? career.id : (SHARED_PROGRAM_PATTERN.exec(career.id)?.[0] ?? blsCode),
    description: describeProgram(career),
    fieldKeys: career.fieldTerms.slice(0, PROGRAM_NAME_COUNT).map(getTopicKey),
    months: SCHOOL_TEACHER_PATTERN.test(career.id)
      ? TEACHER_CERTIFICATION_MONTHS
      : PROGRAM_MONTHS[educationLevel],
    isMandatory,
    prerequisiteId: isAdvancedNurse ? REGISTERED_NURSE_ID : null,
  };
}

export function isPhysician(career: CareerRecord): boolean {
  return PHYSICIAN_PATTERN.test(career.id);
}

/** Managers and first-line supervisors. Farmers are coded as managers but mostly work alone. */
export function isSupervisory({ id, category, figures }: CareerRecord): boolean {
  return (
    (id.startsWith('11-') && category !== 'agriculture') ||
    (figures.blsGroupTitle ?? figures.officialTitle)
      .toLowerCase()
      .startsWith('first-line supervisors')
  );
}
