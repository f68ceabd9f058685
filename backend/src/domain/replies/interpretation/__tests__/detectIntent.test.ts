import { describe, expect, it } from 'vitest';
import { detectIntent } from '../detectIntent.ts';

describe('detectIntent', () => {
  it.each([
    ['Suggest careers for me', 'suggest_careers'],
    ['I DON’T  KNOW what I want to do', 'suggest_careers'],
    ['idk what i wanna do lol', 'suggest_careers'],
    ['reccomend some carrers', 'suggest_careers'],
    ['jobs working with animals', 'suggest_careers'],
    ['Which career is best for me?', 'suggest_careers'],
    ['what should i do after high school', 'suggest_careers'],
    ['How well do I fit Welder?', 'assess_fit'],
    ['Is data analyst a good move for me?', 'assess_fit'],
    ['should i be a nurse', 'assess_fit'],
    ['How do I advance?', 'advise_advancement'],
    ['How do I go from server to restaurant manager?', 'advise_advancement'],
    ['where can it lead', 'advise_advancement'],
    ['nurse vs teacher', 'compare_careers'],
    ['Should I be a plumber or an HVAC technician?', 'compare_careers'],
    ['make me a plan', 'create_plan'],
    ['ok plan for that', 'create_plan'],
    ['please make plan for civil engineer', 'create_plan'],
    ['plan please', 'create_plan'],
  ])('reads "%s" as %s', (text, expectedIntent) => {
    expect(detectIntent(text)).toBe(expectedIntent);
  });

  it.each([
    'What do electricians earn?',
    'Thanks in advance',
    'Let’s check in on my plan.',
    'I like my plan',
    'How do teachers write a lesson plan?',
    'Do I need a CPA to get ahead as an accountant?',
    'I don’t know what to do about my boss',
  ])('finds no intent in "%s"', (text) => {
    expect(detectIntent(text)).toBeNull();
  });
});
