import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { browser } from '../../services/browser';
import { useAppState } from '../../state/context';
import { space } from '../../styles/theme';
import { Advice } from './advice';
import { useStorageWarning } from './use-storage-warning';

/** Over the notebook: how this window could lose the lists, or where an invite goes in a new Home Screen app. */
export const NotebookAdvice = observer(function NotebookAdvice({ onJoin }: { onJoin(): void }) {
  const { t } = useTranslation();
  const { settings, outline } = useAppState();
  const warning = useStorageWarning();
  // iOS opens every link in the browser, never in a Home Screen app.
  const awaitsInvite = browser.iosWindow === 'home-screen' && outline.shares.length === 0;
  if (settings.current.hidesAdvice || !(warning || awaitsInvite)) return null;
  return (
    <ScrollView style={styles.place}>
      <Advice
        text={warning ?? t('advice.invited')}
        action={warning ? undefined : { label: t('advice.pasteInvite'), onPress: onJoin }}
        onHide={() => settings.change({ hidesAdvice: true })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  place: { flexGrow: 0, maxHeight: '30%', marginTop: space.sm, marginHorizontal: space.md },
});
