import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { cached, contentHash, listFiles } from './files.mjs';

const COMPRESSIBLE = /\.(html|m?js|css|json|webmanifest|svg|txt|wasm|onnx)$/;
/** Only the speech files are this large. They need a secure page, where every browser takes Brotli. */
const LARGE = 7_000_000;

const brotli = (bytes, quality) =>
  promisify(zlib.brotliCompress)(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality } });
const gzip = promisify(zlib.gzip);

async function compressFile(file) {
  const bytes = await readFile(file);
  const isLarge = bytes.length > LARGE;
  const packed = await cached(`compressed/${contentHash(bytes)}.br`, () => brotli(bytes, isLarge ? 5 : 11));
  await writeFile(`${file}.br`, packed);
  if (!isLarge) await writeFile(`${file}.gz`, await gzip(bytes));
}

/** Puts .br and .gz copies beside the files, for the server to send as they are. */
export async function compressFolder(folder) {
  const files = await listFiles(folder);
  await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map(compressFile));
}
