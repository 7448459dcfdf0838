import { cut, fold, foldAcross, line, place, turn, type Collage } from '../paper/pieces';
import { band, bar, box, disc, dots, drop, heart, mirror, oval, star } from '../paper/shapes';
import { balls, bowl, labelled, leaves, snowflake, type Drawings } from './parts';

const EGG = 'M24 7C32 7 37 20 37 28C37 36 31 41 24 41C17 41 11 36 11 28C11 20 16 7 24 7';
const POP = 'M13 12A11 11 0 0 1 35 12V33Q35 36 32 36H16Q13 36 13 33';

export const CHILLED = {
  milk: () => [
    fold('china', 'M11 17L16 7H32L37 17V45H11', 29),
    cut('sky', 'M11 17L16 7H32L29 17'),
    cut('blue', box(16, 3, 16, 4.5, 0.8), box(11, 24, 18, 15)),
    cut('blueDark', box(29, 24, 8, 15)),
    cut('white', drop(20, 33.3, 3.5)),
  ],
  eggs: () => [
    place(31, 22, 0.95, 14, fold('kraft', EGG)),
    place(16, 27, 0.95, -10, fold('cream', EGG), line('white', 2, 'M16 26Q16 20 19 16')),
  ],
  cheese: () => [
    cut('butter', 'M3 22L30 7Q41 10 45 19Z'),
    cut('yellow', 'M3 22L45 19V37L3 41'),
    cut(
      'yellowDark',
      'M39 19.4L45 19V37L39 37.6',
      disc(14, 29, 3),
      disc(29, 32, 4),
      disc(19, 36, 1.7),
      disc(24, 24.7, 1.7),
      oval(29, 14.5, 3.5, 1.7),
    ),
  ],
  butter: () => [
    fold('blue', mirror('M47 32Q45 39 37 39'), 35),
    cut('butter', 'M5 21L12 14H42L35 21'),
    cut('yellow', box(5, 21, 30, 11)),
    cut('yellowDark', 'M35 21L42 14V28L38 32H35'),
    place(
      24,
      12,
      1,
      -14,
      foldAcross('yellow', bar(20, 14, 7, 3.5), 24.5),
      line('crust', 1, 'M21 21.5v4M24 21.5v4M27 21.5v4'),
    ),
  ],
  yogurt: () => [
    line('steelDark', 3, 'M27 16L35 4'),
    cut('pink', oval(23, 16, 12, 4)),
    labelled('china', mirror('M39 18L35 43Q34.7 45 32 45'), 'pink', 24, 39),
    fold('blue', bar(16, 35, 3.5, 1.5)),
    cut('red', heart(24, 32.3, 4.8)),
    cut('forest', star(24, 28.5, 3, 1.3, 5)),
  ],
  cream: () => [
    line('skyDark', 3.2, 'M33 16C47 13 46 33 35 35'),
    cut('cream', oval(23, 9.5, 10, 3.5)),
    labelled('sky', 'M6 8Q18 12 34 9C31 18 38 24 38 34Q38 45 29 45H19Q10 45 10 34C10 24 17 18 6 8', 'cream', 27, 37),
    cut('blue', dots(1.6, '15,32 21,32 27,32 33,32')),
  ],
  tofu: () => [
    fold('teal', mirror('M46 35Q43 42 35 42')),
    cut('white', 'M8 19L17 11H40L31 19'),
    cut('cream', box(8, 19, 23, 16), 'M8 19L17 11H40L31 19'),
    cut('white', 'M10 18.3L17.4 12H37.6L30.6 18.3'),
    cut('creamDark', 'M31 19L40 11V29L33 35H31'),
    cut('kraft', dots(0.7, '13,24 19,29 25,24 27,31 12,31')),
    leaves('green', 4, [24, 15, 18, 7], [24, 15, 32, 7]),
  ],
  dip: () => [
    place(33, 14, 1, 20, fold('orange', 'M24 11L34 33H14')),
    fold('sprout', mirror('M24 16Q29 16 31 20Q40 19 42 26')),
    line('green', 1.3, 'M14 23Q20 19 27 22'),
    bowl('berry'),
    cut('cream', dots(1.4, '12,31 18,33 24,33.5 30,33 36,31')),
  ],
  'ice-cream': () => [
    fold('kraft', mirror('M34 23L24 48')),
    line('brown', 1, 'M17 29L27 39M23 27L30 33M31 29L21 39M25 27L18 33'),
    fold('pink', 'M12 19A12 13 0 1 1 36 19C41 23 35 28 31.5 25Q28 29 24 26Q20 29 16.5 25C13 28 7 23 12 19'),
    cut('red', disc(24, 3, 3)),
    line('white', 1.8, 'M16 15Q16.5 11 19 9.5'),
  ],
  'ice-pop': () =>
    turn(
      20,
      fold('kraft', bar(33, 6, 15, 3)),
      labelled('red', POP, 'orange', 14, 26),
      fold('yellow', band(POP, 25, 40)),
      line('white', 1.8, 'M18 20V11Q18 8 20 6.5'),
    ),
  fries: () => [
    line('yellowDark', 4, 'M16 27L14 9M26 27L27 6M33 29L38 13'),
    line('yellow', 4, 'M14 29L9 14M21 29L20 4M29 29L33 8M24 30V13'),
    fold('red', mirror('M24 27Q34 27 39 20L35 45')),
    cut('butter', star(24, 36, 5, 2.4, 5)),
  ],
  ice: () => [place(24, 14, 1, 8, cube()), place(13.5, 33, 1, -8, cube()), place(35, 33, 1, 10, cube())],
  'frozen-bag': () => [
    fold('blue', mirror('M39 7Q36.5 11 38.5 18Q40 24 38.5 30Q36.5 37 39 41')),
    fold('sky', bar(3, 32, 4.5, 1) + bar(40.5, 32, 4.5, 1)),
    place(24, 19, 0.38, 0, snowflake('white', 4.5)),
    balls('sprout', 3, '17,34 31,34'),
    balls('orange', 3, '24,34'),
  ],
} satisfies Drawings;

function cube(): Collage {
  return [fold('sky', bar(14.5, 19, 19, 4), 27), line('white', 1.8, 'M18 25V20Q18 18 20 18H23')];
}
