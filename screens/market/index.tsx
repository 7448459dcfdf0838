import { useKeepAwake } from 'expo-keep-awake';
import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/controls/button';
import { Handwriting } from '../../components/controls/handwriting';
import { Text } from '../../components/controls/text';
import { ItemIcon } from '../../components/icon/item-icon';
import { Banner } from '../../components/layout/banner';
import { Column } from '../../components/layout/column';
import { PendingMark } from '../../components/layout/pending-mark';
import { Settling } from '../../components/layout/settling';
import { PLATFORM } from '../../consts/platform';
import { useTextScale } from '../../hooks/use-text-scale';
import { useAppState } from '../../state/context';
import type { Line } from '../../state/line';
import { color, LARGE_TEXT, size, space } from '../../styles/theme';

/** Longer names are written smaller. */
const POSTER_LETTERS = 22;

/** One item at a time, large enough to read with the phone in the cart. */
export const MarketScreen = observer(function MarketScreen({ line }: { line: Line }) {
  const { t } = useTranslation();
  const { market, lists } = useAppState();
  const { name, amount, iconKey, category } = line.face;
  const isLargeText = useTextScale() >= LARGE_TEXT;
  const iconSize = Math.min(size.posterIcon, useWindowDimensions().height / (isLargeText ? 8 : 4.5));
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.paper}>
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
            <ItemIcon iconKey={iconKey} category={category} size={iconSize} />
            <Handwriting
              size={name.length > POSTER_LETTERS ? 'amount' : 'poster'}
              maxScale={1.2}
              style={styles.centered}
            >
              {name}
            </Handwriting>
            {!!amount && (
              <Handwriting size="amount" maxScale={1.2} style={[styles.centered, styles.amount]}>
                {amount}
              </Handwriting>
            )}
          </View>
          {!market.hasLockScreen && <Banner text={t(`market.noLockScreen.${PLATFORM}`)} />}
        </ScrollView>
        <Settling subject={line.id} style={styles.actions}>
          <Button label={t('market.gotIt')} bulk="big" onPress={() => lists.tick(line)} />
          <Button label={t('market.skip')} look="secondary" onPress={market.skip} />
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
  item: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.md },
  centered: { textAlign: 'center', maxWidth: '100%' },
  amount: { color: color.amountInk },
  actions: { padding: space.xl, paddingTop: space.md, gap: space.md },
});
