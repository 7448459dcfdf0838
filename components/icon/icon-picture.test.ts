import sharp from 'sharp';

import { CATEGORIES } from '../../core/lexicon/aisles';
import { ITEM_ICON_KEYS } from '../../core/lexicon/icon-keys';
import { BAG } from './drawings/bag';
import { iconPicture } from './icon-picture';
import { toSvg } from './paper/svg';

const KEYS = [...ITEM_ICON_KEYS, ...CATEGORIES.map((category) => `aisle-${category}`)];
const MARGIN = 8;

/** Renders on white with a margin, and counts the marked pixels inside and outside the view box. */
async function ink(picture) {
  const [width, height] = [picture.width + 2 * MARGIN, picture.height + 2 * MARGIN];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${toSvg(picture, MARGIN, MARGIN, picture.height)}</svg>`;
  const greys = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).greyscale().raw().toBuffer();
  const within = (value, length) => value >= MARGIN && value < length - MARGIN;
  const inside = (index) => within(index % width, width) && within(Math.floor(index / width), height);
  return {
    outside: greys.filter((grey, index) => !inside(index) && grey < 255).length,
    visibleShare: greys.filter((grey, index) => inside(index) && grey < 225).length / (picture.width * picture.height),
  };
}

test.each([...KEYS.map((key) => [key, iconPicture(key, 'other')]), ['the bag', BAG]])(
  '%s is a few valid paths that show on white and stay in the view box',
  async (_name, picture) => {
    expect(picture.layers.length).toBeLessThanOrEqual(16);
    for (const { d } of picture.layers) expect(d).toMatch(/^M[MLC\d. -]+$/);
    const { outside, visibleShare } = await ink(picture);
    expect(outside).toBe(0);
    expect(visibleShare).toBeGreaterThan(0.15);
  },
);

test('every key has a picture of its own', () => {
  expect(new Set(KEYS.map((key) => JSON.stringify(iconPicture(key, 'other')))).size).toBe(KEYS.length);
});

test.each(['durian', '', 'constructor', '__proto__'])('the unknown key "%s" takes the picture of its aisle', (key) => {
  expect(iconPicture(key, 'produce')).toBe(iconPicture('aisle-produce', 'other'));
});

test('an unknown key in an unknown aisle takes the basket', () => {
  expect(iconPicture('durian', 'toys')).toBe(iconPicture('aisle-other', 'produce'));
});
