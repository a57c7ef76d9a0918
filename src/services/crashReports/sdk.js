import {Directory, Paths} from 'expo-file-system';

// The SDK takes this answer as a delivery and forgets the report.
const DROPPED = {ok: true, text: async () => ''};

const gateFetch = (send, isEnabled) => async (url, options) => {
  if (!isEnabled()) {
    return DROPPED;
  }
  // A report that fails after the switch went off would otherwise be queued again.
  try {
    const response = await send(url, options);
    return isEnabled() ? response : DROPPED;
  } catch (error) {
    if (isEnabled()) {
      throw error;
    }
    return DROPPED;
  }
};

/** Loads Bugsnag and resolves to a function that makes its client. */
export const loadSdk = async isEnabled => {
  // The SDK watches the connection with NetInfo, which by default polls a Google host on iOS.
  const {default: NetInfo} = await import('@react-native-community/netinfo');
  NetInfo.configure({reachabilityShouldRun: () => false});
  const {default: Bugsnag} = await import('@bugsnag/expo');

  // The SDK cannot be stopped, and its retries bypass onError. It keeps the fetch that it
  // finds while the client is made, so that is the one place where all its traffic can be held.
  return options => {
    const {fetch} = global;
    global.fetch = gateFetch(fetch, isEnabled);
    try {
      return Bugsnag.createClient(options);
    } finally {
      global.fetch = fetch;
    }
  };
};

/** Deletes the reports that the SDK keeps for a later try, from this launch or an earlier one. */
export const discardQueuedReports = () => {
  const queue = new Directory(Paths.cache, 'bugsnag');
  if (queue.exists) {
    queue.delete();
  }
};
