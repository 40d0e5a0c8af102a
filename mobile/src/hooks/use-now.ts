import { SECOND } from '@jabita/core/time';
import { useEffect, useState } from 'react';

const TICK_MS = 30 * SECOND;

/** The time, for words that change with it: "today", "late", a countdown. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const ticks = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(ticks);
  }, []);
  return now;
}
