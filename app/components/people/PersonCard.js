import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isInvited, ROLE_LABELS } from '../../../rules/people.js';
import { openPersonEditor } from '../../navigation/destinations';
import { GAP } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROLE_HUES = { admin: 'purple', manager: 'blue', employee: 'grey' };

function standingOf(person) {
  if (!person.active) return { label: 'Inactive', hue: 'red' };
  return isInvited(person) ? { label: 'Invited', hue: 'amber' } : { label: 'Active', hue: 'green' };
}

export const PersonCard = memo(function PersonCard({ person }) {
  const { jobTitle, supervisorName, phoneExtension } = person;
  const job = [jobTitle, phoneExtension && `Ext. ${phoneExtension}`].filter(Boolean).join(' · ');
  return (
    <Card as={Touchable} onPress={() => openPersonEditor(person.id)} style={styles.card}>
      <Avatar name={person.name} size={48} />
      <Stack fill gap={0}>
        <Text variant="cardTitle" numberOfLines={2}>
          {person.name}
        </Text>
        <Text variant="meta" tone="muted" numberOfLines={1}>
          {job || person.email}
        </Text>
        {supervisorName && (
          <Text variant="meta" tone="muted" numberOfLines={2}>
            Reports to {supervisorName}
          </Text>
        )}
      </Stack>
      <Stack gap={4} style={styles.chips}>
        <Chip label={ROLE_LABELS[person.role]} hue={ROLE_HUES[person.role]} />
        <Chip {...standingOf(person)} />
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP, padding: 14, marginBottom: GAP },
  chips: { alignItems: 'flex-end' },
});
