import { useEffect, useState } from 'react';

const SPINNER_AFTER_MS = 1000;

/** True once a wait has lasted long enough to deserve a spinner. */
export function useIsSlow(isWaiting: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isWaiting) return;

    const timer = setTimeout(() => setIsSlow(true), SPINNER_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);

  return isSlow;
}
