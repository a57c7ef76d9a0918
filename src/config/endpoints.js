import Constants from 'expo-constants';
import {Platform} from 'react-native';

const DEVELOPMENT_PORT = 8787;

// Matched against URL.hostname, which is in lower case and has any address in its usual form.
const PRIVATE_HOSTS = [
  /^localhost$|\.(localhost|local)$/,
  /^(127|10)(\.\d+){3}$/,
  /^(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1|f[cd][\da-f]{2}:.*)\]$/,
];

const parseUrl = address => {
  try {
    return new URL(address);
  } catch {
    return null;
  }
};

/** The address if it is HTTPS, or HTTP that stays on this device or its network. Otherwise null. */
const safeAddress = address => {
  const url = parseUrl(address);
  const isSafe =
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' &&
      PRIVATE_HOSTS.some(pattern => pattern.test(url.hostname)));
  return isSafe ? url.origin + url.pathname : null;
};

const page = Platform.OS === 'web' ? globalThis.document : undefined;

const findBackend = () => {
  if (process.env.EXPO_PUBLIC_TRANSLATE_URL) {
    return process.env.EXPO_PUBLIC_TRANSLATE_URL;
  }
  if (__DEV__) {
    const host = page ? page.location.host : Constants.expoConfig?.hostUri;
    const hostname = host && parseUrl(`http://${host}`)?.hostname;
    return hostname && `http://${hostname}:${DEVELOPMENT_PORT}`;
  }
  // server/webApp.js adds this tag, so that no word is posted to a host that has only the files.
  return page?.querySelector('meta[name="serves-translate"]')
    ? page.location.origin
    : null;
};

/** The full address of POST /translate, or null when there is no backend. */
export const TRANSLATE_URL =
  safeAddress(findBackend())?.replace(/(\/translate)?\/*$/, '/translate') ??
  null;

const findBugsnag = () => {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  const address = process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT;
  const endpoint = safeAddress(address);
  // A refused endpoint must not fall back to Bugsnag's own.
  return apiKey && (endpoint || !address) ? {apiKey, endpoint} : null;
};

/** `{apiKey, endpoint}`, with a null endpoint for Bugsnag's own, or null in a build that cannot report. */
export const BUGSNAG = findBugsnag();
