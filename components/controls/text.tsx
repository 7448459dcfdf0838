import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTextScale } from '../../hooks/use-text-scale';
import { color, font, typeSize } from '../../styles/theme';

export interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  size?: keyof typeof typeSize;
  weight?: 'regular' | 'medium';
  tone?: 'text' | 'textSoft' | 'plum' | 'white' | 'lime' | 'danger';
  centered?: boolean;
}

const LEADING = 1.35;

/** The system's text size is applied here, since browsers ignore it for pixel sizes and Android bends it. */
export function Text({
  size = 'md',
  weight = 'regular',
  tone = 'text',
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const fontSize = typeSize[size] * useTextScale();
  const look = { fontSize, lineHeight: Math.round(fontSize * LEADING), fontFamily: font[weight], color: color[tone] };
  return <NativeText allowFontScaling={false} style={[look, centered && { textAlign: 'center' }, style]} {...rest} />;
}

export function Title(props: TextProps): ReactNode {
  return <Text role="heading" size="xl" weight="medium" tone="plum" {...props} />;
}
