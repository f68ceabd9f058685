import type { Advice } from './advice.ts';

/** Answers to common questions of one field that the career records do not cover. */
export const FIELD_ADVICE: Advice[] = [
  {
    pattern: /\bneed (a|the|my) cpa\b/,
    answer: 'Not for most staff accountant jobs, but it raises your ceiling:',
    tips: [
      'You need a CPA to sign audit reports, and controller jobs often ask for one',
      'In corporate finance, the CMA can serve as well',
      'The exams are easiest to fit in early in your career',
    ],
    nextStep:
      'Check the education rules with your state board of accountancy, since many are changing.',
  },
  {
    pattern: /\bportfolio\b(?! manager)/,
    answer: 'A strong portfolio is small and aimed at one kind of job:',
    tips: [
      'Show four to six pieces, best first',
      'For each, give the brief, your own part and the outcome',
      'Include one real project, even for a local club or shop',
    ],
    nextStep: 'Write up your best piece this week and ask someone in the field to critique it.',
  },
  {
    pattern:
      /\b(make a living as an? (writer|artist|musician|actor|photographer)|freelanc(e\W*$|ing))/,
    answer:
      'Yes, though rarely from personal projects alone. Most who last combine several kinds of work:',
    tips: [
      'Commercial or staff work usually pays the bills',
      'A clear specialty brings repeat clients',
      'Freelancing is safest when you start it beside a steady income',
    ],
    nextStep: 'Pick a specialty and send one pitch this week.',
  },
  {
    pattern: /\bneed (to go to )?culinary school\b/,
    answer: 'No. Most chefs rise from the line, and kitchens hire on what you can do:',
    tips: [
      'Expect five or more years of cooking, across every station',
      'Learn ordering and food costs along the way',
      'Community college or an apprenticeship teaches the basics for far less',
    ],
    nextStep: 'Work a few months in a kitchen before you pay for any school.',
  },
  {
    pattern: /\b(clientele|(get|find|more) clients)\b/,
    answer: 'A clientele grows from the people you already serve:',
    tips: [
      'Book the next visit before each client leaves',
      'Ask happy clients for a referral or a review',
      'Become known for one specialty, and post that work',
      'Wait to rent your own space until your book is mostly full',
    ],
    nextStep: 'This week, ask every client to rebook, and count how many do.',
  },
  {
    pattern: /\bparalegal (before|first)\b/,
    answer:
      'You don’t have to, but a year or two as a paralegal is a cheap test of an expensive decision:',
    tips: [
      'You see what lawyers really do all day, and earn references',
      'It won’t shorten law school, where grades and the admission test count most',
    ],
    nextStep: 'Ask a local firm whether it hires legal assistants without a certificate.',
  },
  {
    pattern: /\bneed a phd\b.*\b(biolog|scien|chemi|research)/,
    answer: 'Not to get started. It depends on whether you want to lead the research:',
    tips: [
      'A bachelor’s opens lab, field and quality jobs',
      'A master’s often lets you run your own studies',
      'Directing research usually takes a PhD, which should be funded',
    ],
    nextStep: 'Get a term of lab or field experience before you decide.',
  },
  {
    pattern: /\b(developer|programmer|software engineer|into tech) without a degree\b/,
    answer:
      'Yes, though the first job is harder to land, and most software developers have a bachelor’s. You need other proof:',
    tips: [
      'One working project with real users, instead of copied tutorials',
      'Separate practice for coding interviews',
      'A referral, or a move within your current employer',
    ],
    nextStep: 'Pick one small problem you know well and start building the fix this week.',
  },
  {
    pattern: /\b(stay technical|(go|move) into management)\b/,
    answer: 'Management is a different job, not a higher grade of the same one:',
    tips: [
      'Managers spend their days on hiring, feedback and priorities',
      'Senior experts lead through hard problems, and that’s a respected path too',
    ],
    nextStep:
      'Try it cheaply: lead one project or mentor a newcomer, and notice whether it gives you energy.',
  },
  {
    pattern: /\b(get|find|land|apply for) (\S+ ){1,3}apprenticeship/,
    answer: 'An apprenticeship pays you while you train, so places are competitive:',
    tips: [
      'Search Apprenticeship.gov, and call union locals and contractor associations',
      'Brush up on algebra and reading for the aptitude test',
      'Apply to several, and work as a helper while you wait',
    ],
    nextStep: 'Find three programs near you this week and note their deadlines.',
  },
  {
    pattern: /\b(my own|run a|lead a) crew\b/,
    answer: 'Running a crew takes journey-level skill, plus planning:',
    tips: [
      'As a foreman, you order materials, read prints and keep people safe and busy',
      'On your own, you add pricing, insurance, a cash cushion and often a contractor license',
    ],
    nextStep: 'Ask to lead one small job from layout to inspection.',
  },
];
