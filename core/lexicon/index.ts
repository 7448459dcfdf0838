export { nameKey, wordKey } from './keys';
export { phraseTree, type PhraseNode } from './phrase-tree';
export { placeName } from './place-name';
