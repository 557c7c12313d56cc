import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

function getRemainingSeconds(endTime: number): number {
  return Math.max(0, Math.ceil((endTime - Date.now()) / MS_PER_SECOND));
}

/**
 * Returns the whole seconds until `endTime`, in epoch milliseconds. It reads the clock on every
 * tick, because timers pause while the app is in the background.
 */
export function useCountdown(endTime: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() => getRemainingSeconds(endTime));

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(endTime)),
      MS_PER_SECOND,
    );
    return () => clearInterval(timer);
  }, [endTime]);

  return remainingSeconds;
}
