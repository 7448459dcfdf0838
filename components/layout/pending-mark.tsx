import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../state/context';
import { color, space } from '../../styles/theme';
import { Glyph } from '../icon/glyph';

/** The cloud-off icon, while the others may not see what this person sees. */
export const PendingMark = observer(function PendingMark() {
  const { t } = useTranslation();
  if (!useAppState().sync.isStalled) return null;
  return (
    <View accessible role="img" aria-label={t('notebook.pending')} style={styles.mark}>
      <Glyph name="cloudOff" color={color.plumSoft} />
    </View>
  );
});

const styles = StyleSheet.create({ mark: { paddingHorizontal: space.md } });
