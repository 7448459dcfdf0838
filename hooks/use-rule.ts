import { size } from '../styles/theme';
import { useTextScale } from './use-text-scale';

/** The distance between the page's rules. It grows with the text, and never shrinks below a thumb. */
export function useRule(): number {
  return Math.round(size.rule * Math.max(1, 1 + (useTextScale() - 1) * 0.7));
}
