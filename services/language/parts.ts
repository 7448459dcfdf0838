// Everything that needs the lexicon's entries. The state takes these through `language()`, so that they can load late.
export { placeName } from '../../core/lexicon';
export { parseLine, parseList } from '../../core/parser';
export { parseSpeech } from '../../core/speech';
