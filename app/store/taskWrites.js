import AsyncLock from 'async-lock';
import { createAccountStore } from './accountStore';
import { receiveTaskWithLog } from './cache';
import { refreshWatched } from './queries';

const turns = new AsyncLock();

// For each version that one of this person's writes replaced, the version that it produced.
const successors = createAccountStore({});

/** The version `updatedAt` of a task, moved on by this person's own writes and nobody else's. */
export function afterOwnWrites(taskId, updatedAt) {
  const next = successors.getState()[`${taskId}/${updatedAt}`];
  return next ? afterOwnWrites(taskId, next) : updatedAt;
}

/** Runs `send(version)` once this task's earlier writes are answered, and caches the outcome. */
export const writeTask = (taskId, seenAt, send) =>
  turns.acquire(taskId, async () => {
    const version = afterOwnWrites(taskId, seenAt);
    try {
      const answer = await send(version);
      if (answer.appliedAt > version) {
        successors.setState({ [`${taskId}/${version}`]: answer.appliedAt });
      }
      if (answer.events) receiveTaskWithLog(answer);
      refreshWatched();
      return answer;
    } catch (error) {
      if (error.task) receiveTaskWithLog(error.task);
      if (!error.isTemporary) refreshWatched();
      throw Object.assign(error, { staleVersion: version });
    }
  });
