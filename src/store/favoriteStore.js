// Stars changed since launch, laid over what each screen has read, so that a tap re-reads no list.
import {create} from 'zustand';
import {saveFavorite} from '../db/progress';
import {tryToSave} from './toastStore';

export const useFavoriteStore = create(set => ({
  changed: {},
  setFavorite: async (wordId, favorite) => {
    if (await tryToSave(saveFavorite(wordId, favorite))) {
      set(({changed}) => ({changed: {...changed, [wordId]: favorite}}));
    }
  },
}));
