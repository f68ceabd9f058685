import { z } from 'zod';
import { careerCategorySchema } from './careerEnums.ts';

export const GENERAL_COUNSELOR_ID = 'general';

export const counselorIdSchema = z
  .string()
  .regex(/^[a-z0-9_-]{1,40}$/, 'must be a counselor id such as general');

const hexColorSchema = z.string().regex(/^[0-9a-f]{6}$/);

const avatarSchema = z
  .strictObject({
    backgroundColor: hexColorSchema,
    shapeColor: hexColorSchema,
    eyes: z.enum([
      'variant2W14',
      'variant3W14',
      'variant4W14',
      'variant5W14',
      'variant6W14',
      'variant7W14',
      'variant8W14',
    ]),
    mouth: z.enum(['variant1', 'variant2', 'variant3', 'variant4', 'variant5']),
  })
  .meta({ id: 'Avatar', description: 'DiceBear Thumbs options. Colors are hex without "#".' });

export const counselorSchema = z
  .object({
    id: counselorIdSchema,
    name: z.string(),
    specialization: z.string(),
    description: z.string(),
    fieldTags: z.array(z.string()),
    categories: z.array(careerCategorySchema),
    greeting: z.string(),
    starterQuestions: z.array(z.string()).length(3),
    avatar: avatarSchema,
    active: z.boolean().describe('An inactive counselor keeps its chats but starts no new ones.'),
  })
  .meta({ id: 'Counselor' });
export type Counselor = z.infer<typeof counselorSchema>;

/** One file of catalog/counselors. `systemPrompt` is a list of paragraphs. */
export const counselorRecordSchema = z.strictObject({
  ...counselorSchema.shape,
  sortOrder: z.int(),
  systemPrompt: z.array(z.string().min(1)).min(1),
});
export type CounselorRecord = z.infer<typeof counselorRecordSchema>;
