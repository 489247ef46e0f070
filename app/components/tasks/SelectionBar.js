import { StyleSheet } from 'react-native';
import { quickChange } from '../../flows/quickChange';
import { Button, LinkButton } from '../ui/Button';
import { FILL, Row } from '../ui/Layout';
import { Footer } from '../ui/Screen';
import { Text } from '../ui/Text';
import { QUICK_FIELDS } from './looks';

export function SelectionBar({ selection, shownIds, hasMore }) {
  const { ids } = selection;

  async function change(field) {
    const failedIds = await quickChange(ids, field);
    if (failedIds) selection.set(failedIds.length > 0 ? failedIds : null);
  }

  return (
    <Footer>
      <Row style={styles.head}>
        <Text variant="strong" aria-live="polite" style={FILL}>
          {ids.length} selected
        </Text>
        <LinkButton
          title={`Select ${hasMore ? 'the first' : 'all'} ${shownIds.length}`}
          onPress={() => selection.set(shownIds)}
        />
      </Row>
      <Row wrap gap={6}>
        {QUICK_FIELDS.map(({ field, ...button }) => (
          <Button
            key={field}
            small
            kind="outline"
            {...button}
            disabled={ids.length === 0}
            onPress={() => change(field)}
            style={styles.action}
          />
        ))}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  head: { marginVertical: -8 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
