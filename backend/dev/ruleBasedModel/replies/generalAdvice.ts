import type { Advice } from './advice.ts';

/** Advice that holds in any career. The first match wins. */
export const GENERAL_ADVICE: Advice[] = [
  {
    pattern:
      /\b(depressed|hopeless|worthless|cant (cope|go on|(do|take) (it|this) anymore)|panic attacks?|(feel like|im) a failure)\b/,
    answer:
      'I’m sorry it feels this heavy. That deserves more than career advice, and the career questions can wait.',
    tips: [],
    nextStep:
      'Tell a doctor or someone you trust how you’re feeling today. If you want to talk to someone right away, “Get help now” in this chat’s menu lists a free line.',
  },
  {
    pattern:
      /\b(burn(ed|t|ing)? ?out|exhausted|overwhelmed|hate my (job|boss)|(job|work) is killing me|toxic|so (tired|stressed)|should i quit)\b/,
    answer:
      'That sounds draining. Before you decide anything big, find out whether it’s the work or the workplace:',
    tips: [
      'For one week, note which tasks drain you and which don’t',
      'Ask for one concrete change, such as hours, team or workload',
      'Take the time off you’re owed, and see a doctor if your sleep or mood has changed',
    ],
    nextStep:
      'Start the list today. If it turns out to be the work itself, ask me to suggest other careers.',
  },
  {
    pattern:
      /\b(career|employment|resume|résumé|explain (the|a|my)) (gap|break)\b|\bgap (in|on) my\b/,
    answer: 'A break is common, and one calm sentence covers it:',
    tips: [
      'List it with its dates, such as “Career break, family care”',
      'Put anything recent above it: a class, volunteering or temporary work',
      'In an interview, name it once and turn to what you can do now',
    ],
    nextStep: 'Write your one sentence today and say it out loud.',
  },
  {
    pattern:
      /\b(foreign (degree|diploma|credential)|my (home )?country|immigra\w+|new to (the us|america)|degree (is )?(from abroad|recognized|valid))/,
    answer: 'Training from another country can count here, once employers can read it:',
    tips: [
      'Ask the licensing board or employer which credential evaluation it accepts',
      'Describe your projects and results in US terms on your résumé',
      'Take a related job that needs no license while you wait',
    ],
    nextStep: 'Request your transcripts this week, since they can take the longest.',
  },
  {
    pattern: /(\bresume|résumé|\bcv\b|\bcover letter)/,
    answer: 'A good résumé is quick to skim and aimed at one job:',
    tips: [
      'Keep it to one or two plain pages, newest first',
      'Show results with numbers, not lists of duties',
      'Use the posting’s own words wherever they’re true of you',
      'Count projects, classes and volunteering if you’re short on jobs',
    ],
    nextStep: 'Pick one real posting and rewrite your top three lines for it.',
  },
  {
    pattern: /\binterview/,
    answer: 'Most interviews come down to a few stories told well:',
    tips: [
      'Prepare one success, one mistake and one conflict',
      'Tell each as situation, action and result, in about two minutes',
      'Know why you want this job, and bring two questions of your own',
    ],
    nextStep: 'Say your three stories out loud once today.',
  },
  {
    pattern: /\b(negotiat\w+|a raise|underpaid|counter ?offer|ask for more|job offer)\b/,
    answer: 'Asking is normal, and evidence does most of the work:',
    tips: [
      'Check the career’s pay range here, then local postings',
      'Name one specific figure near the top of what you can justify',
      'Back it with two results, then stop talking',
      'If pay is fixed, ask about time off, training or an early review',
    ],
    nextStep: 'Write your ask in two sentences and practice it with a friend.',
  },
  {
    pattern: /\b(laid off|lost my job|got fired|been fired|let go)\b/,
    answer:
      'I’m sorry. Losing a job is a hard knock, and your experience still counts. The practical things come first:',
    tips: [
      'File for unemployment benefits right away',
      'Ask a public job center about funded retraining',
      'Line up two references while memories are fresh',
    ],
    nextStep: 'Want me to suggest careers that build on what you’ve done?',
  },
  {
    pattern: /\btoo (old|late)\b|\b(back|return\w*) to work\b/,
    answer:
      'It’s not too late. People start again at every age, and what matters is the time and money the move takes:',
    tips: [
      'Favor routes that credit what you already know',
      'Get one recent reference through temporary work or volunteering',
      'Explain any break in one sentence, then move on',
    ],
    nextStep: 'Want me to suggest a few careers to start from?',
  },
  {
    pattern:
      /\b(scholarships?|gi bill|financial aid|student (loans?|debt)|tuition|afford (\S+ ){0,4}(school|college)|pay for (\S+ )?(school|college|it)|cost\b(?! estimator))/,
    answer: 'I have no data on what programs cost, but there’s a good order for paying:',
    tips: [
      'Grants, scholarships and any veterans’ benefits first; in the US, file the FAFSA',
      'Then employer tuition support or a paid apprenticeship',
      'Loans last, and less in total than you expect to earn in your first year',
    ],
    nextStep: 'Ask two programs for their full price after aid.',
  },
  {
    pattern:
      /\b(should i go (back )?to (college|university|(grad )?school)|is (college|a degree|grad school) worth)\b/,
    answer: 'It’s worth it when the work you want requires it, so choose the career first:',
    tips: [
      'Check what real postings in that career ask for',
      'Compare the full cost with the pay it leads to',
      'Look at apprenticeships and community college before you rule them out',
    ],
    nextStep: 'Want me to suggest a few careers to test it against?',
  },
  {
    pattern: /\b(want|needs?|find|has to be|something) (\S+ ){0,6}(remote(ly)?|from home)\b/,
    answer:
      'I have no data on which careers are remote, since that depends on the employer. Two things hold in general:',
    tips: [
      'Work done at a computer is the most likely to be remote',
      'It’s easier to get once you have a year or two of experience',
    ],
    nextStep:
      'Search a job board for one career with the remote filter on, and count the entry-level postings.',
  },
  {
    pattern: /\b(flexible|part[- ]time|school hours)\b/,
    answer: 'I have no data on hours, but flexible work tends to come in three forms:',
    tips: [
      'Shifts that you pick up, as in healthcare or substitute teaching',
      'Your own clients, as in bookkeeping or tutoring',
      'Fewer hours in a field where you’re already trusted',
    ],
    nextStep: 'Want me to suggest a few careers to check against that?',
  },
  {
    pattern:
      /\b(while (still )?working|(keep|quit) my job (while|to study)|night (school|classes))\b/,
    answer: 'Many people train while they work, though it takes longer. Before you enroll, ask:',
    tips: [
      'Whether there is an evening, weekend or online track',
      'Which parts, such as labs or placements, have fixed daytime hours',
      'Whether your employer helps with tuition or shifts',
    ],
    nextStep: 'Put those questions to two programs this week.',
  },
  {
    pattern:
      /\b(not good at anything|bad at everything|no (skills|talents?)|change my mind|(pick|choose) (the )?wrong)\b/,
    answer: 'Lots of people feel that way, and you don’t have to get it right the first time:',
    tips: [
      'Skill comes from practice, and much of it carries over to the next job',
      'Notice what people ask you for help with',
      'Try work cheaply, through a class or a short job, before you commit',
    ],
    nextStep: 'Want me to suggest a few careers to react to?',
  },
  {
    pattern:
      /\b(job (search|hunt)\w*|(find|get|land)(ing)? (a|an|my first) (job|internship)|networking tips|hear(ing)? back)\b(?! as)/,
    answer: 'A few well-aimed applications beat a hundred quick ones:',
    tips: [
      'Pick one or two job titles and ten employers',
      'Adjust your résumé to each posting',
      'Ask people you know for an introduction, since referrals get read',
    ],
    nextStep: 'Message one person today and ask for 15 minutes of advice.',
  },
];
