import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Handwriting, type HandSize } from '../../../components/controls/handwriting';
import { Text } from '../../../components/controls/text';
import { ItemIcon } from '../../../components/icon/item-icon';
import type { ItemDetails } from '../../../core/model/types';
import { useTextScale } from '../../../hooks/use-text-scale';
import { color, handSize, LARGE_TEXT, size, space } from '../../../styles/theme';

/** A generous width for a handwritten letter, in ems. */
const LETTER = { narrow: 0.4, wide: 0.62 };
const MOST_LINES = 3;
const LARGEST_SCALE = 1.2;

function emsOf(text: string): number {
  const narrow = text.match(/[a-ln-vx-z\s]/g)?.length ?? 0;
  return narrow * LETTER.narrow + (text.length - narrow) * LETTER.wide;
}

/** The scale at which no word breaks and the whole takes a few lines, unless that would be too small to read. */
function scaleToFit(text: string, hand: HandSize, width: number): number {
  const ems = Math.max(...text.split(' ').map(emsOf), emsOf(text) / MOST_LINES);
  return Math.min(LARGEST_SCALE, Math.max(handSize.small, width / ems) / handSize[hand]);
}

/** An item as large as it fits. `where` names its store, on a trip that has several. */
export function Poster({ item, where }: { item: ItemDetails; where: string | null }): ReactNode {
  const { name, amount, iconKey, category } = item;
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column) - space.xxl * 2;
  const nameScale = scaleToFit(name, 'poster', width);
  const isCrowded = useTextScale() >= LARGE_TEXT || nameScale < 1;
  const iconSize = Math.min(size.posterIcon, window.height / (isCrowded ? 8 : 4.5));
  return (
    <View style={styles.poster}>
      <ItemIcon iconKey={iconKey} category={category} size={iconSize} />
      <Handwriting size="poster" maxScale={nameScale} style={styles.centered}>
        {name}
      </Handwriting>
      {!!amount && (
        <Handwriting
          size="amount"
          maxScale={scaleToFit(amount, 'amount', width)}
          style={[styles.centered, styles.amount]}
        >
          {amount}
        </Handwriting>
      )}
      {where && (
        <Text weight="medium" tone="textSoft" style={[styles.centered, styles.where]}>
          {where}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center' },
  centered: { textAlign: 'center', maxWidth: '100%' },
  amount: { color: color.amountInk },
  where: { marginTop: space.sm },
});
