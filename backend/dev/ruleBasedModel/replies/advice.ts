import type { ReplyDraft } from '../replyDraft.ts';
import type { Turn } from '../turn.ts';
import { formatBullets } from '../wording.ts';
import { FIELD_ADVICE } from './fieldAdvice.ts';
import { GENERAL_ADVICE } from './generalAdvice.ts';

export interface Advice {
  pattern: RegExp;
  answer: string;
  tips: string[];
  nextStep: string;
}

/** Null unless the message raises a subject of `FIELD_ADVICE` or `GENERAL_ADVICE`. */
export function draftAdvice({ text, earlierReplies }: Turn): ReplyDraft | null {
  const advice = [...FIELD_ADVICE, ...GENERAL_ADVICE].find(({ pattern }) => pattern.test(text));
  if (!advice) return null;
  const { answer, tips, nextStep } = advice;
  return earlierReplies.at(-1)?.text.includes(answer)
    ? { paragraphs: [`That’s as far as my advice on this goes, so keep to one step. ${nextStep}`] }
    : { paragraphs: [answer, formatBullets(tips), nextStep] };
}
