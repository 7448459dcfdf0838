import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { address } from '../../services/address';
import type { Blocker } from '../../state/capture';
import { useAppState } from '../../state/context';
import { color, radius, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Text, Title } from '../controls/text';

/** Why the bag cannot listen, and what to do instead. */
export function BlockedCard({ blocker, onType }: { blocker: Blocker; onType(): void }): ReactNode {
  const { t } = useTranslation();
  const { capture } = useAppState();
  const typeInstead = (): void => {
    capture.cancel();
    onType();
  };
  return (
    <View role="alert" style={styles.card}>
      <Title>{t(`capture.blocked.${blocker}.title`)}</Title>
      <Text>{t(`capture.blocked.${blocker}.body`)}</Text>
      {blocker === 'denied' &&
        (address.openSettings ? (
          <Button label={t('capture.openSettings')} look="secondary" onPress={address.openSettings} />
        ) : (
          <Text>{t('capture.browserSettings')}</Text>
        ))}
      {blocker === 'language-missing' && (
        <Button label={t('capture.download')} look="secondary" onPress={capture.downloadLanguage} />
      )}
      <Button label={t('capture.typeInstead')} onPress={typeInstead} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.md, borderRadius: radius.lg, backgroundColor: color.white },
});
