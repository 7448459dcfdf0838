import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { address } from '../../services/address';
import type { RecognizerFault } from '../../services/recognizer/types';
import { useAppState } from '../../state/context';
import { color, radius, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Text, Title } from '../controls/text';

/** Why the bag cannot listen, and what to do instead. */
export function BlockedCard({ blocker, onType }: { blocker: RecognizerFault; onType(): void }): ReactNode {
  const { t } = useTranslation();
  const { capture } = useAppState();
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
      <Button label={t('capture.typeInstead')} onPress={onType} />
    </View>
  );
}

/** Shown while the words wait for the speech model. */
export function DownloadCard({ percent, onType }: { percent: number; onType(): void }): ReactNode {
  const { t } = useTranslation();
  const title = t('capture.downloading.title');
  return (
    <View style={styles.card}>
      <Title>{title}</Title>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.arrived, { width: `${percent}%` }]} />
      </View>
      <Text>{t('capture.downloading.body', { percent })}</Text>
      <Button label={t('capture.typeInstead')} look="secondary" onPress={onType} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.md, borderRadius: radius.lg, backgroundColor: color.white },
  track: { height: space.sm, borderRadius: radius.lg, overflow: 'hidden', backgroundColor: color.fill },
  arrived: { flex: 1, backgroundColor: color.plum },
});
