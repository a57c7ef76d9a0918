import Constants from 'expo-constants';
import {BUGSNAG} from '../../config/endpoints';
import {discardQueuedReports, loadSdk} from './sdk';
import {stripReport} from './stripReport';

let isEnabled = false;
let client = null;
let starting = null;

// The SDK sends the whole report when a callback throws, so a failure here has to refuse it.
const handleError = event => {
  try {
    stripReport(event);
    return isEnabled;
  } catch {
    return false;
  }
};

const start = async () => {
  const createClient = await loadSdk(() => isEnabled);
  if (!isEnabled) {
    return;
  }
  const {apiKey, endpoint} = BUGSNAG;
  client = createClient({
    apiKey,
    endpoints: endpoint ? {notify: endpoint, sessions: endpoint} : undefined,
    appVersion: Constants.expoConfig?.version,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
  });
  // Added after the SDK's own callbacks, so that none of them runs later.
  client.addOnError(handleError);
};

/** Applies the learner's choice. Call it at launch and on each change. Never rejects. */
export const setCrashReporting = async enabled => {
  if (!BUGSNAG) {
    return;
  }
  isEnabled = enabled;
  try {
    if (!enabled) {
      discardQueuedReports();
    } else if (!client) {
      starting ??= start().finally(() => {
        starting = null;
      });
      await starting;
    }
  } catch {
    // The app works without reports, and the next call tries again.
  }
};

/** Reports an error that the app caught, if reports are on. Never rejects. */
export const reportCrash = async error => {
  try {
    if (isEnabled) {
      await starting;
      client?.notify(error, event => {
        event.severity = 'error';
      });
    }
  } catch {
    // A failed report must not become a second crash.
  }
};
