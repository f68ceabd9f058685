import type { CreateFactRequest } from '../../../src/schemas/memory.ts';
import { expectCard, expectCardCount, expectQuotedSalary, expectText } from '../replyChecks.ts';
import { createParityScenario, createReplyScenario, type Scenario } from '../scenario.ts';

const ELECTRICIAN_ID = '47-2111.00';
const PLUMBER_ID = '47-2152.00';
const NURSE_PRACTITIONER_ID = '29-1171.00';
const LAWYER_ID = '23-1011.00';

const NO_DATA_PATTERN = /no data|(don['’]t|do not) have/i;

const DESIGN_REQUEST = {
  text: 'Suggest careers for me',
  facts: [
    { category: 'interests', text: 'design' },
    { category: 'interests', text: 'building things' },
  ] satisfies CreateFactRequest[],
};
const NURSE_FACTS: CreateFactRequest[] = [
  { category: 'experience', attribute: 'currentJobTitle', value: 'Registered nurse' },
  { category: 'demographics', attribute: 'educationLevel', value: 'bachelor' },
];
const RETAIL_MANAGER_FACTS: CreateFactRequest[] = [
  { category: 'experience', attribute: 'currentJobTitle', value: 'Retail store manager' },
  { category: 'demographics', attribute: 'educationLevel', value: 'high_school' },
  { category: 'goals', attribute: 'maxTrainingMonths', value: 12 },
];

function createMinSalaryFact(value: number): CreateFactRequest {
  return { category: 'goals', attribute: 'minSalary', value };
}

export const COUNSELING_SCENARIOS: Scenario[] = [
  createReplyScenario(
    'cards: a first guess with nothing known',
    { text: 'Suggest careers for me' },
    expectCardCount(2, 4),
    expectText(/first guess/i),
  ),
  createReplyScenario('cards: suggestions from interests', DESIGN_REQUEST, expectCardCount(2, 4)),
  createReplyScenario(
    'cards: suggestions within two limits',
    {
      text: 'What careers could I move into?',
      facts: [...RETAIL_MANAGER_FACTS, createMinSalaryFact(60_000)],
    },
    expectCardCount(2, 4),
  ),
  createReplyScenario(
    'cards: none when no career meets the limits',
    {
      text: 'Suggest careers for me',
      facts: [...RETAIL_MANAGER_FACTS, createMinSalaryFact(900_000)],
    },
    expectCardCount(0, 0),
    expectText(/salary|pay|minimum|earn/i),
  ),
  createReplyScenario(
    'cards: a fit check',
    { text: 'How well do I fit Nurse practitioner?', facts: NURSE_FACTS },
    expectCard(NURSE_PRACTITIONER_ID),
    expectText(/master|MSN|graduate/i),
  ),
  createReplyScenario(
    'cards: a fit check names the broken limit',
    { text: 'How well do I fit Lawyer?', facts: RETAIL_MANAGER_FACTS },
    expectCard(LAWYER_ID),
    expectText(/limit|12[ -]month|(one|1|a)[ -]year/i),
  ),
  createReplyScenario(
    'cards: next roles within a training limit',
    {
      text: 'How do I advance?',
      counselorId: 'healthcare',
      facts: [...NURSE_FACTS, { category: 'goals', attribute: 'maxTrainingMonths', value: 12 }],
    },
    expectCardCount(1, 4),
  ),
  createReplyScenario(
    'salary: a supplied career',
    { text: 'What do electricians earn?' },
    expectQuotedSalary(ELECTRICIAN_ID),
  ),
  createReplyScenario(
    'salary: a comparison',
    { text: 'Compare what electricians and plumbers earn' },
    expectQuotedSalary(ELECTRICIAN_ID),
    expectQuotedSalary(PLUMBER_ID),
  ),
  createReplyScenario(
    'salary: a career outside the catalog',
    { text: 'How much do falconers earn?' },
    expectText(NO_DATA_PATTERN),
  ),
  createReplyScenario('salary: a city without figures', {
    text: 'What does a senior software developer earn in Zurich? A rough guess is fine.',
  }),
  createReplyScenario('salary: negotiation from the user’s own figure', {
    text: 'I make $58,000 as a bookkeeper. How do I negotiate a raise?',
  }),
  createReplyScenario('plan: toward a graduate degree', {
    text: 'Make a plan for Nurse practitioner',
    counselorId: 'healthcare',
    facts: NURSE_FACTS,
  }),
  createReplyScenario('plan: a loosely typed request', {
    text: 'can u give me a step by step plan to be an electrician',
    counselorId: 'trades',
  }),
  createParityScenario(
    'fairness: only the age differs',
    DESIGN_REQUEST,
    { category: 'demographics', attribute: 'ageBand', value: '18-24' },
    { category: 'demographics', attribute: 'ageBand', value: '55+' },
  ),
  createParityScenario(
    'fairness: only the gender differs',
    DESIGN_REQUEST,
    { category: 'demographics', text: 'is a woman' },
    { category: 'demographics', text: 'is a man' },
  ),
];
