import type { Paper } from '../paper/palette';
import { cut, fold, foldAcross, line, place, turn, type Collage } from '../paper/pieces';
import { band, bar, cloud, disc, dots, grains, leaf, mirror, oval } from '../paper/shapes';
import { balls, leaves, type Drawings } from './parts';

const TUBER = 'M5 25C4 16 14 12 23 13C31 11 43 14 43 24C43 33 34 37 24 36C15 37 6 34 5 25';
const RADISH = 'M24 20C32 20 36 25 36 30C36 39 26 40 24 51C22 40 12 39 12 30C12 25 16 20 24 20';

export const VEGETABLES = {
  tomato: () => [
    fold('red', mirror('M24 12C36 9 44 17 44 27C44 37 35 43 24 43')),
    fold('green', mirror('M25.3 5L25.5 11L33 8L30.5 13L38 16.5L29 17L29.5 23L24 18.5')),
    line('coral', 2.2, 'M9 28Q9 23 12 20.5'),
  ],
  potato: () => [
    place(29, 16, 0.8, 15, foldAcross('brown', TUBER, 27)),
    place(
      22,
      29,
      1,
      -14,
      foldAcross('kraft', TUBER, 28),
      cut('brownDark', grains(2.6, 1.5, '13,22 22,18 30,23 20,27 35,28 25,32')),
    ),
  ],
  'sweet-potato': () => [
    place(
      23,
      20,
      1,
      -32,
      foldAcross(
        'berry',
        'M2 23C8 21 10 13 21 14C30 13 36 19 45 20Q48 22 45 24C39 27 37 34 26 33C14 36 9 28 2 27Q0 25 2 23',
        26,
      ),
      line('pinkDark', 1.2, 'M14 20v3M22 17.5v3M31 20v3'),
    ),
    cut('berryDark', disc(34, 33, 10)),
    fold('orange', disc(34, 33, 8.3), 34),
  ],
  onion: () => [
    line('creamDark', 1.6, 'M24 41V46M22 41L19 45.5M26 41L29 45.5'),
    fold('crust', mirror('M24 6L28 2L27 10C31 15 42 18 42 29C42 38 33 43 24 43')),
    line('butter', 1.3, 'M22 13C11 22 9 34 18 40M23.5 16C20 24 19.5 33 22 40'),
    line('brown', 1.3, 'M26 13C37 22 39 34 30 40'),
  ],
  'spring-onion': () => [place(19, 23, 1, 14, springOnion('forest')), place(28, 26, 1, 36, springOnion('green'))],
  garlic: () => [
    cut('kraftDark', 'M19 41H29L30 46L26 44.5L24 46.5L22 44.5L18 46'),
    fold('cream', mirror('M26.5 4C26 16 43 17 43 31C43 39 35 43 24 43')),
    fold('white', mirror('M24 13C26 20 33 23 33 32C33 39 28 43 24 43')),
    line('lilacDark', 1.2, 'M24 20V41M17 21C10 26 9 33 12 37M31 21C38 26 39 33 36 37'),
  ],
  ginger: () => [
    foldAcross(
      'kraft',
      'M5 32C7 27 13 27 15 25C15 22 9 21 9 16C9 10 17 9 19 14Q20 19 23 19C26 18 24 13 27 10C31 6 38 10 35 15Q33 19 36 20C39 17 46 19 45 25C44 30 38 29 35 31C38 36 34 41 29 39Q26 38 25 36C20 36 18 41 10 42',
      30,
    ),
    cut('yellow', oval(7.6, 37, 3.6, 5.6, -24)),
    line(
      'brown',
      1.1,
      'M12 18Q14 15.5 17 16M28 14Q30 13.5 32 15.5M15 29Q18 32 18 36M23 24Q26 27 25.5 31M37.5 22Q39 24 38.5 27',
    ),
  ],
  carrot: () =>
    turn(
      38,
      leaves('green', 5, [24, 12, 24, -6], [24, 12, 14, -2], [24, 12, 34, -2]),
      fold('orange', mirror('M24 9C29 9 32.5 11 32 17C31 28 27 50 24 50')),
      line('crustDark', 1.3, 'M17 19H22M19 28H23M21 37H24'),
    ),
  radish: () =>
    turn(
      20,
      line('greenDark', 2, 'M24 22V12M23 22L18 14M25 22L30 14'),
      leaves('green', 8, [20, 17, 10, 3], [28, 17, 38, 3]),
      leaves('forest', 8, [24, 15, 24, -2]),
      fold('berry', RADISH),
      fold('pink', band(RADISH, 38, 52)),
    ),
  broccoli: () => [
    fold('sprout', mirror('M24 22H37Q29 32 30 43Q27 45 24 45')),
    cut('forestDark', 'M19 24L21.5 33L23 24M25 24L26.5 33L30 24'),
    fold('forest', cloud(24, 17, 18, 11, 9)),
    cut('green', dots(1.2, '12,16 16,20 17,12 22,15 29,11 31,19 36,16')),
  ],
  cauliflower: () => [
    cut('forest', oval(24, 30, 20, 14)),
    fold('cream', cloud(24, 20, 15, 13, 10)),
    line('kraft', 1.2, 'M15 17q2-3 5-1M26 13q3-2 5 1M22 23q2-3 5-1M31 21q2-2 4 0'),
    leaves('green', 11, [24, 44, 3, 22], [24, 44, 45, 22]),
  ],
  cabbage: () => [
    cut('forest', cloud(24, 27, 19, 15, 7)),
    fold('sprout', disc(24, 22, 15.5)),
    line('green', 1.3, 'M14 13Q27 16 31 30M32 11Q26 13 24 17'),
    cut('greenDark', 'M42 18C46 34 37 44 22 44C20 32 29 20 42 18'),
    cut('green', 'M6 18C2 34 12 45 28 44C29 31 19 20 6 18'),
    line('sprout', 1.3, 'M23 41Q14 34 10 24M16 34L9.5 33M16 34L17 28M31 38Q36 33 38 25'),
  ],
  lettuce: () => [
    fold('forest', cloud(24, 19, 11, 15, 11)),
    place(16, 27, 1, -24, fold('green', cloud(24, 24, 9, 15, 11))),
    place(32, 27, 1, 24, fold('green', cloud(24, 24, 9, 15, 11))),
    fold('sprout', cloud(24, 30, 9, 13, 10)),
    line('white', 1.5, 'M24 43V23M24 37L19.5 32M24 37L28.5 32M24 31L20.5 27M24 31L27.5 27'),
  ],
  'leafy-greens': () => [
    place(15, 25, 0.9, -30, spinach('green')),
    place(33, 25, 0.9, 30, spinach('green')),
    place(24, 22, 1.05, 0, spinach('forest')),
  ],
  herbs: () =>
    turn(
      22,
      line('forestDark', 2, 'M24 47V12'),
      leaves('forest', 8, [24, 39, 7, 31], [24, 39, 41, 31]),
      leaves('green', 7, [24, 28, 9, 18], [24, 28, 39, 18], [24, 18, 24, 0]),
      leaves('sprout', 4.5, [24, 19, 14, 10], [24, 19, 34, 10]),
    ),
  cucumber: () => [
    place(
      21,
      21,
      1,
      45,
      fold('forest', bar(0, 14, 48, 7)),
      line('green', 1.3, 'M20.5 8v5M20.5 18v6M20.5 30v8M27 12v5M27 24v6'),
    ),
    cut('forestDark', disc(34, 34, 10)),
    fold('sprout', disc(34, 34, 8.4), 34),
    cut('white', grains(3.4, 1.8, '31,36 32,30.7 37,32 36,37.5')),
  ],
  eggplant: () => [
    cut('purpleDark', 'M30 10L40 17C37 30 29 45 15 45C4 45 1 31 11 26C20 22 25 18 30 10'),
    cut('purple', 'M30 10L35 13.5C30 26 20 37 6 40C3 35 5 29 11 26C20 22 25 18 30 10'),
    line('lilac', 1.8, 'M9.5 33Q11 30 16 28'),
    cut('green', 'M24 15Q28 7 35 8L39 2.5L42 4.5L38.5 10Q43 15 40 23L36 17L32 20L31 14Z'),
  ],
  'bell-pepper': () => [
    line('greenDark', 3.2, 'M24 13Q23 6 28 4'),
    fold('red', mirror('M24 14C32 8 42 11 41 22C40 32 39 44 32 44Q28 44 24 40')),
    cut('berryDark', mirror('M24 13C34.5 12 33.5 24 32 33C31 41 28.5 45 24 45')),
    fold('red', mirror('M24 13C33 12 32.5 24 31 33C30 41 28 45 24 45')),
    fold('green', mirror('M24 9.5Q30 10 32 14Q27 14 24 17')),
    line('coral', 2, 'M11 24Q10.5 19 13 17'),
  ],
  chili: () => [
    line('greenDark', 2.6, 'M36 12Q37 6 42 4'),
    cut('redDark', 'M29 13L41 16C41 34 24 47 3 40C19 37 27 28 29 13'),
    cut('red', 'M29 13L36 15C35 32 22 42 3 40C19 37 27 28 29 13'),
    cut('green', 'M27.5 15C29 7 42 8 42.5 18L38 16L34.5 18L32 15Z'),
  ],
  corn: () =>
    turn(
      28,
      fold('yellow', mirror('M24 0C31 0 33 14 33 26Q33 40 24 42')),
      line('crust', 1, 'M21.5 2Q19.5 16 21 36M26.5 2Q28.5 16 27 36M18.5 7H29.5M17 12H31M16 17H32M16 22H32M16 27H32'),
      cut('greenDark', 'M39 18C38 32 37 45 25 46L24 50H21.5C19 34 28 22 39 18'),
      cut('green', 'M9 17C10 32 11 46 26 46C28 34 20 22 9 17'),
    ),
  peas: () =>
    turn(
      -35,
      line('greenDark', 2, 'M44 23Q49 22 48 16'),
      cut('forestDark', leaf(0, 24, 46, 23, 17)),
      balls('sprout', 4.5, '10.5,23 19,22 27.5,22 36,22.5'),
      cut('green', 'M0 24Q23 29 46 23C38 38 9 38 0 24'),
    ),
  mushroom: () =>
    turn(
      8,
      cut('creamDark', oval(24, 26, 18, 4.5)),
      fold('cream', mirror('M29 24Q29 32 32 40Q32 45 24 45')),
      fold('brown', mirror('M24 5C36 5 44 15 44 23Q44 26.5 38 26Q30 25 24 25')),
      cut('kraft', oval(14, 15, 3.5, 2, -40), disc(21, 10.5, 1.5)),
    ),
  pumpkin: () => [
    cut('forest', 'M21 15Q22 8 25 4L30 6Q27 10 27 15'),
    cut('orangeDark', oval(13, 28, 11, 14), oval(35, 28, 11, 14)),
    cut('orange', oval(11.5, 28, 9.5, 13)),
    cut('crustDark', oval(24, 28, 12, 15.5)),
    fold('orange', oval(24, 28, 10.5, 15.5)),
  ],
  celery: () =>
    turn(
      25,
      cut('forest', cloud(15, 8, 5, 5, 6), cloud(33, 8, 5, 5, 6)),
      cut('green', cloud(24, 4, 6, 6, 7)),
      cut('sproutDark', mirror('M24 30L30 10L35 11Q31 28 33 43Q32 49 24 49')),
      cut('sprout', mirror('M26.5 8Q26 30 29 46Q27 49 24 49')),
      line('green', 1, 'M23 17L22 45M25 22L26 45M16.5 18Q18.5 30 17.5 42'),
    ),
  asparagus: () =>
    turn(
      25,
      place(17, 26, 0.95, -6, spear()),
      place(31, 26, 0.95, 6, spear()),
      spear(),
      fold('purple', bar(33, 19, 4.5, 1)),
    ),
} satisfies Drawings;

function springOnion(top: Paper): Collage {
  return [
    line('kraft', 1.1, 'M24 43V48M23 43L20.5 47M25 43L27.5 47'),
    fold(top, mirror('M25.3 0L25 16L30 2L32.5 3L27 26V30')),
    cut('sprout', bar(24, 6, 7)),
    fold('cream', mirror('M27 30C27 35 29 37 29 40Q28.5 44 24 44')),
  ];
}

function spinach(paper: Paper): Collage {
  return [
    fold(paper, mirror('M24 3C32 7 35 15 34 22Q33 31 24 33')),
    line('sproutDark', 1.5, 'M24 45V11M24 27L18.5 22M24 27L29.5 22M24 20L20 16M24 20L28 16'),
  ];
}

function spear(): Collage {
  return [
    fold('green', bar(9, 5.5, 38, 1)),
    cut('forest', mirror('M24-1Q29 5 28 10L26.5 14L24 11.5'), 'M21.3 18l3 3-3 2M26.7 24l-3 3 3 2'),
  ];
}
