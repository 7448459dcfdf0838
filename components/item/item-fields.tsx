import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../core/lexicon/aisles';
import { destinationKey } from '../../core/model/destination';
import { useEscape } from '../../hooks/use-escape';
import { useTextScale } from '../../hooks/use-text-scale';
import { useAppState } from '../../state/context';
import type { ItemForm } from '../../state/item-form';
import { color, LARGE_TEXT, radius, shadow, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { ChoiceStrip } from '../controls/choice-strip';
import { IconButton } from '../controls/icon-button';
import { FieldInput } from '../controls/input';

interface ItemFieldsProps {
  form: ItemForm;
  onSave(): unknown;
  onCancel(): void;
  onDelete(): unknown;
  /** Drawn under the store picker. */
  children?: ReactNode;
}

const StorePicker = observer(function StorePicker({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const { intake, labels, outline } = useAppState();
  const { destination: heard } = form.original;
  const choices = [...intake.places, ...('newStore' in heard ? [heard] : [])].map((place) => ({
    key: destinationKey(place),
    label: labels.destination(place),
    isShared: outline.isShared(place),
    choose: () => form.sendTo(place),
  }));
  return <ChoiceStrip label={t('item.store')} choices={choices} chosenKey={destinationKey(form.destination)} />;
});

const AislePicker = observer(function AislePicker({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const choices = CATEGORIES.map((key) => ({ key, label: t(`aisle.${key}`), choose: () => form.chooseAisle(key) }));
  return <ChoiceStrip label={t('item.aisle')} choices={choices} chosenKey={form.category} />;
});

/** The card that edits an item, on the page and in the review strip. */
export const ItemFields = observer(function ItemFields({
  form,
  onSave,
  onCancel,
  onDelete,
  children,
}: ItemFieldsProps) {
  const { t } = useTranslation();
  const isStacked = useTextScale() >= LARGE_TEXT;
  useEscape(onCancel);
  const field = { isHandwritten: true, onSubmitEditing: onSave };
  return (
    <View style={styles.card}>
      <View style={[styles.fields, isStacked && styles.stacked]}>
        <FieldInput
          label={t('item.name')}
          field={form.name}
          autoFocus
          frameStyle={!isStacked && styles.name}
          {...field}
        />
        <FieldInput label={t('item.amount')} field={form.amount} frameStyle={!isStacked && styles.amount} {...field} />
      </View>
      <StorePicker form={form} />
      {children}
      <AislePicker form={form} />
      <View style={styles.actions}>
        <IconButton label={t('item.delete')} glyph="trash" tone="danger" isRound onPress={onDelete} />
        <Button label={t('common.cancel')} look="plain" bulk="small" onPress={onCancel} style={styles.cancel} />
        <Button label={t('common.save')} bulk="small" onPress={onSave} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.white,
    boxShadow: shadow.float,
  },
  fields: { flexDirection: 'row', gap: space.sm },
  stacked: { flexDirection: 'column' },
  name: { flex: 2 },
  amount: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  cancel: { marginLeft: 'auto' },
});
