import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';

/**
 * A PulseAudio of the test's own, whose microphone hears what is played to it. Firefox cannot take a file as its
 * microphone, and runs no audio at all without speakers.
 */
export async function startSoundServer() {
  const folder = mkdtempSync(join(tmpdir(), 'sound-'));
  const socket = join(folder, 'socket');
  const modules = [
    'module-null-sink sink_name=speakers',
    'module-remap-source master=speakers.monitor source_name=microphone',
    `module-native-protocol-unix socket=${socket}`,
  ];
  const env = { ...process.env, HOME: folder, XDG_RUNTIME_DIR: folder, PULSE_SERVER: `unix:${socket}` };
  const args = ['-n', '--exit-idle-time=120', ...modules.map((module) => `--load=${module}`)];
  const server = spawn('pulseaudio', args, { env, stdio: 'ignore' });
  const ended = once(server, 'close');
  await expect.poll(() => existsSync(socket), 'PulseAudio starts').toBe(true);

  return {
    /** Leads a program to this server. */
    env,
    /** Plays a file in e2e/audio to its end. */
    play: (recording: string) => promisify(execFile)('paplay', [join(__dirname, '../audio', recording)], { env }),
    async stop() {
      server.kill();
      await ended;
      rmSync(folder, { recursive: true });
    },
  };
}
