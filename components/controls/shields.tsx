import { observer } from 'mobx-react';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TIMING } from '../../consts/timing';
import { tapGuard, type Area } from '../../state/tap-guard';

/** A browser would otherwise take the focus, and so the keyboard, from a field that has just opened. */
const KEEPS_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() } as object;

/** Lies over its parent and takes the touches. A list around it still scrolls. */
export function Shield({ style, ...rest }: ViewProps): ReactNode {
  return (
    <View testID="shield" collapsable={false} style={[StyleSheet.absoluteFill, style]} {...KEEPS_FOCUS} {...rest} />
  );
}

/** When this leaves the screen, whatever it hid is shielded. With no area, it hid the whole screen. */
export function ShieldOnClose({ area = {} }: { area?: Area }): ReactNode {
  const shield = useEffectEvent(() => tapGuard.shield(area));
  useLayoutEffect(() => () => shield(), []);
  return null;
}

/** The guard's shields, above everything else in the app. */
export const Shields = observer(function Shields() {
  return (
    <View collapsable={false} style={styles.screen}>
      {tapGuard.shields.map(({ id, area }) => (
        // A browser picks a tap's target when the finger lifts, so the shield must last until then.
        <Shield key={id} style={area} onTouchStart={() => tapGuard.shield(area, TIMING.lift)} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
});
