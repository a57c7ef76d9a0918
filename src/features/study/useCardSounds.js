import {useEffect} from 'react';
import {announce, isScreenReaderOn} from '../../services/screenReader';
import {stopSpeaking} from '../../services/speech';
import {useSettingsStore} from '../../store/settingsStore';
import {say} from '../../store/voiceStore';

/** Announces each side once, auto-plays the Italian, and falls silent when `step` changes. */
const useCardSounds = (question, flipped, verdict, step) => {
  const autoPlay = useSettingsStore(state => state.autoPlay);
  const {label, prompt, person, answer} = question;
  const text = (
    flipped ? [verdict?.message, answer.text] : [label, prompt.text, person]
  )
    .filter(Boolean)
    .join(', ');
  const italian = flipped ? question.spoken : question.spokenFirst;

  useEffect(() => {
    announce(text);
  }, [text, flipped, step]);

  useEffect(() => {
    let current = true;
    if (autoPlay && italian) {
      isScreenReaderOn().then(
        isOn => current && !isOn && say(italian, {unasked: true}),
      );
    }
    return () => {
      current = false;
      stopSpeaking();
    };
  }, [autoPlay, italian, step]);
};

export default useCardSounds;
