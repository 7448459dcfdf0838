import { cut, fold } from '../paper/pieces';
import { leaf, mirror } from '../paper/shapes';

export const FRUIT = {
  apple: () => [fold('red', mirror('M24 15C32 9 42 14 42 26C42 37 33 47 24 43')), cut('green', leaf(24, 14, 35, 4, 7))],
};
