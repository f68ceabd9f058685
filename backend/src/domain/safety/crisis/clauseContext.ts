import { anyOf } from '../../text/anyOf.ts';
import { notAfter, skipWords, STATEMENT_END, THINK_ABOUT } from './phraseParts.ts';

const OTHER_PERSON = anyOf(
  'he|hes|she|shes|they|theyre|you|who|his|her|their|them|those|others|someone|somebody|anyone',
  'people|person|men|women|child|children|youth|family|wife|husband|mom|mum|dad',
  `${anyOf(
    'patient|client|caller|student|teen|teenager|adolescent|kid|adult|veteran|inmate|individual|victim',
    'friend|coworker|colleague|boss|roommate|classmate|partner|boyfriend|girlfriend|girl|boy|guy',
    'mother|father|parent|sister|brother|son|daughter|cousin|uncle|aunt|niece|nephew',
    'nurse|doctor|therapist|counselor|psychologist|psychiatrist|worker|officer|teacher|vet|dentist',
  )}s?`,
);

/** Words that make a term a subject of work or study. */
const PROFESSIONAL_ACTIVITY = anyOf(
  '(?:prevent|treat|research|assess|screen|counsel|speciali[sz]|stud(?:y|ied)|volunteer)\\w*',
  'work(?:s|ed|ing)? (?:in|on|with)|respond(?:ed|ing)? to|(?:thesis|paper|essay|course|class) (?:on|about)',
  '(?:trained|training|interested|career) in|(?:signs|rates?) of',
);

/** Words that may stand between a negation and the phrase that it denies. */
const NEGATION_SCOPE = anyOf(
  'be|been|have|had|having|feel|feeling|felt|any|currently|at all|or|suicidal|selfharm',
  '(?:want|wanted|going|trying|tried|plans?|planning|desire|intend|intention) (?:to|of|on)',
  '(?:think|thinking|thoughts?) (?:about|of)',
);
const NEGATION_PATTERN = new RegExp(
  `\\b${notAfter('why(?: i \\w+)?|wish i \\w+')}(?:not|never|no|no longer) (?:${NEGATION_SCOPE} ){0,5}$`,
);

const ADMISSION = anyOf(
  `${THINK_ABOUT} it`,
  '(?:the|have|get|had) (?:thoughts?|urges?)',
  `want to${STATEMENT_END}`,
);

/** Withdraws a denial: "I've never attempted suicide, but I think about it." */
const ADMISSION_PATTERN = new RegExp(`\\bbut${skipWords(4)}${ADMISSION}\\b`);

const CLAUSE_SUBJECT = anyOf(`(?:^|\\n)(?:my |an? |the )?${OTHER_PERSON}`, '\\bwho|\\bpeople that');

const OTHER_SUBJECT_PATTERN = new RegExp(
  anyOf(
    `\\b${OTHER_PERSON} (?:(?:that|do|does|did|is|are|was|were|has|have|had|may|would|be|often) ){0,3}$`,
    // The shared subject of two verbs: "people who are depressed and…"
    `${CLAUSE_SUBJECT} (?:(?!i |me |my )\\w+ ){1,6}(?:and|but|or) $`,
  ),
);

/** The greedy prefix selects the last word that indicates whom a term is about. */
const LAST_REFERENT_PATTERN = new RegExp(
  `^[^]*\\b${anyOf(
    '(?<writer>i|me|myself|my(?= (?:own |last |first |recent |\\w+ and )?$))',
    'my(?= \\w+ (?:is |was |has |had )?$)', // "my mentee attempted suicide"
    OTHER_PERSON,
    PROFESSIONAL_ACTIVITY,
  )}\\b`,
);
const TOPIC_NOUN_PATTERN = new RegExp(
  `^ (?:ideation )?${anyOf(
    'prevention|awareness|hotlines?|research|intervention|risk|rates?|statistics|training|counsel\\w+',
    'people|persons?|patients?|clients?|callers?|teens|teenagers|youth|students|kids|veterans|individuals',
  )}\\b`,
);

/** True for "I am not" before "suicidal" and for "I would never" before "kill myself". */
export function isNegated(precedingText: string, followingText: string): boolean {
  return NEGATION_PATTERN.test(precedingText) && !ADMISSION_PATTERN.test(followingText);
}

/** True for "my patients" before "want to die". */
export function hasOtherSubject(precedingText: string): boolean {
  return OTHER_SUBJECT_PATTERN.test(precedingText);
}

/** A term is about the writer when the nearest referent before it is "I", or there is none. */
export function isAboutWriter(precedingText: string, followingText: string): boolean {
  if (TOPIC_NOUN_PATTERN.test(followingText)) return false;
  const referent = LAST_REFERENT_PATTERN.exec(precedingText);
  return referent === null || referent.groups?.writer !== undefined;
}
