import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { color, size, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Title } from '../controls/text';
import { PaperBag } from '../icon/paper-bag';

interface MessageScreenProps {
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** Stands in for the whole app when it cannot show the lists. It needs no state. */
export function MessageScreen({ message, actionLabel, onAction }: MessageScreenProps): ReactNode {
  return (
    <ScrollView role="main" style={styles.ground} contentContainerStyle={styles.content}>
      <PaperBag size={size.bag} />
      <Title centered style={styles.message}>
        {message}
      </Title>
      <Button label={actionLabel} onPress={onAction} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: color.ground },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.xxl },
  message: { maxWidth: size.column },
});
