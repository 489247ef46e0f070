import { canMove, canSetProgress, MOVES } from '../../../rules/transitions';

/** Makes one of the edits that Task detail offers `me`, and gives it as it was queued. */
export function makeRandomEdit(random, actions, me, task) {
  const move = (name) => () => actions.moveTask(task, name, 'A note.');
  const moves = Object.keys(MOVES).filter((name) => name !== 'cancel' && canMove(me, task, name));
  const changeProgress = () =>
    actions.setProgress(task, (task.progress + random.between(1, 99)) % 100);

  return random.pick([
    ...moves.map(move),
    ...(canSetProgress(me, task) ? [changeProgress] : []),
    () => actions.addComment(task, 'A comment.'),
  ])();
}
