import isEqual from 'fast-deep-equal';
import { createAccountStore } from './accountStore';

/**
 * What the server last said. Each task is held once, by id, and lists hold only ids, so a change
 * shows everywhere and an unchanged task keeps its identity.
 */
export const useCache = createAccountStore({ tasks: {}, logs: {}, queries: {} });

// A slow poll can land after the answer to a later write.
const isNews = (task, known) =>
  !known || (task.updatedAt >= known.updatedAt && !isEqual(task, known));

export function receiveTasks(incoming) {
  const { tasks } = useCache.getState();
  const news = incoming.filter((task) => isNews(task, tasks[task.id]));
  if (news.length === 0) return;
  useCache.setState({
    tasks: { ...tasks, ...Object.fromEntries(news.map((task) => [task.id, task])) },
  });
}

export function receiveTaskWithLog({ events, appliedAt, ...task }) {
  receiveTasks([task]);
  const { logs } = useCache.getState();
  const known = logs[task.id] ?? [];
  if (events.length >= known.length && !isEqual(events, known)) {
    useCache.setState({ logs: { ...logs, [task.id]: events } });
  }
}

export function evictTask(id) {
  const without = ({ [id]: evicted, ...rest }) => rest;
  useCache.setState(({ tasks, logs }) => ({ tasks: without(tasks), logs: without(logs) }));
}

export function updateQuery(key, changes) {
  const { queries } = useCache.getState();
  const entry = { ...queries[key], ...changes };
  if (!isEqual(entry, queries[key])) useCache.setState({ queries: { ...queries, [key]: entry } });
}
