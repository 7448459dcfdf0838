import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/icon-button';
import { Text } from '../../../components/controls/text';
import { Chip } from '../../../components/item/chips';
import type { RecentName } from '../../../core/replica';
import { useAppState } from '../../../state/context';
import { space } from '../../../styles/theme';

const Suggestion = observer(function Suggestion({ ticked }: { ticked: RecentName }) {
  const { t } = useTranslation();
  const { typing, labels, outline } = useAppState();
  const { name, place } = ticked;
  const isTaken = typing.isTaken(ticked);
  return (
    <View style={styles.row}>
      <Chip
        item={ticked}
        tag={[labels.name(place), isTaken && t('add.added')].filter(Boolean).join(' · ')}
        isShared={outline.isShared(place)}
        mark={isTaken ? 'added' : undefined}
        label={t('add.again', { name })}
        onPress={isTaken ? undefined : () => typing.addAgain(ticked)}
      />
      {!isTaken && <IconButton label={t('add.forget', { name })} glyph="close" onPress={() => typing.forget(ticked)} />}
    </View>
  );
});

/** What was lately ticked, one tap from being listed again. */
export const Suggestions = observer(function Suggestions() {
  const { t } = useTranslation();
  const { suggestions } = useAppState().typing;
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text size="xs" weight="medium" tone="textSoft">
        {t('add.lately')}
      </Text>
      {suggestions.map((ticked) => (
        <Suggestion key={ticked.name} ticked={ticked} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
