import {useEffect} from 'react';
import {announce} from '../services/screenReader';

/** Has a screen reader say `text` when it appears or changes. On a phone no role does that. */
const useAnnouncement = text =>
  useEffect(() => {
    if (text) {
      announce(text);
      return () => announce('');
    }
  }, [text]);

export default useAnnouncement;
