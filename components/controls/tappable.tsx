import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { motion, size } from '../../styles/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** Its accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a name, a role and room for a thumb, and shows that it is pressed. */
export function Tappable({ label, role = 'button', style, ...rest }: TappableProps): ReactNode {
  // On the web, only buttons answer the space bar by themselves.
  const onKeyDown = (event: { key?: string; preventDefault(): void }): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    rest.onPress?.(event as never);
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...({ onKeyDown } as object)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  pressed: { opacity: motion.pressedOpacity },
  disabled: { opacity: motion.disabledOpacity },
});
