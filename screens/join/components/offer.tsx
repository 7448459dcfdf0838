import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InviteAdvice } from '../../../components/advice/invite-advice';
import { Button } from '../../../components/controls/button';
import { Checkbox } from '../../../components/controls/checkbox';
import { NameInput } from '../../../components/controls/name-input';
import { Tag } from '../../../components/controls/tag';
import { Text } from '../../../components/controls/text';
import { Banner } from '../../../components/layout/banner';
import type { InvitePreview } from '../../../core/replica';
import { address } from '../../../services/address';
import { useAppState } from '../../../state/context';
import type { Invitation } from '../../../state/invitation';
import { space } from '../../../styles/theme';

interface OfferProps {
  invitation: Invitation;
  preview: InvitePreview;
  onDecline(): void;
}

/** What joining a whole notebook means for the lists that the person already has. */
const OwnLists = observer(function OwnLists({ invitation }: Pick<OfferProps, 'invitation'>) {
  const { t } = useTranslation();
  const { privateTabs } = useAppState().sharing;
  if (privateTabs.length === 0) return null;
  return (
    <View>
      <Checkbox label={t('join.bring')} isChecked={invitation.bringsOwn} onChange={invitation.setBringsOwn} />
      <Text size="sm" tone="textSoft">
        {t(invitation.bringsOwn ? 'join.bringEffect' : 'join.ownStayPrivate', { tabs: privateTabs.join(', ') })}
      </Text>
    </View>
  );
});

export const Offer = observer(function Offer({ invitation, preview, onDecline }: OfferProps) {
  const { t } = useTranslation();
  const isNotebook = preview.storeName === null;
  return (
    <>
      <Text>{t('join.from', { owner: preview.ownerName, count: preview.itemCount })}</Text>
      {isNotebook && (
        <>
          <View style={styles.tabs}>
            {[t('place.all'), ...preview.storeNames].map((name, index) => (
              <Tag key={index} text={name} />
            ))}
          </View>
          <Text size="sm">{t('join.notebookEffect')}</Text>
          <OwnLists invitation={invitation} />
        </>
      )}
      <InviteAdvice link={invitation.link} />
      <NameInput field={invitation.memberName} />
      {!!invitation.acceptError && <Banner text={invitation.acceptError} />}
      <Button label={t('join.accept')} isBusy={invitation.isAccepting} onPress={invitation.accept} />
      <Button label={t('join.decline')} look="secondary" onPress={onDecline} />
      {address.openInApp && (
        <Button
          label={t('join.openInApp')}
          look="plain"
          bulk="small"
          onPress={() => address.openInApp?.(invitation.link)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });
