/**
 * The phrases around the items, by what each does in a sentence. The longest phrase wins, and a product of the lexicon
 * beats them all. ./intents.ts says what they mean together.
 */
export const CUES = {
  /** They say nothing. */
  filler: `
um, umm, ummm, uh, uhh, uhm, er, erm, hmm, hmmm, hm, mm, mmm, ah, oh, ooh, ok, okay, alright, all right, alrighty, righto,
hey, hi, hiya, hello, yo, yeah, yea, yes, yep, yup, ugh, darn, damn, dang, dammit, shoot, gosh, geez, whoops, wow, aha, huh,
please, pretty please, pls, plz, thanks, thank you, (thanks|thank you) (so much|very much|a lot|a bunch|in advance|love),
many thanks, cheers, thx, ty, tia, lol, haha, hahaha, btw, fyi, omg, xx, xxx, xoxo, too, as well, maybe, perhaps, probably,
possibly, definitely, really, kindly, again, anyway, anyways, anyhow, currently, almost, nearly, completely, totally,
absolutely, desperately, badly, honestly, literally, unfortunately, apparently, seriously, basically, obviously, hopefully,
accidentally, recently, officially, pretty much, kinda, kind of, sort of, now, today, tomorrow, tonight, yesterday, earlier,
later, later on, soon, asap, pronto, stat, right away, right now, straight away, at once, immediately, quickly,
urgently, sometime,
real quick, really quick, (this|next|last) (week|weekend|month|time), this (morning|afternoon|evening), last night,
tomorrow (morning|afternoon|evening|night), in the (morning|afternoon|evening), in an hour, in a bit, at noon, after all,
(on|by|this|next|before) (monday|tuesday|wednesday|thursday|friday|saturday|sunday), by (tomorrow|tonight|the weekend),
(after|before) (work|school), (that's|that is) (it|all|everything|about it), that'll do, that'll be (it|all),
that should (do|be) it, (i'm|i am|we're|all) done, let's see, let me (see|think), what else, anything else, you know,
you know what, i (think|guess|suppose|believe|reckon), of course, by the way,
while (you're|you are|i'm|we're) (at it|there|out),
for (me|us|now|sure|later|today|tomorrow|tonight|dinner|lunch|supper), for the (house|week|weekend), for (this|next) week,
for tonight's dinner, do me a (favor|favour), go ahead, siri, alexa, cortana, bixby, (hey|ok|okay) google, olly, ollie, pda,
assistant, etc, lastly, finally, firstly, first of all, first off, last but not least, at all, at home, at the moment,
at some point, on (the|my|your) way (home|back) (from work|), (at|from|to|in) the (store|shop|shops|grocery store|grocery),
(go|going|goes|went|out) (grocery|food|) shopping, if (possible|poss|necessary|needed), if you (can|could|would|will|please),
if (you would|you'd) be so (kind|good), guess what, if you (don't|wouldn't) mind,
if (that's|it's) (ok|okay|alright|no trouble|not too much trouble),
(when|if) you (get|have) (a|the) (chance|moment|minute|second|sec|time), when you can, (a|) new item,
one (more|last|other) thing, (another|an|the|this) item, another thing, the following (item|items|things|),
these (items|things), hang on, hold on, (it|) (looks|seems) (like|as if|as though), it (seems|appears), turns out,
here's (what|something|one|another),
a (few|couple|couple of) (more|) (things|items), (two|three|four|five) (more|) (things|items), a new, a bit of,
a little bit of, a lot of, (for|on) (my|our|the) next (trip|shop|run|order|),
(shopping|grocery) (trip|run), (to|at|on) the (top|bottom|end) of, online, for delivery, as soon as (possible|you can),
good (morning|afternoon|evening), excuse me, listen, in the (fridge|freezer|house|pantry|cupboard|kitchen|bathroom),
to (my|the) house, (just|) in case, for the (grocery store|supermarket), to what i need, you're the best, much appreciated,
(i'd|i would|i) appreciate (it|that), (that|it) would be (great|nice|good|helpful|lovely),
(that'd|it'd) be (great|nice|good),
(hey|hi) (love|babe|hon|honey|there), babe, hon, darling, sweetheart, oh (no|dear|man|god|right|yeah),
(a|) (big|small|little|) thing of,
some (kind|sort|type) of, one of (those|these), or (whatever|something|so), and (stuff|so on),
(stuff|things|something) like that,
that (kind|sort) of thing, where was i, what was it, what's it called, what do you call (it|them),
no (rush|worries|hurry|problem),
running late, love you, to taste, as (needed|required|desired|usual), (i|) don't know, dunno,
(charge|bill) (it|that|them) to (my|the|our) (card|account), though, either way`,

  and: `and, &, then, also, plus, +, as well as, along with, together with, and also, not forgetting, in addition to,
in addition, additionally, followed by, after that, not to mention`,
  /** They end what a verb such as "remove" covers. */
  turn: 'but, so, however, otherwise, therefore, although, if not, if so, just',

  subject: `
i, i'm, i've, i'll, i'd, we, we're, we've, we'll, we'd, you, u, you're, you've, you'll, you'd, he, he's, she, she's, they,
they're, they've, it's, it'd, it'll, that's, there's, let's, let me, someone, somebody, everyone, everybody, anyone, nobody`,
  auxiliary: `
is, isn't, are, aren't, am, was, wasn't, were, weren't, be, been, do, does, don't, doesn't, did, didn't, haven't, hasn't,
can (you|u|we|i|someone|somebody|be), can't, cannot, could, couldn't, would, wouldn't, will, won't, should, shouldn't, shall,
must, mustn't, needn't, might, may (i|we), gotta, gonna, wanna, if, unless, whether, when, whenever, while, before, time to,
(have|has|got|ought) to, no longer, never, because, cause, cuz, cos, since, noticed`,
  question: `what, what's, whats, which, where, where's, who, who's, why, how, how's, when's, when (is|does|do|did|will|was|are)`,

  add: `
add, adds, added, adding, put, putting, buy, buying, get, getting, grab, grabbing, fetch, purchase, order, ordered,
ordering, reorder,
re (order|add), re-add, item (for|called|named), restock, restocked, restocking, replenish, replenished,
refill (on|of|my|our|the), need,
needs, needed, needing, want, wants, wanted, require, requires, required, include, includes, included, including,
contain, contains, (make an|) addition of, insert, append,
(write|jot) (down|), written (down|), (note|mark|put|take) down, (pick|picking) (me|us|it|them|some|) up, pickup, stock up,
bring (home|back|), remember, remind, reminded, reminder, (set|make|create|add) a reminder, update, updated,
change (my|the|our) (shopping|grocery|) list to (include|have|add), (could|can) use, could do with,
(would|i'd|we'd|he'd|she'd|they'd) (like|love), (make|be) sure, make certain, ensure, see to it, shop for, look for,
send (me|us|over) (some|more),
(place|make|submit|put in|) an order, (make|take) (a|) note, (how|what) about, what (i|we) need is, give me, find me,
tack on, (type|key|fill) in, (put in|make|) a request for, (is there|any) room, (it's|about) time (we|i) (bought|got),
(throw|toss|chuck|pencil) in, (asked|asking|asks) for, requested, in need of, by (adding|putting),
feel like (having|), (an|a new|new|) entry for, (a|) new entry, one more item, extra item, something called, note to self,
craving, (i|we) fancy, (top|load) up on, make room for, (go|goes|belongs|belong) (on|onto),
(needs|need) (replacing|refilling|buying|replaced),
(don't|do not|can't|mustn't|must not|not to|never|let's not|better not) (let me|let us|) forget (about|),
don't let me (leave|go|come home) (the store|the shop|) without, forgot, forgotten, forgetting,
(i need|i want|i have|we need|i'd like|) to make (sure|a note|an order), (an|the|a new) item (called|named)`,
  /** The house lacks it, which asks for it too. */
  short: `
(all|fresh|) out of, outta, (low|short|light) on, short of, (run|ran|running|runs) (out|low|short) (of|on|),
getting low (on|), all out,
all gone, used up, (used|ate|drank|had|took) (the last|the rest|all), used up (the last|the rest),
finished (off|up|) (the last|the rest|), polished off,
no more, (there's|there is|there are|have|has|having|got|we've) no, missing, down to (the last|our last|my last|),
(down to|on) (the|our|my) last (roll|bag|box|can|bottle|jar|pack) of,
 nothing left (of|), on (our|my|the) last,
lacking, lack, (hardly|barely) any, not (much|many|enough), none (left|), expired,
(went|gone|going) (bad|off|stale|sour|moldy|mouldy),
(is|are|it's|they're) (almost|nearly|all|about|) (gone|empty|low|out|stale|sour|moldy|mouldy|rotten|spoiled|dead|broken|flat|worn out),
(we're|i'm|we are|i am) (almost|nearly|) (out|low), broke, died, (burned|burnt) out`,
  remove: `
remove, removed, removing, delete, deleted, deleting, erase, erased, eliminate, exclude, omit, discard, nix, unlist,
ditch, cancel,
get rid of, (take|knock|scratch|strike|leave) off, (take|scratch|strike|leave|cut|rub) out, take away, taken (off|out),
(can|) come off, can go, no need, stop (buying|getting), hold off on, (do|go) without,
(don't|do not) (bother|worry) (with|about|getting|buying|), changed my mind (about|on)`,
  /** The same, but said of something in this very list, so "never mind the milk" can mean the oat milk. */
  retract: 'never mind, nevermind, nvm, forget (about|)',
  /** "Swap the milk for oat milk". */
  replace: 'replace, swap (out|), exchange, switch out, (change|switch) the',
  bought: `
bought, purchased, grabbed, picked (it|them|that|those|some|) up,
(tick|check|cross|mark|ticked|checked|crossed|marked) off, cross out,
(is|are|as|it's|they're) (already|all|both|) (done|complete|completed|sorted|taken care of|ticked|checked), as got,
done with, took care of`,
  /** The house has it. */
  enough: `
(we're|we are|i'm|i am) (all|) (good|fine|ok|okay|set|covered|sorted|alright|stocked|stocked up|well stocked) (on|for|with),
(have|has|got|there's|there is|there are|we've) (more than|) (enough|plenty|lots|loads|tons|a lot|a ton|heaps|too much|too many)`,
  /** It takes back the last item. */
  cancel: `(scratch|cancel|forget|delete|remove|strike|ignore|undo|erase|scrap|skip) (that|that last one|the last one), forget it`,
  /** A request that is not about adding or removing. */
  other: `
tell me, tell us, let me know, read (me|out|back|off|aloud), show me,
(check|see|know|wonder|wondering|find out|sure) (if|whether),
(turn|switch) (on|off|up|down), set (a|an|the|up) (timer|alarm),
(start|stop|end|finish|begin) (shopping|listening|over), undo, redo,
rename, navigate, (pull|bring|look) up, search for, wake me, go back, log out, sign out, play some, good night, goodbye,
(remind|give) me (what|what's|of what), list (everything|all|what), uncheck, untick, (go|run|read) (through|over),
recite, repeat (my|the|that)`,
  /** Their meaning depends on the words around them. */
  verb: 'have, has, had, got, gotten, found, find',

  correction: `
no wait, wait no, no sorry, sorry no, i mean, i meant, i meant to say, (no|better|let's|) make (that|it|those|them),
change (that|it) to,
or rather, correction, no actually, actually no, sorry, no no, nope, on second (thought|thoughts), my (bad|mistake)`,
  /** A correction only when what follows is a new amount, or the same thing again. */
  doubt: 'actually, wait, oops',

  /** They only sound like talk, and are part of a name. */
  name: `
so delicious, yes to, just (for men|egg|mayo|bare), hello (kitty|fresh|panda|bello), hi (vis|viz|chew), plus size, too faced,
forget me (not|nots), no more (tears|nails|gaps), pick up sticks, get well (soon|), ok magazine, would you rather,
if you care, not your mother's, order (book|pad|pads|form|forms), thank you (card|cards|note|notes|gift|gifts|present),
i love you (card|cards),
(take out|take away|to go|to do) (container|containers|box|boxes|cup|cups|mug|mugs|bag|bags|tubs|trays|pad|coffee),
(sorry|miss you) card,
grab (bag|bags|bar|bars|rail|and go), fetch (toy|toys|ball|stick), pickup truck, cut out (cookies|letters), dry erase,
add on, add ins, reminder (cards|stickers|notes), ensure (plus|shakes|drinks), oh henry, yes peas, now and later,
love beauty and planet, up (and|&) up,
good (and|&) (gather|plenty), on the border, off (bug|insect|deep), all (detergent|laundry|free),
no (yolks|name|bake|show|stick|rinse),
i can't believe it's not, how to, who gives a crap, while you were out, do not disturb, will (kit|forms),
it's a (boy|girl), before and after,
everything but the, from the ground up, that's it bars, (9|nine) lives, 1000 island, 409 cleaner, formula 409, take 5,
take (and|n) bake, once upon a, better than`,
};

