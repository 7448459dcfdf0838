import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { PLATFORM } from '../../consts/platform';

const THIN_BAR = PLATFORM === 'web' && ({ scrollbarWidth: 'thin' } as object);

/** A row that scrolls sideways. In a browser it keeps its scroll bar, which is all that a mouse can move it by. */
export function SideScroller({ style, ...rest }: ScrollViewProps & { ref: Ref<ScrollViewInstance> }): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={PLATFORM === 'web'} style={[THIN_BAR, style]} {...rest} />
  );
}
