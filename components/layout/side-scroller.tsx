import type { ReactNode, Ref, WheelEvent } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { PLATFORM } from '../../consts/platform';

const THIN_BAR = PLATFORM === 'web' && ({ scrollbarWidth: 'thin' } as object);

const TAKES_WHEEL = {
  onWheel({ currentTarget, deltaX, deltaY }: WheelEvent) {
    if (Math.abs(deltaY) > Math.abs(deltaX)) currentTarget.scrollLeft += deltaY;
  },
} as object;

interface SideScrollerProps extends ScrollViewProps {
  ref: Ref<ScrollViewInstance>;
  /** A mouse wheel moves it. Not for a row inside something that the wheel scrolls. */
  takesWheel?: boolean;
}

/** A row that scrolls sideways. In a browser it keeps its scroll bar, for a mouse to move it by. */
export function SideScroller({ style, takesWheel, ...rest }: SideScrollerProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={PLATFORM === 'web'}
      style={[THIN_BAR, style]}
      {...(takesWheel && TAKES_WHEEL)}
      {...rest}
    />
  );
}
