import {AppState} from 'react-native';
import {create} from 'zustand';
import {findItalianVoice, speak, stopSpeaking} from '../services/speech';
import {useSettingsStore} from './settingsStore';

const RETRY_MS = 1000;
const RETRIES = 30;

export const useVoiceStore = create(() => ({voice: null}));

/** Whether speakers are shown: the voice is on, and the device has an Italian one. */
export const useCanSpeak = () => {
  const voiceOn = useSettingsStore(state => state.voiceOn);
  return useVoiceStore(state => state.voice !== null) && voiceOn;
};

/** `unasked` speech, such as auto-play, obeys an iPhone's silent switch. */
export const say = (text, {unasked = false} = {}) => {
  const {voice} = useVoiceStore.getState();
  const {voiceOn, speechRate} = useSettingsStore.getState();
  if (voice && voiceOn) {
    speak(text, {voice, rate: speechRate, unasked});
  }
};

/**
 * Looks for the Italian voice until the returned function is called. Engines start late
 * and voices get installed, so it asks again for a while after each return to the app.
 */
export const watchVoice = () => {
  let timer;
  const ask = async retries => {
    clearTimeout(timer);
    if (retries > 0) {
      timer = setTimeout(() => ask(retries - 1), RETRY_MS);
    }
    const voice = await findItalianVoice();
    useVoiceStore.setState({voice});
    if (voice) {
      clearTimeout(timer);
    }
  };
  ask(RETRIES);
  const subscription = AppState.addEventListener('change', state =>
    state === 'active' ? ask(RETRIES) : stopSpeaking(),
  );
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};
