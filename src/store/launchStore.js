import {create} from 'zustand';
import {CONTENT_VERSION} from '../content';
import {NewerDatabaseError, openDatabase} from '../db/connection';
import {storeContent} from '../db/content';
import {isHeldByAnotherTab, keepStorage} from '../services/storageAccess';
import {runQuery} from './queries';
import {useSettingsStore} from './settingsStore';
import {loadHome} from './unfinished';

const asProblem = async error => {
  if (error instanceof NewerDatabaseError) {
    return {problem: 'newer'};
  }
  return {problem: (await isHeldByAnotherTab(error)) ? 'otherTab' : 'unopened'};
};

const open = async onUpgrade => {
  await openDatabase(onUpgrade);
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

  /** The built-in words can wait until Home shows. Later reads queue behind them. */
  updateContent: () =>
    syncContent(Date.now()).catch(() => set({problem: 'unopened'})),
}));
