import type { Paper } from '../paper/palette';
import { cut, fold, foldAcross, line, place, turn, type Collage } from '../paper/pieces';
import { band, bar, box, cloud, disc, dots, drop, grains, heart, mirror, oval, star } from '../paper/shapes';
import { bowl, jar, labelled, leaves, peanut, steam, wheat, type Drawings } from './parts';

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
    jar('coral', 'forest'),
    fold('white', oval(24, 29, 11.5, 9)),
    leaves('green', 4, [24, 34, 17, 25], [24, 34, 31, 25]),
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
    fold('yellow', mirror('M27 6V13C27 18 35 19 35 25V43Q35 46 32 46')),
    fold('white', bar(26, 17, 16, 3)),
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
    fold('cream', mirror('M24 4Q28 4 30 7Q35 7 36 12')),
    fold('kraft', mirror('M36 15C41 25 41 35 39 41L41 45Q32 46 24 45.5')),
    cut('brown', bar(11, 30, 6, 3)),
    cut('white', oval(24, 31, 9.5, 11)),
    place(24, 31, 0.48, 0, wheat('crustDark')),
  ],
  sugar: () => [
    place(15, 20, 0.9, -8, lump()),
    place(33, 20, 0.9, 8, lump()),
    place(24, 10, 0.9, 0, lump()),
    bowl('purple'),
    cut('white', heart(24, 33.5, 4)),
  ],
  salt: () =>
    turn(
      18,
      fold('sky', mirror('M32 15L36 41Q36.5 45 32 45')),
      fold('white', 'M17 27Q21 22 25 25T31.3 25L33.5 41Q33.7 42.5 32 42.5H16Q14.3 42.5 14.5 41'),
      cut('skyDark', dots(0.7, '20,31 26,30 23,35 29,37 19,39')),
      fold('slate', mirror('M24 4Q33 4 33 13V16')),
      cut('white', dots(1, '20,10.5 24,8 28,10.5 24,12.5')),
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
    fold('orange', 'M7 3H35L41 5V43L35 45H7Z', 35),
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
  'nut-butter': () => [jar('crust', 'blue'), fold('white', bar(21, 24, 18, 3)), place(24, 30, 0.45, 65, peanut())],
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
  return [fold('china', 'M24 14L33 18.5V29L24 34L15 29V18.5'), cut('white', 'M24 15.2L31.5 18.8L24 22.7L16.5 18.8')];
}
