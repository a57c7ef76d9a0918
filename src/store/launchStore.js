import {create} from 'zustand';
import {NewerDatabaseError, openDatabase} from '../db/connection';
import {syncContent} from '../db/content';
import {loadHome} from '../db/overview';
import {keepStorage} from '../services/persistence';
import {useSettingsStore} from './settingsStore';

const problemOf = error => {
  if (error instanceof NewerDatabaseError) {
    return 'newer';
  }
  // How browsers refuse a file that another tab holds.
  return /NoModificationAllowedError|InvalidStateError/.test(error.message)
    ? 'otherTab'
    : 'unopened';
};

const open = async () => {
  await openDatabase();
  await useSettingsStore.getState().load();
  return {home: await loadHome(Date.now())};
};

const asProblem = error => ({problem: problemOf(error)});

export const useLaunchStore = create(set => ({
  ready: false,
  /** Home's data at launch, so that the first frame has its counts. */
  home: null,
  problem: null,

  launch: async loadingFonts => {
    const [outcome] = await Promise.all([
      open().catch(asProblem),
      loadingFonts,
    ]);
    set({...outcome, ready: true});
  },

  /** What can wait until Home shows. Later reads queue behind the content. */
  finish: () =>
    syncContent(Date.now()).then(keepStorage, error => set(asProblem(error))),
}));
