import { observer } from 'mobx-react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice, useNotices } from '../../../components/layout/notices';
import { useTextScale } from '../../../hooks/use-text-scale';
import { onlyInforms, type ShownNotice } from '../../../state/notices';
import { size, space, typeSize } from '../../../styles/theme';

/** What the header's buttons and the padding take of its width. */
const TAKEN = size.touch * 3 + space.xxl * 2;
const LETTER = typeSize.sm * 0.6;
const LINES = 2;

/** Tells which notices go in the header's spare room, where they leave the page its full height. */
export function useFitsHeader(): (notice: ShownNotice) => boolean {
  const width = Math.min(useWindowDimensions().width, size.column) - TAKEN;
  const letters = useTextScale() > 1 ? 0 : (width / LETTER) * LINES;
  return (notice) => onlyInforms(notice) && !notice.quote && notice.text.length <= letters;
}

export const HeaderNotice = observer(function HeaderNotice() {
  const notice = useNotices().find(useFitsHeader());
  return <View style={styles.room}>{notice && <Notice notice={notice} style={styles.notice} />}</View>;
});

const styles = StyleSheet.create({
  room: { flex: 1, height: size.touch, alignItems: 'flex-start', justifyContent: 'center', paddingLeft: space.sm },
  notice: { maxWidth: '100%', minHeight: size.roundButton - space.xs },
});
