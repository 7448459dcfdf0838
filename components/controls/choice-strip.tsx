import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { color, radius, size, space } from '../../styles/theme';
import { Glyph } from '../icon/glyph';
import { SideScroller } from '../layout/side-scroller';
import { Tappable } from './tappable';
import { Text } from './text';

export interface Choice {
  key: string;
  label: string;
  isShared?: boolean;
  choose(): void;
}

interface ChoiceStripProps {
  label: string;
  choices: readonly Choice[];
  chosenKey: string;
}

/** A scrolling row of pills, of which one is chosen. It opens with that one in view. */
export function ChoiceStrip({ label, choices, chosenKey }: ChoiceStripProps): ReactNode {
  const strip = useRef<ScrollViewInstance>(null);
  const reveal = (x: number): void => strip.current?.scrollTo({ x: x - size.bigButton, animated: false });
  return (
    <View role="radiogroup" aria-label={label}>
      <Text size="xs" weight="medium" tone="textSoft" aria-hidden>
        {label}
      </Text>
      <SideScroller ref={strip} keyboardShouldPersistTaps="always">
        {choices.map((choice) => (
          <Tappable
            key={choice.key}
            role="radio"
            label={choice.label}
            aria-checked={choice.key === chosenKey}
            onPress={choice.choose}
            onLayout={({ nativeEvent }) => choice.key === chosenKey && reveal(nativeEvent.layout.x)}
          >
            <View style={[styles.pill, choice.key === chosenKey && styles.chosen]}>
              {choice.isShared && <Glyph name="people" size={size.smallGlyph} />}
              <Text size="sm" weight="medium" tone="plum">
                {choice.label}
              </Text>
            </View>
          </Tappable>
        ))}
      </SideScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginRight: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: color.fill,
  },
  chosen: { backgroundColor: color.lime },
});
