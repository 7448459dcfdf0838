import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/button';
import { Input } from '../../../components/controls/input';
import { Text } from '../../../components/controls/text';
import { Banner } from '../../../components/layout/banner';
import { sendText } from '../../../services/share-sheet';
import { useAppState } from '../../../state/context';
import { color, size, space } from '../../../styles/theme';
import { QrCode } from './qr-code';

const LOOPBACK = /^https?:\/\/(([\w.-]+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])[:/]/i;

export function InviteLink({ link }: { link: string }): ReactNode {
  const { t } = useTranslation();
  const { notices } = useAppState();
  const [isCopied, setIsCopied] = useState(false);
  const send = (): unknown => sendText && notices.attempt(sendText(t('share.message', { link })));
  return (
    <>
      <View style={styles.row}>
        <Input
          label={t('share.link')}
          value={link}
          readOnly
          selectTextOnFocus
          frameStyle={styles.frame}
          style={styles.field}
        />
        <Button
          label={t(isCopied ? 'share.copied' : 'share.copy')}
          look={sendText ? 'secondary' : 'primary'}
          bulk="small"
          onPress={() => notices.attempt(setStringAsync(link).then(setIsCopied))}
        />
      </View>
      {sendText && <Button label={t('share.send')} onPress={send} />}
      {LOOPBACK.test(link) && <Banner text={t('share.loopback')} />}
      <View style={styles.code}>
        <QrCode text={link} label={t('share.code')} />
        <Text size="sm" tone="textSoft" style={styles.frame}>
          {t('share.scan')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  code: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  frame: { flex: 1, minWidth: size.posterIcon - space.xxl },
  field: { backgroundColor: color.ground },
});
