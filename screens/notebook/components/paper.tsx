import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { color, radius, shadow, size, space } from '../../../styles/theme';

const COIL_GAP = 44;
const COIL_REACH = 13;
const COIL_WIDTH = 32;

/** The wire, from behind the page round to its punched holes. */
const Spiral = memo(function Spiral({ height }: { height: number }) {
  const coils = (shape: (y: number) => string): string =>
    Array.from({ length: Math.floor(height / COIL_GAP) }, (_, index) => shape((index + 0.7) * COIL_GAP)).join('');
  const wire = coils((y) => `M12 ${y + 4}C1 ${y + 5} 1 ${y - 3} 12 ${y - 3}Q20 ${y - 3} 25 ${y}`);
  return (
    <View aria-hidden style={styles.spiral}>
      <Svg width={COIL_WIDTH} height={height} fill="none" strokeLinecap="round">
        <Path d={coils((y) => `M25 ${y}h.01`)} stroke={color.hole} strokeWidth={9} />
        <Path d={wire} stroke={color.wire} strokeWidth={4} />
        <Path d={coils((y) => `M7 ${y - 3}Q16 ${y - 5} 22 ${y - 2.3}`)} stroke={color.wireShine} strokeWidth={1.2} />
      </Svg>
    </View>
  );
});

/** The notebook's sheet, with its margin and spiral. Rows bring their own rules, so that those scroll with them. */
export function Paper({ height, children }: { height: number; children: ReactNode }): ReactNode {
  return (
    <View style={styles.book}>
      <View style={styles.sheet}>
        <LinearGradient colors={color.paperShade} start={[0, 0]} end={[1, 0]} style={styles.margin} />
        {children}
      </View>
      <Spiral height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  book: { flex: 1, paddingLeft: space.xl, paddingRight: space.md },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderTopRightRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    borderTopWidth: size.pageEdge,
    borderColor: color.lime,
    backgroundColor: color.paper,
    boxShadow: shadow.page,
  },
  margin: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.margin,
    borderRightWidth: size.hairline,
    borderColor: color.margin,
  },
  spiral: { position: 'absolute', top: 0, left: space.xl - COIL_REACH, pointerEvents: 'none' },
});
