import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const FULL_SCALE = 2 ** 15;

/** The first channel of a WAV file, from -1 to 1. */
export function readWav(file: string): { samples: Float32Array; rate: number } {
  const wav = new WaveFile(readFileSync(file));
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  const [samples] = [wav.getSamples()].flat();
  return {
    samples: new Float32Array(samples!).map((sample) => sample / FULL_SCALE),
    rate: (wav.fmt as { sampleRate: number }).sampleRate,
  };
}

export function writeWav(file: string, samples: Float32Array, rate: number): void {
  const wav = new WaveFile();
  wav.fromScratch(
    1,
    rate,
    '16',
    samples.map((sample) => Math.round(sample * FULL_SCALE)),
  );
  writeFileSync(file, wav.toBuffer());
}
