import { call, read } from './client';

// These answers wait for the mail server to take the invitation.
const MAILING = { patience: 40_000 };

export const readPeople = (params, etag) => read('/users', params, etag);

export const postPerson = (data) => call('post', '/users', { data, ...MAILING });

export const patchPerson = (id, data) => call('patch', `/users/${id}`, { data, ...MAILING });

export const postInvitation = (id) => call('post', `/users/${id}/invite`, { data: {}, ...MAILING });
