import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../../services/haptics';
import { color, radius, size } from '../../styles/theme';
import { Glyph, type GlyphName } from '../icon/glyph';
import { Tappable } from './tappable';

interface IconButtonProps {
  label: string;
  glyph: GlyphName;
  onPress(): unknown;
  tone?: 'plum' | 'white' | 'danger';
  /** Draws the round header button behind the glyph. */
  isRound?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, glyph, onPress, tone = 'plum', isRound, disabled }: IconButtonProps): ReactNode {
  const press = (): void => {
    haptics.press();
    onPress();
  };
  return (
    <Tappable label={label} onPress={press} disabled={disabled} style={styles.target}>
      <View style={[styles.face, isRound && styles.round]}>
        <Glyph name={glyph} color={color[tone]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  face: { width: size.roundButton, height: size.roundButton, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radius.pill, backgroundColor: color.fill },
});
