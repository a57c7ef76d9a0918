import {useEffect} from 'react';
import {speakableText} from '../../domain/prompts';
import {RATINGS} from '../../domain/scheduler';
import {useSessionStore} from '../../store/sessionStore';
import {say} from '../../store/voiceStore';
import {currentPrompt} from './currentPrompt';
import {ratingsOffered} from './ratingLook';

/** What a key does now, or nothing where it should keep its usual meaning. */
const actionFor = (key, state) => {
  if (key === 'z') {
    return state.undo;
  }
  if (!state.card || state.stopped) {
    return null;
  }
  if (key === ' ') {
    return !state.flipped && state.flip;
  }
  if (key === 'r') {
    const italian = speakableText(currentPrompt(state), state.flipped);
    return italian && (() => say(italian));
  }
  const rating = RATINGS[Number(key) - 1];
  return (
    ratingsOffered(state.session.practice).includes(rating) &&
    (() => state.rate(rating))
  );
};

// Space belongs to a button reached with Tab, but not to one that was merely clicked last.
let isTabbing = false;

const handlePointerDown = () => {
  isTabbing = false;
};

const handleKeyDown = event => {
  isTabbing ||= event.key === 'Tab';
  const pressesButton =
    isTabbing &&
    event.key === ' ' &&
    event.target.matches('button, [aria-checked]');
  if (
    pressesButton ||
    event.repeat ||
    event.altKey ||
    event.ctrlKey ||
    event.metaKey
  ) {
    return;
  }
  const action = actionFor(event.key.toLowerCase(), useSessionStore.getState());
  if (action) {
    event.preventDefault();
    event.stopPropagation();
    action();
  }
};

/** Space flips, 1 to 4 rate, Z undoes and R replays. */
const useStudyKeys = () =>
  useEffect(() => {
    const listening = new AbortController();
    const options = {capture: true, signal: listening.signal};
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('pointerdown', handlePointerDown, options);
    return () => listening.abort();
  }, []);

export default useStudyKeys;
