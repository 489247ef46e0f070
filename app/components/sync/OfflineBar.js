import { StyleSheet } from 'react-native';
import { isLeader } from '../../../rules/people.js';
import { countOf } from '../../../rules/text.js';
import { useIsOnline } from '../../store/network';
import { isUnsent, useOutbox } from '../../store/outbox';
import { useMe } from '../../store/profile';
import { GUTTER, useColors } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row, SHRINK } from '../ui/Layout';
import { Text } from '../ui/Text';

function Bar() {
  const colors = useColors();
  const unsent = useOutbox(({ edits }) => edits.filter(isUnsent).length);
  const advice = isLeader(useMe())
    ? 'Adding and editing need a connection.'
    : "Keep working. We'll send it later.";
  return (
    <Row role="status" style={[styles.bar, { backgroundColor: colors.snackbar }]}>
      <Icon name="wifi-off" size={14} tone="snackbarAction" />
      <Text variant="label" tone="snackbarText">
        Offline
      </Text>
      <Text variant="meta" tone="snackbarMuted" style={SHRINK}>
        {unsent > 0 ? `${countOf(unsent, 'change')} saved on this device.` : advice}
      </Text>
    </Row>
  );
}

export const OfflineBar = () => (useIsOnline() ? null : <Bar />);

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingHorizontal: GUTTER, paddingVertical: 7 },
});
