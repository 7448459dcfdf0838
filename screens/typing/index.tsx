import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/button';
import { Input } from '../../components/controls/input';
import { Text } from '../../components/controls/text';
import { Chips } from '../../components/item/chips';
import { CorrectionButtons } from '../../components/item/correction-buttons';
import { Banner } from '../../components/layout/banner';
import { Sheet } from '../../components/layout/sheet';
import { PLATFORM } from '../../consts/platform';
import type { ScreenProps } from '../../consts/routes';
import { LIMITS } from '../../core/model/limits';
import { parseInvite } from '../../core/wire/invite';
import { useAppState } from '../../state/context';
import { size, space } from '../../styles/theme';
import { Suggestions } from './components/suggestions';

// Enter submits, though the field has several lines for a pasted list. Each platform has its own name for that.
const ENTER_SUBMITS = PLATFORM === 'web' ? { blurOnSubmit: true } : { submitBehavior: 'submit' as const };

// On a phone, a field of several lines grows by itself.
const GROWS = PLATFORM === 'web' && ({ fieldSizing: 'content' } as object);

export const TypingScreen = observer(function TypingScreen({ navigation }: ScreenProps<'Typing'>) {
  const { t } = useTranslation();
  const { typing, corrections } = useAppState();
  const { text, batch } = typing;
  const isInvite = parseInvite(text) !== null;
  useEffect(() => typing.close, [typing]);
  // The sheet stands on the bottom edge, so shrinking would move the field and Add from under the thumb.
  const [minHeight, setMinHeight] = useState(0);

  const submit = (): void => {
    if (isInvite) {
      typing.setText('');
      navigation.replace('Join', { link: text });
    } else if (typing.submit()) navigation.popToTop();
  };

  return (
    <Sheet title={t('add.title')} onClose={navigation.goBack}>
      <Input
        label={t('add.field')}
        placeholder={t('add.placeholder')}
        value={text}
        error={typing.error}
        onChangeText={typing.setText}
        onSubmitEditing={submit}
        enterKeyHint="done"
        isHandwritten
        multiline
        autoFocus
        style={[styles.field, GROWS]}
        {...ENTER_SUBMITS}
      />
      <Button label={t(isInvite ? 'add.openInvite' : 'add.submit')} onPress={submit} />
      {isInvite ? (
        <Text>{t('add.isInvite')}</Text>
      ) : (
        <View
          style={[styles.below, { minHeight }]}
          onLayout={({ nativeEvent }) => setMinHeight(Math.min(Math.floor(nativeEvent.layout.height), size.column))}
        >
          {batch.leftOut !== '' && <Banner text={t('add.overLimit', LIMITS)} />}
          <Chips items={batch.items} removals={batch.removals} />
          <CorrectionButtons groups={corrections.for(batch)} onChoose={typing.correct} />
          <Suggestions />
        </View>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  below: { gap: space.md },
  field: { minHeight: size.bigButton + space.lg, maxHeight: size.posterIcon, textAlignVertical: 'top' },
});
