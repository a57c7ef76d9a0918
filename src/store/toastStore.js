import {create} from 'zustand';
import {saveFailure} from '../domain/failures';

export const useToastStore = create(set => ({
  toast: null,
  show: (message, onUndo) => set({toast: {message, onUndo}}),
  hide: () => set({toast: null}),
}));

/** With `undo`, a function that writes, the toast offers to take back what it reports. */
export const showToast = (message, undo) =>
  useToastStore.getState().show(message, undo && (() => tryToSave(undo())));

/** Resolves to whether a write succeeded, and tells the learner if it did not. */
export const tryToSave = writing =>
  writing.then(
    () => true,
    error => {
      showToast(saveFailure(error));
      return false;
    },
  );
