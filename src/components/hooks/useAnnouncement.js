import {useEffect} from 'react';
import {ANNOUNCED, announce} from '../../services/screenReader';

/** Has a screen reader say `text` when it appears or changes. Returns props for the element that shows it. */
const useAnnouncement = text => {
  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [text]);
  return ANNOUNCED;
};

export default useAnnouncement;
