import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ChipEditor } from '../../state/chip-editor';
import { useAppState } from '../../state/context';
import { readingsOf } from '../../state/corrections';
import { space } from '../../styles/theme';
import { FieldInput } from '../controls/input';
import { CorrectionButtons } from '../item/correction-buttons';
import { ItemFields } from '../item/item-fields';

/** Takes the review strip's place while one of its chips is edited. */
export const ChipCard = observer(function ChipCard({ editor }: { editor: ChipEditor }) {
  const { t } = useTranslation();
  const { review } = useAppState();
  const { item, form, storeName } = editor;
  const corrections = readingsOf(item);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {corrections.length > 0 && (
        <CorrectionButtons groups={[{ prompt: t('review.couldBe'), corrections }]} isOnDark onChoose={review.correct} />
      )}
      <ItemFields form={form} onSave={review.saveEdit} onCancel={review.cancelEdit} onDelete={() => review.drop(item)}>
        {storeName && (
          <FieldInput label={t('store.name')} field={storeName} isHandwritten onSubmitEditing={review.saveEdit} />
        )}
      </ItemFields>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: space.lg, padding: space.lg },
});
