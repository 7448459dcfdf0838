import type { Colour, Paper } from '../paper/palette';
import { cut, fold, foldAcross, line, place, turn, type Collage } from '../paper/pieces';
import { bar, box, cloud, dots, grains, leaf, mirror, oval, scatter } from '../paper/shapes';
import { peanut, type Drawings } from './parts';

export const SNACKS = {
  chips: () => [
    place(17, 10, 1, -20, crisp()),
    place(30, 8, 1, 30, crisp()),
    fold('red', mirror('M24 15L27 12.5L30 15L33 12.5L36 15L39 12.5Q37 18 39 27Q39.5 35 37.5 41L39 46')),
    cut('white', oval(24, 29, 11.5, 9)),
    place(24, 29, 1.05, -15, crisp()),
    line('berryDark', 1, 'M12 42H36'),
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
    place(31, 16, 1, 70, raisin('orange', 'brown')),
    place(12, 23, 1, 14, raisin('purple', 'plumDark')),
    place(31, 35, 1, 105, raisin('brown', 'cocoaDark')),
  ],
} satisfies Drawings;

function crisp(): Collage {
  return [
    cut('yellow', 'M16 25C15 19 21 19 24 18.5C29 17 33 21 32 24C31 29 27 28 24 29.5C20 31 16.5 28 16 25'),
    line('crust', 1, 'M20 22l1 5.5M23.7 21l1 6M27.5 20.5l1 5'),
  ];
}

function cracker(paper: Paper): Collage {
  const edge = (dx: number, dy: number): string => `a2.9 2.9 0 0 1 ${dx} ${dy}`.repeat(5);
  return [
    fold(paper, `M11.5 11.5${edge(5, 0)}${edge(0, 5)}${edge(-5, 0)}${edge(0, -5)}`),
    cut('brown', dots(1, '18,18 24,18 30,18 18,24 24,24 30,24 18,30 24,30 30,30')),
  ];
}

function raisin(paper: Paper, wrinkles: Colour): Collage {
  return [
    fold(
      paper,
      'M23 11C28 10 31 14 31 18C33 22 32 26 31.5 29C32 34 28 38 24 37C19 38 16 33 16.5 29C15 25 16.5 22 16.5 19C17 15 19 12 23 11',
    ),
    line(wrinkles, 1, 'M22 15q-3 4-1.5 8t-.5 8M26.5 16q2 3 1 6M24 22q1.5 4 0 7t1 5M28.5 26v4'),
  ];
}
