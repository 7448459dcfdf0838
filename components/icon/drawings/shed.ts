import { withHoles } from '../paper/geometry';
import { cut, fold, foldAcross, line, place, turn, type Collage } from '../paper/pieces';
import { bar, box, cloud, disc, dots, drop, grains, mirror, oval } from '../paper/shapes';
import { labelled, leaves, type Drawings } from './parts';

export const SHED = {
  hammer: () =>
    turn(
      35,
      labelled('kraft', bar(8, 6.5, 40, 2.5), 'red', 31, 49),
      foldAcross('steel', 'M8 3H14V5H18L20 3H29Q39 4 42 15Q36 10 29 11V14H19L18 11H14V13H8', 8.5),
    ),
  screwdriver: () =>
    turn(
      45,
      fold('steel', mirror('M25.7-3L27 3L25.5 6V26')),
      fold('red', mirror('M29 23V26Q26.5 28 30 32V45Q30 50 24 50')),
      line('yellow', 1.6, 'M22 34V45M26 34V45'),
    ),
  screw: () =>
    turn(
      35,
      fold('steel', mirror('M29 10V36L24 47')),
      line('slate', 1.8, 'M17.5 20L30.5 17M17.5 26L30.5 23M17.5 32L30.5 29M19.5 38L29.5 35'),
      fold('steel', mirror('M24 7H25.5V2Q35 3 36 11V12')),
    ),
  paint: () => [
    line('slate', 1.6, 'M9 20C7-2 41-2 39 20'),
    labelled('steel', bar(15, 30, 30, 2.5), 'cream', 26, 39),
    fold('china', bar(13, 33, 4, 1.5)),
    fold(
      'teal',
      'M12 13H35V23a2.3 2.3 0 0 1-4.6 0a2 2 0 0 0-4 0V32a2.7 2.7 0 0 1-5.4 0V23a2 2 0 0 0-4 0V25a2.5 2.5 0 0 1-5 0',
    ),
  ],
  tape: () => [
    cut('blueDark', 'M21 33H46L44 35.5L46 38L44 40L46 42H21'),
    fold('blue', withHoles(disc(21, 24, 18), disc(21, 24, 9)), 21),
    fold('kraft', withHoles(disc(21, 24, 11), disc(21, 24, 8.5)), 21),
  ],
  plug: () =>
    turn(
      25,
      line('slate', 3, 'M24 31V35C24 44 34 43 35 37S44 30 46 36'),
      cut('yellowDark', box(17, 1, 3.6, 11, 1.5), box(27.4, 1, 3.6, 11, 1.5)),
      fold('slate', mirror('M37 10V14H35V20Q35 27 28 29V33')),
      cut('yellow', 'M25.5 14L20 21H23.5L22.5 26L28 19H24.5'),
    ),
  flower: () => [
    line('greenDark', 2.5, 'M24 22V46'),
    leaves('green', 6.5, [24, 45, 10, 31], [24, 45, 38, 31]),
    fold('pink', cloud(24, 16, 10, 10, 7)),
    fold('yellow', disc(24, 16, 5)),
  ],
  plant: () => [
    leaves('green', 9, [24, 30, 7, 12], [24, 30, 41, 12]),
    leaves('forest', 10, [24, 29, 24, 1]),
    fold('coral', mirror('M34 31L32 46')),
    fold('red', bar(27, 24, 5.5, 1.2)),
  ],
  seeds: () => [
    fold('kraft', bar(3, 30, 41, 2), 33),
    cut('forest', 'M9 5Q9 3 11 3H37Q39 3 39 5V10H9'),
    cut('white', box(13, 14, 20, 25, 2)),
    leaves('green', 4.5, [23, 26, 15, 19], [23, 26, 31, 18]),
    line('greenDark', 1.4, 'M23 25V33'),
    cut('brown', 'M16 37Q23 28 30 37', grains(4.4, 2.6, '43,42 42,36')),
  ],
  'watering-can': () => [
    line('tealDark', 2.8, 'M36 20C49 17 49 36 38 38M20 18C20 6 34 6 34 18'),
    cut('teal', 'M18 40L5 20L8 18L19 30'),
    fold('teal', 'M18 17H36L39 40Q39 42 37 42H17Q15 42 15 40', 28),
    cut('yellow', 'M0 19L9 12L10 19L6 22'),
    cut('white', drop(27, 32, 3.4)),
  ],
  soil: () => [
    place(35, 16, 1, 25, fold('red', bar(8, 4.5, 12, 2)), fold('steel', mirror('M25 19V23H30V38'))),
    fold('cocoa', 'M2 43C4 35 9 35 11 31C15 23 27 22 32 29C38 31 44 35 46 43'),
    cut('kraftDark', dots(1, '12,38 19,32 23,39 30,34 37,39')),
    line('greenDark', 1.8, 'M19 26V17'),
    leaves('green', 5.5, [19, 19, 8, 12], [19, 18, 27, 8]),
  ],
  charcoal: () => [
    fold(
      'orange',
      'M12 30C6 20 14 16 14 10Q18 12 19 16C23 12 21 6 26 1C27 9 34 11 34 18Q37 17 38 14C42 22 40 27 36 30',
    ),
    cut('yellow', drop(25, 23, 5.5)),
    place(24, 30, 1, 8, coal()),
    place(12, 37, 1, -14, coal()),
    place(36, 37, 1, 18, coal()),
  ],
  pencil: () =>
    turn(
      -135,
      fold('cream', mirror('M24-4L29.5 9')),
      cut('slateDark', mirror('M24-4L26.2 1')),
      fold('yellow', bar(8, 11, 34), 25.5),
      fold('pink', bar(42, 11, 9, 3), 25.5),
      fold('steel', bar(40, 11, 5), 25.5),
    ),
  notebook: () => [
    cut('creamDark', box(12, 6, 29, 39, 2.5)),
    fold('blue', box(9, 3, 30, 39, 2.5), 33),
    cut('white', box(18, 11, 15, 9, 1.5)),
    line('slate', 2, 'M6.5 9h6M6.5 16h6M6.5 23h6M6.5 30h6M6.5 37h6'),
    line('skyDark', 1.1, 'M21 14h9M21 17h6'),
  ],
  scissors: () => [
    cut('steelDark', 'M16 32L23 20L36 2Q37 9 27 24L20 34'),
    cut('steel', 'M32 32L25 20L12 2Q11 9 21 24L28 34'),
    line('orange', 3.6, oval(14.5, 38, 6, 7, 25)),
    line('orangeDark', 3.6, oval(33.5, 38, 6, 7, -25)),
    cut('slate', disc(24, 22.5, 1.5)),
  ],
  envelope: () =>
    turn(
      -8,
      fold('kraft', bar(10, 42, 29, 2)),
      line('brown', 1, 'M5 37L19 24M43 37L29 24'),
      fold('cream', mirror('M43 10Q45 10 45 12L24 29')),
      cut('red', disc(24, 27, 3.6)),
    ),
  glue: () => [
    fold('orange', mirror('M25 1L27 10H30V16')),
    labelled('china', mirror('M30 15Q36 17 36 23V43Q36 46 33 46'), 'navy', 24, 41),
    cut('white', drop(24, 34.5, 3.7)),
  ],
  gift: () => [
    line('yellowDark', 2.6, 'M24 15C20 2 8 6 13 12Q16 15 24 15C28 2 40 6 35 12Q32 15 24 15'),
    fold('berry', bar(22, 32, 23, 1.5)),
    fold('red', bar(15, 37, 9, 1.5)),
    fold('yellow', bar(15, 7, 30)),
  ],
  newspaper: () =>
    turn(
      -6,
      cut('steelDark', box(3, 14, 12, 27, 4)),
      fold('china', 'M10 7H44V37Q44 41 40 41H6Q10 41 10 37', 27),
      cut('slateDark', box(14, 11, 26, 5, 0.7)),
      cut('blue', box(14, 20, 11, 11, 0.7)),
      line('slate', 1.4, 'M29.5 21H39.5M29.5 25.5H39.5M29.5 30H39.5M14.5 35.5H39.5'),
    ),
} satisfies Drawings;

function coal(): Collage {
  return fold('slate', 'M16 18Q24 14 32 18Q35 24 32 30Q24 34 16 30Q13 24 16 18');
}
