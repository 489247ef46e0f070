import { StyleSheet } from 'react-native';
import { useWatch } from 'react-hook-form';
import { FIELD_LABELS, PRIORITY_LABELS } from '../../../rules/tasks.js';
import { momentText } from '../../format/dates';
import { LinkButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { FILL, Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Quote } from '../ui/Quote';
import { Text } from '../ui/Text';

const Version = ({ label, text }) => (
  <Quote label={label}>
    <LongText text={text || '(empty)'} lines={4} />
  </Quote>
);

/** What someone else saved first. The form below already holds their version with mine on top. */
export function ConflictPanel({ conflict, newer, form, nameOf }) {
  const mine = useWatch({ control: form.control });
  const asText = {
    priority: (value) => PRIORITY_LABELS[value],
    dueAt: momentText,
    assigneeId: nameOf,
  };
  const show = (name, task) => (asText[name] ?? String)(task[name]);

  return (
    <>
      <Callout role="alert" title={conflict.message} text={conflict.detail}>
        <Text variant="meta">Your own changes are kept below.</Text>
      </Callout>
      {conflict.clashes
        .filter((name) => mine[name] !== newer[name])
        .map((name) => (
          <Card key={name}>
            <Row style={styles.head}>
              <Text variant="label" style={FILL}>
                You both changed the {FIELD_LABELS[name]}
              </Text>
              <LinkButton title="Keep theirs" onPress={() => form.setValue(name, newer[name])} />
            </Row>
            <Version label="Theirs" text={show(name, newer)} />
            <Version label="Yours" text={show(name, mine)} />
          </Card>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ head: { marginVertical: -10 } });
