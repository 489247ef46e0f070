import { format } from 'date-fns/format';
import { useState } from 'react';
import { atTime, onDay } from '../../../rules/dueDates.js';
import { TYPE, useColors } from '../../theme';
import { TileFace } from './TileFace';

const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    limits: { min: '1971-01-01', max: '9998-12-31' },
    merge: (value, text) => onDay(value, new Date(`${text}T12:00`)),
  },
  time: { pattern: 'HH:mm', merge: (value, text) => atTime(value, new Date(`2000-01-01T${text}`)) },
};

export function MomentTile({ label, mode, value, onChange }) {
  const colors = useColors();
  const { pattern, limits, merge } = MODES[mode];
  // A date is incomplete while it is typed, and must not be reset under the cursor.
  const [partial, setPartial] = useState(null);

  function change({ target }) {
    setPartial(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(merge(value, target.value));
  }

  return (
    <TileFace label={label} mode={mode}>
      <input
        required
        type={mode}
        aria-label={label}
        value={partial ?? format(value, pattern)}
        onChange={change}
        onBlur={() => setPartial(null)}
        {...limits}
        style={{ ...INPUT, color: colors.text, colorScheme: colors.isDark ? 'dark' : 'light' }}
      />
    </TileFace>
  );
}

// Reaches up behind the label, so that the whole tile is the target.
const INPUT = {
  ...TYPE.cardTitle,
  lineHeight: '24px',
  position: 'relative',
  marginTop: -20,
  padding: '20px 0 0',
  width: '100%',
  border: 0,
  background: 'none',
};