/** Phrases that open something said about an item, as opposed to the next item. */
export const DETAILS = {
  /** Why it is wanted, which is left out. */
  reason: `
because, cause (i|i'm|we|we're|it's|there's|they|the|my), cuz, cos (i|i'm|we|we're|it's), since, as (i|we|i'm|we're),
so (i|we|you|he|she|they) (can|could), so that,
(i'm|we're|i am|we are|he's|she's|they're|i'll be|we'll be|is) (making|baking|cooking|having|hosting|doing|grilling|planning|throwing),
(i'm|we're|i am|we are) (going to|gonna|planning to) (make|bake|cook|grill),
(i|we) (want to|wanna|need to|have to|plan to) (make|bake|cook),
(i'd|we'd) like to (make|bake|cook), (i'll|we'll) (make|bake|cook), (in order|) to (make|bake|cook),
for (making|baking a|baking the), to (go|have|serve|eat) with`,
  /** The kind that is not wanted: "eggs but not the brown ones". */
  denial:
    'not, no, without, except, excluding, nothing, anything but, other than, avoid, instead of, rather than, in place of',
  /** The same, unless it names another product: "milk, don't buy the 2% one". */
  refusal: `(i|we|) (don't|do not|never) (buy|get|grab|want|pick|pick up|bring|order|like), make sure (it's|they're) not`,
  condition: `if, only if, unless, whichever, as long as, provided, depending on, when (it's|they're) on`,
  purpose: 'for',
  /** After a comma, they go on about the item before: "tuna, in water". */
  link: 'with, w, in, or',
  choice: 'any, whatever',
  /** They go on about the item before, with or without a comma. */
  aside: `preferably, ideally, such as, e.g., eg, i.e., especially, specifically, enough for,
plus (more|extra), at room, to (serve|garnish|finish|decorate), (make sure|check) (it's|they're|it is|they are),
(it|they|) (must|has to|have to) be`,
  /** What it is for. In speech that is a reason, and in writing a part of the name. */
  use: `to (put|go on|go in|clean|fix|hang|wrap|kill|wash|take|bring|give|use|feed|fill|top|mix|patch|seal|paint|mail|send),
to (unclog|polish|repair|treat|keep|store|pack|light|marinate|season|fry|roast|grill|dip|spread|snack on|share|try)`,
  /** They go on with the name before them: "the cereal that Max likes". */
  relative: `to (fit|match), (i|we|you|he|she|they) (like|likes|love|loves|liked|usually|always|normally), (i|we|you) (got|bought|had|tried) (last|before)`,
};
