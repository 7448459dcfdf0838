import { runInAction } from 'mobx';
import { LIMITS } from '../core/model/limits';
import type { Notice } from '../core/replica';
import type { EntryCommand } from '../services/entry-point/types';
import type { Services } from '../services/types';
import { t } from '../translations';
import { AisleMemory } from './aisle-memory';
import { CaptureState } from './capture';
import { DialogsState } from './dialogs';
import { EditorState } from './editor';
import { Eraser } from './eraser';
import { IntakeState } from './intake';
import { Invitation } from './invitation';
import { LabelsState } from './labels';
import { ListsState } from './lists';
import { MarketState } from './market';
import { NoticesState } from './notices';
import { OutlineState } from './outline';
import { PagesState } from './pages';
import { ReviewState } from './review';
import { SettingsState } from './settings';
import { SharingState } from './sharing';
import { StoresState } from './stores';
import { SyncStatusState } from './sync-status';

export interface AppState {
  capture: CaptureState;
  dialogs: DialogsState;
  editor: EditorState;
  eraser: Eraser;
  intake: IntakeState;
  labels: LabelsState;
  lists: ListsState;
  market: MarketState;
  notices: NoticesState;
  outline: OutlineState;
  pages: PagesState;
  review: ReviewState;
  settings: SettingsState;
  sharing: SharingState;
  stores: StoresState;
  sync: SyncStatusState;
  newInvitation(): Invitation;
}

function assemble(services: Services): AppState {
  const { replica, server } = services;
  const snapshot = replica.snapshot();
  const notices = new NoticesState();
  const dialogs = new DialogsState();
  const aisles = new AisleMemory(replica);
  const settings = new SettingsState(services.preferences, services.preferenceStorage, notices);
  const sync = new SyncStatusState(snapshot.status);
  const outline = new OutlineState(snapshot.outline);
  const lists = new ListsState(replica, outline, notices);
  const labels = new LabelsState(outline, lists);
  const pages = new PagesState(outline, lists, labels);
  const intake = new IntakeState(replica, outline, lists, pages, labels, aisles, notices);
  const review = new ReviewState(replica, intake, aisles, notices);
  const sharing = new SharingState(replica, server, outline, lists, pages, labels, settings, dialogs, notices);
  return {
    ...{ notices, dialogs, settings, sync, outline, lists, labels, pages, intake, review, sharing },
    editor: new EditorState(replica, lists, aisles, notices),
    capture: new CaptureState(services.recognizer, services.presence, outline, intake, review, notices),
    market: new MarketState(
      replica,
      services.marketActivity,
      services.presence,
      outline,
      lists,
      pages,
      labels,
      notices,
    ),
    stores: new StoresState(replica, outline, pages, sharing, dialogs, notices),
    eraser: new Eraser(replica, outline, intake, sharing, sync, settings, dialogs, notices),
    newInvitation: () => new Invitation(replica, server, pages, settings),
  };
}

function announce({ notices, labels, pages, market }: AppState, notice: Notice): void {
  switch (notice.kind) {
    case 'refused': {
      const text = `${t(`problem.${notice.code}`, LIMITS)} ${notice.kept.length > 0 ? t('sync.kept') : ''}`;
      return notices.warn(text.trim(), { quote: notice.kept.join(', ') });
    }
    case 'share-ended':
      return notices.warn(t('sync.ended', { name: labels.copy(notice.copyId) }));
    case 'identity-lost':
      return notices.warn(t('sync.identityLost'));
    case 'store-merged':
      pages.followMerge(notice.fromId, notice.intoId);
      void market.followMerge(notice.fromId, notice.intoId);
  }
}

async function obey({ capture, intake, review, notices }: AppState, command: EntryCommand): Promise<void> {
  if (command.kind === 'capture') return capture.startHandsFree();
  const batch = intake.understand(command.text, { spoken: command.kind === 'add' });
  if (command.kind === 'add') return notices.report(intake.add(batch, command.id));
  // A link's items must not ride along with a strip that is about to commit.
  await review.commit();
  review.offer(batch);
}

/** Builds the state and keeps it following the lists and the outside entry points. It needs no screen. */
export function createAppState(services: Services): AppState {
  const state = assemble(services);
  services.replica.subscribe((update) =>
    runInAction(() => {
      if (update.outline) {
        state.sharing.announceMembers(update.outline.shares);
        state.outline.replace(update.outline);
      }
      state.lists.apply(update);
      state.sync.update(update.status);
      for (const notice of update.notices) announce(state, notice);
    }),
  );
  // What was heard just before the app last ended.
  void state.review.commit();
  services.entryPoint.onCommand((command) => obey(state, command));
  return state;
}
