import type { MessageIntent } from '../../../schemas/messages.ts';
import { normalizeRequest } from './requestText.ts';

/** The first intent with a matching pattern wins. All patterns match `normalizeRequest` output. */
const INTENT_PATTERNS: [MessageIntent, RegExp[]][] = [
  [
    'create_plan',
    [
      /\b(make|create|build|write|draft|give|need|want|get|like|suggest)( me)? an? (\S+ ){0,3}(?<!(lesson|business|meal|backup) )(plan|roadmap)\b/,
      /\b(help me plan|(make|create|give)( me| the| my)? plan|plan (out )?my|step[- ]by[- ]step|what steps)\b/,
      /^(an? )?(plan|roadmap)( for\b| please| pls|\W*$)/,
    ],
  ],
  [
    'compare_careers',
    [
      /\b(compare|comparison|versus|vs|(difference|choos\w+|decid\w+|torn) between)\b/,
      /\bwhich (?!career|job)(\S+ ){0,3}(better|best|pays more|pays (the )?most|should i (pick|choose))\b/,
      /\bshould i (be|become|study|go into) (\S+ ){1,5}or (?!not\b)/,
    ],
  ],
  [
    'suggest_careers',
    [
      /\b(sugg?est|recc?omm?end|(show|find|give) me|brainstorm|explore) (\S+ ){0,4}(carr?ee?rs?|jobs?|roles?|paths?|options|ideas|something)\b/,
      /\b(career|job|any|some|more|other) (ideas|suggestions|options|recommendations)\b(?! (for|on|about) (?!me\b))/,
      /\b(what|which|any|other|good|best|paying|growing|demand) (\S+ ){0,3}(carr?ee?rs|jobs|professions)\b/,
      /^(\S+ ){0,2}(careers|jobs|something|anything) (in|with|without|for|that|where|like|working|involving|similar)\b/,
      /\b(what|which) (\S+ ){0,2}(career|job|work|field|trade)( path)? (should|would|could|can|might|fits|suits|pays|is (right|best|good))\b/,
      /\b(whats|what is|is there) (an?|the|any) (\S+ ){0,2}(job|career) (that|where)\b/,
      /\bwhat (else )?(should|could|can) i (do with|do for (a living|work)|do instead|do after (high ?school|college|school|graduat\w+|i graduate)|become|be\W*$)/,
      /\b(what else (could|can|is there)|what are my options|what pays (the )?(most|best|well)|what would i be good at)\b/,
      /\b((change|switch) careers|career change|(looking for|need|want) a change|new career|something different|want to work (in|with|outside|outdoors))\b/,
      /\b(dont know|dunno|idk|no idea|no clue|not sure) what (i want to|i wanna|to) (be\b|study|do\b(?! about))/,
      /\b((find|choose|pick) an? career|should be my career|what (job|career) i want|what(s| is) (a good|the best) (job|career)|(highest|best)[- ]paying|need a (new )?job)\b/,
      /^(\S+ ){0,3}a way in\W*$|\bhow can i (help (people|others|kids|animals)|work with)\b/,
    ],
  ],
  [
    'assess_fit',
    [
      /\b(do|would|will|might) i fit\b|^(check )?fit( check)?\W*$/,
      /\b(my|your|good|right|bad) (fit|match)\b/,
      /\b(suits? me|fits? me|(right|good|realistic) (\S+ )?for me|(am i|im|i am) (suited|cut out|qualified))\b/,
      /\b(would|could|will) i (be (any )?good|do well|(be|make) a good|like|enjoy)\b/,
      /\bshould i (be|become) an? (?!.*\bbefore\b)/,
    ],
  ],
  [
    'advise_advancement',
    [
      /\b(?<!in )(advance|advancing|advancement|promotion|promoted)\b/,
      /\b(mov(e|ing) up|level up|step up from|get ahead|get to senior|career ladder|next (role|level|move))\b/,
      /\b(go|move|switch|transition) from \S+/,
      /\b(do after being|what comes after|whats next for|where (can|could|does) (\S+ ){1,4}lead)\b/,
      /^(for )?(my )?next step\W*$/,
    ],
  ],
];

const OPENING_WORDS_PATTERN = /^((ok|okay|so|and|yes|yeah|sure|cool|now|please|pls)\W+)+/;

/** "Do I need a CPA to get ahead?" asks about one requirement, whatever else it mentions. */
const REQUIREMENT_QUESTION_PATTERN = /^do (i|you) (really )?(need|have to)\b/;

export function detectIntent(messageText: string): MessageIntent | null {
  const text = normalizeRequest(messageText).replace(OPENING_WORDS_PATTERN, '');
  if (REQUIREMENT_QUESTION_PATTERN.test(text)) return null;
  return (
    INTENT_PATTERNS.find(([, patterns]) => patterns.some((pattern) => pattern.test(text)))?.[0] ??
    null
  );
}
