import type { LexiconEntry } from '../vocabulary.ts';

/** Pastimes, tasks and working conditions. */
export const ACTIVITY_LEXICON: LexiconEntry[] = [
  ['outdoors, outside, fresh air', { 'term:outdoors': 0.9, 'area:Nature/Outdoors': 0.7 }],
  [
    'nature, hiking, camping, backpacking, fishing, hunting, mountains, forests, wilderness',
    { 'term:nature': 0.5, 'term:outdoors': 0.3, 'area:Nature/Outdoors': 0.6 },
  ],
  ['plants, gardening', { 'term:plants': 0.8, 'term:gardening': 0.8, 'area:Agriculture': 0.45 }],
  [
    'animals, pets, dogs, cats, horses, birds, wildlife',
    { 'term:animals': 0.9, 'area:Animal Service': 0.8, 'code:19-1011': 0.7 },
  ],
  [
    'sports, athletics, basketball, football, soccer, baseball, volleyball, hockey, tennis',
    { 'term:sports': 0.9, 'area:Athletics': 0.75 },
  ],
  [
    'fitness, exercise, working out, gym, lifting weights, yoga',
    { 'term:fitness': 0.8, 'term:working out': 0.5, 'area:Athletics': 0.6 },
  ],
  [
    'cooking, food, baking, culinary, kitchen',
    { 'term:cooking': 0.85, 'area:Culinary Art': 0.7, 'code:19-1012': 0.55 },
  ],
  [
    'writing, stories, creative writing, blogging, poetry',
    {
      'term:writing': 0.85,
      'area:Creative Writing': 0.75,
      'code:27-304': 0.5,
      'skill:Writing': 0.1,
    },
  ],
  [
    'being creative, creating, creative work',
    { 'term:being creative': 0.4, 'high:artistic': 0.85 },
  ],
  ['photography, photos, cameras', { 'term:photography': 0.9, 'code:27-403': 0.6 }],
  [
    `helping people, helping others, caring for people, taking care of people, make a difference,
    giving back, volunteering, meaningful work`,
    { 'term:helping people': 0.75, 'area:Social Service': 0.55, 'high:social': 0.3 },
  ],
  [
    'people, working with people, talking to people, meeting people, people skills, communication',
    {
      'term:talking to people': 0.6,
      'term:meeting people': 0.5,
      'style:Social Orientation': 0.4,
      'high:social': 0.4,
    },
  ],
  [
    'customers, customer service, clients, the public',
    {
      'term:customer service': 0.9,
      'skill:Service Orientation': 0.2,
      'area:Personal Service': 0.25,
      'area:Sales': 0.3,
    },
  ],
  [
    'kids, children, working with children, working with kids, youth, teens, childcare',
    { 'term:kids': 0.9, 'term:working with children': 0.6, 'code:25-2': 0.65, 'code:39-9011': 0.7 },
  ],
  [
    'older people, elderly, senior citizens, older adults',
    { 'term:older people': 1, 'code:31-112': 0.7 },
  ],
  [
    'teaching, teacher, taught, tutoring, explaining things, training people, instructing',
    { 'term:teaching': 0.85, 'area:Teaching/Education': 0.5, 'code:25-2': 0.4 },
  ],
  [
    `leading people, lead, leader, leadership, leading a team, managing people, managing a team,
    management, supervising, in charge`,
    {
      'term:leading people': 0.85,
      'area:Management/Administration': 0.55,
      'skill:Management of Personnel Resources': 0.3,
    },
  ],
  [
    `being my own boss, own business, starting a business, running a business, entrepreneur,
    entrepreneurship, self-employed, freelance`,
    {
      'term:being my own boss': 0.9,
      'term:running a business': 0.9,
      'term:running my own business': 0.9,
      'area:Business Initiatives': 0.45,
    },
  ],
  [
    'sales, selling, cold calling, quotas',
    { 'term:selling': 0.8, 'area:Sales': 0.65, 'code:41': 0.65 },
  ],
  [
    'persuading, negotiating, debate, arguing',
    { 'skill:Persuasion': 0.4, 'skill:Negotiation': 0.4 },
  ],
  [
    'public speaking, presenting, speeches',
    { 'term:public speaking': 0.8, 'area:Public Speaking': 0.6 },
  ],
  [
    'building things, building, making things',
    { 'term:building things': 0.9, 'area:Construction/Woodwork': 0.6, 'area:Engineering': 0.15 },
  ],
  [
    'fixing things, fixing, repairing, tinkering, mechanical, handy',
    { 'term:fixing things': 0.8, 'code:49': 0.55, 'skill:Repairing': 0.25 },
  ],
  [
    'working with my hands, hands-on',
    { 'term:working with my hands': 0.8, 'high:realistic': 0.45, 'category:skilled_trades': 0.3 },
  ],
  [
    'physical work, physical labor, manual labor, heavy lifting, physically demanding',
    { 'term:physical work': 0.8, 'area:Physical/Manual Labor': 0.8 },
  ],
  [
    'staying active, active, on my feet, standing, moving around',
    {
      'term:staying active': 0.8,
      'term:stamina': 0.7,
      'area:Physical/Manual Labor': 0.6,
      'area:Athletics': 0.6,
    },
  ],
  ['driving, driver', { 'code:53-3': 0.8 }],
  [
    'research, experiments, lab, laboratory',
    { 'term:research': 0.7, 'code:19': 0.55, 'high:investigative': 0.3 },
  ],
  [
    'solving problems, problem solving, puzzles, logic, critical thinking',
    {
      'term:solving problems': 0.7,
      'term:puzzles': 0.6,
      'skill:Complex Problem Solving': 0.3,
      'high:investigative': 0.3,
    },
  ],
  [
    'organizing, planning',
    { 'term:organizing': 0.7, 'term:planning': 0.7, 'area:Office Work': 0.25 },
  ],
  [
    'spreadsheets, microsoft excel, excel, google sheets, pivot tables',
    {
      'term:spreadsheets': 1,
      'area:Accounting': 0.4,
      'area:Finance': 0.3,
      'area:Mathematics/Statistics': 0.25,
    },
  ],
  [
    'paperwork, admin, clerical, filing, data entry',
    { 'area:Office Work': 0.7, 'knowledge:Administrative': 0.2 },
  ],
  ['desk, desk job, office, office work, cubicle, sitting, screens', { deskWork: 0.9 }],
  [
    'working from home, remote, wfh',
    { 'term:working from home': 0.8, 'category:technology': 0.5, deskWork: 0.3 },
  ],
  [
    'blood, needles, bodily fluids, gore',
    {
      'code:29-102': 0.9,
      'code:29-1071': 0.9,
      'code:29-1081': 0.8,
      'code:29-1126': 0.7,
      'code:29-113': 0.9,
      'code:29-114': 0.9,
      'code:29-115': 0.9,
      'code:29-116': 0.9,
      'code:29-117': 0.9,
      'code:29-12': 0.9,
      'code:29-201': 0.9,
      'code:29-203': 0.65,
      'code:29-204': 0.9,
      'code:29-2055': 0.9,
      'code:29-2056': 0.9,
      'code:29-206': 0.9,
      'code:29-909': 0.65,
      'code:31-113': 0.7,
      'code:31-9091': 0.8,
      'code:31-9092': 0.8,
      'code:31-9093': 0.7,
      'code:31-9096': 0.7,
      'code:31-9097': 1,
      'code:31-9099.02': 0.8,
      'code:19-4092': 0.8,
      'code:13-1041.06': 0.9,
      'code:25-1072': 0.65,
      'code:39-401': 0.9,
    },
  ],
];
