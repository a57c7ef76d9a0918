import {Paths} from 'expo-file-system';

/** Rejects unless `bytes` more would fit. */
export const checkRoom = async bytes => {
  if (Paths.availableDiskSpace < bytes) {
    throw new Error('No space left');
  }
};
