import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/controls/button';
import { Text } from '../../components/controls/text';
import { Banner } from '../../components/layout/banner';
import { Sheet } from '../../components/layout/sheet';
import type { ScreenProps } from '../../consts/routes';
import type { Place } from '../../core/model/types';
import { useAppState } from '../../state/context';
import { color } from '../../styles/theme';
import { InviteLink } from './components/invite-link';
import { Members } from './components/members';
import { NotebookChoices } from './components/notebook-choices';

export const ShareScreen = observer(function ShareScreen({
  navigation,
  route: { params: place },
}: ScreenProps<'Share'>) {
  const { t } = useTranslation();
  const { sharing, outline, labels } = useAppState();
  const share = outline.shareOf(place);
  const store = outline.store(place.storeId);
  const isOwn = place.notebookId === outline.ownId;
  const creation = sharing.creation(place);
  const error = creation?.error;

  // The sheet closes when its share ends, whoever ended it, and when a browser's Forward button returns to it after.
  const isOver = !share && !creation && sharing.server !== null;
  useEffect(() => void (isOver && navigation.goBack()), [isOver, navigation]);

  const tabs = [t('place.all'), ...outline.storesOf(place.notebookId).map(({ name }) => name)].join(', ');
  const notebookTitle = isOwn ? t('share.notebookTitle') : labels.notebook(place.notebookId);
  const open = (other: Place): void => {
    void sharing.ensure(other);
    navigation.replace('Share', other);
  };
  return (
    <Sheet title={store ? t('share.storeTitle', { name: store.name }) : notebookTitle} onClose={navigation.goBack}>
      <Text size="sm">{store ? t('share.storeScope', { name: store.name }) : t('share.notebookScope', { tabs })}</Text>
      {!sharing.server && <Banner text={t('share.noServer')} />}
      {!share && sharing.server && !error && <ActivityIndicator color={color.plum} aria-label={t('common.loading')} />}
      {!share && error && (
        <>
          <Banner text={error} />
          <Button label={t('common.retry')} onPress={() => sharing.ensure(place)} />
        </>
      )}
      {share && (
        <>
          {sharing.describeOverlaps(share).map((text) => (
            <Banner key={text} text={text} />
          ))}
          {share.condition !== 'in-force' && (
            <Banner text={t(`share.${share.condition}`, { name: labels.share(share) })} />
          )}
          {share.inviteLink ? (
            <InviteLink key={share.inviteLink} link={share.inviteLink} />
          ) : (
            <Banner text={t('share.noLink')} />
          )}
          <Members share={share} />
          {!store && <NotebookChoices notebookId={place.notebookId} onOpen={open} />}
          <Button
            label={t(isOwn ? 'share.stop' : 'share.leave')}
            look="danger"
            onPress={() => (isOwn ? sharing.askToStop(share) : sharing.askToLeave(share))}
          />
        </>
      )}
    </Sheet>
  );
});
