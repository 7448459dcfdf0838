import { Button, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  buttonBorderShape,
  buttonStyle,
  controlSize,
  fixedSize,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import type { MarketCard } from './types';

export interface LiveActivityProps {
  card: MarketCard;
  colors: { ground: string; text: string; accent: string };
}

/**
 * The directive turns this function into a string that the widget extension runs. It can use its props and
 * the imports above, under these names, and nothing else from outside its body.
 */
export function liveActivityLayout({ card, colors }: LiveActivityProps): LiveActivityLayout {
  'widget';
  const text = foregroundStyle(colors.text);
  const cart = <Image systemName="cart.fill" color={colors.accent} />;
  const row = (modifiers: ReturnType<typeof padding>[]) => (
    <HStack modifiers={modifiers}>
      <VStack alignment="leading">
        <Text modifiers={[font({ textStyle: 'title2', weight: 'bold' }), text, lineLimit(2), minimumScaleFactor(0.6)]}>
          {card.name}
        </Text>
        {card.amount ? (
          <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.accent), lineLimit(1)]}>
            {card.amount}
          </Text>
        ) : null}
        <Text modifiers={[font({ textStyle: 'footnote' }), text, lineLimit(1), minimumScaleFactor(0.8)]}>
          {card.caption}
        </Text>
      </VStack>
      <Spacer />
      <Button
        target={card.token}
        modifiers={[
          buttonStyle('borderedProminent'),
          buttonBorderShape('capsule'),
          controlSize('large'),
          tint(colors.accent),
          fixedSize(),
        ]}
      >
        <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.ground)]}>{card.actionLabel}</Text>
      </Button>
    </HStack>
  );
  return {
    banner: row([padding(), activityBackgroundTint(colors.ground)]),
    expandedBottom: row([]),
    compactLeading: cart,
    compactTrailing: <Text modifiers={[text, lineLimit(1)]}>{card.name}</Text>,
    minimal: cart,
  };
}
