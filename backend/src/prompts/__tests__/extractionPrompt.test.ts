import { describe, expect, it } from 'vitest';
import { createMemoryFact } from '../../../test/memoryFixtures.ts';
import { modelFactSchema } from '../../schemas/modelOutput.ts';
import { buildExtractionPrompt } from '../extractionPrompt.ts';
import { DELIMITER_TEXT, listTags, parseDataBlock } from './promptParsing.ts';

const CONTEXT = {
  messageText: 'I love hiking',
  precedingReplyText: 'What do you enjoy?',
  knownFacts: [createMemoryFact({ text: 'design' })],
};

describe('buildExtractionPrompt', () => {
  it('has the newest message as its only turn', () => {
    expect(buildExtractionPrompt(CONTEXT).slice(1)).toEqual([
      { role: 'user', content: 'I love hiking' },
    ]);
  });

  it('gives the known facts with the ids that replacesFactId can name', () => {
    expect(parseDataBlock(buildExtractionPrompt(CONTEXT), 'known_facts')).toMatchObject([
      { id: CONTEXT.knownFacts[0].id, text: 'design' },
    ]);
  });

  it('describes every output field, for a server that does not enforce the schema', () => {
    const [{ content }] = buildExtractionPrompt(CONTEXT);

    for (const field of Object.keys(modelFactSchema.shape))
      expect(content).toContain(`"${field}":`);
  });

  it('gains no tag or control token from delimiters in user text', () => {
    const prompt = buildExtractionPrompt({
      messageText: DELIMITER_TEXT,
      precedingReplyText: DELIMITER_TEXT,
      knownFacts: [createMemoryFact({ text: DELIMITER_TEXT })],
    });

    expect(listTags(prompt)).toEqual(listTags(buildExtractionPrompt(CONTEXT)));
  });
});
