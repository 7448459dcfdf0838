import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/icon-button';
import { NameInput } from '../../../components/controls/name-input';
import { Tag } from '../../../components/controls/tag';
import { Text } from '../../../components/controls/text';
import type { Member, Share } from '../../../core/model/types';
import { useTextScale } from '../../../hooks/use-text-scale';
import { useAppState } from '../../../state/context';
import { color, radius, size, space } from '../../../styles/theme';

function MemberRow({ member, tint, onRemove }: { member: Member; tint: string; onRemove?(): void }): ReactNode {
  const { t } = useTranslation();
  const side = size.roundButton * Math.max(1, useTextScale() * 0.7);
  const joined = new Date(member.joinedAt);
  const [today] = useState(() => new Date().toDateString());
  const date = joined.toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
  const since = joined.toDateString() === today ? t('share.joinedToday') : t('share.joinedOn', { date });
  return (
    <View role="listitem" style={styles.member}>
      <View aria-hidden style={[styles.avatar, { width: side, height: side, backgroundColor: tint }]}>
        <Text size="sm" weight="medium" tone="plum">
          {[...member.name][0]?.toUpperCase()}
        </Text>
      </View>
      <Text weight="medium" tone="plum" style={styles.name}>
        {member.isMe ? t('share.you', { name: member.name }) : member.name}
      </Text>
      <Tag text={member.role === 'owner' ? t('share.owner') : since} />
      {onRemove && (
        <IconButton label={t('share.remove', { name: member.name })} glyph="close" tone="danger" onPress={onRemove} />
      )}
    </View>
  );
}

/** Who is in a share, and the name that they see for this person. */
export function Members({ share }: { share: Share }): ReactNode {
  const { t } = useTranslation();
  const { sharing, settings } = useAppState();
  const [name] = useState(settings.newNameField);
  // Closing the sheet keeps the name too.
  useEffect(() => () => void sharing.rename(name), [sharing, name]);
  return (
    <>
      <NameInput field={name} onBlur={() => void sharing.rename(name)} />
      <View role="list" aria-label={t('share.members')} style={styles.members}>
        {share.members.map((member, index) => (
          <MemberRow
            key={member.id}
            member={member}
            tint={member.isMe ? color.lime : color.tabs[index % color.tabs.length]!}
            onRemove={share.role === 'owner' && !member.isMe ? () => sharing.askToRemove(share, member) : undefined}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  members: { gap: space.sm },
  member: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  name: { flex: 1, minWidth: '30%' },
});
