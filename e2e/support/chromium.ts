import { resolve } from 'node:path';
import { findProgram } from './find-program';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's browser: CHROMIUM, or the first one on PATH. */
export function chromiumLaunch(extraArgs: string[] = []) {
  const executablePath = findProgram(process.env.CHROMIUM, NAMES);
  if (!executablePath) {
    throw new Error(
      'The browser tests need Chromium. Install it (apt-get install chromium), or set CHROMIUM to its path.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-component-update', ...extraArgs] };
}

/** Plays a recording into the microphone, once. */
export function microphoneArgs(recording: string) {
  const file = resolve(__dirname, '../audio', recording);
  return [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-audio-capture=${file}%noloop`,
  ];
}
