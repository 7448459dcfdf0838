import { useKeepAwake } from 'expo-keep-awake';
import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/button';
import { Handwriting } from '../../components/controls/handwriting';
import { Shield, ShieldOnClose } from '../../components/controls/shields';
import { Text, Title } from '../../components/controls/text';
import { PaperBag } from '../../components/icon/paper-bag';
import { Banner } from '../../components/layout/banner';
import { Column } from '../../components/layout/column';
import { Notices } from '../../components/layout/notices';
import { PendingMark } from '../../components/layout/pending-mark';
import { Settling } from '../../components/layout/settling';
import { PLATFORM } from '../../consts/platform';
import { useAppState } from '../../state/context';
import { color, size, space } from '../../styles/theme';
import { Poster } from './components/poster';

const MOST_NAMED = 12;

/** What is asked when a store's own items have run out. */
const StorelessOffer = observer(function StorelessOffer() {
  const { t } = useTranslation();
  const { storeless, placeName } = useAppState().market;
  const names = storeless.slice(0, MOST_NAMED).map(({ face }) => face.name);
  return (
    <View style={styles.offer}>
      <PaperBag size={size.bag} />
      <Title centered>{t('market.doneAt', { place: placeName })}</Title>
      <Text centered>{t('market.storeless', { count: storeless.length })}</Text>
      <Handwriting maxScale={1.2} style={styles.names}>
        {names.join(', ') + (storeless.length > MOST_NAMED ? '…' : '')}
      </Handwriting>
    </View>
  );
});

/** One item at a time, large enough to read with the phone in the cart. */
export const MarketScreen = observer(function MarketScreen() {
  const { t } = useTranslation();
  const { market } = useAppState();
  const { current: line, lastGot } = market;
  const [main, other] = line
    ? [
        { label: t('market.gotIt'), onPress: () => market.got(line) },
        { label: t('market.skip'), onPress: market.skip },
      ]
    : [
        { label: t('market.goOn', { count: market.storeless.length }), onPress: market.goOn },
        { label: t('market.notNow'), onPress: market.end },
      ];
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.paper}>
      <ShieldOnClose />
      <Column>
        <View style={styles.header}>
          <Text role="heading" weight="medium" tone="plum" style={styles.caption}>
            {market.caption}
          </Text>
          <PendingMark />
          <Button label={t('market.end')} look="plain" bulk="small" onPress={market.end} />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
          <View aria-live="polite" style={styles.item}>
            {line ? <Poster item={line.face} where={market.whereabouts} /> : <StorelessOffer />}
          </View>
          {!market.hasLockScreen && <Banner text={t(`market.noLockScreen.${PLATFORM}`)} />}
        </ScrollView>
        <Notices />
        <Settling subject={line?.id} style={styles.actions}>
          {lastGot && (
            <Button
              label={t('market.putBack', { name: lastGot.face.name })}
              glyph="undo"
              look="plain"
              bulk="small"
              lines={2}
              subject={lastGot.id}
              onPress={market.putBack}
            />
          )}
          <Button {...main} subject={line?.id} bulk="big" />
          <Button {...other} subject={line?.id} look="secondary" />
          {/* Until its tick is saved, the line stays. */}
          {line?.strike && <Shield />}
        </Settling>
      </Column>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: color.paper },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xl, paddingTop: space.md },
  caption: { flex: 1 },
  body: { flexGrow: 1, paddingHorizontal: space.xl },
  item: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.md },
  offer: { alignItems: 'center', gap: space.sm },
  names: { textAlign: 'center', maxWidth: '100%' },
  actions: { padding: space.xl, paddingTop: space.md, gap: space.md },
});
