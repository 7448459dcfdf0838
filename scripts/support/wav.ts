import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

/** The first channel of a WAV file, from -1 to 1. */
export function readWav(file: string): { samples: Float32Array; rate: number } {
  const wav = new WaveFile(readFileSync(file));
  wav.toBitDepth('32f');
  const [samples] = [wav.getSamples()].flat();
  return { samples: Float32Array.from(samples!), rate: (wav.fmt as { sampleRate: number }).sampleRate };
}

export function writeWav(file: string, samples: Float32Array, rate: number): void {
  const wav = new WaveFile();
  wav.fromScratch(1, rate, '32f', samples);
  wav.toBitDepth('16');
  writeFileSync(file, wav.toBuffer());
}
