import * as Speech from 'expo-speech';
import {Platform} from 'react-native';

const isItalian = ({language}) => /^it(-|_|$)/i.test(language);

// Some engines list voices that synthesise on a server. Those on the device come first.
const needsNetwork = voice =>
  voice.localService === false || /network/i.test(voice.identifier);

/** The identifier of an Italian voice, or null. On the web it waits while the list is empty. */
export const findItalianVoice = async () => {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const italian = voices.filter(isItalian);
  const local = italian.filter(each => !needsNetwork(each));
  const voice =
    local.find(each => each.quality === 'Enhanced') ?? local[0] ?? italian[0];
  return voice?.identifier ?? null;
};

let turn = 0;

export const stopSpeaking = async () => {
  turn += 1;
  await Speech.stop().catch(() => {});
};

/** Says `text` in place of anything being said. A failure leaves silence. */
export const speak = async (text, {voice, rate}) => {
  const stopping = stopSpeaking();
  const mine = turn;
  await stopping;
  try {
    if (mine === turn) {
      // Without the identifier Android falls back to the device's language, while iOS
      // uses the Italian voice that the learner has chosen.
      Speech.speak(text, {
        language: 'it-IT',
        rate,
        ...(Platform.OS !== 'ios' && {voice}),
      });
    }
  } catch {
    // The card works as well without sound.
  }
};
