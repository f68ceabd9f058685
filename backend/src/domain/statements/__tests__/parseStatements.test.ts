import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { factTextSchema, typedValueSchema } from '../../../schemas/memory.ts';
import { parseStatements } from '../parseStatements.ts';

function listNotes(message: string) {
  return parseStatements(message).map(({ text }) => text);
}

describe('parseStatements', () => {
  it('returns a complete statement with a verbatim excerpt', () => {
    expect(parseStatements('Hi! I’m  really into design, any ideas?')).toEqual([
      {
        category: 'interests',
        text: 'interested in design',
        sourceExcerpt: 'I’m  really into design',
        isDislike: false,
        attribute: null,
        value: null,
      },
    ]);
  });

  it.each([
    ['I love animals, suggest careers', 'interests', 'loves animals'],
    ['i love animals what jobs are there', 'interests', 'loves animals'],
    ['I LOVE HIKING', 'interests', 'loves hiking'],
    ['I like working with my hands 🔧', 'interests', 'likes working with their hands'],
    ["I'm interested in IT", 'interests', 'interested in information technology'],
    ["I'm good with spreadsheets", 'skills', 'good with spreadsheets'],
    ["I think I'm good at writing", 'skills', 'good at writing'],
    ['I want to lead people', 'goals', 'wants to lead people'],
    ["I'm looking for a remote job", 'goals', 'wants a remote job'],
    ["I'm pretty introverted", 'personality', 'introverted'],
    ["I'm a bit of an introvert", 'personality', 'introverted'],
    ['I was civil engineer in Ukraine 12 years', 'experience', 'former civil engineer, 12 years'],
    ["I'm an army vet", 'experience', 'served in the military'],
    ['im in sales', 'experience', 'works in sales'],
    ['I managed a store for 3 years', 'experience', 'managed a store, 3 years'],
    ['I used to be a teacher', 'experience', 'former teacher'],
    ['I have worked in retail for 10 years', 'experience', 'works in retail, 10 years'],
  ])('reads %j as an untyped note under %s', (message, category, text) => {
    expect(parseStatements(message)).toMatchObject([
      { category, text, isDislike: false, attribute: null },
    ]);
  });

  it.each([
    ['I hate sales', 'hates sales'],
    ["I don't like sales anymore", 'dislikes sales'],
    ['not sales please', 'not interested in sales'],
    ['no sales jobs', 'not interested in sales'],
    ['not into math', 'not interested in math'],
    ['i dont want to work in retail', 'not interested in retail'],
    ["I don't want a desk job", 'does not want a desk job'],
    ["I'm bad at math", 'not good at math'],
  ])('reads %j as a dislike', (message, text) => {
    expect(parseStatements(message)).toMatchObject([{ text, isDislike: true }]);
  });

  it.each([
    ["I'm 34 and love hiking", ['aged 25–34', 'loves hiking']],
    ["I'm 34 and a nurse", ['aged 25–34', 'nurse']],
    [
      'I love design and being outside. Suggest careers for me.',
      ['loves design', 'loves being outside'],
    ],
    ["I'm a student who likes design and the outdoors", ['likes design', 'likes the outdoors']],
    ['idk what to do i like art, music but hate math', ['likes art', 'likes music', 'hates math']],
    ['I hate sales, like cold calling', ['hates sales', 'hates cold calling']],
    ['I want to teach and live in Texas', ['wants to teach', 'wants to live in Texas']],
    ['I know Python and SQL and speak Spanish', ['knows Python', 'knows SQL', 'speaks Spanish']],
    ["I have a bachelor's in biology", ['has a bachelor’s degree', 'studied biology']],
    ['I love art. My sister is 30 and hates math. I hate sales.', ['loves art', 'hates sales']],
    ['I love hiking and work is boring', ['loves hiking']],
    ['I love sales. Actually no, I hate sales', ['hates sales']],
    ['I like to draw and paint, too', ['likes to draw', 'likes to paint']],
    ['I love art. I love Art!', ['loves Art']],
  ])('lists each distinct statement in %j', (message, expectedNotes) => {
    expect(listNotes(message)).toEqual(expectedNotes);
  });

  it.each([
    // Other people
    'my sister loves hiking',
    'My parents live in Ohio and love hiking',
    'I have a friend who loves art and hates math',
    'Nurses are patient and good with people',
    // Questions and hypotheticals
    'would I like nursing?',
    'If I moved to Texas, would I earn more?',
    'Do nurses make at least $60k?',
    'no degree?',
    "I don't know what I want to do in life",
    // Negations and the past
    "I'm not creative or outgoing",
    "I don't live in Ohio",
    'I used to live in Ohio and work as a cook',
    // Requests
    "I'd like some suggestions",
    'I want to know what nurses earn',
    'How well do I fit Registered nurse?',
    'Tell me about jobs that are creative and social',
    // References to the conversation
    'I love it',
    'I like the second one',
    "I'm good with that",
    'I want to try that',
    'I hate to ask',
    // Wordings that resemble a typed statement
    'I make $45k',
    'I make at least $45k',
    "I don't need $100k",
    'I need $20,000 for tuition',
    'I have 2 years of training',
    "I'm a bit lost",
    "I'm hesitant",
    'im tired rn',
    'I am not training',
    "I can't take a pay cut",
    "I'm considering nurse",
    'I was told nurse',
    'driving a truck',
    'I have not had any training',
    'My mom drives a bus',
    "I'm a single mother",
    "I'm a student",
    "I'm a beginner",
    "I'm torn between being a vet or a nurse",
    "I'm 10 minutes away",
    "I'm in trouble",
    'I live in New England',
    "I'm working on my bachelor's",
    "I want a bachelor's or a master's",
    "I don't have a degree in CS",
    '',
  ])('returns nothing for %j', (message) => {
    expect(parseStatements(message)).toEqual([]);
  });

  it('returns only valid facts whose excerpts are in the message', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        'I love ',
        ' I’m ',
        'a nurse',
        '34',
        ' I work as a ',
        'I need $60k',
        'I can study for ',
        ' years',
      ),
      fc.constantFrom(' and ', ', ', '. ', '\n', ' ', 'art', 'x'.repeat(120)),
      fc.string({ unit: 'grapheme', maxLength: 5 }),
    );
    const property = fc.property(
      fc.array(fragment, { maxLength: 30, size: 'max' }),
      (fragments) => {
        const message = fragments.join('');

        for (const statement of parseStatements(message)) {
          expect(message).toContain(statement.sourceExcerpt);
          expect(factTextSchema.safeParse(statement.text).success).toBe(true);
          expect(typedValueSchema.safeParse(statement).success).toBe(statement.attribute !== null);
        }
      },
    );

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
