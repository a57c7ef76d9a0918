import {create} from 'zustand';

export const SAVE_FAILED =
  'Could not save. Check that the device has free storage, then try again.';

export const useToastStore = create(set => ({
  toast: null,
  show: message => set({toast: {message}}),
  hide: () => set({toast: null}),
}));

export const showToast = message => useToastStore.getState().show(message);

/** Resolves to whether a write succeeded, and tells the learner if it did not. */
export const tryToSave = writing =>
  writing.then(
    () => true,
    () => {
      showToast(SAVE_FAILED);
      return false;
    },
  );
