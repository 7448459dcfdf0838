import { exec } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Parser } from 'tar';
import { cached } from './files.mjs';

// Fetched, not installed: the package's dependencies weigh 555 MB, and only these three files are needed.
const PACKAGE = '@moonshine-ai/moonshine-js@0.1.29';
const SHA512 = 'Gx1B3mJcbM68ihSy/LyJEuEkGq7sYMqTb04zNdcIeidU0URVlSmXP0GyiQOTTAqDZQXlIC7k+bky+FdXk0UPlg==';
const WANTED = {
  'package/dist/model/tiny/quantized/encoder_model.onnx': 'encoder',
  'package/dist/model/tiny/quantized/decoder_model_merged.onnx': 'decoder',
  'package/LICENSE': 'licence',
};

async function download() {
  const folder = await mkdtemp(path.join(tmpdir(), 'moonshine-'));
  try {
    // The last two flags undo settings inherited from an `npm pack` that is running this build.
    const command = `npm pack ${PACKAGE} --ignore-scripts --loglevel=error --dry-run=false --pack-destination=.`;
    await promisify(exec)(command, { cwd: folder });
    const tarball = await readFile(path.join(folder, `${PACKAGE.slice(1).replace(/[/@]/g, '-')}.tgz`));
    if (createHash('sha512').update(tarball).digest('base64') !== SHA512) {
      throw new Error(`${PACKAGE} does not match its checksum.`);
    }
    return tarball;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** @returns {Promise<Record<'encoder' | 'decoder' | 'licence', Buffer>>} Moonshine tiny for English. */
export async function fetchModel() {
  const tarball = await cached(`${PACKAGE}.tgz`, download);
  const files = [];
  await new Promise((resolve, reject) => {
    new Parser({
      filter: (name) => name in WANTED,
      onReadEntry: (entry) => files.push(entry.concat().then((bytes) => [WANTED[entry.path], bytes])),
    })
      .on('end', resolve)
      .on('error', reject)
      .end(tarball);
  });
  return Object.fromEntries(await Promise.all(files));
}
