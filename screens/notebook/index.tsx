import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotebookAdvice } from '../../components/advice/notebook-advice';
import { IconButton } from '../../components/controls/icon-button';
import { AboveKeyboard } from '../../components/layout/above-keyboard';
import { Column } from '../../components/layout/column';
import { Notices } from '../../components/layout/notices';
import { PendingMark } from '../../components/layout/pending-mark';
import type { ScreenProps } from '../../consts/routes';
import type { Store } from '../../core/model/types';
import { useAppState } from '../../state/context';
import { color, radius, shadow, size, space } from '../../styles/theme';
import { HeaderNotice, useFitsHeader } from './components/header-notice';
import { Page } from './components/page';
import { TabStrip } from './components/tab-strip';

export const NotebookScreen = observer(function NotebookScreen({
  navigation,
}: Pick<ScreenProps<'Home'>, 'navigation'>) {
  const { t } = useTranslation();
  const { pages, stores, market, sharing } = useAppState();
  const { showing } = pages;
  const fitsHeader = useFitsHeader();
  const openMenu = (store: Store): void =>
    stores.openMenu(store, () => navigation.navigate('Order', { storeId: store.id }));
  const share = (): void => {
    void sharing.ensure(sharing.showingTarget);
    navigation.navigate('Share', sharing.showingTarget);
  };
  return (
    <AboveKeyboard>
      <Column>
        <NotebookAdvice onJoin={() => navigation.navigate('Join')} />
        <View style={styles.header}>
          <HeaderNotice />
          <PendingMark />
          {showing.kind === 'store' && (
            <IconButton label={t('store.menu')} glyph="more" onPress={() => openMenu(showing.store)} />
          )}
          <IconButton label={t('notebook.settings')} glyph="settings" onPress={() => navigation.navigate('Settings')} />
        </View>
        <TabStrip onMenu={openMenu} />
        <Page onShare={share} />
        <Notices except={fitsHeader} style={styles.notices} />
        <View style={styles.bar}>
          <IconButton label={t('notebook.type')} glyph="keyboard" onPress={() => navigation.navigate('Typing')} />
          <IconButton
            label={t('notebook.shop')}
            glyph="cart"
            onPress={market.start}
            disabled={showing.kind === 'copy'}
          />
        </View>
      </Column>
    </AboveKeyboard>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  // The bag stands higher than the bar.
  notices: { marginTop: space.xs, marginBottom: space.xl },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: size.barWidth,
    height: size.bar,
    marginTop: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    backgroundColor: color.white,
    boxShadow: shadow.float,
  },
});
