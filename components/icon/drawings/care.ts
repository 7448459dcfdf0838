import type { Paper } from '../paper/palette';
import { cut, fold, foldAcross, line, place, turn, type Collage } from '../paper/pieces';
import { band, bar, box, cloud, cross, disc, dots, drop, heart, mirror, oval } from '../paper/shapes';
import { balls, labelled, pump, type Drawings } from './parts';

export const CARE = {
  shampoo: () => [
    pump('plumDark'),
    fold('purple', mirror('M29 15Q34 16 34.5 22L36 43Q36 46 33 46')),
    cut('cream', disc(24, 32, 7)),
    cut('teal', drop(24, 33.5, 3)),
  ],
  soap: () => [
    foldAcross('pink', bar(21, 40, 22, 8), 36),
    line('white', 1.4, oval(24, 29, 11, 4)),
    balls('sky', 5.5, '33,16'),
    balls('sky', 3.4, '21,13 28,5'),
    cut('white', dots(1.1, '31,14 20,12 27,4')),
  ],
  toothbrush: () =>
    turn(
      -40,
      cut('sky', box(33, 16, 15, 8, 1)),
      line('blue', 0.9, 'M37 17V23M40.5 17V23M44 17V23'),
      foldAcross(
        'purple',
        'M0 23C10 20 18 24 30 24L33 23H47a2.2 2.2 0 0 1 0 4.5H30C18 28 10 32 0 29a3 3 0 0 1 0-6',
        26,
      ),
      cut('teal', 'M33 16C30 11 36 10 40 11Q46 12 49 9Q51 16 45 16'),
    ),
  toothpaste: () =>
    turn(
      48,
      fold('red', bar(1, 9, 7, 1.2)),
      labelled('china', mirror('M27 8L31 11L34 44'), 'blue', 16, 38),
      fold('steel', bar(43, 20.5, 4, 0.7)),
      place(24, 27, 1, -48, cut('white', mirror('M24 20C30 17 30 23 28.5 26Q28 30 26 30Q25.5 26 24 26'))),
    ),
  razor: () =>
    turn(
      28,
      fold('teal', mirror('M31 11L26.5 19Q26 25 27.5 34V43Q27 47 24 47')),
      fold('navy', bar(2, 28, 11, 2.5)),
      line('china', 1.5, 'M13.5 5.7H34.5M13.5 9.3H34.5M22.5 31h3M22.5 35h3M22.5 39h3'),
    ),
  deodorant: () => [
    fold('sky', mirror('M24 4Q32 4 33 8V14')),
    fold('china', bar(11, 22, 6, 1.5)),
    fold('navy', mirror('M36 16V37Q36 41 32 41')),
    fold('steel', bar(41, 15, 4.5, 1.2)),
    line('white', 1.6, 'M17 25H26a2.5 2.5 0 1 0-2.5-2.5M17 29H30M17 33H27a2.5 2.5 0 1 1-2.5 2.5'),
  ],
  lotion: () => [
    fold('pink', mirror('M36 5C36 18 33 30 30.5 38')),
    fold('coral', bar(2, 25, 4, 1)),
    fold('china', bar(37.5, 14, 8.5, 2)),
    cut('white', cloud(24, 20, 4.5, 4.5, 5)),
    cut('yellowDark', disc(24, 20, 2)),
  ],
  lipstick: () =>
    turn(
      16,
      fold('red', 'M18.5 21V11Q18.5 9 20 8L27 2.5Q29.5 1.5 29.5 4V21'),
      fold('yellow', bar(19, 14, 10, 1)),
      fold('plum', bar(28, 17, 18, 2)),
    ),
  comb: () =>
    turn(
      -35,
      line('purpleDark', 2.5, ...[4, 9, 14, 19, 24, 29, 34, 39, 44].map((x) => `M${x} 21V32`)),
      foldAcross('purple', 'M2.7 23V19Q3 15 8 15H40Q45 15 45.3 19V23', 20),
    ),
  'cotton-swab': () => [place(18, 22, 1, 25, swab('blue')), place(30, 26, 1, 25, swab('pink'))],
  pads: () =>
    turn(
      30,
      fold('pink', mirror('M24 2C35 2 33 13 33 16Q34 19 40 19Q42 24 40 29Q34 29 33 32C33 35 35 46 24 46')),
      fold('white', mirror('M24 6C31 6 29.5 14 29 24C29.5 34 31 42 24 42')),
      cut('lilacDark', dots(1.1, '24,14 24,19 24,24 24,29 24,34')),
    ),
  pills: () => [
    place(19, 20, 1, 40, labelled('yellow', bar(5, 15, 38, 7.5), 'red', 0, 24), line('white', 1.6, 'M20 19V13')),
    place(35, 35, 1, 35, fold('sky', disc(24, 24, 9)), line('blue', 1.3, 'M24 17V31')),
  ],
  'medicine-bottle': () => [
    fold('brown', mirror('M29 9V13Q36 14 36 20V42Q36 45 33 45')),
    fold('white', bar(22, 19, 17, 2)),
    fold('china', bar(3, 15, 7.5, 1.5)),
    cut('green', cross(24, 30.5, 6)),
  ],
  bandage: () =>
    turn(
      -40,
      foldAcross('kraft', bar(15.5, 50, 17, 8), 27),
      cut('cream', bar(18, 14, 12, 2)),
      cut('brown', dots(0.9, '6,21.5 6,26.5 11,21.5 11,26.5 37,21.5 37,26.5 42,21.5 42,26.5')),
    ),
  vitamins: () => [
    fold('orange', bar(11, 27, 34, 5)),
    fold('white', bar(19, 21, 19, 3)),
    fold('green', bar(3, 23, 9, 2)),
    place(24, 28.5, 1, 45, cut('yellowDark', bar(16, 7.5, 16, 3.7)), cut('red', band(bar(16, 7.5, 16, 3.7), 0, 24))),
  ],
  thermometer: () =>
    turn(
      38,
      fold('sky', 'M18 6a6 6 0 0 1 12 0V34a8.5 8.5 0 1 1-12 0'),
      cut('red', bar(14, 4, 24, 2), disc(24, 40, 5.2)),
      line('navy', 1.1, 'M27.5 9h2M27.5 14h2M27.5 19h2M27.5 24h2M27.5 29h2'),
    ),
  diaper: () => [
    fold('china', mirror('M44 11V21C43 33 33 41 24 41')),
    cut('skyDark', 'M4 22Q15 23 17 39.5Q6 34 4 22M44 22Q33 23 31 39.5Q42 34 44 22'),
    fold('sky', bar(9, 41, 7, 1.5)),
    cut('yellow', box(3, 13, 10, 5, 2), box(35, 13, 10, 5, 2)),
    cut('pinkDark', heart(24, 25, 4.3)),
  ],
  'baby-bottle': () =>
    turn(
      22,
      fold('kraft', mirror('M24 0C28 0 26 5 27 7Q31 8 31 13')),
      labelled('sky', bar(15, 21, 32, 5), 'cream', 25, 48),
      fold('pink', bar(11.5, 20, 6, 1.5)),
      line('blue', 1.3, 'M17 23h5M17 29h3M17 35h5M17 41h3'),
    ),
  pacifier: () =>
    turn(
      35,
      fold('kraft', mirror('M24 2C33 2 33 11 29 15Q27 18 28 22')),
      line('pinkDark', 3.4, disc(24, 37, 8)),
      fold('yellow', bar(25, 12, 7, 3)),
      fold('teal', bar(20, 34, 7, 3.5)),
    ),
  wipes: () => [
    cut('skyDark', bar(22, 46, 16, 1)),
    foldAcross('sky', bar(19, 40, 22, 6), 35),
    cut('blue', oval(24, 25, 12, 4)),
    fold('china', 'M19 26Q19 17 13 12Q22 12 26 5Q28 11 35 12Q29 18 29 26'),
    cut('white', drop(13, 34, 1.8), heart(24, 34.5, 3), drop(35, 34, 1.8)),
  ],
  toy: () => [
    cut('orangeDark', 'M10 14Q6 16 2 15Q3 21 11 20'),
    foldAcross('yellow', 'M11 23A9.5 9.5 0 1 1 25 23Q35 27 44 19C47 34 39 43 24 43C8 43 3 31 11 23', 36),
    cut('yellowDark', 'M19 30Q28 31 35 28C33 38 22 39 19 30'),
    cut('cocoaDark', disc(15, 14, 1.6)),
  ],
} satisfies Drawings;

function swab(paper: Paper): Collage {
  return [fold(paper, bar(8, 3, 32)), fold('china', mirror('M24 0C29 0 29 7 25.5 12M25.5 36C29 41 29 48 24 48'))];
}
