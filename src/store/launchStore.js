import {create} from 'zustand';
import {onFailure, openDatabase} from '../db/connection';
import {causeOf, isRecoverable} from '../domain/failures';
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
  // Home's first frame has its counts.
  const [{error}] = await Promise.all([
    runQuery(loadHome),
    useSettingsStore.getState().load(),
  ]);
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
}));

onFailure(error => {
  const {ready, problem} = useLaunchStore.getState();
  if (ready && problem !== 'cleared' && causeOf(error) === 'damaged') {
    useLaunchStore.setState({problem: 'damaged', wasInUse: true});
  }
});
