import { env } from 'onnxruntime-web/wasm';
import { SAMPLE_RATE } from './audio';
import { forSentence, leanAt } from './lean';
import { loadMoonshine } from './moonshine';
import { transcriptOf } from './readings';
import { readLeadIns, takesOf, type LeadInFiles } from './takes';
import { Transcription, type Transcribe, type TranscriptionListener } from './transcription';
import { biasTowards, type Bias } from './vocabulary';
import { loadVoiceDetector, type VoiceDetector } from './voice-detector';

export type EngineFiles = Record<'runtime' | 'encoder' | 'decoder' | 'detector', Uint8Array> & LeadInFiles;

/** Starts to transcribe one capture. */
export type Engine = (hints: readonly string[], listener: TranscriptionListener) => Transcription;

/** How many guesses the search follows. A draft is only on show for a moment. */
const WIDTH = { draft: 2, settled: 8 };

async function load(files: EngineFiles, threadScript: string) {
  env.wasm.wasmBinary = files.runtime;
  // Left to itself, the runtime would start its threads from the whole worker.
  env.wasm.wasmPaths = { mjs: threadScript };
  const newDetector = await loadVoiceDetector(files.detector);
  const moonshine = await loadMoonshine(files.encoder, files.decoder);
  const leadIns = readLeadIns(files);
  // The first run is twice as slow as the rest, so it is spent on silence.
  const silence = takesOf(new Float32Array(SAMPLE_RATE / 2), leadIns, null).slice(0, 1);
  await moonshine(silence, { bias: biasTowards([]), width: 1, goOn: async () => true });
  return { newDetector, moonshine, leadIns };
}

/**
 * Everything between the microphone's frames and a transcript, for the speech worker and for `npm run hear`. Captures
 * can start while it loads. `readMessages` is awaited between the model's steps, so that a stop is not kept waiting.
 */
export function startEngine(
  files: Promise<EngineFiles>,
  threadScript: string,
  readMessages: () => Promise<unknown>,
): { transcribe: Engine; loaded: Promise<unknown> } {
  const loaded = files.then((arrived) => load(arrived, threadScript));
  // The runtime takes one call at a time, and a cancelled capture can still be waiting for it to load.
  let lastWindow: Promise<unknown> = loaded;

  const transcribe: Engine = (hints, listener) => {
    const bias = biasTowards(hints);
    let detector: VoiceDetector | undefined;
    const detectVoice: VoiceDetector = (window) => {
      const chance = lastWindow.then(async () => (detector ??= (await loaded).newDetector())(window));
      lastWindow = chance.catch(() => {});
      return chance;
    };
    const hear: Transcribe = async ({ clip, clarity, before, isDraft }, isWanted) => {
      const { moonshine, leadIns } = await loaded;
      const takes = takesOf(clip, leadIns, before);
      const goOn = (): Promise<boolean> => readMessages().then(isWanted);
      const lean = leanAt(clarity);
      const isShort = takes.length > 1;
      const fitting = isShort ? bias : forSentence(bias);
      const leaning: Bias = (text, isComplete) => lean * fitting(text, isComplete);
      // In noise the right word often starts far down. Only a short piece has time for more guesses.
      const width = Math.round(WIDTH.settled * (isShort ? lean : 1));
      const readings = await (isDraft
        ? moonshine(takes.slice(0, 1), { bias: leaning, width: WIDTH.draft, goOn })
        : moonshine(takes, { bias: leaning, width, goOn }));
      if (!readings) return null;
      const { text, logProbability } = readings[0]!;
      return { transcript: transcriptOf(readings), score: logProbability + bias(text, true) };
    };
    return new Transcription(detectVoice, hear, listener);
  };
  return { transcribe, loaded };
}
