import { createAccountStore } from './accountStore';

const UNDO_MS = 5000;

/** The actions that can still be taken back, oldest first, and the ids of those that were. */
export const useUndo = createAccountStore({ offers: [], undoneIds: [] });

/** Takes an offer off the screen, and returns it if it was still there. */
export function withdrawUndo(id) {
  const { offers } = useUndo.getState();
  const offer = offers.find((one) => one.id === id);
  clearTimeout(offer?.timer);
  useUndo.setState({ offers: offers.filter((one) => one !== offer) });
  return offer;
}

export function undo(id) {
  const offer = withdrawUndo(id);
  if (!offer) return;
  useUndo.setState(({ undoneIds }) => ({ undoneIds: [...undoneIds, id] }));
  offer.onUndo();
}

export const endUndo = (id) => withdrawUndo(id)?.onEnd?.();

export const endEveryUndo = () => useUndo.getState().offers.forEach(({ id }) => endUndo(id));

/** Offers `{ id, message, subject, onUndo, onEnd? }`. Exactly one of its callbacks runs. */
export function offerUndo(offer) {
  const timer = setTimeout(() => endUndo(offer.id), UNDO_MS);
  useUndo.setState(({ offers }) => ({ offers: [...offers, { ...offer, timer }] }));
}
