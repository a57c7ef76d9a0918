import {create} from 'zustand';
import {NewerDatabaseError, openDatabase} from '../db/connection';
import {syncContent} from '../db/content';
import {loadHome} from '../db/overview';
import {isHeldByAnotherTab, keepStorage} from '../services/storageAccess';
import {useSettingsStore} from './settingsStore';

const asProblem = async error => {
  if (error instanceof NewerDatabaseError) {
    return {problem: 'newer'};
  }
  return {problem: (await isHeldByAnotherTab(error)) ? 'otherTab' : 'unopened'};
};

const open = async () => {
  await openDatabase();
  await useSettingsStore.getState().load();
  const home = await loadHome(Date.now());
  keepStorage();
  return {home};
};

export const useLaunchStore = create(set => ({
  ready: false,
  /** Home's data at launch, so that the first frame has its counts. */
  home: null,
  problem: null,

  launch: async () => set({...(await open().catch(asProblem)), ready: true}),

  /** The built-in words can wait until Home shows. Later reads queue behind them. */
  updateContent: () =>
    syncContent(Date.now()).catch(() => set({problem: 'unopened'})),
}));
