import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '../../styles/theme';
import { Glyph } from '../icon/glyph';
import { Tappable } from './tappable';
import { Text } from './text';

/** The inked box, with a tick that overshoots it as a pen's would. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View style={styles.box}>
      {isChecked && (
        <View style={styles.tick}>
          <Glyph name="check" size={size.icon} color={color.tick} />
        </View>
      )}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange(isChecked: boolean): unknown;
}

export function Checkbox({ label, isChecked, disabled, onChange }: CheckboxProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <Text style={styles.label}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: size.checkbox,
    height: size.checkbox,
    borderRadius: radius.sm,
    borderWidth: size.stroke,
    borderColor: color.plum,
  },
  tick: { position: 'absolute', left: -space.xs - space.xxs, bottom: -space.xs - space.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
