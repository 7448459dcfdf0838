// Draws the app's icons and the contact sheet from the drawings in components/icon/.
import path from 'node:path';
import sharp from 'sharp';

import { BAG, BAG_STENCIL } from '../components/icon/drawings/bag';
import { iconPicture } from '../components/icon/icon-picture';
import { PALETTE } from '../components/icon/paper/palette';
import type { Picture } from '../components/icon/paper/picture';
import { toSvg } from '../components/icon/paper/svg';
import { CATEGORIES } from '../core/lexicon/aisles';
import { ITEM_ICON_KEYS } from '../core/lexicon/icon-keys';

const ROOT = path.join(__dirname, '..');
const PAGE = '#FFFDF0';
const SHEET = { columns: 12, cellWidth: 136, cellHeight: 112, margin: 20 };

/** `share` is how much of the square's height the bag takes. */
type Asset = { name: string; side: number; share: number; ground?: string; picture?: Picture };

const ASSETS: Asset[] = [
  { name: 'icon', side: 1024, share: 0.76, ground: PALETTE.plumDark },
  // Android may mask all but the middle 61%, and browsers all but the middle 80%, as a circle.
  { name: 'adaptive-icon', side: 1024, share: 0.5 },
  { name: 'web-icon-192', side: 192, share: 0.65, ground: PALETTE.plumDark },
  { name: 'web-icon-512', side: 512, share: 0.65, ground: PALETTE.plumDark },
  { name: 'splash-icon', side: 1024, share: 0.8 },
  { name: 'notification-icon', side: 96, share: 0.92, picture: BAG_STENCIL },
  { name: 'favicon', side: 64, share: 1 },
];

async function save(file: string, width: number, height: number, content: string, ground?: string): Promise<void> {
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`),
  );
  if (ground) image.flatten({ background: ground });
  const { size } = await image.png({ palette: true, dither: 0 }).toFile(path.join(ROOT, file));
  console.log(`${file}: ${Math.ceil(size / 1024)} KB`);
}

function saveAsset({ name, side, share, ground, picture = BAG }: Asset): Promise<void> {
  const height = side * share;
  const width = (height * picture.width) / picture.height;
  return save(
    `assets/${name}.png`,
    side,
    side,
    toSvg(picture, (side - width) / 2, (side - height) / 2, height),
    ground,
  );
}

/** Each picture large, and at the size of a list row. */
function saveContactSheet(): Promise<void> {
  const { columns, cellWidth, cellHeight, margin } = SHEET;
  const keys = [...ITEM_ICON_KEYS, ...CATEGORIES.map((category) => `aisle-${category}`)];
  const cells = keys.map((key, index) => {
    const [x, y] = [margin + (index % columns) * cellWidth, margin + Math.floor(index / columns) * cellHeight];
    const picture = iconPicture(key, 'other');
    const label = `<text x="${x + 62}" y="${y + 96}" text-anchor="middle" font-family="sans-serif" font-size="12" fill="${PALETTE.plumDark}">${key}</text>`;
    return toSvg(picture, x, y, 80) + toSvg(picture, x + 82, y + 42, 36) + label;
  });
  const rows = Math.ceil(keys.length / columns);
  return save('docs/icons.png', columns * cellWidth + 2 * margin, rows * cellHeight + 2 * margin, cells.join(''), PAGE);
}

void Promise.all([...ASSETS.map(saveAsset), saveContactSheet()]);
