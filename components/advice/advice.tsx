import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { Text } from '../controls/text';

interface AdviceProps {
  text: string;
  action?: { label: string; onPress(): unknown };
  onHide?(): unknown;
}

/** Something worth doing, which the person may ignore. */
export function Advice({ text, action, onHide }: AdviceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="note" style={styles.card}>
      <View style={styles.words}>
        <Text size="sm">{text}</Text>
        {action && <Button {...action} look="outline" bulk="small" style={styles.action} />}
      </View>
      {onHide && <IconButton label={t('advice.hide')} glyph="close" onPress={onHide} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.md, backgroundColor: color.warningFill },
  words: { flex: 1, padding: space.md, gap: space.sm },
  action: { alignSelf: 'flex-start' },
});
