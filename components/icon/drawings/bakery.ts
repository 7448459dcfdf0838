import { withHoles } from '../paper/geometry';
import { cut, fold, foldAcross, line, place, turn } from '../paper/pieces';
import { bar, cloud, disc, dots, grains, leaf, mirror, oval } from '../paper/shapes';
import { labelled, steam, type Drawings } from './parts';

export const BAKERY = {
  bread: () => [
    foldAcross('crust', mirror('M24 10C37 10 45 17 45 28V34Q45 38 41 38'), 31),
    cut('cream', leaf(11, 26, 17, 14.5, 3.6), leaf(20.5, 26, 26.5, 13.5, 3.6), leaf(30, 26, 36, 15, 3.6)),
  ],
  baguette: () =>
    turn(
      45,
      fold('crust', mirror('M24-4C30-4 31 6 31 24C31 42 30 52 24 52'), 26),
      cut('cream', ...[4, 14, 24, 34].map((y) => leaf(19.5, y, 27, y + 8, 3.2))),
    ),
  bun: () => [
    fold('crust', mirror('M43 30V33Q43 40 35 40')),
    fold('cream', bar(26, 37, 5.5, 2)),
    fold('crust', mirror('M24 8C36 8 44 15 44 24Q44 27.5 40 27.5')),
    cut('white', grains(3.2, 1.6, '13,19 19,14 21,21 27,14 30,21 35,17')),
  ],
  bagel: () => [
    fold('crust', withHoles(oval(24, 29.5, 21, 15), oval(24, 22, 6.5, 4.5))),
    fold('cream', withHoles(oval(24, 26, 21, 15), oval(24, 22, 6.5, 4.5))),

    fold('crust', withHoles(oval(24, 22, 21, 15), oval(24, 22, 6.5, 4.5))),
    cut('white', grains(2.8, 1.4, '10,20 17,13 28,11.5 37,18 35,28 24,32 13,28')),
    cut('cocoa', dots(0.7, '13,16 23,13 33,14 39,23 30,31 18,30 9,25 14,23 34,22')),
  ],
  croissant: () =>
    turn(
      -20,
      cut('crustDark', 'M11 19C3 23 1 32 5 38Q10 37 15 30M37 19C45 23 47 32 43 38Q38 37 33 30'),
      cut('crust', 'M19 13Q10 13 7 22Q10 31 18 32L22 28M29 13Q38 13 41 22Q38 31 30 32L26 28'),
      cut('brownDark', mirror('M24 11Q31 11 34 14Q33 25 29.5 31.5')),
      fold('crust', mirror('M24 9.5Q30 9.5 32.5 12.5Q32 25 28 32Q26 33 24 33')),
      line('cream', 1.5, 'M19 14Q21 13 23 13M11.5 20Q12.5 18 14 17.5'),
    ),
  flatbread: () => [
    cut('kraftDark', disc(19, 22, 18)),
    cut('cream', disc(19, 22, 17)),
    cut('crust', grains(4.4, 2.6, '9,18 16,10 18,20 11,28 26,12'), dots(0.8, '13,22 21,15 17,28')),
    place(
      33,
      29,
      1,
      32,
      cut('green', cloud(24, 9, 5, 4, 6)),
      cut('red', dots(2, '22,9 27,10')),
      fold('kraft', 'M16 9Q24 16 32 9V37Q32 42 27 42H21Q16 42 16 37'),
      line('brown', 1, 'M16.5 16Q22 26 31.5 29M16.5 33L23 24.5'),
    ),
  ],
  cake: () => [
    fold('china', bar(40, 44, 3.5, 1.7)),
    labelled('cocoa', bar(19, 36, 21), 'cream', 31, 34),
    fold(
      'pink',
      'M5 20Q5 15 10 15H38Q43 15 43 20V24a3.8 3.8 0 0 1-7.6 0a3.8 2.5 0 0 1-7.6 0a3.8 4.5 0 0 1-7.6 0a3.8 2.5 0 0 1-7.6 0a3.8 3.8 0 0 1-7.6 0',
    ),
    cut('cream', dots(3, '12,14 36,14'), oval(24, 14.5, 5.5, 2.5)),
    line('greenDark', 1.2, 'M24 7Q25 3 28 2.5'),
    cut('red', disc(24, 9.5, 3.8)),
  ],
  muffin: () => [
    fold('sky', mirror('M39 24L35 45')),
    line('blue', 1.2, 'M15.5 29L17.5 43M21.2 29L21.8 43M26.8 29L26.2 43M32.5 29L30.5 43'),
    fold('crust', mirror('M24 5C31 5 35 8 37 12C45 15 46 27 37 27Q33 29 30 27Q27 29 24 28')),
    cut('navyDark', dots(1.9, '12,20 19,12 22,21 30,13 35,21')),
  ],
  donut: () => [
    fold('crust', withHoles(disc(24, 24, 21), disc(24, 24, 5.5))),
    fold('pink', withHoles(cloud(24, 23.5, 16.5, 16, 10), disc(24, 24, 8))),
    line('white', 1.7, 'M13 16l2-2M30 11l3 1M35 30l-1 3M15 32l2 2'),
    line('teal', 1.7, 'M21 11l3-1M37 21l1 3M23 36l3 1'),
    line('yellow', 1.7, 'M10 23l1 3M33 16l2 1'),
  ],
  pie: () => [
    steam('chinaDark', '19,11 29,11'),
    fold('steel', mirror('M43 30L38 41')),
    fold('crust', mirror('M24 14C34 14 41 21 43 29')),
    cut('berry', leaf(24, 17.5, 24, 25, 2.6), leaf(18, 18.5, 14, 25, 2.6), leaf(30, 18.5, 34, 25, 2.6)),
    fold('kraft', dots(3.4, '6,30 12,30 18,30 24,30 30,30 36,30 42,30')),
  ],
  pancakes: () => [
    fold('china', mirror('M46 38Q43 43 35 43')),
    fold('crust', bar(31.5, 37, 7, 3.5) + bar(16.5, 37, 7, 3.5)),
    fold('kraft', bar(24, 39, 7, 3.5)),
    cut('brownDark', 'M11 16H37Q39 21 34 21V25a2 2 0 0 1-4 0V22H22V30a2.2 2.2 0 0 1-4.4 0V22Q9 22 11 16'),
    fold('yellow', bar(11, 11, 6, 1.2)),
  ],
  sandwich: () => [
    cut('crust', 'M3 27L24 35L45 25V30L24 41L3 32'),
    cut('red', oval(12, 28, 8, 3, 22), oval(35, 27, 9, 3, -26)),
    cut('yellow', 'M15 27H33L24 37'),
    cut('green', dots(3, '4.5,22 9.3,24 14,26 19,27.5 24,29 29,27 34,24.7 39,22.3 43.5,20')),
    fold('crust', 'M3 16L24 7L45 14V19L24 29L3 21'),
    cut('cream', 'M5.5 16L24 8.3L42.5 14.3L24 23'),
  ],
  pizza: () =>
    turn(
      18,
      fold('yellow', mirror('M24 8Q34 8 41 12L24 47')),
      cut('red', dots(3.3, '18,19 30,21 23.5,31')),
      cut('forest', grains(3.6, 1.8, '24.5,15.5 19.5,26 34,16 25,38')),
      fold('crust', mirror('M24 3Q34 3 42 7C45 9 43 14 39.5 13Q32 9.5 24 9.5')),
    ),
} satisfies Drawings;
