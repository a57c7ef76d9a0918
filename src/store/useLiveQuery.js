import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';
import {onCommit} from '../db/connection';
import {forgetQuery, peekQuery, runQuery} from './queries';

const WATCH_MS = 500;

/**
 * Returns {data, error, retry} for `load(now)`, and keeps it fresh while its screen is in front:
 * after each commit, on return to the app, at midnight, and at the result's `staleAt`. `load` must keep its identity
 * between renders, and is null while nothing is wanted.
 */
export const useLiveQuery = load => {
  const [result, setResult] = useState(() => peekQuery(load));

  useFocusEffect(
    useCallback(() => {
      if (!load) {
        return;
      }
      let latest;
      const refresh = () => {
        const request = runQuery(load);
        if (request !== latest) {
          latest = request;
          request.then(next => latest === request && setResult(next));
        }
      };
      refresh();
      const watch = setInterval(refresh, WATCH_MS);
      const stopListening = onCommit(refresh);
      // The time zone may have changed meanwhile.
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          forgetQuery(load);
          refresh();
        }
      });
      return () => {
        latest = null;
        clearInterval(watch);
        stopListening();
        subscription.remove();
      };
    }, [load]),
  );

  const retry = () => {
    forgetQuery(load);
    runQuery(load).then(setResult);
  };
  return {...result, retry};
};
