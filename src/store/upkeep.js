// The work that can wait until Home shows.
import {CONTENT_VERSION} from '../content';
import {storeContent} from '../db/content';
import {causeOf} from '../domain/failures';
import {keepAppOffline} from '../services/offline';
import {useLaunchStore} from './launchStore';
import {watchOverData} from './safekeeping';
import {useSettingsStore} from './settingsStore';
import {whenUntouched} from './touches';

/** Stores the built-in words, unless the loaded settings say that they are up to date. */
export const syncContent = async () => {
  if (useSettingsStore.getState().contentVersion !== CONTENT_VERSION) {
    await storeContent(Date.now());
  }
};

/**
 * Runs until the returned function is called. Later reads queue behind the built-in words, and
 * the offline copy of the app takes only the room that they leave.
 */
export const startUpkeep = () => {
  syncContent().then(
    () => keepAppOffline(whenUntouched),
    error => useLaunchStore.setState({problem: causeOf(error)}),
  );
  return watchOverData();
};
