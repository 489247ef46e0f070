import { StyleSheet } from 'react-native';
import { quickChange } from '../../flows/quickChange';
import { openTaskEditor } from '../../navigation/destinations';
import { QUICK_FIELDS } from '../tasks/looks';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const RoundAction = ({ title, icon, onPress }) => (
  <Touchable onPress={onPress} style={styles.action}>
    <Card style={styles.disc}>
      <Icon name={icon} size={22} tone="accentIcon" />
    </Card>
    <Text variant="label">{title}</Text>
  </Touchable>
);

export const RoundActions = ({ task }) => (
  <Row wrap gap={0}>
    <RoundAction title="Edit" icon="edit-2" onPress={() => openTaskEditor(task.id)} />
    {QUICK_FIELDS.map(({ field, ...action }) => (
      <RoundAction key={field} {...action} onPress={() => quickChange([task.id], field)} />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: 64, alignItems: 'center', gap: 6, paddingVertical: 4 },
  disc: {
    width: 56,
    height: 56,
    borderRadius: 28,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
