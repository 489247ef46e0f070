import { useEffect, useState } from 'react';

// Longer than the slowest double tap.
const SETTLE_MS = 600;

/** False just after `subject` appears, while a tap was probably meant for what was there before. */
export function useSettled(subject) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    if (subject === null) return;
    const timer = setTimeout(() => setSettled(subject), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      setSettled(null);
    };
  }, [subject]);
  return settled === subject;
}
