import {create} from 'zustand';
import {loadSettings, saveSetting} from '../db/settings';
import {tryToSave} from './toastStore';

export const useSettingsStore = create((set, get) => ({
  // Until the stored settings are read, as on the screen for a database that will not open.
  theme: 'system',

  /** By field, the latest change that is waiting to be saved, as {value}. */
  waiting: {},

  load: async () => set(await loadSettings()),

  /**
   * A setting shows only once it is saved, so what the learner sees survives a relaunch. A function
   * as `next` is given the value that the changes before it lead to.
   */
  change: async (field, next) => {
    const latest = get().waiting[field] ?? {value: get()[field]};
    const asked = {
      value: typeof next === 'function' ? next(latest.value) : next,
    };
    set({waiting: {...get().waiting, [field]: asked}});
    const isSaved = await tryToSave(saveSetting(field, asked.value));
    set(({waiting}) => ({
      ...(isSaved && {[field]: asked.value}),
      ...(waiting[field] === asked && {waiting: {...waiting, [field]: null}}),
    }));
  },
}));

/** Returns [value, setValue] for one setting. */
export const useSetting = field => {
  const value = useSettingsStore(state => state[field]);
  const change = useSettingsStore(state => state.change);
  return [value, next => change(field, next)];
};

/** Turns a kind of card on or off. Its schedules stay either way. */
export const setKindActive = (kind, isActive) =>
  useSettingsStore.getState().change('activeKinds', kinds => {
    const others = kinds.filter(each => each !== kind);
    return isActive ? [...others, kind] : others;
  });

export const useIsKindActive = kind =>
  useSettingsStore(state => state.activeKinds.includes(kind));
