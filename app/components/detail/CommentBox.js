import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { INPUTS } from '../../../rules/inputs.js';
import { saveDraft, useDraft } from '../../store/drafts';
import { addComment } from '../../store/taskActions';
import { RADIUS, TOUCH, useColors } from '../../theme';
import { IconButton } from '../ui/Button';
import { BareInput, Field, useFieldBox } from '../ui/Field';
import { Row } from '../ui/Layout';

export function CommentBox({ task, onFocus, onBlur }) {
  const colors = useColors();
  const draft = useDraft(task.id, 'comment');
  const comment = INPUTS.comment.clean(draft);
  const problem = INPUTS.comment.check(comment);
  const error = comment && problem;
  const { box, handlers } = useFieldBox({ error, onFocus, onBlur });
  const input = useRef(null);

  function send() {
    addComment(task, comment);
    input.current.focus();
  }

  return (
    <Field error={error}>
      <Row style={[styles.box, box]}>
        <BareInput
          ref={input}
          multiline
          aria-label="Comment"
          placeholder="Write a comment"
          value={draft}
          onChangeText={(text) => saveDraft(task.id, 'comment', text)}
          style={styles.input}
          {...handlers}
        />
        <IconButton
          icon="arrow-up"
          label="Send comment"
          tone={problem ? 'muted' : 'ink'}
          disabled={Boolean(problem)}
          onPress={send}
          style={[styles.send, { backgroundColor: problem ? colors.track : colors.brand }]}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.top, borderWidth: 1, padding: 8, paddingLeft: 16 },
  input: { flex: 1, minHeight: 52, maxHeight: 120, paddingVertical: 4, textAlignVertical: 'top' },
  send: { borderRadius: TOUCH / 2 },
});
