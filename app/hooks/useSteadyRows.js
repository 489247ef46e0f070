import { useEffect, useState } from 'react';
import { useDialogs } from '../store/dialogs';

const REST_MS = 1500;

function createTouchTracker() {
  let isDown = false;
  let restsAt = 0;
  const stir = () => (restsAt = Date.now() + REST_MS);
  const setDown = (down) => () => {
    isDown = down;
    stir();
  };
  return {
    isBusy: () => isDown || Date.now() < restsAt || Boolean(useDialogs.getState().dialog),
    handlers: {
      onTouchStart: setDown(true),
      onTouchEnd: setDown(false),
      onTouchCancel: setDown(false),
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
