import {create} from 'zustand';
import {loadSettings, saveSetting} from '../db/settings';
import {saved} from './toastStore';

export const useSettingsStore = create((set, get) => ({
  // Until the stored settings are read, as on the screen for a database that will not open.
  theme: 'system',

  load: async () => set(await loadSettings()),

  change: async (field, value) => {
    set({[field]: value});
    if (!(await saved(saveSetting(field, value)))) {
      await get().load();
    }
  },
}));

/** Returns [value, setValue] for one setting. */
export const useSetting = field => {
  const value = useSettingsStore(state => state[field]);
  const change = useSettingsStore(state => state.change);
  return [value, next => change(field, next)];
};
