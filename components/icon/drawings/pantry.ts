import type { Paper } from '../paper/palette';
import { cut, fold, foldAcross, line, place, turn, type Collage } from '../paper/pieces';
import {
  band,
  bar,
  box,
  cloud,
  disc,
  dots,
  drop,
  grains,
  heart,
  leaf,
  mirror,
  oval,
  scatter,
  star,
} from '../paper/shapes';
import { bowl, carton, jar, labelled, leaves, packet, steam, wheat, type Drawings } from './parts';

export const PANTRY = {
  can: () => [
    fold('steel', mirror('M38 9V41Q33 45 24 45')),
    fold('red', mirror('M24 18Q33 18 38 14V37Q33 41 24 41')),
    cut('china', oval(24, 9, 14, 4.5)),
    line('steelDark', 1.1, oval(24, 9, 10.5, 2.6)),
    cut('cream', oval(24, 29.5, 8, 7)),
    leaves('green', 4.5, [20, 33, 28, 26]),
  ],
  jar: () => [
    jar('sprout', 'yellow'),
    line('forest', 5.5, 'M16 20Q14 30 16 39M24 19V39M32 20Q34 30 32 39'),
    fold('cream', bar(26, 30, 9)),
  ],
  pasta: () => [place(19, 15, 1, -20, farfalle('yellow')), place(29, 34, 1, 12, farfalle('crust'))],
  noodles: () => [
    line('brown', 1.8, 'M10 9L45 3M10 12L46 9'),
    cut('yellowDark', oval(24, 25, 18, 6)),
    line('yellow', 2.2, 'M16 8q-2 5 0 9t0 9M20 7q-2 5 0 9t0 9M24 6.5q-2 5 0 9t0 9M28 25q5-7 10 0'),
    bowl('red'),
    line('cream', 1.4, 'M10 31l3.5 3 3.5-3 3.5 3 3.5-3 3.5 3 3.5-3 3.5 3 3.5-3'),
  ],
  rice: () => [
    fold('cream', cloud(24, 22, 16.5, 13, 15)),
    cut('white', grains(4.4, 2, '13,21 18,15 20,22 25,13 27,19 32,15 35,21 30,23.5')),
    bowl('navy'),
    cut('sky', band(mirror('M45 25C45 34 40 39.5 33 42V45'), 29, 32)),
  ],
  beans: () => [
    place(16, 14, 1, -25, bean('berry')),
    place(36, 24, 1, 70, bean('brown')),
    place(17, 35, 1, 15, bean('berry')),
  ],
  oil: () => [
    fold('forest', bar(1, 7, 6, 1)),
    labelled('yellow', mirror('M27 6V13C27 18 34 19 34 25V43Q34 46 31 46'), 'white', 27, 41),
    cut('green', oval(22.5, 35.5, 3, 4, 25)),
    leaves('forest', 3, [23, 31.5, 30.5, 29]),
  ],
  'sauce-bottle': () => [
    labelled('cocoa', mirror('M27.5 8C27.5 20 35 24 35 36V42Q35 45 32 45'), 'cream', 28, 40),
    fold('red', mirror('M27 2Q29 2 29 5V10')),
    cut('red', drop(24, 35.5, 2.8)),
  ],
  ketchup: () => [
    fold('china', mirror('M25 0L26.5 6H29.5V12')),
    fold('red', mirror('M30 11C31 16 35 18 35 25V42Q35 46 31 46')),
    fold('white', bar(23, 15, 17, 4)),
    cut('red', oval(24, 32.5, 4.8, 4.2)),
    cut('green', star(24, 28.5, 3.2, 1.2, 5)),
  ],
  soup: () => [
    steam('chinaDark', '16,15 24,13 32,15'),
    bowl('teal'),
    cut('china', oval(24, 25, 21, 6.5)),
    cut('orangeDark', oval(24, 25.3, 18, 4.7)),
    cut('sprout', grains(3.4, 2, '15,25 24,24 32,26')),
  ],
  flour: () => [
    fold('cream', mirror('M35 9Q38 16 38 24V42Q38 45 35 45'), 31),
    fold('kraft', bar(4, 25, 7, 1.5), 31),
    cut('blue', oval(22.5, 28, 9.5, 12.5)),
    place(22.5, 28, 0.55, 0, wheat('butter')),
  ],
  sugar: () => [
    place(16, 20, 1, -12, lump()),
    place(32, 20, 1, 14, lump()),
    place(24, 10, 1, 6, lump()),
    bowl('pink'),
    cut('white', heart(24, 33.5, 4)),
  ],
  salt: () =>
    turn(
      18,
      fold('sky', mirror('M32 15L36 41Q36.5 45 32 45')),
      fold('white', mirror('M31 25L33.5 41Q33.7 42.5 32 42.5')),
      fold('steel', mirror('M24 4Q33 4 33 13V16')),
      cut('slate', dots(1, '20,10.5 24,8 28,10.5 24,12.5')),
    ),
  spice: () => [
    labelled('orange', bar(11, 22, 34, 4), 'cream', 22, 37),
    fold('cocoa', bar(3, 23, 10, 2)),
    cut('berryDark', dots(0.8, '17,17 22,19 27,16 31,19 18,41 24,40 30,41.5')),
    cut('brown', star(24, 29.5, 6.2, 2.4, 8)),
  ],
  extract: () => [
    labelled('brown', mirror('M28 11V15Q35 16 35 22V42Q35 45 32 45'), 'navy', 23, 41),
    fold('slate', bar(4, 11, 8, 1.5)),
    cut('butter', cloud(24, 32, 4, 4, 5)),
    cut('orangeDark', disc(24, 32, 1.7)),
  ],
  cereal: () => [
    carton('orange', 3),
    cut('white', box(11, 8, 20, 6, 3)),
    line('butter', 2, dots(2.3, '14.5,26 21,22 27.5,26')),
    fold('blue', 'M10 29H32A11 11 0 0 1 10 29', 21),
  ],
  oats: () => [
    labelled('cream', bar(7, 28, 38, 2), 'red', 37, 46),
    fold('navy', bar(3, 30, 6, 2)),
    place(24, 23, 0.65, 0, wheat('crustDark')),
  ],
  honey: () => [
    line('brown', 2.6, 'M27 14L37 2'),
    fold('orange', mirror('M35 14C46 22 44 45 33 45')),
    fold('yellow', 'M12 11H36a3 3 0 0 1 0 6H21V21a2 2 0 0 1-4 0V17H12a3 3 0 0 1 0-6'),
    cut('china', oval(23, 26.5, 2, 3.4, -25), oval(27, 26.5, 2, 3.4, 25)),
    cut('butter', oval(24, 33, 7.5, 5)),
    line('cocoa', 1.9, 'M23 29V37M27.3 29.5V36.5M19.3 32.5h.1'),
  ],
  jam: () => [
    jar('berry', 'red'),
    fold('red', 'M11 8H37L42 16L36 14.5L33 18L28 15L24 18L20 15L15 18L12 14.5L6 16'),
    cut('white', oval(24, 31, 9.5, 9), dots(1, '15,7 21,7 27,7 33,7 18,12 24,12 30,12')),
    cut('red', heart(24, 32, 5.8)),
    cut('green', star(24, 27.3, 3.5, 1.5, 5)),
  ],
  'nut-butter': () => [jar('crust', 'blue'), fold('white', bar(21, 30, 18)), place(24, 30, 0.45, 65, peanut())],
  chips: () => [
    packet('red', 'yellow'),
    cut('yellowDark', oval(28, 28, 7, 5, 35)),
    cut('butter', 'M13 27C12 19 22 15 28 18C30 25 21 33 13 27'),
    line('yellowDark', 1, 'M17 23l3 4M20 21l3 4M23.5 19.5l2 3'),
  ],
  cookie: () => [
    fold('kraft', 'M29 4.6A20 20 0 1 0 43.7 21Q38 22 36.5 16Q30 15 31 9Q28 8 29 4.6'),
    cut('cocoa', grains(5.6, 4.4, '14,17 23,12 23,24 12,29 21,36 33,29'), dots(1.3, '30,37 29,20 39,26')),
  ],
  crackers: () => [place(30, 18, 1, 16, cracker('crust')), place(19, 29, 1, -10, cracker('butter'))],
  chocolate: () =>
    turn(
      20,
      cut('cocoaDark', bar(2, 24, 28, 1.5)),
      cut(
        'brown',
        scatter('14,4 25,4 14,13 25,13', (x, y) => box(x, y, 9, 7, 1)),
      ),
      fold('purple', bar(25, 26, 21, 1.5)),
      cut('china', 'M10 22L20 24L27 21L38 23L37 28L11 30'),
      cut('yellow', oval(24, 37, 7, 3.5)),
    ),
  candy: () =>
    turn(
      -30,
      cut('pinkDark', 'M15 24L3 14L5 20L1 24L5 28L3 34ZM33 24L45 14L43 20L47 24L43 28L45 34Z'),
      foldAcross('red', oval(24, 24, 13, 10.5), 26),
      line('white', 2.3, 'M20 15.5Q15 23 19 32M28.5 15.8Q23.5 23 27.5 32.5'),
    ),
  nuts: () => [
    place(17, 23, 1, 18, peanut()),
    place(
      35,
      31,
      1,
      20,
      fold('brown', mirror('M24 10C30 15 32 22 32 27Q31 35 24 35')),
      line('kraft', 1, 'M21.5 18Q19 25 21 31M26.5 18Q29 25 27 31'),
    ),
  ],
  popcorn: () => [
    cut('butterDark', cloud(31, 14, 6, 6, 6), cloud(23, 8, 5, 5, 5)),
    cut('butter', cloud(14, 16, 5, 5, 5), cloud(24, 17, 5, 5, 6)),
    cut('crust', dots(1, '14,15 24,16 23,8 32,13')),
    fold('red', mirror('M39 20L35 46')),
    cut('white', 'M14 20H19.5L20.7 46H16.7M28.5 20H34L31.3 46H27.3'),
  ],
  'snack-bar': () =>
    turn(
      -35,
      foldAcross('kraft', box(1, 16.5, 26, 15, 3), 27),
      cut('brownDark', grains(3.4, 2.2, '5,21 11,26 15,20.5 5,28')),
      cut('cream', grains(3.4, 1.8, '10,20 16,27')),
      foldAcross('teal', 'M20 15H47L45 18L47 21L45 24L47 27L45 30L47 33H20L22 28L19 24L22 20', 27),
      cut('butter', leaf(26, 23, 41, 23, 7)),
    ),
  'dried-fruit': () => [
    place(
      30,
      17,
      1,
      0,
      fold('orange', cloud(24, 24, 12, 11, 5)),
      line('crustDark', 1.3, 'M19 20Q24 17 28 21Q30 26 25 29'),
    ),
    place(13, 27, 1, -20, raisin('plum')),
    place(30, 37, 0.9, 75, raisin('cocoa')),
  ],
} satisfies Drawings;

