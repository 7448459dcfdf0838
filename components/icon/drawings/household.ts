import { withHoles } from '../paper/geometry';
import { cut, fold, foldAcross, line, place, turn } from '../paper/pieces';
import { bar, box, cloud, disc, dots, drop, heart, mirror, oval, scatter, star } from '../paper/shapes';
import { balls, labelled, paw, sparkles, type Drawings } from './parts';

export const HOUSEHOLD = {
  'toilet-paper': () => [
    cut('chinaDark', 'M30 20H45L43.5 23L45 26L43.5 29L45 32L43.5 35L45 38L43.5 41H24'),
    fold('china', 'M6 12H36V38A15 6 0 0 1 6 38', 27),
    cut('skyDark', oval(21, 12, 15, 6.5)),
    cut('white', oval(21, 12, 13.7, 5.4)),
    cut('kraftDark', oval(21, 12, 5.5, 2.5)),
    line('blue', 1.1, 'M27 21v2M27 26.5v2M27 32v2M27 37.5v2'),
  ],
  'paper-towel': () => [
    fold('brown', bar(1, 4, 10, 2) + bar(42, 28, 4, 2)),
    cut('chinaDark', 'M30 11H43L41.5 15L43 19L41.5 23L43 27L41.5 31L43 35L41.5 40H30'),
    cut('china', bar(7, 21, 35, 2.5)),
    cut(
      'teal',
      scatter('19,14 29,14 24,21 19,28 29,28 24,35', (x, y) => star(x, y, 2.6, 1.3, 4)),
    ),
  ],
  tissues: () => [
    fold('china', 'M17 25L11 10Q18 11 22 4Q28 10 37 8L31 25'),
    fold('teal', bar(23, 40, 20, 2), 35),
    cut('forestDark', bar(23, 18, 2.2, 1)),
    cut(
      'white',
      scatter('11,34 20,36 29,33', (x, y) => heart(x, y, 3)),
    ),
  ],
  'spray-bottle': () => [
    line('slate', 2.2, 'M20 9Q19 15 15 17'),
    labelled('teal', 'M22 14H30C30 22 36 25 36 33V43Q36 46 33 46H17Q14 46 14 43V35C14 28 22 24 22 14', 'cream', 32, 41),
    cut('orange', 'M14 3H30Q35 4 36 10H30.5V15H21.5V10H14'),
    cut('slate', box(11, 4, 3.5, 5, 1)),
    cut('skyDark', dots(1.2, '7,6.5 3,3 2,7 3,11')),
    sparkles('teal', 4, '24,36.5'),
  ],
  detergent: () => [
    fold('yellow', box(12, 3, 11, 8, 1.5), 19),
    fold('blue', withHoles('M11 10H31Q40 10 40 20V41Q40 45 36 45H11Q7 45 7 41V20Z', box(30, 15, 5.5, 13, 2.7)), 27),
    cut('white', disc(18.5, 31, 8.5)),
    cut('orange', 'M16 26Q18.5 28 21 26L25 28.5L23.5 31L22 30.3V36H15V30.3L13.5 31L12 28.5'),
  ],
  'dish-soap': () => [
    fold('red', mirror('M26 2V6H28.5V11')),
    fold('green', mirror('M28 10C36 14 34 21 32.5 26C32 31 36 35 35 42Q34.5 46 31 46')),
    cut('white', disc(24, 35, 7)),
    line('skyDark', 1.3, disc(24, 35, 4), disc(39, 13, 3.6), disc(36, 4, 2.2), disc(9, 20, 2.6)),
  ],
  sponge: () => [
    turn(
      -12,
      fold('yellow', bar(21, 40, 16, 4), 35),
      fold('forest', bar(16, 40, 7, 2), 35),
      cut('crust', dots(1.5, '10,28 17,32 23,27 30,32 39,29')),
    ),
    balls('sky', 4, '13,11'),
    balls('sky', 2.6, '22,6 29,8'),
  ],
  'trash-bag': () => [
    fold('slate', mirror('M24 5L27 3L29 5L33 3L27.5 13C37 17 43 29 42 38Q41 45 33 45')),
    line('steelDark', 1.3, 'M20 19Q14 25 13 33M27 20Q31 25 32 30'),
    line('yellow', 2.4, 'M20 13H28L35 11M28 13L34 17'),
  ],
  foil: () =>
    turn(
      -18,
      cut('steel', 'M6 18H40L43 39L39 37L36 39.5L32 37L28 39.5L24 37L20 39.5L16 37L12 39.5L9 37'),
      cut('china', 'M21 23H28L17 35H10M32 23H35L24 35H21'),
      foldAcross('steel', 'M6 8H41V22H6A3.5 7 0 0 1 6 8', 18),
      line('white', 1.8, 'M8 12H33'),
      cut('slate', oval(41, 15, 3.8, 7)),
      cut('kraft', oval(41, 15, 2.2, 4.4)),
    ),
  broom: () =>
    turn(
      30,
      fold('brown', bar(-5, 3.6, 32, 1.8)),
      fold('yellow', mirror('M30 28Q35 37 36 48')),
      line('crustDark', 1.1, 'M19.5 37L17.5 47M24 37V47M28.5 37L30.5 47'),
      fold('red', mirror('M24 24Q31 24 32 32')),
    ),
  candle: () => [
    fold('purple', bar(20, 19, 22, 1.5)),
    fold('lilac', 'M14.5 19H33.5V25a2 2 0 0 1-4 0a2.5 2 0 0 0-5-1V29a2.2 2.2 0 0 1-4.5 0V24H14.5'),
    fold('yellow', mirror('M40 40Q38 45 32 45')),
    fold('orange', drop(24, 12, 5)),
    cut('butter', drop(24, 14, 2.2)),
    line('cocoa', 1.2, 'M24 16V19'),
  ],
  battery: () =>
    turn(
      22,
      fold('steel', bar(2, 8, 5, 1)),
      labelled('green', bar(5.5, 20, 40, 2.5), 'slate', 0, 18),
      cut('white', 'M26 22L18.5 33H23L22 41L29.5 30H25'),
    ),
  'light-bulb': () => [
    cut('slate', oval(24, 43, 4, 3)),
    fold('steel', bar(34, 13, 9, 2)),
    fold('yellow', mirror('M24 3C33 3 39 10 39 17C39 26 31 28 31 35')),
    line('white', 1.5, 'M22 33L19 20L22 22L24 19L26 22L29 20L26 33'),
    line('slate', 1, 'M18.5 38.5H29.5'),
  ],
  pan: () =>
    turn(
      -38,
      foldAcross('brown', withHoles(box(33, 21, 21, 6, 3), disc(50.5, 24, 1.2))),
      cut('slateDark', disc(18, 24, 17)),
      foldAcross('slate', disc(18, 24, 14)),
      cut('white', cloud(18, 24, 7.5, 7, 5)),
      cut('yellowDark', disc(18.5, 24, 3.7)),
    ),
  cup: () => [
    fold('red', mirror('M38 8L34 43Q33.7 45 32 45')),
    fold('china', bar(5, 31, 4, 2)),
    line('coral', 1.3, 'M12.5 17H35.5M13 21H35M15 38H33'),
  ],
  clothes: () => [
    fold('teal', mirror('M24 11Q29 11 31 6L38 8L47 18L40 24L36 20V43')),
    cut('white', bar(24, 24, 3), bar(31, 24, 3)),
    line('forestDark', 1.8, 'M17.3 7Q19 12 24 12T30.7 7'),
  ],
  'dog-bone': () =>
    turn(
      -35,
      foldAcross('kraft', mirror('M24 19.5H34C34 11 46 11 46 19Q46 22.5 43 24Q46 25.5 46 29C46 37 34 37 34 28.5H24')),
      cut('brown', dots(0.9, '18,24 24,24 30,24')),
    ),
  cat: () => [
    fold('orange', mirror('M24 13Q28 13 30 14L40 5Q43 14 41 21C47 34 37 43 24 43')),
    cut('pink', 'M10 10L15 15L10 18M38 10L33 15L38 18'),
    cut('cream', oval(24, 35, 7.5, 5.5)),
    cut('cocoaDark', oval(16, 27, 1.8, 2.5), oval(32, 27, 1.8, 2.5), 'M21.5 31H26.5L24 34'),
    line('cocoa', 1, 'M12 32L2 30M12 35L3 37M36 32L46 30M36 35L45 37M20.5 36Q23 38 24 34Q25 38 27.5 36'),
  ],
  'pet-bowl': () => [
    balls('brown', 3.6, '18,15 25,13 31,16'),
    balls('brown', 3.6, '12,20 19,21 26,20 35,20'),
    fold('red', mirror('M39 21Q41 21 41.5 23L46 39Q46 41 44 41')),
    place(24, 31, 0.42, 0, paw('white')),
  ],
} satisfies Drawings;
