import { observer } from 'mobx-react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useTextScale } from '../../hooks/use-text-scale';
import type { Handwriting as Hand } from '../../services/preferences/types';
import { useAppState } from '../../state/context';
import { color, font, handSize } from '../../styles/theme';

export type HandSize = Exclude<keyof typeof handSize, 'printRatio'>;

interface HandwritingProps extends Omit<TextProps, 'allowFontScaling'> {
  size?: HandSize;
  /** Overrides the setting, for its own samples. */
  hand?: Hand;
  /** Caps the growth of text that is large already. */
  maxScale?: number;
}

const LEADING = 1.2;

export function handStyle(hand: Hand, size: HandSize, scale: number): TextStyle & { fontSize: number } {
  const fontSize = handSize[size] * scale * (hand === 'print' ? handSize.printRatio : 1);
  return { fontSize, fontFamily: font[hand], color: color.plum };
}

export const Handwriting = observer(function Handwriting(props: HandwritingProps) {
  const { size = 'line', hand, maxScale = Infinity, style, ...rest } = props;
  const { settings } = useAppState();
  const scale = Math.min(useTextScale(), maxScale);
  const look = handStyle(hand ?? settings.current.font, size, scale);
  // The script leans, and its last letter would be clipped without room to lean into.
  const spacing = { lineHeight: Math.round(handSize[size] * scale * LEADING), paddingRight: look.fontSize / 6 };
  return <NativeText allowFontScaling={false} style={[look, spacing, style]} {...rest} />;
});
