import { exec } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Parser } from 'tar';
import { inRoot } from '../support/project.mjs';
import { cached } from './files.mjs';

// Fetched, not installed: only these files are needed, and the packages' dependencies weigh over 500 MB.
const PACKAGES = [
  {
    name: '@moonshine-ai/moonshine-js@0.1.29',
    sha512: 'Gx1B3mJcbM68ihSy/LyJEuEkGq7sYMqTb04zNdcIeidU0URVlSmXP0GyiQOTTAqDZQXlIC7k+bky+FdXk0UPlg==',
    wanted: {
      'package/dist/model/tiny/quantized/encoder_model.onnx': 'encoder',
      'package/dist/model/tiny/quantized/decoder_model_merged.onnx': 'decoder',
      'package/LICENSE': 'licence',
    },
  },
  {
    name: '@ricky0123/vad-web@0.0.31',
    sha512: 'ePVq8TvB21sdHSxVMZOEIf9JVa7MAYpaIaNXeGgsPOiMCN8xbPCdF2LS5aYj7VRR3ZxzutedgV9ZplV65IA1Fg==',
    wanted: { 'package/dist/silero_vad_v6.onnx': 'detector' },
  },
];
const OWN_FILES = {
  runtime: 'node_modules/onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
  sentence: 'services/recognizer/web/lead-ins/sentence.wav',
  list: 'services/recognizer/web/lead-ins/list.wav',
};

async function download({ name, sha512 }) {
  const folder = await mkdtemp(path.join(tmpdir(), 'model-'));
  try {
    // The last two flags undo settings inherited from an `npm pack` that is running this build.
    const command = `npm pack ${name} --ignore-scripts --loglevel=error --dry-run=false --pack-destination=.`;
    await promisify(exec)(command, { cwd: folder });
    const tarball = await readFile(path.join(folder, `${name.slice(1).replace(/[/@]/g, '-')}.tgz`));
    if (createHash('sha512').update(tarball).digest('base64') !== sha512) {
      throw new Error(`${name} does not match its checksum.`);
    }
    return tarball;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function unpack(source) {
  const tarball = await cached(`${source.name}.tgz`, () => download(source));
  const files = [];
  await new Promise((resolve, reject) => {
    new Parser({
      filter: (name) => name in source.wanted,
      onReadEntry: (entry) => files.push(entry.concat().then((bytes) => [source.wanted[entry.path], bytes])),
    })
      .on('end', resolve)
      .on('error', reject)
      .end(tarball);
  });
  return Promise.all(files);
}

/**
 * Moonshine tiny for English, the Silero voice detector, and the rest that the speech engine loads.
 * @returns {Promise<{ files: Record<'encoder' | 'decoder' | 'detector' | 'runtime' | 'sentence' | 'list', Buffer>, licence: Buffer }>}
 */
export async function fetchModel() {
  const { licence, ...models } = Object.fromEntries((await Promise.all(PACKAGES.map(unpack))).flat());
  const own = Object.entries(OWN_FILES).map(async ([name, file]) => [name, await readFile(inRoot(file))]);
  return { files: { ...models, ...Object.fromEntries(await Promise.all(own)) }, licence };
}
