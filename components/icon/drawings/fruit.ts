import { cut, fold, foldAcross, line, place, turn } from '../paper/pieces';
import { bar, disc, dots, drop, mirror, oval, scatter, star } from '../paper/shapes';
import { balls, leaves, type Drawings } from './parts';

export const FRUIT = {
  apple: () => [
    line('brownDark', 2.2, 'M24 16Q24 10 21 6'),
    fold('red', mirror('M24 14.5C32 9 42 13 42 25C42 35 36 45 29 45Q26 45 24 43.5')),
    leaves('green', 6.5, [24.5, 12, 36, 3]),
    line('coral', 2.2, 'M11.5 25Q11.5 20 15 18'),
  ],
  pear: () =>
    turn(
      10,
      line('brownDark', 2.2, 'M24 11Q24 6 22 3'),
      fold('sprout', mirror('M24 9C30 9 30.5 15 31.5 19C33 24 39 27 39 34C39 42 32 46 24 46')),
      leaves('forest', 5.5, [24.5, 8, 36, 3]),
      cut('greenDark', dots(0.8, '30,38 33.5,35 33,39.5')),
    ),
  banana: () => [
    cut('yellowDark', 'M36 10C30 22 18 25 4 21L3 24C12 35 34 34 40 13Z'),
    cut('yellow', 'M36 10C30 22 18 25 4 21L3.5 22.5C16 30 32 28 38 12Z'),
    cut('yellowDark', 'M37 11C36 26 26 35 10 37L10 40C28 49 50 35 41 11Z'),
    cut('yellow', 'M37 11C36 26 26 35 10 37L10 38.5C28 42 44 32 39.5 11Z'),
    cut('brown', 'M35.5 11.5L37 4.5L41.5 5L41.3 12.5Z', dots(1.7, '3.5,22.5 10,38.5')),
  ],
  orange: () => [
    fold('orange', disc(24, 27, 18)),
    cut('orangeDark', dots(0.9, '12,30 16,34 12.5,35.5 17,39')),
    leaves('forest', 7, [24, 11, 39, 4]),
    cut('greenDark', star(24, 11.5, 3.2, 1.6, 5)),
  ],
  lemon: () =>
    turn(
      -25,
      leaves('green', 7, [38, 20, 29, 4]),
      foldAcross('yellow', mirror('M24 11C33 11 38 16 41 21C46 22 46 28 41 29C38 34 33 39 24 39'), 27),
      line('butter', 2.2, 'M13 21Q16 16.5 21 16'),
    ),
  lime: () => [
    fold('green', disc(19, 19, 15), 19),
    cut('green', disc(7.5, 8.5, 2.6)),
    cut('forest', disc(30, 30, 14.5)),
    cut('white', disc(30, 30, 12.6)),
    cut('limeDark', disc(30, 30, 11)),
    line('white', 1.3, 'M30 19V41M19 30H41M22.2 22.2L37.8 37.8M37.8 22.2L22.2 37.8'),
  ],
  grapes: () => [
    line('brown', 2.4, 'M24 15Q24 7 19 4'),
    leaves('green', 8, [24, 11, 39, 4]),
    balls('purple', 5.6, '24,41'),
    balls('purple', 5.6, '18.7,33.5 29.3,33.5'),
    balls('purple', 5.6, '13.5,25.5 24,25.5 34.5,25.5'),
    balls('purple', 5.6, '18.7,17 29.3,17'),
    cut('lilac', dots(1.2, '16.7,15 27.3,15 11.5,23.5 22,24 32.5,24 16.7,32 27.3,32 22,39.5')),
  ],
  strawberry: () =>
    turn(
      12,
      fold('red', mirror('M24 12C33 9 41 13 40 23C39 33 30 46 24 46')),
      cut(
        'butter',
        scatter('14,23 21,24 28,24 35,23 17,30 24,31 31,30 21,37 27,37', (x, y) => drop(x, y, 1)),
      ),
      fold('green', mirror('M25.3 3L25.5 9Q31 5 37 10L32 12.5L35 18L27.5 16L24 21')),
    ),
  blueberries: () => [
    leaves('green', 8, [26, 14, 43, 6]),
    balls('navy', 10.5, '22,17'),
    balls('blue', 10.5, '13,33'),
    balls('navy', 10.5, '34,33'),
    cut('navyDark', star(11, 30, 4, 2.2, 5)),
    cut('skyDark', star(20, 13, 3.8, 2, 5), star(35, 30, 3.8, 2, 5)),
  ],
  cherries: () => [
    line('greenDark', 2, 'M13 27Q17 13 28 6Q28 18 34 28'),
    leaves('green', 7, [28, 6, 43, 11]),
    fold('red', disc(13, 33, 9.5), 13),
    fold('berry', disc(34, 35, 9.5), 34),
    line('pink', 1.8, 'M7 32Q7.5 29 10 28M28 34Q28.5 31 31 30'),
  ],
  peach: () => [
    cut('coral', mirror('M24 13C34 7 43 15 43 26C43 37 32 43 24 46')),
    cut('coralDark', 'M24 13C34 7 43 15 43 26C43 37 32 43 24 46C33 36 33 22 24 13'),
    line('cream', 2.2, 'M10.5 26Q10.5 20.5 14.5 18'),
    leaves('green', 6, [24, 12, 37, 3], [24, 12, 12, 5]),
  ],
  plum: () =>
    turn(
      15,
      line('brown', 2.2, 'M24 13Q24 7 22 4'),
      cut('purple', oval(24, 28, 16, 17.5)),
      cut('purpleDark', 'M24 10.5A16 17.5 0 0 1 24 45.5C32 36 32 20 24 10.5'),
      line('lilac', 2.2, 'M13 27Q13 21 17 17.5'),
      leaves('green', 6, [24, 9, 37, 3]),
    ),
  melon: () => [
    fold('sprout', disc(21, 20, 17), 21),
    line('green', 1.3, 'M21 3.6C6 10 6 30 21 36.4M21 3.6C36 10 36 30 21 36.4M21 3.6V36'),
    place(
      29,
      33,
      1,
      -18,
      cut('green', 'M6 19A18 15 0 0 0 42 19'),
      cut('butter', 'M7.8 19A16.2 13 0 0 0 40.2 19'),
      fold('orange', 'M9.5 19A14.5 11.4 0 0 0 38.5 19H31Q24 25 17 19'),
    ),
  ],
  watermelon: () =>
    turn(
      -22,
      fold('forest', 'M2 14A22 24 0 0 0 46 14'),
      cut('sprout', 'M4.7 14A19.3 21.2 0 0 0 43.3 14'),
      fold('red', 'M6.7 14A17.3 19.2 0 0 0 41.3 14'),
      cut(
        'cocoaDark',
        scatter('13,20 18,26 24,28.5 30,26 35,20 21,20.5 27,20.5', (x, y) => drop(x, y, 1.2)),
      ),
    ),
  pineapple: () => [
    fold('forest', mirror('M24 0L27 8L33 3L31 11L38 10L30 20')),
    fold('yellow', bar(17, 25, 30, 11)),
    line(
      'crustDark',
      1.2,
      'M15 22L34.5 41M23 18.5L35.5 31M12.5 31L26 45.5M33 22L13.5 41M25 18.5L12.5 31M35.5 31L22 45.5',
    ),
  ],
  mango: () => [
    cut('orange', 'M29 9C41 9 45 22 40 32C35 42 20 47 10 43C4 40 8 35 11 30C15 23 16 9 29 9'),
    cut('red', 'M29 9C41 9 45 22 40 32C38 22 31 15 21.5 12Q24.5 9 29 9'),
    cut('yellow', 'M10 43C4 40 8 35 11 30C15 36 22 40 29 41Q19 46 10 43'),
    line('brown', 2.2, 'M31 10L33 4.5'),
    leaves('forest', 6.5, [32, 6, 11, 9]),
  ],
  kiwi: () => [
    fold('brown', oval(28, 18, 17, 13), 28),
    cut('brownDark', disc(21, 28, 16.5)),
    fold('green', disc(21, 28, 14.7), 21),
    cut('sprout', star(21, 28, 11, 7, 12)),
    cut('white', oval(21, 28, 4, 4.5)),
    cut('cocoaDark', dots(1, '21,20.5 26,22.5 28.5,27 27,32.5 23,35.3 18,35 14.5,31.5 13.7,26.5 16,22.5')),
  ],
  coconut: () => [
    fold('cocoa', disc(18, 18, 15), 18),
    cut('kraft', dots(1.7, '12,11 18,9.5 15.5,15')),
    place(
      29,
      31,
      1,
      -15,
      fold('brown', 'M8 20A16 18 0 0 0 40 20'),
      cut('brownDark', oval(24, 20, 16, 7.5)),
      cut('white', oval(24, 20, 14.5, 6.2)),
      cut('creamDark', oval(24, 20.3, 10, 3.5)),
    ),
  ],
  avocado: () =>
    turn(
      14,
      fold('forest', mirror('M24 3C31 3 32.5 10 34 15C36 21 40 24 40 31C40 40 33 46 24 46')),
      fold('sprout', mirror('M24 6C29 6 30 11 31.3 16C33 22 37 25 37 31C37 38 32 43 24 43')),
      fold('brown', disc(24, 31, 7.5)),
      line('kraft', 1.6, 'M19.7 30Q20 27.5 22 26.7'),
    ),
  olives: () => [
    line('brown', 2, 'M5 12Q22 6 40 10M16 10L15 20M30 9L32 21'),
    leaves('forest', 5, [28, 9, 42, 0], [34, 10, 47, 17], [16, 9, 6, 1]),
    place(14, 29, 1, 14, fold('green', oval(24, 24, 9, 12))),
    place(33, 31, 1, -12, fold('plum', oval(24, 24, 9, 12))),
    line('white', 1.6, 'M9 28Q9.5 24 12 22M27.5 31Q27 27 29 24.5'),
  ],
} satisfies Drawings;
