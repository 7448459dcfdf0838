import { observer } from 'mobx-react';
import { useState } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useTextScale } from '../../hooks/use-text-scale';
import { useAppState } from '../../state/context';
import { tapGuard } from '../../state/tap-guard';
import type { TextField } from '../../state/text-field';
import { color, font, radius, size, space, typeSize } from '../../styles/theme';
import { handStyle } from './handwriting';
import { Text } from './text';

interface InputProps extends TextInputProps {
  label: string;
  error?: string | null;
  isHandwritten?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

/** What a key changes surprises no finger. */
function byKey<Value>(handle?: ((value: Value) => unknown) | null): (value: Value) => void {
  return (value) => {
    tapGuard.acted(null);
    handle?.(value);
  };
}

/** A text field with its label above and its error below. */
export const Input = observer(function Input({ label, error, isHandwritten, frameStyle, style, ...rest }: InputProps) {
  const { settings } = useAppState();
  const scale = useTextScale();
  const [hasFocus, setHasFocus] = useState(false);
  const type = isHandwritten ? handStyle(settings.current.font, 'small', scale) : { fontSize: typeSize.md * scale };
  return (
    <View style={[styles.frame, frameStyle]}>
      <Text size="xs" weight="medium" tone="textSoft" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoCapitalize="none"
        placeholderTextColor={color.textSoft}
        {...rest}
        onChangeText={byKey(rest.onChangeText)}
        onSubmitEditing={rest.onSubmitEditing && byKey(rest.onSubmitEditing)}
        onFocus={() => setHasFocus(true)}
        onBlur={(event) => {
          setHasFocus(false);
          rest.onBlur?.(event);
        }}
        style={[styles.field, type, hasFocus && styles.focused, !!error && styles.wrong, style]}
      />
      {!!error && (
        <Text role="alert" size="sm" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
});

/** An input bound to a field of the state. */
export const FieldInput = observer(function FieldInput({ field, ...rest }: InputProps & { field: TextField }) {
  return <Input value={field.text} onChangeText={field.set} error={field.error} enterKeyHint="done" {...rest} />;
});

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  field: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: size.stroke,
    borderColor: color.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: color.white,
    color: color.text,
    fontFamily: font.regular,
  },
  focused: { borderColor: color.plum },
  wrong: { borderColor: color.danger },
});
