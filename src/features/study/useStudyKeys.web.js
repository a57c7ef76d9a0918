import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {RATINGS} from '../../domain/scheduler';
import {SessionContext} from '../../store/sessionStore';
import {say} from '../../store/voiceStore';

/** What a key does now, or nothing where it should keep its usual meaning. */
const actionFor = (key, state, isInField) => {
  const {card, flipped, stopped} = state;
  const rating = flipped && RATINGS[Number(key) - 1];
  if (rating) {
    return () => state.rate(rating);
  }
  // The field takes every letter and space, and handles its own Enter.
  if (isInField && !flipped) {
    return null;
  }
  if (key === 'z' && !isInField) {
    return state.undo;
  }
  if (!card || stopped) {
    return null;
  }
  const spoken = card.question[flipped ? 'spoken' : 'spokenFirst'];
  return {
    ' ': !flipped && state.flip,
    enter: !isInField && state.verdict && state.submit,
    r: spoken && (() => say(spoken)),
  }[key];
};

// Space and Enter belong to a button reached with Tab, but not to one that was merely clicked last.
let isTabbing = false;

const handlePointerDown = () => {
  isTabbing = false;
};

const handleKeyDown = store => event => {
  const {key, target} = event;
  isTabbing ||= key === 'Tab';
  const pressesButton =
    isTabbing &&
    [' ', 'Enter'].includes(key) &&
    target.matches('button, [aria-checked]');
  if (pressesButton || event.altKey || event.ctrlKey || event.metaKey) {
    return;
  }
  const action = event.repeat
    ? // A held Enter would check an answer and rate it unseen.
      key === 'Enter' && (() => {})
    : actionFor(key.toLowerCase(), store.getState(), target.matches('input'));
  if (action) {
    event.preventDefault();
    event.stopPropagation();
    action();
  }
};

/** Space flips, 1 to 4 rate, Enter takes a verdict's rating, Z undoes and R replays. */
const useStudyKeys = () => {
  const store = useContext(SessionContext);
  useFocusEffect(
    useCallback(() => {
      const listening = new AbortController();
      const options = {capture: true, signal: listening.signal};
      window.addEventListener('keydown', handleKeyDown(store), options);
      window.addEventListener('pointerdown', handlePointerDown, options);
      return () => listening.abort();
    }, [store]),
  );
};

export default useStudyKeys;
