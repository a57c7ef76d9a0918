import {create} from 'zustand';
import {loadSettings, saveSetting} from '../db/settings';
import {tryToSave} from './toastStore';

export const useSettingsStore = create(set => ({
  // Until the stored settings are read, as on the screen for a database that will not open.
  theme: 'system',

  load: async () => set(await loadSettings()),

  /** A setting shows only once it is saved, so what the learner sees survives a relaunch. */
  change: async (field, value) => {
    if (await tryToSave(saveSetting(field, value))) {
      set({[field]: value});
    }
  },
}));

/** Returns [value, setValue] for one setting. */
export const useSetting = field => {
  const value = useSettingsStore(state => state[field]);
  const change = useSettingsStore(state => state.change);
  return [value, next => change(field, next)];
};

/** Turns a kind of card on or off. Its schedules stay either way. */
export const setKindActive = (kind, isActive) => {
  const {activeKinds, change} = useSettingsStore.getState();
  const others = activeKinds.filter(each => each !== kind);
  return change('activeKinds', isActive ? [...others, kind] : others);
};

export const useIsKindActive = kind =>
  useSettingsStore(state => state.activeKinds.includes(kind));
