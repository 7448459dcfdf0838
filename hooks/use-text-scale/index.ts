import { useWindowDimensions } from 'react-native';

/** The system's text size, where 1 is normal. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
