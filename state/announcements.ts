import { LIMITS } from '../core/model/limits';
import type { Member, Share } from '../core/model/types';
import type { Notice } from '../core/replica';
import { t } from '../translations';
import type { LabelsState } from './labels';
import type { NoticesState } from './notices';

function namesOnlyIn(members: readonly Member[], others: readonly Member[]): string {
  const extra = members.filter(({ id, isMe }) => !isMe && !others.some((other) => other.id === id));
  return extra.map(({ name }) => name).join(', ');
}

/** Tells the person what other people, or the server, have done. */
export class Announcements {
  constructor(
    private readonly labels: LabelsState,
    private readonly notices: NoticesState,
  ) {}

  compareShares(earlier: readonly Share[], shares: readonly Share[]): void {
    for (const share of shares) {
      const before = earlier.find(({ id }) => id === share.id) ?? share;
      const place = this.labels.share(share);
      const [joined, left] = [namesOnlyIn(share.members, before.members), namesOnlyIn(before.members, share.members)];
      if (joined) this.notices.show({ text: t('share.joined', { people: joined, place }) });
      else if (left) this.notices.show({ text: t('share.left', { people: left, place }) });
    }
  }

  tell(notice: Exclude<Notice, { kind: 'store-merged' }>): void {
    const { notices, labels } = this;
    switch (notice.kind) {
      case 'refused': {
        const text = `${t(`problem.${notice.code}`, LIMITS)} ${notice.kept.length > 0 ? t('sync.kept') : ''}`;
        return notices.warn(text.trim(), { quote: notice.kept.join(', ') });
      }
      case 'share-ended':
        return notices.warn(t(`sync.${notice.why}`, { name: labels.copy(notice.copyId) }));
      case 'store-renamed':
        return notices.warn(t('sync.renamed', { ...notice, by: notice.by ?? t('place.someone') }));
      case 'identity-lost':
        return notices.warn(t('sync.identityLost'));
    }
  }
}
