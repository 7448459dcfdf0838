import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { spokenLabel } from '../../core/model/line';
import type { NewItem } from '../../core/replica';
import { useAppState } from '../../state/context';
import { color, radius, size, space } from '../../styles/theme';
import { Handwriting } from '../controls/handwriting';
import { Tag } from '../controls/tag';
import { Tappable } from '../controls/tappable';
import { ItemIcon } from '../icon/item-icon';

interface ChipsProps {
  items: readonly NewItem[];
  onPress?(item: NewItem): void;
}

const Chip = observer(function Chip({ item, onPress }: { item: NewItem } & Pick<ChipsProps, 'onPress'>) {
  const { t } = useTranslation();
  const { intake, labels, outline } = useAppState();
  const isShared = outline.isShared(item.destination);
  const where = [labels.destination(item.destination), intake.isListed(item) && t('item.listed')]
    .filter(Boolean)
    .join(' · ');
  const label = [spokenLabel(item), where, isShared && t('common.shared')].filter(Boolean).join(', ');
  const content = (
    <>
      <ItemIcon iconKey={item.iconKey} category={item.category} size={size.chipIcon} />
      <Handwriting size="small" style={styles.words}>
        {item.name}
        {!!item.amount && <NativeText style={styles.amount}>{`  ${item.amount}`}</NativeText>}
      </Handwriting>
      <Tag text={where} isShared={isShared} />
    </>
  );
  if (!onPress) return <View style={styles.chip}>{content}</View>;
  return (
    <Tappable label={t('review.change', { item: label })} onPress={() => onPress(item)} style={styles.chip}>
      {content}
    </Tappable>
  );
});

/** Items as they were understood, each with where it will go. */
export function Chips({ items, onPress }: ChipsProps): ReactNode {
  return (
    <View style={styles.chips}>
      {items.map((item, index) => (
        <Chip key={index} item={item} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.xs,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg + space.xxs,
    borderWidth: size.hairline,
    borderColor: color.border,
    backgroundColor: color.white,
  },
  words: { flexShrink: 1 },
  amount: { color: color.amountInk },
});
