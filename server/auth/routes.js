import * as z from 'zod';
import { codeRequest, passwordChange, signIn } from '../../rules/schemas/auth.js';
import { clientAddress } from '../http/access.js';
import { answers, noContent } from '../http/schemas.js';
import { user } from '../people/schemas.js';
import { hashPassword } from './passwords.js';
import {
  confirmIdentity,
  mailCode,
  readOwnRecord,
  readStatus,
  replacePassword,
  signInWith,
  signOut,
} from './service.js';

const status = z.object({ needsSetup: z.boolean(), mailEnabled: z.boolean() });
const ownUser = user.extend({ hasPassword: z.boolean() }).meta({ id: 'OwnUser' });
const signedIn = z.object({ token: z.string(), user: ownUser, firstSignIn: z.boolean() });

const bodyWithIp = (request) => ({ ...request.body, ip: clientAddress(request) });

export async function authRoutes(app) {
  app.get('/auth/status', {
    config: { public: true },
    schema: { summary: 'Learn how to sign in here', response: answers({ 200: status }) },
    handler: () => readStatus(app),
  });

  app.post('/auth/code', {
    config: { public: true },
    schema: {
      summary: 'Ask for a sign-in code by e-mail',
      body: codeRequest,
      response: answers({ 204: noContent }),
    },
    async handler(request, reply) {
      await mailCode(app, bodyWithIp(request));
      return reply.code(204).send();
    },
  });

  app.post('/auth/sign-in', {
    config: { public: true },
    schema: {
      summary: 'Sign in with a code or a password, or create the organization with the setup code',
      body: signIn,
      response: answers({ 200: signedIn }),
    },
    handler: (request) => signInWith(app, bodyWithIp(request)),
  });

  app.post('/auth/sign-out', {
    schema: { summary: 'End this session', response: answers({ 204: noContent }) },
    async handler(request, reply) {
      await request.write(signOut, request.session);
      return reply.code(204).send();
    },
  });

  app.put('/auth/password', {
    schema: {
      summary: 'Set your password and sign out your other devices',
      body: passwordChange,
      response: answers({ 204: noContent }),
    },
    async handler(request, reply) {
      const { session, body } = request;
      await confirmIdentity(app, session, bodyWithIp(request));
      await request.write(replacePassword, session, await hashPassword(body.password));
      return reply.code(204).send();
    },
  });

  app.get('/me', {
    schema: { summary: 'Read your own record', response: answers({ 200: ownUser }) },
    handler: (request) => request.read(readOwnRecord),
  });
}
