import { createAccountStore } from './accountStore';
import { showProblem } from './notices';
import { eraseEdit, loadEdits, storeEdit } from './outboxStorage';
import { afterOwnWrites } from './taskWrites';

/**
 * Status, progress and comment edits that the server has not accepted yet, oldest first. An edit
 * is `{ id, order, taskId, taskTitle, action, event, madeAt, updatedAt?, held?, refusal? }`, and
 * its id is also its requestId.
 */
export const useOutbox = createAccountStore({ account: null, edits: [] });

export const allEdits = () => useOutbox.getState().edits;

export const isUnsent = (edit) => !edit.refusal;

const isVersioned = (edit) => edit.event.type !== 'comment';

/** The unsent edits of a task that build on one another. Comments stand alone. */
export const chainOf = (taskId) =>
  allEdits().filter((edit) => edit.taskId === taskId && isUnsent(edit) && isVersioned(edit));

const setEdits = (edits) => useOutbox.setState({ edits: edits.sort((a, b) => a.order - b.order) });

const excluding = (edits, others) => edits.filter(({ id }) => !others.some((one) => one.id === id));

function persist(operation, edits) {
  const { account } = useOutbox.getState();
  Promise.all(edits.map((edit) => operation(account, edit))).catch(() =>
    showProblem({
      message: 'This device is out of space',
      detail: 'Keep Doneby open until your changes are sent.',
    })
  );
}

function putEdits(edits) {
  persist(storeEdit, edits);
  setEdits([...excluding(allEdits(), edits), ...edits]);
}

export function removeEdits(edits) {
  persist(eraseEdit, edits);
  setEdits(excluding(allEdits(), edits));
}

/** Takes on the stored edits of `account`: those of an earlier launch, or of a closed tab. */
export async function adoptStoredEdits(account) {
  useOutbox.setState({ account });
  const known = allEdits();
  const stored = await loadEdits(account);
  if (useOutbox.getState().account !== account) return;
  setEdits([...allEdits(), ...excluding(stored, [...known, ...allEdits()])]);
}

/** Queues `edit` against `task` as it was on screen. */
export function addEdit(task, edit) {
  const version = chainOf(task.id).at(-1)?.updatedAt ?? afterOwnWrites(task.id, task.updatedAt);
  const queued = {
    ...edit,
    order: Math.max(Date.now(), (allEdits().at(-1)?.order ?? 0) + 1),
    taskId: task.id,
    taskTitle: task.title,
    madeAt: new Date().toISOString(),
    updatedAt: isVersioned(edit) ? version : undefined,
  };
  putEdits([queued]);
  return queued;
}

export function releaseEdit({ id }) {
  setEdits(allEdits().map((edit) => (edit.id === id ? { ...edit, held: false } : edit)));
}

const followersOf = (edit) => (isVersioned(edit) ? excluding(chainOf(edit.taskId), [edit]) : []);

// In both of these the followers are stored first. If the app dies in between, the edit is sent
// again and gets the same answer.

export function markAccepted(edit, appliedAt) {
  const followers = followersOf(edit).filter(({ updatedAt }) => updatedAt === edit.updatedAt);
  putEdits(followers.map((follower) => ({ ...follower, updatedAt: appliedAt })));
  removeEdits([edit]);
}

export function markRefused(edit, refusal) {
  const refused = [...followersOf(edit), edit].map((one) => ({ ...one, refusal }));
  putEdits(refused);
  return refused;
}
