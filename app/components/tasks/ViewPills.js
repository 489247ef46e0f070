import { StyleSheet, useWindowDimensions } from 'react-native';
import { setFilters, viewOf, VIEWS } from '../../store/listFilters';
import { GUTTER } from '../../theme';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';

const TITLES = { open: 'Open', submitted: 'To review', overdue: 'Overdue', blocked: 'Blocked' };

const WIDTH_WITHOUT_DIGITS = 338;
const DIGIT_WIDTH = 7;

/** All four stay in view: where they would not fit on a line, each count goes above its title. */
export function ViewPills({ filters, counts }) {
  const { width, fontScale } = useWindowDimensions();
  const digits = Object.keys(TITLES)
    .map((view) => counts?.[view] ?? 0)
    .join('').length;
  const isStacked = width / fontScale < WIDTH_WITHOUT_DIGITS + digits * DIGIT_WIDTH;
  return (
    <Row wrap gap={4} role="radiogroup" aria-label="Show" style={styles.pills}>
      {Object.entries(TITLES).map(([view, title]) => (
        <Pill
          key={view}
          role="radio"
          shape={isStacked ? 'stacked' : 'tight'}
          title={title}
          count={counts?.[view] ?? '–'}
          on={viewOf(filters) === view}
          onPress={() => setFilters(VIEWS[view])}
          style={styles.pill}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { paddingHorizontal: GUTTER, paddingTop: 8 },
  pill: { flexGrow: 1 },
});
