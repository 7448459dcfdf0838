const NOT = "(not|don't|doesn't|won't|shouldn't|needn't|isn't|aren't|no longer|never)";
const POLITELY = "(is it|is there|do you|are you|QUESTION don't|QUESTION not|don't you|won't you)";
const WE = '(i|we|you|anyone|someone)';

/**
 * What a clause asks for: the first pattern that matches its outline decides, and a clause that matches none is a plain
 * list. In an outline a name is X, an amount N, a list LIST and a store STORE. The verbs of ./cues.ts are their kind in
 * capitals, and other small words are themselves: "we don't need two eggs" is "we don't ADD N X". A pattern matches
 * whole words, and … stands for any words or none.
 */
export const INTENTS = [
  ['add', `^${POLITELY} … ADD … (X|it|them)`],
  ['unwanted', `^${POLITELY} … REMOVE`],
  ['add', '(make|create|start|new) … LIST (with|of|for) … X'],
  [
    'other',
    `^(QUESTION|does|did|was|were|am|(is|are) (X|N|there|we|the|any|my|our|it|that)|(do|don't|have|has|should) ${WE})`,
  ],
  ['other', '^(are|is) … SHORT … X'],
  ['other', 'OTHER|QUESTION … LIST'],
  [
    'other',
    '(read|show|open|close|share|send|sort|print|email|text|call|play|set|turn|move|change|display|view|reset)',
  ],
  ['other', '(make|create|start|check|find|hear|see|review) (a |new |me )*LIST$|check LIST for X'],
  ['other', `${NOT} (REMOVE|BOUGHT|take|tick|cross|check) … (X|LIST)`],
  ['cancel', 'CANCEL$|CANCEL (off|from) LIST|^(no )?RETRACT$'],
  ['add', '(i|we|to) RETRACT'],
  ['retract', 'RETRACT|scratch the X$'],
  ['add', '^ADD … not SHORT'],
  ['unwanted', "(shouldn't|mustn't|needn't|(should|must|need) not) be (on|in) (LIST|there|it)"],
  ['have', "(we're|i'm|are|am) not SHORT"],
  ['add', 'SHORT'],
  ['unwanted', `(${NOT}|didn't mean|didn't want) (think |i |we |we'll |you |even |have to |going |gonna |be |to )*ADD`],
  ['add', `(${NOT}|didn't|haven't|hasn't|couldn't|can't) … (ADD|BOUGHT|ENOUGH|have|got|gotten|find)`],
  ['got', '(tick|check|cross|mark) … (off|out|done|complete)|^tick'],
  [
    'unwanted',
    'REMOVE|REPLACE|CANCEL|(off|out) LIST|(take|knock|leave|scratch|strike|cut|ADD) … (X|it|them|that|those) (off|out)$',
  ],
  [
    'unwanted',
    '(take|drop|clear|cut|pull|wipe) … from LIST|(skip|scratch|strike|scrap|lose|axe)|^(drop|clear|empty|wipe)( the| all)* (X|LIST)$',
  ],
  ['add', '(can|could|may|shall) (i|we) (have|ADD)|(ADD|should|must|gotta|got to|have to) … (have|has|got|ENOUGH)'],
  ['unwanted', '^not (the |any )?X$'],
  ['have', 'ENOUGH'],
  ['got', "BOUGHT|found|(i|we) did ADD|(is|are|it's|they're|i put|i've ADD) (already )?in CART"],
  ['add', 'ADD|(only|left|last)'],
  ['have', "(we've|i've|have|still) (still |already )?got (some )?X"],
  ['got', 'got|gotten|i have the X'],
  [
    'have',
    "(already|still|do) (have|has)|we have (some |the )?(X|it|them|that|those)|we have some|have … already|(there's|there is|there are) still",
  ],
] as const;
