import type { ModelReply } from '../../src/schemas/modelOutput.ts';

/** A sentence or paragraph that is left out when its condition is not met. */
export type OptionalText = string | false | null | undefined;

export interface ReplyDraft extends Partial<Pick<ModelReply, 'suggestions' | 'plan'>> {
  paragraphs: OptionalText[];
}
