import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { dateText } from '../../format/dates';
import { setFilters } from '../../store/listFilters';
import { MomentTile } from '../pickers/MomentTile';
import { Row } from '../ui/Layout';
import { Pill, PillGroup } from '../ui/Pill';

const CUSTOM = 'Choose dates';
const DAYS_AHEAD = { Today: 0, 'Next 7 days': 6, [CUSTOM]: 30 };

const setRange = (preset, first, last) =>
  setFilters({
    due: {
      preset,
      title: preset === CUSTOM ? `${dateText(first)} to ${dateText(last)}` : preset,
      from: startOfDay(first).toISOString(),
      to: endOfDay(last).toISOString(),
    },
  });

const startToday = (preset) =>
  setRange(preset, new Date(), addDays(new Date(), DAYS_AHEAD[preset]));

export const DueFilter = ({ due }) => (
  <>
    <PillGroup label="Due">
      {Object.keys(DAYS_AHEAD).map((preset) => (
        <Pill
          key={preset}
          role="checkbox"
          title={preset}
          on={due?.preset === preset}
          onPress={() => (due?.preset === preset ? setFilters({ due: null }) : startToday(preset))}
        />
      ))}
    </PillGroup>
    {due?.preset === CUSTOM && (
      <Row wrap>
        <MomentTile
          label="Due from"
          mode="date"
          value={new Date(due.from)}
          onChange={(day) => setRange(CUSTOM, day, max([day, due.to]))}
        />
        <MomentTile
          label="Due until"
          mode="date"
          value={new Date(due.to)}
          onChange={(day) => setRange(CUSTOM, min([day, due.from]), day)}
        />
      </Row>
    )}
  </>
);
