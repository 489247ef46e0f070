import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { timeText } from '../../format/dates';
import { actionOf, phraseOf } from '../../format/events';
import { RADIUS } from '../../theme';
import { IconTile } from '../ui/Tile';
import { LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Gradient } from '../ui/Gradient';
import { Row, Stack } from '../ui/Layout';
import { Quote } from '../ui/Quote';
import { Text } from '../ui/Text';

const ICONS = {
  created: 'plus',
  edited: 'edit-2',
  reassigned: 'users',
  progress: 'trending-up',
  start: 'play',
  resume: 'play',
  block: 'slash',
  submit: 'send',
  approve: 'check',
  reopen: 'rotate-ccw',
  cancel: 'x',
};

const footnoteOf = ({ unsent, at, steps }) =>
  unsent ? 'Waiting to send' : `${timeText(at)}${steps ? ` · ${steps} updates` : ''}`;

function EarlierInstructions({ text }) {
  const [isShown, setShown] = useState(false);
  return (
    <>
      <LinkButton
        title={`${isShown ? 'Hide' : 'Show'} earlier instructions`}
        aria-expanded={isShown}
        onPress={() => setShown(!isShown)}
        style={styles.toggle}
      />
      {isShown && (
        <Quote>
          <Text selectable>{text || 'There were none.'}</Text>
        </Quote>
      )}
    </>
  );
}

function Comment({ event, isMine }) {
  const Bubble = isMine ? Gradient : Card;
  return (
    <Stack gap={3} style={isMine ? styles.mine : styles.theirs}>
      <Bubble style={styles.bubble}>
        {!isMine && (
          <Text variant="label" tone="muted">
            {event.actorName}
          </Text>
        )}
        <Text selectable tone={isMine ? 'ink' : 'text'}>
          {event.text}
        </Text>
      </Bubble>
      <Text variant="meta" tone="muted">
        {footnoteOf(event)}
      </Text>
    </Stack>
  );
}

export function LogEntry({ event, isMine }) {
  if (event.type === 'comment') return <Comment event={event} isMine={isMine} />;
  return (
    <Row gap={10} style={styles.change}>
      <IconTile round icon={ICONS[actionOf(event)]} size={32} tone="text" />
      <Stack fill gap={3}>
        <Text variant="meta">
          <Text variant="label">{event.actorName}</Text> {phraseOf(event)}
        </Text>
        {Boolean(event.text) && (
          <Quote>
            <Text selectable>{event.text}</Text>
          </Quote>
        )}
        {event.field === 'instructions' && <EarlierInstructions text={event.fromValue} />}
        <Text variant="meta" tone="muted">
          {footnoteOf(event)}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'flex-start' },
  toggle: { alignSelf: 'flex-start', marginVertical: -10 },
  mine: { alignItems: 'flex-end', marginLeft: 42 },
  theirs: { alignItems: 'flex-start', marginRight: 42 },
  bubble: {
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: 2,
  },
});
