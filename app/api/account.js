import { call } from './client';

export const checkHealth = () => call('get', '/health', { isPublic: true });

export const readServerStatus = async () => ({
  body: await call('get', '/auth/status', { isPublic: true }),
});

export const postCodeRequest = (email) =>
  call('post', '/auth/code', { data: { email }, isPublic: true });

export const postSignIn = (data) => call('post', '/auth/sign-in', { data, isPublic: true });

// Signing out must not wait long on a poor signal.
export const postSignOut = () => call('post', '/auth/sign-out', { data: {}, patience: 3000 });

export const putPassword = (data) => call('put', '/auth/password', { data });

export const getMe = () => call('get', '/me');

export const getOrg = () => call('get', '/org');

export const patchOrg = (data) => call('patch', '/org', { data });
