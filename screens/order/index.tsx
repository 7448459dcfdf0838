import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Text } from '../../components/controls/text';
import { SubScreen } from '../../components/layout/sub-screen';
import type { ScreenProps } from '../../consts/routes';
import { AISLES, type Aisle } from '../../core/lexicon/aisles';
import { moved } from '../../core/model/collections';
import { useAppState } from '../../state/context';
import { space } from '../../styles/theme';
import { AisleRow } from './components/aisle-row';

/** A store's walking order. */
export const OrderScreen = observer(function OrderScreen({ navigation, route }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  const { outline, stores } = useAppState();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const store = outline.stores.find(({ id }) => id === route.params.storeId);
  useEffect(() => void (store || navigation.goBack()), [store, navigation]);
  if (!store) return null;

  const order = [...new Set([...store.aisleOrder, ...AISLES])];
  const move = (aisle: Aisle, to: number): void => {
    void stores.setOrder(store.id, moved(order, order.indexOf(aisle), to));
    const place = { aisle: t(`aisle.${aisle}`), position: to + 1, total: order.length };
    AccessibilityInfo.announceForAccessibility(t('order.moved', place));
  };
  return (
    <SubScreen title={t('store.order')} onBack={navigation.goBack}>
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.body}>
        <Text size="sm">{t('order.intro', { store: store.name })}</Text>
        <Sortable.Grid
          data={order}
          rowGap={space.sm}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scroller}
          onDragEnd={({ fromIndex, toIndex }) => move(order[fromIndex]!, toIndex)}
          renderItem={({ item, index }) => <AisleRow aisle={item} index={index} total={order.length} onMove={move} />}
        />
      </Animated.ScrollView>
    </SubScreen>
  );
});

const styles = StyleSheet.create({ body: { padding: space.lg, paddingTop: 0, gap: space.md } });
