import type { MessageIntent } from '../../schemas/messages.ts';
import { normalizeForComparison } from '../text/text.ts';

/** The first intent with a matching pattern wins. */
const INTENT_PATTERNS: [MessageIntent, RegExp[]][] = [
  [
    'create_plan',
    [
      /\b(make|create|build|write|draft|give|need|want|have|like|suggest)( me)? an? (\S+ ){0,3}(plan|roadmap)\b/,
      /\b(help me plan|plan (out )?my|step[- ]by[- ]step|what steps)\b/,
    ],
  ],
  [
    'compare_careers',
    [
      /\b(compare|comparison|versus|vs|difference between)\b/,
      /\bwhich (\S+ ){0,3}(better|pays more|pays (the )?most)\b/,
    ],
  ],
  [
    'suggest_careers',
    [
      /\b(suggest|recommend|show me|find me|brainstorm) (\S+ ){0,4}(careers?|jobs?|roles?|paths?|options|something)\b/,
      /\b(career|job|any|some|more|other) (ideas|suggestions|options|recommendations)\b(?! (for|on|about) (?!me\b))/,
      /\b(what|which|any|other|good|best) (\S+ ){0,3}(careers|jobs|professions)\b/,
      /\b(what|which) (\S+ ){0,2}(career|job|work|field)( path)? (should|would|could|can|might|fits|suits|is (right|best|good))\b/,
      /\b(what (else )?(should|could|can) i (do with|do for (a living|work)|become)|what else (could|can) i do)\b/,
      /\b((change|switch) careers|career change|new career|don'?t know what (i want )?to (be|do with))\b/,
    ],
  ],
  [
    'assess_fit',
    [
      /\b(do|would|will|might) i fit\b/,
      /\b(my|good|right|bad) (fit|match)\b/,
      /\b(suits? me|fits? me|right for me|(am i|i'm|i am) (suited|cut out|qualified))\b/,
      /\b(would|could|will) i (be good|(be|make) a good|like|enjoy)\b/,
    ],
  ],
  [
    'advise_advancement',
    [
      /\b(?<!in )(advance|advancing|advancement|promotion|promoted)\b/,
      /\b(mov(e|ing) up|level up|step up from|get ahead|get to senior|next (role|level|move))\b/,
    ],
  ],
];

const TOPIC_PATTERN =
  /\b(?:careers?|jobs?|roles?|something|anything|do) (?:in|with|involv\w+|related to|(?:that )?uses?|(?:that )?work(?:ing)? with|for (?:someone|people) who) ([^.,;?!]{2,60})/;

/** A topic that is negated or quantified is a constraint: "with no degree", "with 2 years". */
const CONSTRAINT_PATTERN = /\b(no|not|little|less|without|hates?|dislikes?|don'?t|doesn'?t|\d+)\b/;

export function detectIntent(messageText: string): MessageIntent | null {
  const text = normalizeForComparison(messageText);
  return (
    INTENT_PATTERNS.find(([, patterns]) => patterns.some((pattern) => pattern.test(text)))?.[0] ??
    null
  );
}

/** "healthcare" for "Suggest careers in healthcare". */
export function detectRequestedTopic(messageText: string): string | null {
  const topic = TOPIC_PATTERN.exec(normalizeForComparison(messageText))?.[1];
  return topic && !CONSTRAINT_PATTERN.test(topic) ? topic : null;
}

export function isRequestForAlternatives(messageText: string): boolean {
  return /\b(else|(more|other|different) (careers|jobs|roles|ideas|options|suggestions))\b/i.test(
    messageText,
  );
}
