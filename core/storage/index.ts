export { hasLists } from './migrations';
