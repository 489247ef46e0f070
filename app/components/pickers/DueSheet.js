import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { View } from 'react-native';
import { onDay } from '../../../rules/dueDates.js';
import { dateText, timeText } from '../../format/dates';
import { Button } from '../ui/Button';
import { FILL, Row } from '../ui/Layout';
import { Option } from '../ui/Option';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DueTiles } from './DueTiles';
import { MomentTile } from './MomentTile';

const SHORTCUTS = [
  { title: 'Today', icon: 'sun', days: 0 },
  { title: 'Tomorrow', icon: 'sunrise', days: 1 },
  { title: 'Next week', icon: 'fast-forward', days: 7 },
];

function Shortcut({ days, tasks, now, onAnswer, ...option }) {
  const day = addDays(now, days);
  const dueOf = (task) => onDay(task.dueAt, day);
  const isPast = tasks.some((task) => dueOf(task) < now);
  const when =
    tasks.length === 1 ? `${dateText(day)}, ${timeText(dueOf(tasks[0]))}` : dateText(day);
  return (
    <Option
      {...option}
      detail={isPast ? `${when} · already past` : when}
      detailTone={isPast ? 'danger' : undefined}
      onPress={() => onAnswer(dueOf)}
    />
  );
}

/** Answers with a function from each of `tasks` to its new due time. */
export function DueSheet({ tasks, subtitle, onAnswer }) {
  const [now] = useState(Date.now);
  const [picked, setPicked] = useState(null);
  const isOne = tasks.length === 1;
  const dueOf = (task) => (isOne ? picked : onDay(task.dueAt, picked));

  return (
    <Sheet
      title="Change due date"
      subtitle={subtitle}
      onClose={onAnswer}
      footer={
        picked && <Button title="Set due date" onPress={() => onAnswer(dueOf)} style={FILL} />
      }>
      {!picked && (
        <View>
          {SHORTCUTS.map((shortcut) => (
            <Shortcut
              key={shortcut.title}
              {...shortcut}
              tasks={tasks}
              now={now}
              onAnswer={onAnswer}
            />
          ))}
          <Option
            title="Pick"
            detail="Choose from the calendar"
            icon="calendar"
            onPress={() => setPicked(new Date(tasks[0].dueAt))}
          />
        </View>
      )}
      {picked && isOne && <DueTiles value={picked} onChange={setPicked} />}
      {picked && !isOne && (
        <Row>
          <MomentTile label="Due date" mode="date" value={picked} onChange={setPicked} />
        </Row>
      )}
      {!isOne && (
        <Text variant="meta" tone="muted">
          Each task keeps its own time of day.
        </Text>
      )}
    </Sheet>
  );
}
