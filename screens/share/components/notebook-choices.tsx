import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/button';
import { Checkbox } from '../../../components/controls/checkbox';
import { Text } from '../../../components/controls/text';
import type { Place } from '../../../core/model/types';
import { useAppState } from '../../../state/context';

interface NotebookChoicesProps {
  notebookId: string;
  onOpen(place: Place): void;
}

/** For someone who has joined a notebook: where new items go, and the way to their other notebooks' sheets. */
export const NotebookChoices = observer(function NotebookChoices({ notebookId, onOpen }: NotebookChoicesProps) {
  const { t } = useTranslation();
  const { outline, labels, sharing } = useAppState();
  const { ownId, intakeId } = outline;
  if (notebookId === ownId) return null;
  const isIntake = intakeId === notebookId;
  const others = outline.wholeNotebooks.filter(
    ({ id }) => id !== notebookId && (outline.isShared({ notebookId: id }) || labels.hasContent(id)),
  );
  return (
    <>
      <Checkbox
        label={t('share.intake')}
        isChecked={isIntake}
        onChange={(on) => sharing.sendNewItemsTo(on ? notebookId : ownId)}
      />
      {!isIntake && (
        <Text size="sm" tone="textSoft">
          {t('share.intakeOff', { notebook: labels.notebook(intakeId) })}
        </Text>
      )}
      {others.map(({ id }) => (
        <Button
          key={id}
          label={
            outline.isShared({ notebookId: id })
              ? t('share.openOther', { notebook: labels.notebook(id) })
              : t('share.shareOwn')
          }
          look="secondary"
          onPress={() => onOpen({ notebookId: id, storeId: null })}
        />
      ))}
    </>
  );
});
