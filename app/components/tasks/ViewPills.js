import { ScrollView, StyleSheet } from 'react-native';
import { setFilters, viewOf, VIEWS } from '../../store/listFilters';
import { GUTTER } from '../../theme';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';

const TITLES = {
  open: 'Open',
  submitted: 'To review',
  overdue: 'Overdue',
  blocked: 'Blocked',
  all: 'All',
};

export const ViewPills = ({ filters, counts }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.strip}>
    <Row gap={6} role="radiogroup" aria-label="Show" style={styles.pills}>
      {Object.entries(TITLES).map(([view, title]) => (
        <Pill
          key={view}
          role="radio"
          title={title}
          count={counts?.[view]}
          on={viewOf(filters) === view}
          onPress={() => setFilters(VIEWS[view])}
        />
      ))}
    </Row>
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  pills: { paddingHorizontal: GUTTER, paddingTop: 6 },
});