function farfalle(paper: Paper): Collage {
  return [
    fold(paper, mirror('M24 21Q31 19 38 13L41 16L39 19L41.5 21.5L39.5 24L41.5 26.5L39 29L41 32L38 35Q31 29 24 27')),
    line('brown', 1, 'M20 23L14 20.5M20 25L14 27.5M28 23L34 20.5M28 25L34 27.5'),
  ];
}

function bean(paper: Paper): Collage {
  return [
    foldAcross(paper, 'M12 24C11 16 18 15 21 18Q24 20 27 18C30 15 37 16 36 24C35 34 13 34 12 24', 26),
    cut('cream', oval(24, 20.5, 2.6, 1.2)),
  ];
}

function lump(): Collage {
  return fold('china', bar(17.5, 13, 13, 1.5), 26.5);
}

function peanut(): Collage {
  return [
    fold('kraft', mirror('M24 4C33 4 34 14 31 20Q29.5 23 31.5 27C35 35 33 44 24 44')),
    cut('brown', dots(0.9, '21,11 27,11 21,17 27,17 24,23 21,30 27,30 21,37 27,37')),
  ];
}

function cracker(paper: Paper): Collage {
  const edge = (dx: number, dy: number): string => `a2.9 2.9 0 0 1 ${dx} ${dy}`.repeat(5);
  return [
    fold(paper, `M11.5 11.5${edge(5, 0)}${edge(0, 5)}${edge(-5, 0)}${edge(0, -5)}`),
    cut('brown', dots(1, '18,18 24,18 30,18 18,24 24,24 30,24 18,30 24,30 30,30')),
  ];
}

function raisin(paper: Paper): Collage {
  return [fold(paper, cloud(24, 24, 7, 11, 6)), line('lilacDark', 1, 'M22 17q-2 4 0 7t-1 6M26 19q2 4 0 9')];
}
