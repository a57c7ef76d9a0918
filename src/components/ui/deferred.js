import {useEffect, useState} from 'react';
import QueryFallback from './QueryFallback';

/**
 * Components whose code loads on demand. Unlike with React.lazy, one that is already loaded
 * draws in the same frame, and a failed load can be tried again.
 */
export const deferred = importModule => {
  let loaded;
  let announce;
  const whenLoaded = new Promise(resolve => (announce = resolve));
  const load = async () => {
    loaded = await importModule();
    announce(loaded);
    return loaded;
  };

  const component = (pick, Fallback = QueryFallback) => {
    const Deferred = props => {
      const [{module, error}, setAttempt] = useState({module: loaded});
      useEffect(() => {
        if (!module && !error) {
          load().then(
            result => setAttempt({module: result}),
            failure => setAttempt({error: failure}),
          );
        }
      }, [module, error]);
      if (!module) {
        return <Fallback error={error} retry={() => setAttempt({})} />;
      }
      const Component = pick(module, props);
      return <Component {...props} />;
    };
    return Deferred;
  };

  return {component, whenLoaded, preload: () => load().catch(() => null)};
};
