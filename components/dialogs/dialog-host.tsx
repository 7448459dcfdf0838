import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { useEscape } from '../../hooks/use-escape';
import { useAppState } from '../../state/context';
import type { ChoicesRequest, DialogRequest } from '../../state/dialogs';
import { color, radius, size, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Checkbox } from '../controls/checkbox';
import { ShieldOnClose } from '../controls/shields';
import { Text, Title } from '../controls/text';
import { AboveKeyboard } from '../layout/above-keyboard';
import { Banner } from '../layout/banner';
import { Settling } from '../layout/settling';
import { StoreNameForm } from './store-name-form';

const paperTheme = { ...MD3LightTheme, colors: { ...MD3LightTheme.colors, backdrop: color.scrim } };

const Choices = observer(function Choices({ request: { message, checkbox, choices } }: { request: ChoicesRequest }) {
  const { dialogs } = useAppState();
  const { running, failure, isChecked } = dialogs;
  return (
    <>
      {!!message && <Text>{message}</Text>}
      {checkbox && (
        <Checkbox label={checkbox.label} isChecked={isChecked} disabled={!!running} onChange={dialogs.setChecked} />
      )}
      {failure && <Banner text={failure} />}
      {choices.map((choice) => (
        <Button
          key={choice.label}
          label={choice.label}
          look={choice.danger ? 'danger' : 'secondary'}
          isBusy={choice === running}
          disabled={!!running}
          onPress={() => dialogs.choose(choice)}
        />
      ))}
    </>
  );
});

const OpenDialog = observer(function OpenDialog({ request }: { request: DialogRequest }) {
  const { t } = useTranslation();
  const { cancel, running } = useAppState().dialogs;
  useEscape(cancel);
  return (
    <Dialog visible onDismiss={cancel} style={styles.card}>
      <ScrollView
        role="dialog"
        aria-label={request.title}
        aria-busy={!!running}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <Title>{request.title}</Title>
        {request.kind === 'store-name' ? <StoreNameForm request={request} /> : <Choices request={request} />}
        <Button label={t('common.cancel')} look="plain" bulk="small" disabled={!!running} onPress={cancel} />
      </ScrollView>
    </Dialog>
  );
});

/** Shows the open menu, question or prompt above every screen. */
export const DialogHost = observer(function DialogHost() {
  const { dialogs } = useAppState();
  if (!dialogs.current) return null;
  return (
    <AboveKeyboard style={StyleSheet.absoluteFill}>
      <ShieldOnClose />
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
