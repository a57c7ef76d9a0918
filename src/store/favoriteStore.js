// Stars changed since launch, laid over what each screen has read, so that a tap re-reads no list.
import {create} from 'zustand';
import {saveFavorite} from '../db/progress';
import {loadCard} from '../db/words';
import {saved} from './toastStore';

export const useFavoriteStore = create(set => {
  const show = (wordId, favorite) =>
    set(({changed}) => ({changed: {...changed, [wordId]: favorite}}));
  return {
    changed: {},
    setFavorite: async (wordId, favorite) => {
      show(wordId, favorite);
      if (!(await saved(saveFavorite(wordId, favorite)))) {
        show(wordId, (await loadCard(wordId))?.favorite);
      }
    },
  };
});
