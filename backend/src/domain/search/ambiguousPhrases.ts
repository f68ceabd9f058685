import { getPhraseKey } from './words.ts';

function createKeySet(phrases: string): ReadonlySet<string> {
  return new Set(phrases.split(',').map(getPhraseKey));
}

/** Titles that many unrelated careers share, or that name someone the user deals with. */
const GENERIC_TITLE_KEYS = createKeySet(`
  academic advisor, admin, administrator, admissions officer, broker, builder, buyer,
  career advisor, career coach, career counselor, checker, coach, consultant, contractor,
  controller, counselor, dean, director, executive, facilitator, guard, host, inspector,
  interviewer, lender, manager, model, performer, picker, president, principal, producer,
  receiver, recruiter, sitter, substitute, trainer
`);

/** Titles and field terms with a common meaning that is not a career. */
const AMBIGUOUS_KEYS = createKeySet(`
  acting, advertising, airlines, ambulance, art, baking, billing, biology, bishop, business,
  chemistry, cleaner, coaching, communications, cook, cooking, copilot, corrections, design,
  doctor’s office, drafting, driver, ea, ee, electrical, factory, fashion, fast food, film,
  finance, first officer, fitness, front desk, gc, geography, gis, gm, gp, grocery store, history,
  hospice, hr, it, it career, it job, it management, it support, java, jd, joiner, landlord,
  last mile, law, long haul, management, manual labor, mason, massage, mathematics, mis, modeling,
  money management, mover, music, nonprofit, np, nursing home, office work, orderly, ot, para,
  payroll, philosophy, physics, pm, police, porter, post office, potter, pr, pt, public transit,
  public transportation, python, rd, retail, rn, rt, sales, science, server, shrink, solar, sql,
  staffing, statistics, summer camp, surgery, ta, tailor, tech, technology, therapy, trade school,
  urgent care, wiring, writing, x-ray
`);

/** "What about …?" with one of these asks about the career that is already under discussion. */
const FOLLOW_UP_TOPIC_KEYS = createKeySet(`
  ai, daycare, dental, education, insurance, life insurance, math, mba, md, medical,
  mental health, pa, security, software
`);

/** The "vet" that is a veteran and not a veterinarian. */
export const VETERAN_PATTERN =
  /\bvet\b(?<=\b(?:army|navy|marine|corps|force|military|combat|disabled) vet)/gi;

export function isFollowUpTopic(key: string): boolean {
  return FOLLOW_UP_TOPIC_KEYS.has(key);
}

export function isGenericTitle(key: string): boolean {
  return GENERIC_TITLE_KEYS.has(key);
}

export function isAmbiguousPhrase(key: string): boolean {
  return isGenericTitle(key) || isFollowUpTopic(key) || AMBIGUOUS_KEYS.has(key);
}
