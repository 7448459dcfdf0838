import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/button';
import { Text, Title } from '../../../components/controls/text';
import { useAppState } from '../../../state/context';
import { color, radius, size, space } from '../../../styles/theme';

function Note({ title, text, children }: { title: string; text: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.note}>
      <Title size="lg">{title}</Title>
      <Text size="sm">{text}</Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** Above the list: what has happened to the sharing of the page that shows. */
export const PageNotes = observer(function PageNotes() {
  const { t } = useTranslation();
  const { pages, outline, labels, sharing, copies, recovery } = useAppState();
  const { kind, id } = pages.showing;
  if (kind === 'copy') {
    return (
      <Note {...copies.describe(id)}>
        <Button label={t('copy.adopt')} bulk="small" onPress={() => copies.adopt(id)} />
        <Button label={t('common.delete')} look="danger" bulk="small" onPress={() => copies.askToDiscard(id)} />
      </Note>
    );
  }
  return (
    <>
      {kind === 'all' && outline.current.canRecover && (
        <Note title={t('recovery.title')} text={t('recovery.body')}>
          <Button label={t('recovery.confirm')} bulk="small" isBusy={recovery.isRunning} onPress={recovery.run} />
          <Button label={t('recovery.decline')} look="plain" bulk="small" onPress={recovery.askToDecline} />
        </Note>
      )}
      {(['unknown', 'refused'] as const).map((condition) => {
        const shares = sharing.showingShares.filter((share) => share.condition === condition);
        if (shares.length === 0) return null;
        const name = shares.map((share) => labels.share(share)).join(', ');
        const own = shares.filter(({ role }) => condition === 'unknown' && role === 'owner');
        return (
          <Note key={condition} title={t('share.paused')} text={t(`share.${condition}`, { name })}>
            {own.length > 0 && (
              <Button label={t('share.afresh')} bulk="small" onPress={() => sharing.askToShareAfresh(own)} />
            )}
          </Note>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  note: {
    margin: space.md,
    marginLeft: size.margin + space.md,
    padding: space.md,
    gap: space.xs,
    borderRadius: radius.md,
    backgroundColor: color.warningFill,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
