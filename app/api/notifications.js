import { call, read } from './client';

export const putDevice = (platform) => call('put', '/devices', { data: { platform } });

export const readNotifications = (params, etag) => read('/notifications', params, etag);
