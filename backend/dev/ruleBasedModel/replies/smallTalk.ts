import {
  askOrOfferSuggestions,
  isAwaitingFact,
  suggestNextStep,
  SUGGESTION_OFFER,
} from '../nextSteps.ts';
import type { OptionalText, ReplyDraft } from '../replyDraft.ts';
import { findOnlySubject } from '../subjects.ts';
import { findUnusedSentence, type Turn } from '../turn.ts';
import { joinSentences } from '../wording.ts';
import { CAPABILITY_LIST } from './clarification.ts';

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
    (turn) => [`Hi, good to see you. ${askOrOfferSuggestions(turn)}`],
  ],
  [
    /^(help( me)?|can (you|u) help( me)?)\W*$|\b(what can (you|u) do|how does this work)\b/,
    () => ['Here’s what I can do:', CAPABILITY_LIST, SUGGESTION_OFFER],
  ],
  [
    /^(idk|i dont know|dunno|(im )?not sure|no idea|nothing)( really| much| lol| tbh)?\W*$/,
    (turn) => [
      findUnusedSentence(
        turn,
        turn.profile.basis === 'none' &&
          'That’s fine, so let’s make it easier. What do you like most: people, animals, computers, art or fixing things?',
      ) || `That’s fine. The interest quiz on the Careers tab can help too. ${SUGGESTION_OFFER}`,
    ],
  ],
  [
    /\b((you|u|this) sucks?|useless|(not|isnt|wasnt) help(ful|ing)|unhelpful)\b/,
    () => [
      'Sorry that missed. Tell me what was off, such as the pay, the training or the kind of work, and I’ll try again.',
    ],
  ],
  [/\bwhats (my |the )?next\b/, () => [`Start with a short list to react to. ${SUGGESTION_OFFER}`]],
  [
    /^(no+|nope|nah|none|not (now|yet|really)|maybe later|nvm|never ?mind)( thanks)?\W*$/,
    (turn) => [
      `No problem. ${isAwaitingFact(turn) ? askOrOfferSuggestions(turn) : 'Name another career, or ask me for more ideas.'}`,
    ],
  ],
  [
    /^((ok|okay|k|cool|nice|great|wow|got it|yes|yeah|sure|hm+|lol|will do|makes sense)\W*){1,3}$/,
    (turn) => [joinSentences('Take your time.', suggestContinuation(turn))],
  ],
];

function suggestContinuation(turn: Turn): OptionalText {
  const subject = findOnlySubject(turn);
  return subject
    ? suggestNextStep(turn, subject)
    : 'Name a career to look into, or ask me for ideas.';
}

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
