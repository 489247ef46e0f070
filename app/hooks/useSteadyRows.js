import { useEffect, useState } from 'react';
import { useDialogs } from '../store/dialogs';

const REST_MS = 1500;
// The end of a touch is lost if its row is replaced meanwhile.
const LONGEST_TOUCH_MS = 20_000;

function createTouchTracker() {
  let heldUntil = 0;
  let restsAt = 0;
  const stir = () => (restsAt = Date.now() + REST_MS);
  const lift = () => (heldUntil = stir());
  return {
    isBusy: () =>
      Date.now() < Math.max(heldUntil, restsAt) || Boolean(useDialogs.getState().dialog),
    handlers: {
      onTouchStart: () => (heldUntil = Date.now() + LONGEST_TOUCH_MS),
      onTouchEnd: lift,
      onTouchCancel: lift,
      onPointerDown: stir,
      onPointerMove: stir,
      onScroll: stir,
    },
  };
}

/**
 * `rows`, except that a new order waits until the list is left alone, so that nothing moves under
 * a finger. A different `subject` shows at once. Spread the handlers on the list.
 */
export function useSteadyRows(rows, subject) {
  const [touch] = useState(createTouchTracker);
  const [shown, setShown] = useState({ rows, subject });

  const onlyGrew = (shown.rows ?? []).every((row, index) => row === rows?.[index]);
  const mayShow = subject !== shown.subject || onlyGrew;
  if (mayShow && (rows !== shown.rows || subject !== shown.subject)) setShown({ rows, subject });

  useEffect(() => {
    if (mayShow) return;
    const showIfIdle = () => touch.isBusy() || setShown({ rows, subject });
    showIfIdle();
    const timer = setInterval(showIfIdle, 250);
    return () => clearInterval(timer);
  }, [mayShow, rows, subject, touch]);

  return [mayShow ? rows : shown.rows, touch.handlers];
}
