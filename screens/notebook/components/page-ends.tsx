import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/button';
import { Text } from '../../../components/controls/text';
import { useRule } from '../../../hooks/use-rule';
import { useAppState } from '../../../state/context';
import type { Tab } from '../../../state/pages';
import { color, size, space } from '../../../styles/theme';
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

/** The blank rules under the list, with the share button on them. */
export const PageFoot = observer(function PageFoot({ height, onShare }: { height: number; onShare(): void }) {
  const { t } = useTranslation();
  const { pages, sharing, sameName } = useAppState();
  const rule = useRule();
  const rules = Math.max(LEAST_FOOT_RULES, Math.floor(height / rule) - (pages.rows.length || HINT_RULES));
  if (pages.showing.kind === 'copy') return <Ruled rules={rules} />;
  const merge = sameName.mergeFor(pages.showingStoreId);
  return (
    <Ruled rules={rules} style={[styles.foot, { paddingTop: rule / 2 }]}>
      {() => (
        <>
          <Button label={t('share.open')} glyph="people" look="outline" bulk="small" onPress={onShare} />
          {sharing.audience.map((sentence) => (
            <Text key={sentence} size="xs" tone="textSoft" centered style={styles.audience}>
              {sentence}
            </Text>
          ))}
          {merge && (
            <Button
              label={t('merge.offer', { name: merge.into.name })}
              look="plain"
              bulk="small"
              onPress={() => sameName.askToMerge(merge)}
            />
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
  foot: { alignItems: 'center', gap: space.xs },
  audience: { marginHorizontal: space.md },
});
