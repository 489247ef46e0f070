import { createHash } from 'node:crypto';
import { canMove, canSetProgress, MOVES } from '../../../rules/transitions';

/** Choices that are the same for the same seed. */
export function createDice(seed) {
  let throws = 0;
  const below = (count) =>
    createHash('sha256').update(`${seed}/${throws++}`).digest().readUInt32BE() % count;
  const pick = (choices) => choices[below(choices.length)];
  const pickByWeight = (weighted) =>
    pick(weighted.flatMap(([weight, choice]) => Array(weight).fill(choice)));
  return { below, pick, pickByWeight };
}

/** Makes one of the edits that Task detail offers `me`, and gives it as it was queued. */
export function makeRandomEdit(dice, actions, me, task) {
  const move = (name) => () => actions.moveTask(task, name, 'A note.');
  const moves = Object.keys(MOVES).filter((name) => name !== 'cancel' && canMove(me, task, name));
  const changeProgress = () =>
    actions.setProgress(task, (task.progress + 1 + dice.below(99)) % 100);

  return dice.pick([
    ...moves.map(move),
    ...(canSetProgress(me, task) ? [changeProgress] : []),
    () => actions.addComment(task, 'A comment.'),
  ])();
}
