import { useCallback, useState } from 'react';

/** The ids of the selected rows, or null outside selection. A row that leaves the list drops out. */
export function useSelection(shownIds = []) {
  const [picked, set] = useState(null);
  const toggle = useCallback(
    (id) =>
      set((ids) => (ids?.includes(id) ? ids.filter((one) => one !== id) : [...(ids ?? []), id])),
    []
  );
  return {
    ids: picked && shownIds.filter((id) => picked.includes(id)),
    set,
    toggle,
    start: () => set([]),
    stop: () => set(null),
  };
}
