import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { dateText } from '../../format/dates';
import { setFilters } from '../../store/listFilters';
import { MomentTile } from '../pickers/MomentTile';
import { Row } from '../ui/Layout';
import { Pill, PillGroup } from '../ui/Pill';

const DAYS_AHEAD = { Today: 0, 'Next 7 days': 6 };
const SUGGESTED_DAYS = 30;

const between = (first, last) => ({
  title: `${dateText(first)} to ${dateText(last)}`,
  first,
  last,
});

const setDue = (due) => setFilters({ due });

const Choice = ({ title, on, rangeOf }) => (
  <Pill role="checkbox" title={title} on={on} onPress={() => setDue(on ? null : rangeOf())} />
);

export const DueFilter = ({ due }) => (
  <>
    <PillGroup label="Due">
      {Object.entries(DAYS_AHEAD).map(([title, daysAhead]) => (
        <Choice
          key={title}
          title={title}
          on={due?.title === title}
          rangeOf={() => ({ title, daysAhead })}
        />
      ))}
      <Choice
        title="Choose dates"
        on={due?.first}
        rangeOf={() => between(new Date(), addDays(new Date(), SUGGESTED_DAYS))}
      />
    </PillGroup>
    {due?.first && (
      <Row wrap>
        <MomentTile
          label="Due from"
          mode="date"
          value={due.first}
          onChange={(day) => setDue(between(day, max([day, due.last])))}
        />
        <MomentTile
          label="Due until"
          mode="date"
          value={due.last}
          onChange={(day) => setDue(between(min([day, due.first]), day))}
        />
      </Row>
    )}
  </>
);
