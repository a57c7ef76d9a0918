import {useEffect, useState} from 'react';
import Pending from './Pending';

/**
 * Components whose code loads on demand. Unlike with React.lazy, one that is already loaded
 * draws in the same frame, and a failed load can be tried again.
 */
export const deferred = importModule => {
  let loaded;
  const load = async () => {
    loaded = await importModule();
  };

  const component = name => {
    const Deferred = props => {
      const [attempt, setAttempt] = useState({});
      useEffect(() => {
        if (!loaded && !attempt.error) {
          load().then(
            () => setAttempt({}),
            error => setAttempt({error}),
          );
        }
      }, [attempt]);
      if (!loaded) {
        return <Pending error={attempt.error} reload={() => setAttempt({})} />;
      }
      const Component = loaded[name];
      return <Component {...props} />;
    };
    return Deferred;
  };

  return {component, preload: () => load().catch(() => {})};
};
