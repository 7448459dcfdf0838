/** The words around a list that are no part of it. They are safe in the name of a product that the lexicon has. */
export const TALK = {
  /** What follows is wanted. */
  ask: `
add, added, adding, put, putting, buy, buying, get, getting, got, grab, fetch, purchase, order, ordered, ordering,
reorder, re order, add item, item for, item called, restock, replenish, refill on, need, needed, needing, want, wanted,
require, include, insert, append, write, write down, jot, jot down, note down, mark down, put down, pick up, pick me up,
pick us up, stock up, bring, bring home, remember, forget, forgot, remind, reminder, update, have, has, having no, could use,
could do with, can use, would like, i'd like, we'd like, would love, i'd love, out of, low on, short on, short of,
used up, used the last, finished, finished off, ate the last, drank the last, no more, make sure, be sure, ensure,
check if, check whether, see if, sure if, know if, shop for, look for, send, place an order, make an order, make a note,
take a note, an order, how about, what about, give me, find me, there's no, there is no, there are no, have no, got no,
missing, down to, tack on, throw in, toss in, chuck in, pencil in, get me, included, including, asked for, asking for,
asks for, lacking, lack, in need of, a refill of, refill of, refill my, refill our, refill the, re add, by adding,
by putting, feel like having, feel like, hardly any, barely any, an entry for, a new entry, entry for, new entry,
one more item, extra item, an item called, an item named, something called, note to self, submit an order,
put in an order, sent, running short on, craving, top up on, load up on`,
  /** Says nothing, and ends a name. */
  aside: `
um, umm, uh, uhh, uhm, er, erm, hmm, hm, mm, ah, oh, ok, okay, alright, all right, hey, hi, hello, yeah, yes, yep,
please, pls, plz, thanks, thank you, cheers, and, then, also, plus, +, too, as well, as well as, along with,
together with, so, but, maybe, perhaps, probably, definitely, really, kindly, just, again, anyway, already, currently,
almost, nearly, completely, totally, now, today, tomorrow, tonight, later, soon, asap, right away, right now,
this week, next week, this weekend, this morning, next time, that's it, that's all, that is all, that is it,
that's everything, that'll do, let's see, let me see, let me think, what else, you know, i think, i guess, of course,
by the way, while you're at it, for me, for us, for now, do me a favor, do me a favour, go ahead, siri, alexa,
hey google, ok google, olly, assistant, etc, lastly, finally, at all, at home, at the moment, at some point,
on the way home, on my way home, on your way home, at the store, from the store, at the shop, from the shop,
to the store, go shopping, going shopping, to the groceries, to my groceries, to groceries, if possible, all out,
all gone, run out, ran out, running out, running low, getting low, new item, one more thing, oh wait, hang on, hold on,
better put, better add, better get, better buy, looks like, seems like, here's what, a few things, a few items,
a few more, a couple of things, both, a new, make room for, sometime, immediately, quickly, actually add, a lot of,
a bit of, after work, before work, after school, for the house, for the week, for the weekend, for tonight,
for tomorrow, for today, for next week, for this week, for later, this afternoon, this evening, in the morning,
tomorrow morning, on monday, on tuesday, on wednesday, on thursday, on friday, on saturday, on sunday, shopping trip,
for my next, on my next, for our next, to the top of, to the bottom of, to the end of, at the top of, at the bottom of,
online, delivered, shipped, for delivery, as soon as possible, urgently, at the grocery store, a new item, another item,
an item, the item, the following, good morning, good afternoon, good evening, excuse me, listen, yo, real quick,
at once, straight away, none, none left, expired, went bad, gone bad, went off, gone off, in the fridge, in the house,
in the pantry, in the cupboard, to my house, to the house, in an hour, in a bit, at noon, next month, this month,
for dinner, for lunch, for supper, for tonight's dinner, in case, just in case, for the grocery store, to my reminders,
to my notes, to my order, to what i need, if necessary, if needed, apparently, seriously, basically, obviously,
you're the best, much appreciated, thx, ty, tia, lol, haha, btw, fyi, omg, xx, xxx, hey love, hi love, hey babe, hi babe,
hey hon, hi hon, thanks love, oh shoot, oh no, oh dear, a thing of, thing of, loads of, tons of, a ton of, a load of,
a little bit of, a bunch more, some kind of, some sort of, some type of, one of those, one of these, or whatever,
or something, or so, and stuff, stuff like that, things like that, something like that, that kind of thing,
that sort of thing, and so on, where was i, what was it, what's it called, what do you call it, anything else,
that should do it, that should be it, if you don't mind, if you can, if poss, no rush, no worries, running late, love you, ooh, to taste,
not much, not many, don't know, dunno`,
  /** Opens a clause, so that an unknown word after it is a verb and no product. */
  clause: `
i, i'm, i've, i'll, i'd, we, we're, we've, we'll, we'd, you, you're, you'll, you'd, he, she, they, they're, it's,
that's, there's, let's, let me, is, isn't, are, aren't, am, was, wasn't, be, been, do, does, don't, doesn't, did,
didn't, haven't, hasn't, can you, can we, can i, can't, could, would, will, won't, should, shall, must, might, may i,
gotta, gonna, wanna, if, unless, whether, when, while, before, someone, somebody, the kids, my wife, my husband,
everyone, time to, it'd, it'll, how do, how can, why don't, why not, seems, turns out, noticed`,
  /** What follows is the reason for the list, or isn't wanted on it. */
  reason: `
because, cause i, cause i'm, cause we, cause we're, cause it's, cause there's, cause they, cause the, cause my, cuz,
since, as i, as we, so i can, so we can, so that, i'm making, we're making, i am making,
we are making, i'm baking, we're baking, i'm cooking, we're cooking, we're having, i'm having, to make, to bake,
don't get, don't buy, don't need, do not get, do not buy, do not need, no need for, skip the, leave out the`,
  correction: `
no wait, wait no, no sorry, i mean, i meant, make that, make it, change that to, change it to, or rather, correction,
no actually, actually no, no make that, sorry`,
  /** A correction only when what follows is a new amount, or the same thing again. */
  doubt: 'actually, wait, oops',
  cancel: `
scratch that, never mind, nevermind, cancel that, forget that, delete that, remove that, strike that`,
  /** Only sounds like talk: it is part of a name. */
  name: `
so delicious, yes to, just for men, hello kitty, hi vis, hi viz, plus size, too faced, forget me not, no more tears,
pick up sticks, get well, get well soon, ok magazine, would you rather, if you care, not your mother's`,
};

