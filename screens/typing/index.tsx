import { observer } from 'mobx-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/button';
import { Input } from '../../components/controls/input';
import { Text } from '../../components/controls/text';
import { Chips } from '../../components/item/chips';
import { Banner } from '../../components/layout/banner';
import { Sheet } from '../../components/layout/sheet';
import { PLATFORM } from '../../consts/platform';
import type { ScreenProps } from '../../consts/routes';
import { LIMITS } from '../../core/model/limits';
import { parseInvite } from '../../core/wire/invite';
import { useAppState } from '../../state/context';
import { size, space } from '../../styles/theme';

// Enter submits, though the field has several lines for a pasted list. Each platform has its own name for that.
const ENTER_SUBMITS = PLATFORM === 'web' ? { blurOnSubmit: true } : { submitBehavior: 'submit' as const };

// On a phone, a field of several lines grows by itself.
const GROWS = PLATFORM === 'web' && ({ fieldSizing: 'content' } as object);

export const TypingScreen = observer(function TypingScreen({ navigation }: ScreenProps<'Typing'>) {
  const { t } = useTranslation();
  const { intake, notices } = useAppState();
  const [wasEmpty, setWasEmpty] = useState(false);
  const { typed, typedBatch } = intake;
  const isInvite = parseInvite(typed) !== null;

  const submit = (): void => {
    if (isInvite) {
      intake.setTyped('');
      return navigation.replace('Join', { link: typed });
    }
    if (typedBatch.items.length === 0) return setWasEmpty(true);
    navigation.popToTop();
    void notices.attempt(intake.addTyped());
  };
  const change = (text: string): void => {
    setWasEmpty(false);
    intake.setTyped(text);
  };

  return (
    <Sheet title={t('add.title')} onClose={navigation.goBack}>
      <Input
        label={t('add.field')}
        placeholder={t('add.placeholder')}
        value={typed}
        error={wasEmpty ? t('add.nothing') : null}
        onChangeText={change}
        onSubmitEditing={submit}
        enterKeyHint="done"
        isHandwritten
        multiline
        autoFocus
        style={[styles.field, GROWS]}
        {...ENTER_SUBMITS}
      />
      <Button label={t(isInvite ? 'add.openInvite' : 'add.submit')} onPress={submit} />
      {isInvite && <Text>{t('add.isInvite')}</Text>}
      {!isInvite && typedBatch.leftOut !== '' && <Banner text={t('add.overLimit', LIMITS)} />}
      {!isInvite && <Chips items={typedBatch.items} />}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  field: { minHeight: size.bigButton + space.lg, maxHeight: size.posterIcon, textAlignVertical: 'top' },
});
