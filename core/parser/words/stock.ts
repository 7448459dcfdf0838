/** They open a remark on what the house has already. */
export const IN_STOCK = `
we have, i have, we've got, i've got, we have got, i have got, we got, i got, we do have, i do have, we still have,
i still have, we've still got, i've still got, we already have, i already have, we've already got, i've already got,
we already got, i already got, we bought, i bought, i've bought, we've bought, we already bought, i already bought,
i just bought, i picked up, there's enough, there is enough, there are enough, there's plenty, there is plenty,
there are plenty, there's still, there is still, there are still, we're good on, we're good for, we're fine on,
we're fine for, we're ok for, we're okay for, we're ok on, we're okay on, we're set on, we're all set on`;

/** Before such a remark, these make it a question or a wish: "can we have", "make sure we have". */
export const ASKING = 'can, could, may, shall, should, do, did, if, whether, sure, ensure, that, have, think, hope';

/** Within it, these say that the thing is short, or isn't there at all. */
export const SHORT = `
no, not, none, nothing, zero, to, run, ran, out, low, only, just, hardly, barely, almost, nearly, little, few, left, last,
used, finished, list, wrong, old, stale, expired, bad, empty`;

/** They lead from the remark to the request. */
export const TURNS = 'but, so';
