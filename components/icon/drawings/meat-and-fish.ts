import { cut, fold, foldAcross, line, place, turn, type Collage } from '../paper/pieces';
import { band, bar, box, disc, dots, mirror, oval } from '../paper/shapes';
import { leaves, type Drawings } from './parts';

const STEAK = 'M5 20C5 9 19 6 29 8C41 10 47 20 42 29C38 37 29 33 23 35C12 39 5 31 5 20';
const FISH = 'M2 24C8 10 28 8 38 24C28 39 8 37 2 24';

export const MEAT_AND_FISH = {
  ham: () =>
    turn(
      -30,
      cut('creamDark', box(32, 21.5, 11, 5), dots(3.3, '44,21.5 44,26.5')),
      foldAcross('brown', 'M11 9C24 8 29 17 37 19.5V28.5C29 31 24 40 11 39', 27),
      cut('cream', oval(11, 24, 10, 15)),
      cut('pinkDark', oval(11, 24, 8, 12.8)),
      cut('white', oval(11, 24, 2.6, 3.6)),
    ),
  salami: () => [
    place(
      24,
      19,
      1,
      -30,
      cut('creamDark', 'M42 24L48 20V28'),
      foldAcross('berry', box(3, 16, 41, 16, 8), 26),
      line('cream', 1.1, 'M17 16.5v15M26 16.5v15M35 16.5v15'),
    ),
    cut('berryDark', disc(30, 33, 12)),
    cut('red', disc(30, 33, 10.3)),
    cut('cream', dots(1.4, '26,28 33,27.5 30,33 36,34 24,34.5 30,39')),
  ],
  steak: () => [
    place(24, 29, 1, 0, cut('berryDark', STEAK)),
    cut('cream', STEAK),
    place(24, 23.7, 0.86, 0, fold('red', STEAK)),
    line('pink', 1.2, 'M21 20Q27 19 30 13M27 18Q33 21 38 20M19 24Q22 27 21 31'),
    cut('white', disc(17, 20.5, 4)),
    cut('creamDark', disc(17, 20.5, 1.8)),
  ],
  chicken: () => [
    fold('china', mirror('M46 36Q44 41 36 41')),
    foldAcross('crust', 'M5 30C4 18 13 12 22 12C32 12 40 21 40 31Q40 37 33 37H12Q5 37 5 30', 31),
    cut('creamDark', 'M32 20L39 12L42 14.5L35 23', dots(2.5, '39.5,11 43.2,14')),
    cut('brown', 'M36 22C35 29 31 35 24 35C16 35 15 25 21 22Q26 19.5 32 18.5Z'),
    line('cream', 1.6, 'M10 24Q11 19 16 17'),
  ],
  drumstick: () =>
    turn(
      -135,
      fold('cream', bar(4, 5.5, 18)),
      cut('creamDark', dots(3.8, '21,4 27,4')),
      fold('crust', mirror('M28 16C29 23 37 27 37 36C37 44 31 48 24 48')),
      cut('brown', dots(0.9, '19,38 22,42 17.5,34')),
    ),
  sausage: () => [place(20, 18, 1, -25, link()), place(26, 31, 1, -25, link())],
  bacon: () => [place(15.5, 18, 1, 40, rasher()), place(32.5, 30, 1, 40, rasher())],
  mince: () => [
    fold('slate', bar(9, 46, 31, 5)),
    fold('china', bar(11.5, 41, 26, 3)),
    fold('red', bar(14, 35, 21, 4)),
    line('pink', 1.3, ...[17.5, 22, 26.5, 31].map((y) => `M9 ${y}q1.9-2.4 3.75 0${'t3.75 0'.repeat(7)}`)),
    leaves('green', 4.5, [35, 15, 29, 6], [35, 15, 44, 8]),
  ],
  fish: () =>
    turn(
      -15,
      cut('blueDark', 'M33 24L46 14Q43 24 46 34Z', 'M16 14Q22 6 30 9L29 18M20 33L27 39L29 30'),
      cut('blue', FISH),
      cut('sky', band(FISH, 25, 40)),
      line('blueDark', 1.3, 'M14 17.5Q18 24 14 31'),
      cut('white', disc(9.5, 22, 2.2)),
      cut('slateDark', disc(9.3, 22, 1.2)),
      cut('blueDark', 'M19 24L27 23Q27 28 24 30'),
    ),
  'fish-fillet': () =>
    turn(
      -18,
      cut('steelDark', 'M3 29H45V32Q45 35 42 35H6Q3 35 3 32'),
      foldAcross('coral', 'M3 27C5 17 12 12 21 13C30 14 38 18 45 23V31.5H3', 26),
      line('cream', 1.4, 'M14 16Q9 22 11 30M22 15Q16 22 19 30M29.5 17Q24 23 27 30M37 20Q33 25 35 30'),
    ),
  shrimp: () => [
    line('coralDark', 1.1, 'M9 12Q1 18 6 27M11 14Q7 20 13 25M22 19l-2 5M26 20l-3 5M29 23l-4 4'),
    leaves('red', 5, [20, 39, 8, 34], [20, 39, 10, 46]),
    fold('coral', 'M5 9Q16 5 27 6C49 8 50 44 25 43L18 41V37C30 37 34 33 33 27C32 20 26 20 21 19Q10 18 5 9', 31),
    line('cream', 1.3, 'M25 7Q27 13 24 19M36 10.5Q35 17 30 21M42.5 22Q39 26 34 26M40 36Q35 35 33 32M30 42L27.5 37'),
    cut('cocoaDark', disc(15, 11.5, 1.5)),
  ],
  crab: () => [
    line(
      'redDark',
      2.5,
      'M13 28L5 29L3 33M13 32L7 35L6 39M16 35L12 39L13 42M35 28L43 29L45 33M35 32L41 35L42 39M32 35L36 39L35 42M14 25L9 18M34 25L39 18M20.5 21V17M27.5 21V17',
    ),
    cut('red', 'M9 20C0 18 1 7 8 5L9 12L14 7C18 13 15 19 9 20M39 20C48 18 47 7 40 5L39 12L34 7C30 13 33 19 39 20'),
    fold('red', oval(24, 29, 14, 9.5)),
    cut('cocoaDark', dots(1.7, '20.5,16 27.5,16')),
  ],
  shellfish: () => [
    fold('coral', mirror('M31 33L34 43')),
    fold('cream', mirror('M24 6Q28 5 30 8Q36 7 38 13Q44 14 43 20Q47 24 43 28L27 41Q25.5 42 24 42')),
    line(
      'coralDark',
      1.4,
      'M24 38V9M22 37L17.5 11M26 37L30.5 11M20.5 37L10.5 16M27.5 37L37.5 16M18 35.5L6.5 23M30 35.5L41.5 23',
    ),
  ],
} satisfies Drawings;

function link(): Collage {
  return [
    cut('redDark', 'M7 21L1 20L3 15ZM41 21L47 20L45 15Z'),
    foldAcross('red', 'M5 23C3 18 9 15 13 18Q24 24 35 18C39 15 45 18 43 23C39 34 9 34 5 23', 27),
    line('coral', 1.3, 'M15 22l-2 4M22 23.5l-2 4M29 23.5l-2 4M36 21l-2 4'),
  ];
}

function rasher(): Collage {
  const wave = 'c-5 7 5 14 0 21s5 14 0 21';
  return [
    cut('redDark', `M17.5 3${wave}h13c5-7-5-14 0-21s-5-14 0-21`),
    line('pink', 2.4, 'M22 4.5c-4 6 4.5 12.5-.4 19.5s4.5 13 .9 19.5'),
    line('cream', 1.2, 'M26.5 4.5c-4 6 4.5 12.5-.4 19.5s4.5 13 .9 19.5'),
  ];
}
