import { Platform } from 'react-native';
import { call, read } from './client';

// Lets an edit that is sent as the browser tab closes still arrive.
const OUTLIVE_PAGE = Platform.select({
  web: { adapter: 'fetch', fetchOptions: { keepalive: true } },
});

const taskPath = (id) => `/tasks/${encodeURIComponent(id)}`;

export const readTasks = (params, etag) => read('/tasks', params, etag);

export const readTaskCounts = (params, etag) => read('/tasks/counts', params, etag);

export const readTask = ({ id }, etag) => read(taskPath(id), {}, etag);

export const readDashboard = (params, etag) => read('/dashboard', params, etag);

export const readReopenReasons = (params, etag) => read('/me/reopen-reasons', params, etag);

export const postTask = (data) => call('post', '/tasks', { data });

export const patchTask = (id, data) => call('patch', taskPath(id), { data });

export const deleteTask = (id, params) => call('delete', taskPath(id), { params });

export const postEvent = (id, data) =>
  call('post', `${taskPath(id)}/events`, { data, ...OUTLIVE_PAGE });
