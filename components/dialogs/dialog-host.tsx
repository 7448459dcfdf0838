import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { useEscape } from '../../hooks/use-escape';
import { useAppState } from '../../state/context';
import type { DialogChoice, DialogRequest } from '../../state/dialogs';
import { color, radius, size, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Text, Title } from '../controls/text';
import { AboveKeyboard } from '../layout/above-keyboard';
import { Settling } from '../layout/settling';
import { StoreNameForm } from './store-name-form';

const paperTheme = { ...MD3LightTheme, colors: { ...MD3LightTheme.colors, backdrop: color.scrim } };

function OpenDialog({ request }: { request: DialogRequest }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useAppState();
  useEscape(dialogs.close);
  const choose = (choice: DialogChoice): void => {
    dialogs.close();
    choice.run();
  };
  return (
    <Dialog visible onDismiss={dialogs.close} style={styles.card}>
      <ScrollView
        role="dialog"
        aria-label={request.title}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <Title>{request.title}</Title>
        {request.kind === 'store-name' ? (
          <StoreNameForm {...request} />
        ) : (
          <>
            {!!request.message && <Text>{request.message}</Text>}
            {request.choices.map((choice) => (
              <Button
                key={choice.label}
                label={choice.label}
                look={choice.danger ? 'danger' : 'secondary'}
                onPress={() => choose(choice)}
              />
            ))}
          </>
        )}
        <Button label={t('common.cancel')} look="plain" bulk="small" onPress={dialogs.close} />
      </ScrollView>
    </Dialog>
  );
}

/** Shows the open menu, question or prompt above every screen. */
export const DialogHost = observer(function DialogHost() {
  const { dialogs } = useAppState();
  if (!dialogs.current) return null;
  return (
    <AboveKeyboard style={StyleSheet.absoluteFill}>
      <Settling subject={dialogs.current.title} style={styles.room}>
        <ThemeProvider theme={paperTheme}>
          <OpenDialog request={dialogs.current} />
        </ThemeProvider>
      </Settling>
    </AboveKeyboard>
  );
});

const styles = StyleSheet.create({
  room: { flex: 1 },
  card: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: size.column - size.bigButton * 2,
    maxHeight: '92%',
    borderRadius: radius.lg,
    backgroundColor: color.white,
  },
  body: { paddingHorizontal: space.xl, paddingBottom: space.md, gap: space.md },
});
