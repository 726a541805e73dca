import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

const getSecondsUntil = (endTime) =>
  Math.max(Math.ceil((endTime - Date.now()) / millisecondsInSecond), 0);

/** Returns the whole seconds left until `endTime`, in epoch milliseconds. */
export function useCountdown(endTime) {
  const [remainingSeconds, setRemainingSeconds] = useState(() => getSecondsUntil(endTime));

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(getSecondsUntil(endTime)),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [endTime]);

  return remainingSeconds;
}
