import {create} from 'zustand';
import {CONTENT_VERSION} from '../content';
import {onFailure, openDatabase} from '../db/connection';
import {storeContent} from '../db/content';
import {causeOf, isRecoverable} from '../domain/failures';
import {keepAppOffline} from '../services/offline';
import {
  isHeldByAnotherTab,
  keepStorage,
  mendStorage,
  workerFailure,
} from '../services/storageAccess';
import {runQuery} from './queries';
import {checkSaves, loadWitnessed} from './saves';
import {useSettingsStore} from './settingsStore';
import {loadHome} from './unfinished';

const asProblem = async error => {
  const cause = causeOf(error);
  if (await isHeldByAnotherTab(cause)) {
    return {problem: 'otherTab'};
  }
  await (isRecoverable(cause) ? keepStorage() : mendStorage());
  return {problem: cause};
};

const loadFirstScreen = async () => {
  await useSettingsStore.getState().load();
  // Home's first frame has its counts.
  const {error} = await runQuery(loadHome);
  if (error) {
    throw error;
  }
};

const open = async onUpgrade => {
  const witnessed = loadWitnessed();
  await Promise.race([workerFailure(), openDatabase(onUpgrade)]);
  await Promise.all([loadFirstScreen(), checkSaves(witnessed)]);
  keepStorage();
};

const syncContent = async now => {
  if (useSettingsStore.getState().contentVersion !== CONTENT_VERSION) {
    await storeContent(now);
  }
};

export const useLaunchStore = create(set => ({
  ready: false,
  /** Whether stored data is being brought up to this release's format. */
  upgrading: false,
  problem: null,
  /** Whether the problem came up in use, so that the rest of the data may still serve. */
  wasInUse: false,

  launch: async () =>
    set({
      ...(await open(() => set({upgrading: true})).catch(asProblem)),
      ready: true,
    }),

  /** Leaves the page about a problem for Home. */
  carryOn: async () => {
    await loadFirstScreen();
    set({problem: null});
  },

  /**
   * The built-in words can wait until Home shows. Later reads queue behind them, and the
   * offline copy of the app takes only the room that they leave.
   */
  updateContent: () =>
    syncContent(Date.now()).then(keepAppOffline, error =>
      set({problem: causeOf(error)}),
    ),
}));

onFailure(error => {
  const {ready, problem} = useLaunchStore.getState();
  if (ready && problem !== 'cleared' && causeOf(error) === 'damaged') {
    useLaunchStore.setState({problem: 'damaged', wasInUse: true});
  }
});