/** Stay inside a name ("candles for the cake"), and fall off its ends. */
export const GLUE = `
a, an, the, some, any, more, of, for, to, on, onto, in, into, with, at, from, my, our, your, me, us, it, them, that,
this, these, those, there, as, or, not, up, another, about, his, her, their, anymore, either, lots, plenty`;

/** Talk at the end of a name or on their own, and part of a name before other words: "running shoes". */
export const LOOSE = `
out, low, left, last, down, well, like, right, can, go, going, able, willing, mind, sure, help, possible, all, shopping,
groceries, item, thing, stuff, following, new, open, set, make, create, start, check, see, good, great, nice, done,
gone, instead, first, next, here, yet, one, time, try, use, used, running, say, said, tell, know, think, back, no, list,
still, bit, very, much, morning, afternoon, evening, night`;

/** Verbs before an item that goes on a list, and otherwise ordinary words: "stick butter on the list". */
export const LIST_VERBS = `
stick, pop, throw, toss, chuck, place, note, slap, mark, enter, drop, pencil, tack, bung, whack, save, log, record,
list, plop, shove`;

export const NOT_VERBS = "inserts, orders, updates, reminders, grabs, will's";

export const LIST_NOUNS = 'list, lists, cart, basket, trolley';
export const LIST_PREPOSITIONS = 'to, on, onto, in, into, for';
export const OWNERS = 'my, the, our, a, your, this, that';

/** A list with only these words in its name is no store's. */
export const GENERAL_LISTS = `
shopping, shop, grocery, groceries, grocery's, to, do, todo, buy, food, weekly, current, main, new, all, usual, regular,
family, household, shared, things, items, item, task, reminder, reminders, store, week's, today's, existing, next,
supermarket, monthly, daily, weekend, wish, tomorrow's, online, master, personal, own, latest, other, same, running`;

/** Headings in a pasted list. */
export const HEADINGS = `
shopping, groceries, grocery, ingredients, produce, dairy, meat, meats, frozen, pantry, household, drinks, snacks,
other, misc, fruit, veg, vegetables, toiletries, cleaning, baking, seafood, breakfast, items, lunch, dinner, monday, tuesday,
wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thurs, fri, sat, sun`;

/** Headings that nobody buys, so they need no colon. */
export const SECTIONS =
  'shopping, groceries, grocery, ingredients, produce, dairy, frozen, freezer, pantry, household, misc, other';
