import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStorageWarning } from '../../components/advice/use-storage-warning';
import { Button } from '../../components/controls/button';
import { Checkbox } from '../../components/controls/checkbox';
import { Handwriting } from '../../components/controls/handwriting';
import { Tappable } from '../../components/controls/tappable';
import { Text, Title } from '../../components/controls/text';
import { SubScreen } from '../../components/layout/sub-screen';
import { PLATFORM } from '../../consts/platform';
import type { ScreenProps } from '../../consts/routes';
import { useAppState } from '../../state/context';
import { color, radius, size, space } from '../../styles/theme';

const HANDS = ['script', 'print'] as const;

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Title size="md">{title}</Title>
      {children}
    </View>
  );
}

export const SettingsScreen = observer(function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { settings, sharing, eraser } = useAppState();
  const { font, analyticsEnabled } = settings.current;
  const storageWarning = useStorageWarning();
  return (
    <SubScreen title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={styles.body}>
        {storageWarning && (
          <Section title={t('settings.keeping')}>
            <Text size="sm">{storageWarning}</Text>
          </Section>
        )}
        <Section title={t('settings.handwriting')}>
          <View role="radiogroup" aria-label={t('settings.handwriting')} style={styles.hands}>
            {HANDS.map((hand) => (
              <Tappable
                key={hand}
                role="radio"
                label={t(`settings.${hand}`)}
                aria-checked={hand === font}
                onPress={() => void settings.change({ font: hand })}
                style={[styles.hand, hand === font && styles.chosen]}
              >
                <Handwriting hand={hand}>{t(`settings.${hand}`)}</Handwriting>
              </Tappable>
            ))}
          </View>
        </Section>
        <Section title={t('settings.handsFree')}>
          <Text size="sm">{t(`settings.instructions.${PLATFORM}`, { server: sharing.server })}</Text>
        </Section>
        <Section title={t('settings.privacy')}>
          <Checkbox
            label={t('settings.analytics')}
            isChecked={analyticsEnabled}
            onChange={(isOn) => settings.change({ analyticsEnabled: isOn })}
          />
          <Text size="sm" tone="textSoft">
            {t('settings.analyticsDetail')}
          </Text>
        </Section>
        <Button label={t('join.title')} look="secondary" onPress={() => navigation.navigate('Join')} />
        <Button label={t('settings.clear')} look="danger" onPress={() => eraser.ask()} />
      </ScrollView>
    </SubScreen>
  );
});

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: 0, gap: space.md },
  section: { padding: space.lg, gap: space.sm, borderRadius: radius.lg, backgroundColor: color.white },
  hands: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  hand: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: size.stroke,
    borderColor: color.border,
    backgroundColor: color.paper,
  },
  chosen: { borderColor: color.plum, backgroundColor: color.lime },
});
