import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

const getSecondsUntil = (endTime) => Math.max(Math.ceil((endTime - Date.now()) / MS_PER_SECOND), 0);

/** Returns the whole seconds left until `endTime`, in epoch milliseconds. */
export function useCountdown(endTime) {
  const [secondsLeft, setSecondsLeft] = useState(() => getSecondsUntil(endTime));

  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft(getSecondsUntil(endTime)), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [endTime]);

  return secondsLeft;
}
