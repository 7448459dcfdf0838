import { runInAction } from 'mobx';
import type { Update } from '../core/replica';
import type { EntryCommand } from '../services/entry-point/types';
import { loadLanguage } from '../services/language';
import type { Services } from '../services/types';
import { t } from '../translations';
import { AisleMemory } from './aisle-memory';
import { Announcements } from './announcements';
import { BatchWriter } from './batch-writer';
import { CaptureState } from './capture';
import { CopiesState } from './copies';
import { Corrections } from './corrections';
import { DestinationsState } from './destinations';
import { DialogsState } from './dialogs';
import { EditorState } from './editor';
import { Eraser } from './eraser';
import { IntakeState } from './intake';
import { Invitation } from './invitation';
import { KnownNames } from './known-names';
import { LabelsState } from './labels';
import { ListsState } from './lists';
import { MarketState } from './market';
import { NoticesState } from './notices';
import { OutlineState } from './outline';
import { PagesState } from './pages';
import { RecoveryState } from './recovery';
import { ReviewState } from './review';
import { SameNameStores } from './same-name-stores';
import { SettingsState } from './settings';
import { SharingState } from './sharing';
import { StoresState } from './stores';
import { SyncStatusState } from './sync-status';
import { TypingState } from './typing';

export interface AppState {
  capture: CaptureState;
  copies: CopiesState;
  corrections: Corrections;
  destinations: DestinationsState;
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
  recovery: RecoveryState;
  review: ReviewState;
  sameName: SameNameStores;
  settings: SettingsState;
  sharing: SharingState;
  stores: StoresState;
  sync: SyncStatusState;
  typing: TypingState;
  writer: BatchWriter;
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
  const destinations = new DestinationsState(replica, outline, pages, labels);
  const names = new KnownNames(replica, lists.index, destinations);
  const intake = new IntakeState(outline, lists.index, destinations, names, aisles);
  const writer = new BatchWriter(replica, lists, intake, labels, notices);
  const review = new ReviewState(replica, writer, destinations, aisles, notices);
  const typing = new TypingState(replica, intake, writer, destinations, names, review, notices);
  const sharing = new SharingState(replica, server, outline, lists, pages, labels, settings, dialogs, notices);
  const sameName = new SameNameStores(replica, outline, labels, dialogs, notices);
  return {
    ...{ notices, dialogs, settings, sync, outline, lists, labels, pages },
    ...{ destinations, intake, writer, review, typing, sharing, sameName },
    corrections: new Corrections(lists.index, destinations, intake, writer, labels, notices),
    editor: new EditorState(replica, lists, aisles, notices),
    capture: new CaptureState(services.recognizer, services.presence, intake, review, notices),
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
    stores: new StoresState(replica, outline, pages, destinations, sameName, sharing, dialogs, notices),
    copies: new CopiesState(replica, outline, labels, dialogs, notices),
    recovery: new RecoveryState(replica, dialogs, notices),
    eraser: new Eraser(replica, typing, destinations, settings, dialogs, notices),
    newInvitation: () => new Invitation(replica, server, pages, settings),
  };
}

function follow({ outline, lists, sync, pages, market, labels, notices }: AppState, update: Update): void {
  const announcements = new Announcements(labels, notices);
  if (update.outline) {
    const earlier = outline.shares;
    outline.replace(update.outline);
    announcements.compareShares(earlier, outline.shares);
  }
  lists.apply(update);
  sync.update(update.status);
  for (const notice of update.notices) {
    if (notice.kind === 'store-merged') {
      pages.followMerge(notice.fromId, notice.intoId);
      void market.followMerge(notice.fromId, notice.intoId);
    } else announcements.tell(notice);
  }
}

async function obey({ capture, intake, writer, review, notices }: AppState, command: EntryCommand): Promise<void> {
  await loadLanguage();
  if (command.kind === 'capture') return capture.startHandsFree();
  const batch = intake.understand(command.text, { spoken: command.kind === 'add' });
  if (command.kind === 'add') return notices.report(writer.save(batch, command.id));
  // Any page can make a link, so it only adds, and never rides along with a strip that is about to commit.
  await review.commit();
  review.offer({ ...batch, removals: [] });
  if (!review.isOpen) notices.warn(t('add.emptyLink'));
}

/** Builds the state and keeps it following the lists and the outside entry points. It needs no screen. */
export function createAppState(services: Services): AppState {
  const state = assemble(services);
  services.replica.subscribe((update) => runInAction(() => follow(state, update)));
  // What was heard just before the app last ended.
  void state.review.commit();
  services.entryPoint.onCommand((command) => obey(state, command));
  return state;
}
