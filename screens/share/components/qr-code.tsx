import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { color, size } from '../../../styles/theme';

/** The blank margin that scanners need, in squares. */
const BORDER = 4;

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { side, path } = useMemo(() => {
    const { data } = encode(text, { border: BORDER });
    const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
    return { side: data.length, path: squares.join('') };
  }, [text]);
  return (
    <View role="img" aria-label={label}>
      <Svg width={size.posterIcon} height={size.posterIcon} viewBox={`0 0 ${side} ${side}`} aria-hidden>
        <Path d={path} fill={color.plum} />
      </Svg>
    </View>
  );
}
