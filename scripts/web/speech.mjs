import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { bundle, contentHash } from './files.mjs';
import { fetchModel } from './model.mjs';

const EXTENSIONS = { runtime: 'wasm', sentence: 'wav', list: 'wav' };

const readInstalled = (name) => readFile(createRequire(import.meta.url).resolve(name));

async function licenceNotice(licence) {
  const tokenizer = String(await readInstalled('llama-tokenizer-js/LICENSE.md'));
  // These two come with no licence file. Their terms are the same MIT text under another name.
  const mit = (owner) => tokenizer.replace(/^Copyright.*$/m, `Copyright (c) ${owner}`);
  return Object.entries({
    Moonshine: licence,
    'ONNX Runtime': mit('Microsoft Corporation'),
    'Silero VAD': mit('2020-present Silero Team'),
    'llama-tokenizer-js': tokenizer,
  })
    .map(([name, text]) => `===== ${name} =====\n\n${text}`)
    .join('\n\n');
}

/**
 * Writes speech/ into `site`. Returns the tags by which the page finds the scripts, and the addresses of the large
 * files, which the speech worker fetches and keeps by itself.
 */
export async function buildSpeech(site) {
  const folder = path.join(site, 'speech');
  await mkdir(folder, { recursive: true });
  const emit = async (file, bytes) => {
    const { name, ext } = path.parse(file);
    const hashed = `${name}-${contentHash(bytes)}${ext}`;
    await writeFile(path.join(folder, hashed), bytes);
    return `/speech/${hashed}`;
  };

  const model = await fetchModel();
  await writeFile(path.join(folder, 'LICENSES.txt'), await licenceNotice(model.licence));
  const files = {};
  for (const [name, bytes] of Object.entries(model.files)) {
    files[name] = { url: await emit(`${name}.${EXTENSIONS[name] ?? 'onnx'}`, bytes), size: bytes.length };
  }
  const threads = await emit('runtime.mjs', await readInstalled('onnxruntime-web/ort-wasm-simd-threaded.mjs'));
  const worker = await bundle('services/recognizer/web/worker.ts', {
    format: 'esm',
    conditions: ['onnxruntime-web-use-extern-wasm'],
    constants: { SPEECH_FILES: files, THREAD_SCRIPT: threads },
  });
  const scripts = {
    worker: await emit('worker.js', worker),
    worklet: await emit('worklet.js', await bundle('services/recognizer/web/worklet.ts')),
  };
  const tags = Object.entries(scripts).map(([name, url]) => `<meta name="speech-${name}" content="${url}" />`);
  return { headTags: tags.join(''), onDemand: Object.values(files).map(({ url }) => url) };
}
