import { askForMissingFact } from '../nextSteps.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import type { Turn } from '../turn.ts';
import { CAPABILITY_LIST } from './clarification.ts';

const SUGGESTION_OFFER = 'Want me to suggest a few careers?';

const IDENTITY_PATTERN =
  /\b(are|r) (you|u) (an? |even |actually )?(real|human|person|bot|robot|ai|chatgpt)\b|\b(who|what) (are|r) (you|u)\W*$|\b(is this|talking to) an? (bot|ai|real person|human)\b/;

const SMALL_TALK_RULES: [RegExp, (turn: Turn) => string[]][] = [
  [
    /\b(thanks?|thx|ty|appreciate it)\b(?<!no thanks)/,
    () => [
      'You’re welcome. Pick one small step for this week, and come back to tell me how it went.',
    ],
  ],
  [
    /^(bye|goodbye|see (you|ya)|good ?night|gotta go)\b/,
    () => ['Take care. This chat will be here when you want to pick it up.'],
  ],
  [
    /^(hi+|hey+|hello+|yo|sup|good (morning|afternoon|evening)|how are (you|u))\b( \S+){0,2}\W*$/,
    (turn) => [`Hi, good to see you. ${askForMissingFact(turn) || SUGGESTION_OFFER}`],
  ],
  [
    /^(help( me)?|can (you|u) help( me)?)\W*$|\b(what can (you|u) do|how does this work)\b/,
    () => ['Here’s what I can do:', CAPABILITY_LIST, SUGGESTION_OFFER],
  ],
  [
    /^(idk|i dont know|dunno|(im )?not sure|no idea|nothing)( really| much| lol| tbh)?\W*$/,
    () => [
      'That’s fine: reacting is easier than inventing. Try the interest quiz on the Careers tab, or tell me one thing you’d hate doing and I’ll rule it out.',
    ],
  ],
  [/\bwhats (my |the )?next\b/, () => [`Start with a short list to react to. ${SUGGESTION_OFFER}`]],
  [
    /^(no+|nope|nah|none|not (now|yet|really)|maybe later)( thanks)?\W*$/,
    () => ['No problem. Ask me about any career whenever you’re ready.'],
  ],
  [
    /^((ok|okay|k|cool|nice|great|wow|got it|yes|yeah|sure|hm+|lol|will do|makes sense)\W*){1,3}$/,
    () => [
      'Take your time. When you’re ready, name a career to look into, or ask me for more ideas.',
    ],
  ],
];

/** Null unless the message asks whether the counselor is a person. */
export function draftIdentityAnswer({ text }: Turn): ReplyDraft | null {
  if (!IDENTITY_PATTERN.test(text)) return null;
  return {
    paragraphs: [
      'I’m not a person. I’m Metier’s automated counselor, and I work from US labor data and what you tell me.',
      SUGGESTION_OFFER,
    ],
  };
}

export function draftSmallTalk(turn: Turn): ReplyDraft | null {
  const listParagraphs = SMALL_TALK_RULES.find(([pattern]) => pattern.test(turn.text))?.[1];
  return listParagraphs ? { paragraphs: listParagraphs(turn) } : null;
}
