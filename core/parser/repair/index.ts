import { detailEnd } from '../phrases/extent';
import { readPlace } from '../phrases/stores';
import type { Words } from '../tokens';
import { repairBrokenName } from './broken-names';
import type { Rule } from './rule';
import { repairAmount, repairOpening, repairSoundAlike } from './sound-alikes';
import { repairStoreName } from './store-names';
import { repairStrangeWords } from './strange-words';

/** Where words end that make sense as they stand: a store, a person, a reason, a verb after its subject. */
function senseEnd(words: Words, at: number): number | undefined {
  const { is, lower } = words.at(at);
  if (is.content) {
    const isPerson = lower.endsWith("'s")
      ? words.product(at + 1)
      : /^(?:needs|wants|likes|asked|said|says|is|has|got|bought|some)$/.test(words.lower(at + 1));
    return isPerson ? at + 1 : undefined;
  }
  const [detail, cue] = [words.detail(at), words.cue(at)];
  const isDetail = detail && (detail.value !== 'aside' || (lower === 'for' && words.is(at - 1).content));
  return (
    readPlace(words, at)?.to ??
    (isDetail
      ? detailEnd(words, detail.end)
      : cue?.value === 'subject' && cue.end === at + 1 && words.is(at + 1).content
        ? at + 2
        : undefined)
  );
}

/** Tries a rule at each word from left to right, but for those that `skip` passes over. */
function apply(heard: Words, rule: Rule, skip?: typeof senseEnd): Words {
  let words = heard;
  for (let at = 0; at < words.length;) {
    const kept = words.is(at).break ? at + 1 : (words.knownEnd(at) ?? skip?.(words, at));
    const repair = kept ? undefined : rule(words, at);
    if (repair) words = words.replace(repair.from, repair.to, repair.phrase);
    const next = repair
      ? repair.from + repair.phrase.split(' ').length
      : skip && Math.max(words.product(at)?.end ?? 0, words.cue(at)?.end ?? 0);
    at = kept ?? Math.max(at + 1, next ?? 0);
  }
  return words;
}

/** Puts right what a recognizer misheard. The household's own names are left as they are. */
export function repairSpeech(heard: Words): Words {
  const placed = apply(
    heard,
    (words, at) => repairOpening(words, at) ?? repairStoreName(words, at) ?? repairBrokenName(words, at),
  );
  const named = apply(placed, repairSoundAlike, senseEnd);
  // An amount shows by the product after it, and a strange word by the amount before it.
  const counted = apply(named, repairAmount);
  const sensible = apply(counted, repairStrangeWords, senseEnd);
  return sensible === counted ? counted : apply(sensible, repairAmount);
}
