import { clearInitialURL } from 'expo-linking';
import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/controls/button';
import { Input } from '../../components/controls/input';
import { Banner } from '../../components/layout/banner';
import { Sheet } from '../../components/layout/sheet';
import type { ScreenProps } from '../../consts/routes';
import { useAppState } from '../../state/context';
import { color } from '../../styles/theme';
import { Offer } from './components/offer';

export const JoinScreen = observer(function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const [invitation] = useState(useAppState().newInvitation);
  const { step } = invitation;
  const link = route.params?.link;
  const asksForLink =
    !link || (step.kind !== 'empty' && invitation.link !== link) || (step.kind === 'failed' && !step.canRetry);
  useEffect(() => {
    if (!link) return;
    // Android would otherwise open this invite again each time that the app's screen is recreated.
    clearInitialURL();
    void invitation.open(link);
  }, [invitation, link]);
  useEffect(() => void (step.kind === 'joined' && navigation.popToTop()), [step, navigation]);

  if (step.kind === 'preview') {
    const { storeName, ownerName: owner } = step.preview;
    return (
      <Sheet title={storeName ?? t('place.theirNotebook', { owner })} onClose={navigation.goBack}>
        <Offer invitation={invitation} preview={step.preview} onDecline={navigation.goBack} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('join.title')} onClose={navigation.goBack}>
      {asksForLink && step.kind !== 'joined' && (
        <Input
          label={t('join.paste')}
          value={invitation.link}
          onChangeText={invitation.open}
          inputMode="url"
          autoCorrect={false}
          autoFocus={!link}
        />
      )}
      {step.kind === 'loading' && <ActivityIndicator color={color.plum} aria-label={t('common.loading')} />}
      {step.kind === 'failed' && <Banner text={step.message} />}
      {step.kind === 'failed' && step.canRetry && (
        <Button label={t('common.retry')} onPress={() => invitation.open(invitation.link)} />
      )}
    </Sheet>
  );
});
