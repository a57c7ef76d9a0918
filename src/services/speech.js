import * as Speech from 'expo-speech';
import {Platform} from 'react-native';

const isItalian = ({language}) => /^it(-|_|$)/i.test(language);

/** The identifier of an Italian voice, or null. On the web it waits while the list is empty. */
export const findItalianVoice = async () => {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const italian = voices.filter(isItalian);
  // Browsers also list voices that synthesise on a server. Those on the device come first.
  const voice = italian.find(each => each.localService) ?? italian[0];
  return voice?.identifier ?? null;
};

let turn = 0;

export const stopSpeaking = async () => {
  turn += 1;
  await Speech.stop().catch(() => {});
};

// Phones are given only the language, and use the Italian voice that the learner has chosen.
const platformOptions = ({voice, unasked}) =>
  Platform.select({
    // Android lists voices that are not downloaded, and takes "it-IT" for an unknown language.
    android: {language: 'it'},
    // The silent switch mutes the app's audio session, but not one that speech has to itself.
    ios: {language: 'it-IT', useApplicationAudioSession: unasked},
    web: {language: 'it-IT', voice},
  });

/** Says `text` in place of anything being said. A failure leaves silence. */
export const speak = async (text, {rate, ...options}) => {
  const stopping = stopSpeaking();
  const mine = turn;
  await stopping;
  try {
    if (mine === turn) {
      Speech.speak(text, {rate, ...platformOptions(options)});
    }
  } catch {
    // The card works as well without sound.
  }
};
