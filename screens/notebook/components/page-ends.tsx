import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/button';
import { Text, Title } from '../../../components/controls/text';
import { useRule } from '../../../hooks/use-rule';
import { useAppState } from '../../../state/context';
import type { Tab } from '../../../state/pages';
import { color, radius, size, space } from '../../../styles/theme';
import { OnTheLine, Ruled } from './ruled';

/** Room for the share button, and to scroll the last line clear of the bag. */
const LEAST_FOOT_RULES = 3;
/** About what the hint takes, before it wraps. */
const HINT_RULES = 6;

export function EmptyHint({ tab }: { tab: Tab }): ReactNode {
  const { t } = useTranslation();
  const paddingTop = useRule() * 2;
  return (
    <Ruled style={[styles.hint, { paddingTop }]}>
      {() => (
        <>
          <OnTheLine size="hint" style={styles.centered}>
            {t('notebook.hint')}
          </OnTheLine>
          <OnTheLine size="small" style={[styles.centered, styles.example]}>
            {tab.kind === 'store' ? t('notebook.storeExample', { store: tab.store.name }) : t('notebook.example')}
          </OnTheLine>
        </>
      )}
    </Ruled>
  );
}

export function CopyNote({ notebookId }: { notebookId: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useAppState();
  return (
    <View style={styles.note}>
      <Title size="lg">{t('copy.banner')}</Title>
      <Text size="sm">{t('copy.readOnly')}</Text>
      <View style={styles.noteActions}>
        <Button label={t('copy.adopt')} bulk="small" onPress={() => sharing.adoptCopy(notebookId)} />
        <Button
          label={t('common.delete')}
          look="danger"
          bulk="small"
          onPress={() => sharing.askToDiscardCopy(notebookId)}
        />
      </View>
    </View>
  );
}

/** The blank rules under the list, with the share button on them. */
export const PageFoot = observer(function PageFoot({ height, onShare }: { height: number; onShare(): void }) {
  const { t } = useTranslation();
  const { pages, sharing, labels } = useAppState();
  const rule = useRule();
  const rules = Math.max(LEAST_FOOT_RULES, Math.floor(height / rule) - (pages.rows.length || HINT_RULES));
  if (pages.showing.kind === 'copy') return <Ruled rules={rules} />;
  const { company, showingTarget } = sharing;
  const audience =
    company.length > 0
      ? t('notebook.sharedWith', { count: company.length, name: company[0]?.name })
      : labels.isSetApart(showingTarget) && t('notebook.private');
  return (
    <Ruled rules={rules} style={[styles.foot, { paddingTop: rule / 2 }]}>
      {() => (
        <>
          <Button label={t('notebook.share')} glyph="people" look="outline" bulk="small" onPress={onShare} />
          {audience && (
            <Text size="xs" tone="textSoft" centered style={styles.company}>
              {audience}
            </Text>
          )}
        </>
      )}
    </Ruled>
  );
});

const styles = StyleSheet.create({
  hint: { paddingLeft: size.margin + space.lg, paddingRight: space.lg },
  centered: { textAlign: 'center' },
  example: { color: color.plumSoft },
  note: {
    margin: space.md,
    marginLeft: size.margin + space.md,
    padding: space.md,
    gap: space.xs,
    borderRadius: radius.md,
    backgroundColor: color.warningFill,
  },
  noteActions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  foot: { alignItems: 'center', gap: space.xs },
  company: { marginHorizontal: space.md },
});
