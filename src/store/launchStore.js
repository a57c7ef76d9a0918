import {create} from 'zustand';
import {CONTENT_VERSION} from '../content';
import {openDatabase} from '../db/connection';
import {storeContent} from '../db/content';
import {causeOf} from '../domain/failures';
import {keepAppOffline} from '../services/offline';
import {
  isHeldByAnotherTab,
  keepStorage,
  workerFailure,
} from '../services/storageAccess';
import {runQuery} from './queries';
import {useSettingsStore} from './settingsStore';
import {loadHome} from './unfinished';

const asProblem = async error => {
  const cause = causeOf(error);
  return {problem: (await isHeldByAnotherTab(cause)) ? 'otherTab' : cause};
};

const open = async onUpgrade => {
  await Promise.race([workerFailure(), openDatabase(onUpgrade)]);
  await useSettingsStore.getState().load();
  // Home's first frame has its counts.
  const {error} = await runQuery(loadHome);
  if (error) {
    throw error;
  }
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

  launch: async () =>
    set({
      ...(await open(() => set({upgrading: true})).catch(asProblem)),
      ready: true,
    }),

  /**
   * The built-in words can wait until Home shows. Later reads queue behind them, and the
   * offline copy of the app takes only the room that they leave.
   */
  updateContent: () =>
    syncContent(Date.now()).then(keepAppOffline, error =>
      set({problem: causeOf(error)}),
    ),
}));
