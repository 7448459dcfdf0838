import { observer } from 'mobx-react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { CheckMark } from '../../../components/controls/checkbox';
import { Tag } from '../../../components/controls/tag';
import { Tappable } from '../../../components/controls/tappable';
import { ItemIcon } from '../../../components/icon/item-icon';
import { ItemFields } from '../../../components/item/item-fields';
import { spokenLabel } from '../../../core/model/line';
import { useRule } from '../../../hooks/use-rule';
import { useTextScale } from '../../../hooks/use-text-scale';
import { haptics } from '../../../services/haptics';
import { useAppState } from '../../../state/context';
import type { Line } from '../../../state/line';
import { color, LARGE_TEXT, size, space } from '../../../styles/theme';
import { LIFT, OnTheLine, Ruled } from './ruled';
import { StrikeThrough } from './strike-through';

/** The page moves with a dragging finger, so a drag ends on the control that it began on. */
const SLOP = 16;

interface ItemLineProps {
  line: Line;
  isReadOnly: boolean;
}

const WrittenLine = observer(function WrittenLine({ line, isReadOnly }: ItemLineProps) {
  const { t } = useTranslation();
  const { lists, editor, pages } = useAppState();
  const rule = useRule();
  const hasRoomForIcon = useTextScale() < LARGE_TEXT;
  const { face, strike } = line;
  const toggle = (): void => {
    pages.holdRowsWhileTicking();
    void lists.toggle(line);
    haptics.tick();
  };
  const edit = (): void => void (line.strike || editor.edit(line));
  const writing = (rules: number) => (
    <View style={styles.writing}>
      <OnTheLine style={strike && styles.struck}>
        {face.name}
        {!!face.amount && <NativeText style={!strike && styles.amount}>{`  ${face.amount}`}</NativeText>}
      </OnTheLine>
      {strike && Array.from({ length: rules }, (_, index) => <StrikeThrough key={index} lineIndex={index} />)}
    </View>
  );
  const editLabel = t('item.edit', { name: face.name });
  return (
    <Ruled style={styles.line}>
      {(rules) =>
        line.isGone ? (
          <View style={{ height: rules * rule }} />
        ) : (
          <>
            {isReadOnly ? (
              <View style={[styles.name, styles.indented]}>{writing(rules)}</View>
            ) : (
              <>
                <Tappable
                  role="checkbox"
                  label={spokenLabel(face)}
                  aria-checked={strike !== null}
                  slop={SLOP}
                  onPress={toggle}
                  style={[styles.checkbox, { height: rule, paddingBottom: rule * LIFT }]}
                >
                  <CheckMark isChecked={strike !== null} />
                </Tappable>
                <Tappable label={editLabel} slop={SLOP} onPress={edit} style={styles.name}>
                  {writing(rules)}
                </Tappable>
              </>
            )}
            <View style={[styles.aside, { height: rule }, !!strike?.by && styles.covered]}>
              {hasRoomForIcon && <ItemIcon iconKey={face.iconKey} category={face.category} size={size.icon} />}
            </View>
            {!!strike?.by && (
              <View style={[styles.tickedBy, { height: rule }]}>
                <Tag text={strike.by} lines={1} />
              </View>
            )}
          </>
        )
      }
    </Ruled>
  );
});

/** A line on the page, or its editor. It watches only itself, so a tick redraws no other line. */
export const ItemLine = observer(function ItemLine({ line, isReadOnly }: ItemLineProps) {
  const { editor } = useAppState();
  const form = editor.open?.line === line ? editor.open.form : null;
  if (!form) return <WrittenLine line={line} isReadOnly={isReadOnly} />;
  return (
    <View style={styles.editor}>
      <ItemFields form={form} onSave={editor.save} onCancel={editor.cancel} onDelete={editor.delete} />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  checkbox: { width: size.checkboxColumn, alignItems: 'center', justifyContent: 'flex-end' },
  name: { flex: 1, justifyContent: 'flex-start' },
  indented: { paddingLeft: space.md },
  writing: { alignSelf: 'flex-start', maxWidth: '100%' },
  amount: { color: color.amountInk },
  struck: { color: color.plumSoft },
  aside: { justifyContent: 'center', paddingRight: space.lg, paddingLeft: space.xs },
  covered: { opacity: 0 },
  // It lies over the line, since making room for it could rewrap the words.
  tickedBy: { position: 'absolute', right: space.md, maxWidth: '40%', justifyContent: 'center', pointerEvents: 'none' },
  editor: { padding: space.sm, paddingLeft: space.xl + space.xs },
});
