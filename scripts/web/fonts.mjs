import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { inRoot } from '../support/project.mjs';
import { cached, contentHash } from './files.mjs';

/** The fonts of styles/fonts.ts. The last is needed only by those who choose it in Settings. */
const FONTS = [
  { family: 'Rubik_400Regular', folder: 'rubik/400Regular', isPreloaded: true },
  { family: 'Rubik_500Medium', folder: 'rubik/500Medium', isPreloaded: true },
  { family: 'Caveat_600SemiBold', folder: 'caveat/600SemiBold', isPreloaded: true },
  { family: 'PatrickHand_400Regular', folder: 'patrick-hand/400Regular', isPreloaded: false },
];

/** Western European letters, dashes, quotes and the ellipsis. */
const COMMON = ['20-7E', 'A0-FF', '2010-2026'];
const EVERYTHING = ['20-D7FF', 'F900-FDFF', 'FE70-FFFD'];

function charactersIn(range) {
  const [first, last] = range.split('-').map((digits) => parseInt(digits, 16));
  return Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));
}

async function writePart(site, { family, folder }, ranges) {
  const font = await readFile(inRoot('node_modules/@expo-google-fonts', folder, `${family}.ttf`));
  const bytes = await cached(`fonts/${contentHash(font)}-${ranges.join('_')}.woff2`, () =>
    subsetFont(font, ranges.flatMap(charactersIn).join(''), { targetFormat: 'woff2' }),
  );
  const url = `/assets/${family}-${contentHash(bytes)}.woff2`;
  await writeFile(path.join(site, url), bytes);
  const range = ranges.map((span) => `U+${span}`).join();
  return { url, rule: `@font-face{font-family:${family};src:url(${url});unicode-range:${range}}` };
}

/**
 * Writes each font into `site` twice, and returns the page's tags for them. Browsers try the later rule first, so they
 * fetch the whole font only for text with a letter that is not among the common ones.
 */
export async function buildFonts(site) {
  await mkdir(path.join(site, 'assets'), { recursive: true });
  let tags = '';
  for (const font of FONTS) {
    const whole = await writePart(site, font, EVERYTHING);
    const common = await writePart(site, font, COMMON);
    tags += `<style>${whole.rule}${common.rule}</style>`;
    if (font.isPreloaded) tags += `<link rel="preload" as="font" href="${common.url}" crossorigin />`;
  }
  return tags;
}
