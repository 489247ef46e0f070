import { useState } from 'react';

/** Holds on to the first `value` there is, so that a poll cannot pull it from under a form. */
export function useFirstKnown(value) {
  const [first, setFirst] = useState(value);
  if (!first && value) setFirst(value);
  return first ?? value;
}
