import type { ViewProps } from 'react-native';

/** A phone's screen reader keeps its own place. */
export const useFocusReturn: (isCovered: boolean) => ViewProps['onFocus'] = () => undefined;
