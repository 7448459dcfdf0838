import { cut, fold, line, place, turn } from '../paper/pieces';
import { bar, box, disc, dots, drop, mirror, oval, star } from '../paper/shapes';
import { labelled, sparkles, steam, type Drawings } from './parts';

export const DRINKS = {
  water: () => [
    labelled('sky', mirror('M27.5 6V8Q34 11 34 17V33Q32.5 35 34 37V43Q34 46 31 46'), 'blue', 19, 32),
    fold('blue', bar(1.5, 9, 5, 1)),
    cut('white', drop(24, 27, 3)),
  ],
  juice: () => [
    line('red', 2.4, 'M22 18L18 5L11 3'),
    cut('orangeDark', disc(35, 13, 8)),
    cut('butter', disc(35, 13, 6.3)),
    line('orange', 1.1, 'M35 7V19M29 13H41M31 9L39 17M39 9L31 17'),
    fold('china', mirror('M37 13L34 44Q33.8 46 32 46')),
    fold('orange', mirror('M34.5 19L32.2 43')),
  ],
  soda: () => [
    fold('steel', bar(3, 19, 42, 2)),
    fold('red', mirror('M33 6L35.5 10V39L33 42.5')),
    cut('white', disc(24, 28, 7.5), dots(1.7, '19,16 29,13'), dots(1, '25,17 23,11.5')),
    cut('orange', disc(24, 28, 6)),
    line('white', 1, 'M24 22V34M18.8 25L29.2 31M29.2 25L18.8 31'),
  ],
  coffee: () => [
    steam('kraft', '19,13 28,13'),
    line('tealDark', 3.2, 'M37 22C48 20 47 34 35 34'),
    fold('teal', mirror('M39 19C39 32 36 41 29 41')),
    cut('china', oval(24, 19, 15, 4)),
    cut('cocoa', oval(24, 19.3, 13, 2.8)),
    fold('china', mirror('M44 40.5Q41 45 33 45')),
    cut('cream', oval(24, 31, 5, 3.6, -35)),
    line('teal', 1, 'M20 34Q22 31 24 31T28 28'),
  ],
  tea: () => [
    line('forestDark', 3, 'M36 20C49 16 48 35 36 36'),
    cut('green', 'M13 37C5 35 7 25 1 19L6 17.5C10 21 9 26 14 26'),
    fold('green', mirror('M31 16C42 21 43 37 33 43')),
    fold('forest', mirror('M24 7Q28 7.5 26 11.5Q32 12.5 33 17')),
    line('white', 1, 'M22 17V28'),
    cut('butter', 'M22 26L26 29V36H18V29'),
  ],
  beer: () => [
    line('chinaDark', 3.6, 'M33 19H38Q42 19 42 23V32Q42 36 38 36H33'),
    fold('china', box(8, 13, 28, 33, 3), 22),
    fold('yellow', box(10, 13, 24, 29, 2), 22),
    line('orangeDark', 2, 'M15.5 26V37M22 23V37M28.5 23V37'),
    fold('cream', 'M8 17C2 13 7 5 13 7C15 1 23 1 25 5C30 2 35 5 35 8C41 9 40 17 35 17H18V21a2.5 2.5 0 0 1-5 0V17', 22),
  ],
  wine: () => [
    place(
      17,
      24,
      1,
      0,
      labelled('plum', mirror('M27 4V14C27 18 32 18 32 24V44Q32 46 30 46'), 'cream', 27, 39),
      fold('berry', bar(1, 6.6, 9, 1)),
      cut('berry', disc(24, 33, 3)),
    ),
    place(
      35,
      24,
      1,
      0,
      fold('china', mirror('M30 19C33 29 30 34 25 35.5V43.5L30 45V46')),
      fold('berry', mirror('M30 25.5Q30.5 33 24 34')),
    ),
  ],
  'sparkling-wine': () => [
    turn(
      22,
      labelled('forest', mirror('M27 6C27 19 33 21 33 30V45Q33 47 31 47'), 'cream', 31, 42),
      fold('yellow', mirror('M24 0Q29 0 27.5 5Q27.5 13 29.3 18L24 21')),
      cut('berry', star(24, 36.5, 4, 1.8, 5)),
    ),
    sparkles('yellowDark', 4.5, '16,9 41,18'),
  ],
  spirits: () => [
    place(
      18,
      24,
      1,
      0,
      fold('crust', mirror('M27.5 6V10Q29.5 13 28 16L33 18Q35 19 35 22V43Q35 46 32 46')),
      fold('slate', bar(1, 8.5, 7, 1)),
      fold('cocoa', bar(25, 17, 15, 1.5)),
      cut('yellow', star(24, 32.5, 5, 2.2, 5)),
    ),
    place(
      36,
      24,
      1,
      0,
      fold('china', mirror('M33 29L31.5 46')),
      fold('orange', mirror('M30.7 35L30 43')),
      cut('white', box(20.5, 33, 6, 6, 1.2)),
    ),
  ],
} satisfies Drawings;
