import {useEffect, useState} from 'react';

/** False until a frame with `isReady` is on screen, so that lesser work does not hold that frame back. */
const useHasDrawn = (isReady = true) => {
  const [hasDrawn, setHasDrawn] = useState(false);
  useEffect(() => {
    if (isReady) {
      let frame = requestAnimationFrame(() => {
        frame = requestAnimationFrame(() => setHasDrawn(true));
      });
      return () => cancelAnimationFrame(frame);
    }
  }, [isReady]);
  return hasDrawn;
};

export default useHasDrawn;
