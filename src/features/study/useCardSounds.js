import {useEffect} from 'react';
import {speakableText} from '../../domain/prompts';
import {announce, isScreenReaderOn} from '../../services/screenReader';
import {stopSpeaking} from '../../services/speech';
import {useSettingsStore} from '../../store/settingsStore';
import {say} from '../../store/voiceStore';

/** Announces each side once, auto-plays the Italian, and falls silent when `step` changes. */
const useCardSounds = (prompt, flipped, step) => {
  const autoPlay = useSettingsStore(state => state.autoPlay);
  const {text} = flipped ? prompt.answer : prompt.question;
  const italian = speakableText(prompt, flipped);

  useEffect(() => {
    announce(text);
  }, [text, flipped, step]);

  useEffect(() => {
    let current = true;
    if (autoPlay && italian) {
      isScreenReaderOn().then(isOn => current && !isOn && say(italian));
    }
    return () => {
      current = false;
      stopSpeaking();
    };
  }, [autoPlay, italian, step]);
};

export default useCardSounds;
