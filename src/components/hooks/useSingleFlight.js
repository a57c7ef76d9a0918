import {useRef, useState} from 'react';

/** Returns [run, isRunning]. While one call of `job` is under way, further calls do nothing. */
const useSingleFlight = job => {
  const running = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const run = async () => {
    if (running.current) {
      return;
    }
    running.current = true;
    setIsRunning(true);
    try {
      await job();
    } finally {
      running.current = false;
      setIsRunning(false);
    }
  };
  return [run, isRunning];
};

export default useSingleFlight;
