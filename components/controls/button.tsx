import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { haptics } from '../../services/haptics';
import { color, radius, size, space } from '../../styles/theme';
import { Glyph, type GlyphName } from '../icon/glyph';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const LOOKS = {
  primary: { tone: 'plum', backgroundColor: color.lime, borderColor: color.lime },
  secondary: { tone: 'plum', backgroundColor: color.white, borderColor: color.border },
  danger: { tone: 'danger', backgroundColor: color.white, borderColor: color.border },
  outline: { tone: 'plum', backgroundColor: color.paper, borderColor: color.plum },
  plain: { tone: 'plum', backgroundColor: 'transparent', borderColor: 'transparent' },
  onDark: { tone: 'white', backgroundColor: color.onVeil, borderColor: 'transparent' },
} as const;

const BULKS = {
  small: { text: 'sm', minHeight: size.touch },
  normal: { text: 'md', minHeight: size.button },
  big: { text: 'xxl', minHeight: size.bigButton },
} as const;

interface ButtonProps extends Pick<TappableProps, 'label' | 'subject' | 'style'> {
  onPress(): unknown;
  look?: keyof typeof LOOKS;
  bulk?: keyof typeof BULKS;
  glyph?: GlyphName;
  isBusy?: boolean;
  disabled?: boolean;
  /** The most lines that the label may take. */
  lines?: number;
}

/** A pill. */
export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, look = 'primary', bulk = 'normal', glyph, isBusy, disabled, lines, subject, style } = props;
  const { tone, ...paint } = LOOKS[look];
  const { text: textSize, minHeight } = BULKS[bulk];
  const press = (): void => {
    haptics.press();
    onPress();
  };
  return (
    <Tappable
      label={label}
      subject={subject}
      disabled={isBusy || disabled}
      onPress={press}
      style={[styles.pill, paint, { minHeight }, style]}
    >
      {isBusy && <ActivityIndicator color={color[tone]} aria-hidden />}
      {glyph && <Glyph name={glyph} size={size.smallGlyph} color={color[tone]} />}
      <Text size={textSize} weight="medium" tone={tone} centered numberOfLines={lines} style={styles.text}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
  },
  text: { flexShrink: 1 },
});
