import { ask } from '../../store/dialogs';
import { Button } from './Button';
import { FILL } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

function ConfirmSheet({ title, text, yes, no, kind = 'danger', onAnswer }) {
  const footer = (
    <>
      <Button kind="quiet" title={no} onPress={onAnswer} style={FILL} />
      <Button kind={kind} title={yes} onPress={() => onAnswer(true)} style={FILL} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <Text>{text}</Text>
    </Sheet>
  );
}

export const askToConfirm = (question) => ask(ConfirmSheet, question);
