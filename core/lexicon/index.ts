export { nameKey } from './keys';
export { placeName } from './place-name';
