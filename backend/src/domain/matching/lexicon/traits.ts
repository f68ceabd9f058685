import type { LexiconEntry } from '../vocabulary.ts';

/** How people describe themselves, against O*NET's work styles and interest types. */
export const TRAIT_LEXICON: LexiconEntry[] = [
  [
    'curious, inquisitive, learning, quick learner, fast learner, open-minded',
    { 'style:Intellectual Curiosity': 0.7, 'high:investigative': 0.7 },
  ],
  [
    'creative, imaginative, artistic, inventive, innovative',
    { 'style:Innovation': 0.55, 'high:artistic': 0.9 },
  ],
  [
    'organized, methodical, orderly, structured, routine, tidy, disciplined',
    {
      'high:conventional': 0.65,
      'term:organizing': 0.7,
      'style:Attention to Detail': 0.3,
      'style:Dependability': 0.3,
    },
  ],
  [
    'outgoing, extroverted, sociable, social, friendly, talkative, people person, charismatic',
    { 'style:Social Orientation': 0.8, 'high:enterprising': 0.35, 'term:talking to people': 0.5 },
  ],
  [
    'calm, calm under pressure, well under pressure, good under pressure, level-headed, resilient, composed',
    {
      'style:Stress Tolerance': 0.8,
      'style:Self-Control': 0.6,
      'term:staying calm': 0.8,
      'area:Health Care Service': 0.4,
    },
  ],
  [
    'detail-oriented, detail, meticulous, precise, thorough, perfectionist, cautious',
    {
      'style:Attention to Detail': 0.65,
      'term:attention to detail': 0.7,
      'style:Cautiousness': 0.3,
      'high:conventional': 0.35,
    },
  ],
  [
    'empathetic, empathy, caring, compassionate, kindhearted, nurturing, good listener, sensitive',
    { 'style:Empathy': 0.75, 'high:social': 0.6 },
  ],
  [
    'independent, self-directed, self-motivated, self-starter, autonomy',
    {
      'style:Initiative': 0.45,
      'style:Tolerance for Ambiguity': 0.3,
      'term:working alone': 0.7,
      'term:being my own boss': 0.8,
      'term:working from home': 0.6,
      'low:social': 0.35,
    },
  ],
  [
    'competitive, ambitious, driven, goal-oriented, persuasive',
    {
      'style:Achievement Orientation': 0.5,
      'term:competition': 0.8,
      'high:enterprising': 0.55,
      'style:Self-Confidence': 0.35,
    },
  ],
  [
    'patient, patience, gentle, even-tempered',
    { 'style:Self-Control': 0.5, 'term:patience': 0.9, 'style:Empathy': 0.35, 'high:social': 0.4 },
  ],
  [
    'practical, hands-on, down-to-earth, handy, pragmatic',
    { 'high:realistic': 0.8, 'term:fixing things': 0.5 },
  ],
  [
    'analytical, logical, rational, problem solver, critical thinker',
    {
      'high:investigative': 0.75,
      'area:Mathematics/Statistics': 0.6,
      'skill:Critical Thinking': 0.35,
      'skill:Systems Analysis': 0.35,
    },
  ],
  [
    'natural leader, leader, leadership, assertive, decisive, confident, takes charge',
    { 'style:Leadership Orientation': 0.8, 'high:enterprising': 0.5, 'style:Self-Confidence': 0.3 },
  ],
  [
    'team player, team, teamwork, collaborative, cooperative',
    {
      'style:Cooperation': 0.75,
      'term:teamwork': 0.9,
      'skill:Coordination': 0.4,
      'style:Social Orientation': 0.3,
    },
  ],
  [
    'adaptable, flexible, spontaneous, adventurous, easygoing, versatile',
    {
      'style:Adaptability': 0.85,
      'style:Tolerance for Ambiguity': 0.7,
      'style:Stress Tolerance': 0.25,
    },
  ],
  [
    'introverted, quiet, shy, reserved, alone',
    {
      'low:social': 0.55,
      'low:enterprising': 0.35,
      'term:working alone': 0.6,
      'style:Intellectual Curiosity': 0.25,
    },
  ],
  [
    'reliable, dependable, responsible, punctual, honest, trustworthy',
    { 'style:Dependability': 0.7, 'style:Integrity': 0.7 },
  ],
  [
    'hardworking, hard-working, hard worker, persistent, determined',
    {
      'style:Perseverance': 0.75,
      'style:Achievement Orientation': 0.5,
      'style:Dependability': 0.4,
    },
  ],
  [
    'optimistic, upbeat, cheerful, energetic, enthusiastic',
    { 'style:Optimism': 0.85, 'style:Social Orientation': 0.3 },
  ],
];
