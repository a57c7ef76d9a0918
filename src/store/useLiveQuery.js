import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {startOfDay} from '../domain/days';

/**
 * Keeps `load(now)` fresh while its screen is in front. It runs again on focus, on return to the
 * app, at midnight, and at the result's `staleAt`. `load` must keep its identity between renders.
 * `latest()` resolves to the newest result, even before that has been drawn.
 */
export const useLiveQuery = (load, initialData) => {
  const [result, setResult] = useState({data: initialData});
  const current = useRef({}).current;

  const reload = useCallback(async () => {
    const now = Date.now();
    const request = load(now);
    Object.assign(current, {request, from: now, until: startOfDay(now, 1)});
    const next = await request.then(
      data => ({data}),
      error => ({error}),
    );
    if (current.request === request) {
      current.until = Math.min(current.until, next.data?.staleAt ?? Infinity);
      setResult(next);
    }
  }, [current, load]);

  useFocusEffect(
    useCallback(() => {
      reload();
      // Watching the clock also catches sleep and a changed time, which one long timer would miss.
      const watch = setInterval(() => {
        const now = Date.now();
        if (now < current.from || now >= current.until) {
          reload();
        }
      }, 500);
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          reload();
        }
      });
      return () => {
        clearInterval(watch);
        subscription.remove();
      };
    }, [current, reload]),
  );

  return {...result, reload, latest: () => current.request};
};
