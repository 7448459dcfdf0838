import { observer } from 'mobx-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { spokenLabel } from '../../core/model/line';
import type { ItemDetails } from '../../core/model/types';
import type { Addition, Removal } from '../../state/batch';
import { useAppState } from '../../state/context';
import { color, radius, size, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Handwriting } from '../controls/handwriting';
import { Tag } from '../controls/tag';
import { Tappable } from '../controls/tappable';
import { ItemIcon } from '../icon/item-icon';

/** Drawing every chip of a long paste would slow each keystroke. */
const FIRST_SHOWN = 50;

interface ChipProps {
  item: ItemDetails;
  tag: string;
  isShared: boolean;
  mark?: 'doubted' | 'struck' | 'added';
  label: string;
  onPress?(): void;
}

export function Chip({ item, tag, isShared, mark, label, onPress }: ChipProps): ReactNode {
  const style = [styles.chip, mark === 'doubted' && styles.doubted, mark === 'added' && styles.added];
  const content = (
    <>
      <ItemIcon iconKey={item.iconKey} category={item.category} size={size.chipIcon} />
      <Handwriting size="small" style={[styles.words, mark === 'struck' && styles.struck]}>
        {item.name}
        {mark === 'doubted' && '?'}
        {!!item.amount && <NativeText style={styles.amount}>{`  ${item.amount}`}</NativeText>}
      </Handwriting>
      <Tag text={tag} isShared={isShared} />
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable label={label} onPress={onPress} style={style}>
      {content}
    </Tappable>
  );
}

const AddedChip = observer(function AddedChip({ item, onPress }: { item: Addition } & Pick<ChipsProps, 'onPress'>) {
  const { t } = useTranslation();
  const { writer, labels, outline } = useAppState();
  const isShared = outline.isShared(item.destination);
  const repeat = writer.repeatOf(item);
  const amounts = repeat ? [...new Set([repeat.before, repeat.after])] : [item.amount];
  const shown = { ...item, amount: amounts.filter(Boolean).join(' → ') };
  const tag = [labels.destination(item.destination), repeat && t('add.listed')].filter(Boolean).join(' · ');
  const said = [spokenLabel(shown), tag, isShared && t('common.shared'), item.isDoubted && t('review.doubted')];
  return (
    <Chip
      {...{ tag, isShared }}
      item={shown}
      mark={item.isDoubted ? 'doubted' : undefined}
      label={t('review.change', { item: said.filter(Boolean).join(', ') })}
      onPress={onPress && (() => onPress(item))}
    />
  );
});

const StruckChip = observer(function StruckChip({
  removal,
  onKeep,
}: { removal: Removal } & Pick<ChipsProps, 'onKeep'>) {
  const { t } = useTranslation();
  const { lists, labels, outline } = useAppState();
  const face = removal.itemId && lists.index.lineOf(removal.itemId)?.face;
  if (!face) return null;
  return (
    <Chip
      item={face}
      tag={`${labels.name(face)} · ${t(`add.off.${removal.as}`)}`}
      isShared={outline.isShared(face)}
      mark="struck"
      label={t('add.keep', { name: face.name })}
      onPress={onKeep && (() => onKeep(removal))}
    />
  );
});

interface ChipsProps {
  items: readonly Addition[];
  removals?: readonly Removal[];
  onPress?(item: Addition): void;
  onKeep?(removal: Removal): void;
}

/** Items as they were understood, each with where it will go, and the lines that will come off. */
export function Chips({ items, removals = [], onPress, onKeep }: ChipsProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (items.length + removals.length === 0) return null;
  return (
    <View style={styles.chips}>
      {removals.map((removal, index) => (
        <StruckChip key={index} removal={removal} onKeep={onKeep} />
      ))}
      {items.slice(0, shown).map((item, index) => (
        <AddedChip key={index} item={item} onPress={onPress} />
      ))}
      {items.length > shown && (
        <Button
          label={t('add.moreChips', { count: items.length - shown })}
          look="secondary"
          bulk="small"
          onPress={() => setShown(Infinity)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexShrink: 1,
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
  doubted: { backgroundColor: color.warningFill },
  added: { borderColor: color.tick, backgroundColor: color.ground },
  words: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through', color: color.plumSoft },
  amount: { color: color.amountInk },
});
