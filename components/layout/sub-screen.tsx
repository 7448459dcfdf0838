import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEscape } from '../../hooks/use-escape';
import { space } from '../../styles/theme';
import { IconButton } from '../controls/icon-button';
import { ShieldOnClose } from '../controls/shields';
import { Title } from '../controls/text';
import { Column } from './column';
import { Notices } from './notices';

interface SubScreenProps {
  title: string;
  onBack(): void;
  children: ReactNode;
}

/** A full screen with a title and a way back. */
export function SubScreen({ title, onBack, children }: SubScreenProps): ReactNode {
  const { t } = useTranslation();
  useEscape(onBack);
  return (
    <Column role="main">
      <View style={styles.header}>
        <IconButton label={t('common.back')} glyph="back" isRound onPress={onBack} />
        <Title style={styles.title}>{title}</Title>
      </View>
      {children}
      <Notices style={styles.notices} />
      <ShieldOnClose />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  title: { flex: 1 },
  notices: { marginBottom: space.md },
});
