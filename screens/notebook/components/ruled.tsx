import { observer } from 'mobx-react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { Handwriting, handStyle, type HandSize } from '../../../components/controls/handwriting';
import { useRule } from '../../../hooks/use-rule';
import { useTextScale } from '../../../hooks/use-text-scale';
import { useAppState } from '../../../state/context';
import { color, size } from '../../../styles/theme';

/** How far above its rule a line of writing stands, as a share of the gap between rules. */
export const LIFT = 0.17;
/** How far each font's baseline is below the middle of its line box, in ems. */
const BASELINE = { script: 0.33, print: 0.365 };

interface RuledProps {
  /** The least number of rules that it covers. */
  rules?: number;
  style?: StyleProp<ViewStyle>;
  /** Is told how many rules the content covers. */
  children?: (rules: number) => ReactNode;
}

/** A stretch of the page, with as many rules as its content needs. It observes, since its content reads the state. */
export const Ruled = observer(function Ruled({ rules: least = 1, style, children }: RuledProps) {
  const rule = useRule();
  const [measured, setMeasured] = useState(1);
  const rules = Math.max(least, measured);
  return (
    <View
      style={[styles.ruled, { minHeight: least * rule }, style]}
      onLayout={({ nativeEvent }) => setMeasured(Math.max(1, Math.round(nativeEvent.layout.height / rule)))}
    >
      {Array.from({ length: rules }, (_, index) => (
        <View key={index} style={[styles.rule, { top: (index + 1) * rule - size.hairline }]} />
      ))}
      {children?.(rules)}
    </View>
  );
});

interface OnTheLineProps {
  size?: HandSize;
  role?: 'heading';
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

/** Handwriting whose every line stands on a rule, at any text size and in either font. */
export const OnTheLine = observer(function OnTheLine({ size: handSize = 'line', style, ...rest }: OnTheLineProps) {
  const hand = useAppState().settings.current.font;
  const rule = useRule();
  const { fontSize } = handStyle(hand, handSize, useTextScale());
  const top = Math.round(rule * (0.5 - LIFT) - BASELINE[hand] * fontSize);
  return <Handwriting size={handSize} style={[{ lineHeight: rule, position: 'relative', top }, style]} {...rest} />;
});

const styles = StyleSheet.create({
  ruled: { paddingLeft: size.margin, userSelect: 'none' },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: size.hairline,
    backgroundColor: color.rule,
    pointerEvents: 'none',
  },
});
