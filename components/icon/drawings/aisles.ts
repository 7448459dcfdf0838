import { withHoles } from '../paper/geometry';
import { cut, fold, line, place, turn } from '../paper/pieces';
import { bar, box, cross, disc, dots, grains, heart, mirror, oval, star } from '../paper/shapes';
import { BAKERY } from './bakery';
import { CHILLED } from './chilled';
import { MEAT_AND_FISH } from './meat-and-fish';
import { PANTRY } from './pantry';
import { balls, bowl, jar, labelled, leaves, paw, pump, snowflake, sparkles, type Drawings } from './parts';

const TOAST = 'M9 21C1 17 4 5 24 5C44 5 47 17 39 21V40Q39 43 36 43H12Q9 43 9 40';

export const AISLE_DRAWINGS = {
  'aisle-produce': () => [
    leaves('green', 9, [24, 27, 20, 3], [25, 27, 34, 5]),
    balls('red', 8, '13,22'),
    balls('orange', 8, '35,22'),
    balls('purple', 5.5, '24,24'),
    fold('kraft', bar(26, 42, 7.5, 1) + bar(35.5, 42, 7.5, 1)),
    cut('brown', box(6, 26, 4, 17), box(38, 26, 4, 17)),
  ],
  'aisle-bakery': () => [
    place(32, 19, 0.62, -22, BAKERY.baguette()),
    place(18, 22, 0.62, -10, BAKERY.bread()),
    fold('brown', mirror('M44 27L39 44')),
    line('kraft', 1.3, 'M8 33H40M10 39H38M16 29V42M24 29V42M32 29V42'),
  ],
  'aisle-deli': () => [
    place(
      16,
      19,
      1,
      0,
      cut('berryDark', disc(24, 24, 12)),
      fold('red', disc(24, 24, 10.5)),
      cut('cream', dots(1.3, '20,19 27,18 23,24 18,26 29,24')),
    ),
    place(32, 25, 0.62, 0, CHILLED.cheese()),
    balls('green', 4, '9,31 16,32'),
    cut('red', dots(1.2, '8,30 15,31')),
    fold('brown', bar(35, 46, 5, 2.5)),
  ],
  'aisle-meat': () => [
    fold(
      'kraft',
      withHoles('M6 9H35Q39 9 39 13V20H44a4 4 0 0 1 0 8H39V35Q39 39 35 39H6Q2 39 2 35V13Q2 9 6 9', disc(44, 24, 1.5)),
      39,
    ),
    place(20, 24, 0.75, 0, MEAT_AND_FISH.steak()),
  ],
  'aisle-seafood': () => [
    place(24, 18, 0.85, 0, MEAT_AND_FISH.fish()),
    line('teal', 2.6, `M4 36q3.3-4 6.6 0${'t6.6 0'.repeat(5)}M10.6 43q3.3 4 6.6 0${'t6.6 0'.repeat(3)}`),
  ],
  'aisle-dairy': () => [
    place(
      16,
      24,
      1,
      0,
      labelled('china', mirror('M29 6V12L34 21V42Q34 45 31 45'), 'blue', 25, 34),
      fold('blue', bar(3, 12, 4, 1.5)),
    ),
    place(32, 36, 0.6, 0, CHILLED.cheese()),
  ],
  'aisle-pantry': () => [
    place(16, 22, 1, 0, jar('yellow', 'forest'), cut('white', bar(20, 22, 13, 2))),
    place(35, 32, 0.68, 0, PANTRY.can()),
  ],
  'aisle-baking': () => [
    place(
      31,
      14,
      1,
      28,
      line('steelDark', 1.3, oval(24, 30, 6.5, 11), oval(24, 30, 2.6, 11)),
      fold('brown', bar(7, 4.5, 13, 2)),
    ),
    fold('butter', mirror('M24 22Q34 21 41 26')),
    bowl('teal'),
    line('white', 1.6, 'M8 31H40'),
  ],
  'aisle-breakfast': () => [
    fold('crust', TOAST),
    place(24, 24.5, 0.84, 0, fold('cream', TOAST)),
    place(24, 25, 1, 15, fold('yellow', bar(19, 12, 10, 2))),
  ],
  'aisle-snacks': () => {
    const twist = 'M11 37L28 18C35 8 45 15 43 25C41 42 7 42 5 25C3 15 13 8 20 18L37 37';
    return [
      line('crustDark', 6, twist),
      place(23.4, 23.3, 1, 0, line('crust', 3.8, twist)),
      cut('white', grains(2.2, 1.4, '6,19 12,13 35,13 42,21 38,32 24,37.5 9,31 24,22')),
    ];
  },
  'aisle-drinks': () => [
    line('red', 2.6, 'M25 14L27 4L35 2'),
    labelled('teal', mirror('M36 16L33 46'), 'cream', 25, 36),
    fold('china', bar(13, 28, 4, 1.5) + bar(10, 21, 4, 1.5)),
    cut('orange', disc(24, 30.5, 3.5)),
  ],
  'aisle-alcohol': () => [
    line('brown', 1.2, 'M22 19L35 2'),
    fold('china', mirror('M43 9L25.5 28V42L34 44V46')),
    fold('coral', mirror('M36.5 13L24 26')),
    cut('green', oval(30.5, 8, 3, 3.8, 35)),
  ],
  'aisle-frozen': () => [snowflake('blue', 3.2), fold('sky', star(24, 24, 7, 4.5, 6))],
  'aisle-household': () => [
    fold('cream', mirror('M24 9L40 22V44')),
    cut('berry', box(33, 7, 5, 11)),
    fold('red', mirror('M24 3L46 22L42.5 26L24 10')),
    cut('teal', 'M19 44V33a5 5 0 0 1 10 0V44'),
    cut('skyDark', disc(24, 20.5, 3.2)),
  ],
  'aisle-personal-care': () => [
    place(17, 24, 1, 0, pump('slate'), fold('pink', bar(15, 22, 31, 5)), cut('white', heart(24, 29, 5))),
    place(35, 24, 1, 0, fold('teal', bar(36, 19, 10, 3)), fold('china', bar(31, 20, 5.5, 1.5))),
    sparkles('yellowDark', 5, '37,21'),
  ],
  'aisle-pharmacy': () => [
    line('slate', 2.6, 'M17 13V9Q17 7 19 7H29Q31 7 31 9V13'),
    fold('green', bar(12, 42, 30, 4)),
    cut('white', cross(24, 27, 9.5)),
  ],
  'aisle-baby': () => [
    fold('sky', mirror('M24 9Q29 9 30 4L36 6L45 15L39 21L35 17V33Q29 35 28.5 44')),
    line('white', 1.6, 'M18.5 6Q20 10.5 24 10.5T29.5 6'),
    cut('yellow', star(24, 23, 6, 3, 5)),
    cut('white', dots(1, '22,41 26,41')),
  ],
  'aisle-pets': () => fold('brown', paw('brown').shape),
  'aisle-hardware': () => [
    line('slate', 2.6, 'M16 16V11Q16 9 18 9H30Q32 9 32 11V16'),
    fold('red', bar(15, 44, 26, 3)),
    cut('berryDark', bar(24, 44, 2)),
    cut('china', box(10, 21, 5, 8, 1), box(33, 21, 5, 8, 1)),
  ],
  'aisle-garden': () => [
    leaves('green', 8, [22, 21, 12, 5], [23, 21, 33, 7]),
    line('brown', 2.5, 'M46 17L37 22L33 40M30 30L11 37'),
    fold('forest', 'M4 19H39L33 32H13', 24),
    cut('slate', disc(11, 37, 6)),
    cut('yellow', disc(11, 37, 2.3)),
  ],
  'aisle-stationery': () => [
    turn(
      -14,
      cut('cream', 'M17 9L20.5 0L24 9'),
      cut('slateDark', 'M19.2 3.4L20.5 0L21.8 3.4'),
      fold('yellow', box(17, 8, 7, 20), 20.5),
    ),
    place(30, 18, 1, 12, fold('kraft', bar(8, 8, 30, 1)), line('brown', 1, 'M20.5 12h3M20.5 16h2M20.5 20h3M20.5 24h2')),
    fold('purple', bar(24, 25, 22, 2.5)),
    cut('lilac', bar(30, 25, 4)),
  ],
  'aisle-other': () => [
    line('plum', 2.6, 'M12 21L16 9Q17 6 20 6H28Q31 6 32 9L36 21'),
    fold('lime', mirror('M42 22L38 41Q37.6 43 35 43')),
    fold('plum', bar(19, 43, 5.5, 2.5)),
    line('forest', 2, 'M14.5 29L15.5 38M21 29L21.3 38M27 29L26.7 38M33.5 29L32.5 38'),
  ],
} satisfies Drawings;
