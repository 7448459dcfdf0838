import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '../../../components/controls/icon-button';
import { Text } from '../../../components/controls/text';
import { Glyph } from '../../../components/icon/glyph';
import { ItemIcon } from '../../../components/icon/item-icon';
import type { Aisle } from '../../../core/lexicon/aisles';
import { useTextScale } from '../../../hooks/use-text-scale';
import { color, LARGE_TEXT, radius, size, space } from '../../../styles/theme';

interface AisleRowProps {
  aisle: Aisle;
  index: number;
  total: number;
  onMove(aisle: Aisle, to: number): void;
}

export function AisleRow({ aisle, index, total, onMove }: AisleRowProps): ReactNode {
  const { t } = useTranslation();
  const hasRoomForIcon = useTextScale() < LARGE_TEXT;
  const name = t(`aisle.${aisle}`);
  const step = (glyph: 'up' | 'down', to: number): ReactNode => (
    <IconButton
      label={t(`order.${glyph}`, { aisle: name })}
      glyph={glyph}
      disabled={to < 0 || to === total}
      onPress={() => onMove(aisle, to)}
    />
  );
  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID={`drag-${aisle}`} style={styles.handle}>
          <Glyph name="grip" color={color.plumSoft} />
          {hasRoomForIcon && <ItemIcon iconKey={`aisle-${aisle}`} category={aisle} size={size.icon} />}
        </View>
      </Sortable.Handle>
      <Text weight="medium" tone="plum" style={styles.name}>
        {name}
      </Text>
      {step('up', index - 1)}
      {step('down', index + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md, backgroundColor: color.white },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.md,
  },
  name: { flex: 1 },
});
