import type { LexiconEntry } from '../vocabulary.ts';

/** School subjects and fields of work. */
export const FIELD_LEXICON: LexiconEntry[] = [
  ['design', { 'area:Applied Arts and Design': 0.65, 'knowledge:Design': 0.15 }],
  [
    'art, visual arts, fine arts, drawing, sketching, painting, illustration, doodling',
    { 'term:art': 0.6, 'term:drawing': 0.5, 'area:Visual Arts': 0.55 },
  ],
  [
    'music, singing, guitar, piano, drums, band, instruments, composing',
    { 'term:music': 0.9, 'area:Music': 0.8, 'area:Performing Arts': 0.4 },
  ],
  [
    'theater, theatre, acting, performing, performing arts, dance, entertainment',
    { 'area:Performing Arts': 0.75 },
  ],
  [
    'media, film, movies, video, television, tv, radio, news, journalism',
    { 'area:Media': 0.6, 'knowledge:Communications and Media': 0.25 },
  ],
  [
    'english, literature',
    {
      'term:reading': 0.5,
      'term:english major': 0.8,
      'area:Creative Writing': 0.6,
      'area:Humanities': 0.4,
    },
  ],
  [
    'history, archaeology, museums, humanities',
    { 'knowledge:History and Archeology': 0.55, 'area:Humanities': 0.4 },
  ],
  [
    'languages, foreign languages, linguistics, bilingual, spanish, french, mandarin, arabic',
    { 'term:languages': 0.8, 'term:learning languages': 0.7, 'knowledge:Foreign Language': 0.6 },
  ],
  ['religion, faith, church, ministry, theology', { 'area:Religious Activities': 0.85 }],
  [
    'technology, tech, computers, computing, information technology, software, computer science',
    { 'term:technology': 0.7, 'category:technology': 0.55, 'area:Information Technology': 0.5 },
  ],
  [
    'coding, programming, python, javascript, java, apps, websites',
    { 'term:coding': 0.8, 'skill:Programming': 0.5, 'category:technology': 0.35 },
  ],
  [
    'ai, artificial intelligence, machine learning',
    { 'code:15-1221': 0.8, 'code:15-2051': 0.8, 'code:15-1252': 0.6, 'code:15-1243': 0.6 },
  ],
  ['video games, gaming', { 'term:video games': 1, 'term:making games': 0.6 }],
  ['robots, drones', { 'term:robots': 0.8, 'code:17-3024': 0.8, 'code:17-2199.08': 0.9 }],
  ['engineering', { 'code:17-2': 0.75, 'code:17-302': 0.5, 'area:Engineering': 0.25 }],
  [
    'numbers, math, mathematics, algebra, calculus',
    {
      'term:numbers': 0.75,
      'term:math': 0.6,
      'area:Mathematics/Statistics': 0.55,
      'skill:Mathematics': 0.2,
      'area:Accounting': 0.25,
    },
  ],
  [
    'data, statistics, data analysis, analyzing data, analytics',
    { 'term:data': 0.8, 'term:data analysis': 0.7, 'area:Mathematics/Statistics': 0.5 },
  ],
  [
    'science, scientist, stem',
    {
      'term:science': 0.75,
      'code:19-1': 0.55,
      'code:19-2': 0.55,
      'code:19-4': 0.45,
      'skill:Science': 0.3,
    },
  ],
  [
    'biology, bio, life science, genetics',
    { 'term:biology': 0.85, 'area:Life Science': 0.55, 'knowledge:Biology': 0.3 },
  ],
  ['chemistry', { 'knowledge:Chemistry': 0.4, 'area:Physical Science': 0.25 }],
  ['physics', { 'knowledge:Physics': 0.45, 'area:Physical Science': 0.3 }],
  ['space, astronomy, planets', { 'term:space': 0.9, 'code:19-201': 0.85, 'code:17-3021': 0.7 }],
  [
    'environment, sustainability, climate, conservation, ecology',
    {
      'term:sustainability': 0.7,
      'term:protecting the environment': 0.7,
      'code:19-204': 0.6,
      'code:19-103': 0.7,
      'area:Nature/Outdoors': 0.35,
    },
  ],
  [
    'psychology, psych, human behavior, mental health, counseling, therapy',
    {
      'term:psychology': 0.7,
      'code:19-303': 0.7,
      'code:21-101': 0.6,
      'knowledge:Therapy and Counseling': 0.4,
    },
  ],
  [
    'sociology, anthropology, social science, social studies',
    { 'area:Social Science': 0.55, 'knowledge:Sociology and Anthropology': 0.45 },
  ],
  [
    'politics, government, policy, political science, poli sci, public service',
    {
      'term:politics': 0.8,
      'area:Politics': 0.8,
      'code:19-3051': 0.6,
      'knowledge:Law and Government': 0.3,
    },
  ],
  [
    'health, healthcare, health care, medicine, medical, medical field, hospital, clinic, patients',
    { 'term:health': 0.6, 'category:healthcare': 0.6, 'area:Health Care Service': 0.4 },
  ],
  [
    'nursing',
    {
      'code:29-114': 0.8,
      'code:29-115': 0.8,
      'code:29-116': 0.8,
      'code:29-117': 0.8,
      'code:29-206': 0.8,
      'code:31-1131': 0.8,
    },
  ],
  ['doctor, physician', { 'code:29-121': 0.8, 'code:29-122': 0.8, 'code:29-124': 0.8 }],
  [
    'business',
    { 'term:business': 0.8, 'area:Business Initiatives': 0.55, 'category:business_finance': 0.4 },
  ],
  [
    'finance, investing, stocks, banking, economics, econ, managing money',
    { 'area:Finance': 0.7, 'knowledge:Economics and Accounting': 0.25 },
  ],
  [
    'accounting, bookkeeping, taxes',
    { 'area:Accounting': 0.55, 'knowledge:Economics and Accounting': 0.25 },
  ],
  ['marketing, advertising, branding, social media', { 'area:Marketing/Advertising': 0.75 }],
  [
    'human resources, hr, recruiting',
    { 'code:13-1071': 0.8, 'code:11-31': 0.6, 'area:Human Resources': 0.45 },
  ],
  ['law, legal, justice, courts', { 'term:law': 0.85, 'code:23': 0.7, 'area:Law': 0.5 }],
  [
    'law enforcement, police, criminal justice, public safety, crime, military, army, navy',
    { 'area:Protective Service': 0.5, 'code:33-3': 0.5 },
  ],
  ['education, school', { 'category:education': 0.7, 'area:Teaching/Education': 0.3 }],
  [
    'trades, skilled trades, blue collar',
    { 'category:skilled_trades': 0.75, 'term:skilled trades': 0.8 },
  ],
  [
    'construction, woodworking, carpentry, remodeling, building houses, building furniture',
    { 'area:Construction/Woodwork': 0.6, 'code:47-2': 0.35 },
  ],
  ['manufacturing, factory', { 'category:manufacturing': 0.7 }],
  [
    'logistics, transportation, warehouse, supply chain',
    { 'term:logistics': 0.8, 'term:warehousing': 0.7, 'category:transportation': 0.4 },
  ],
  [
    'hospitality, hotels, tourism',
    { 'term:hospitality': 0.9, 'code:39-6': 0.7, 'code:39-7': 0.7, 'code:35-3': 0.5 },
  ],
  ['restaurants, food service', { 'code:35': 0.75, 'code:11-9051': 0.9 }],
  ['retail, stores', { 'code:41-2': 0.8, 'code:41-1011': 0.9, 'code:53-7065': 0.6 }],
  ['beauty, cosmetics, makeup, hair, nails', { 'code:39-5': 0.75 }],
  ['farming, agriculture, ranching, livestock', { 'area:Agriculture': 0.75 }],
  [
    'aviation, airplanes, planes, aircraft, flying',
    { 'term:airplanes': 0.9, 'code:53-2': 0.7, 'code:49-2091': 0.7 },
  ],
  ['pilot', { 'code:53-201': 0.9 }],
  ['boats, ships, sailing', { 'code:53-5': 0.85, 'code:17-2121': 0.8, 'code:49-3051': 0.8 }],
  ['ocean, sea, marine life, marine biology', { 'term:the ocean': 1, 'code:19-1023': 0.8 }],
  ['trains, railroads', { 'code:53-4': 0.85 }],
  [
    'cars, automotive, vehicles, motorcycles, engines',
    {
      'term:cars': 0.7,
      'term:fixing cars': 0.7,
      'code:49-302': 0.7,
      'code:49-3': 0.35,
      'code:17-2141.02': 0.8,
    },
  ],
];
