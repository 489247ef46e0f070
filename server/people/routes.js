import { newPerson, personPatch } from '../../rules/schemas/person.js';
import { answers, idParams, pageOf } from '../http/schemas.js';
import { sendInvitation } from './invitations.js';
import { addedUser, editedUser, invitationOutcome, peopleQuery, user } from './schemas.js';
import { addPerson, editPerson, inviteAgain } from './service.js';
import { listPeople } from './store.js';

export async function peopleRoutes(app) {
  const afterInviting = async ({ person, invitation }) =>
    invitation ? { ...person, ...(await sendInvitation(app, invitation)) } : person;

  app.get('/users', {
    schema: {
      summary: 'List yourself and the people in your scope, by name',
      querystring: peopleQuery,
      response: answers({ 200: pageOf(user) }),
    },
    handler: (request) => request.read(listPeople, request.query),
  });

  app.post('/users', {
    schema: {
      summary: 'Add a person and invite them',
      body: newPerson,
      response: answers({ 201: addedUser }),
    },
    async handler(request, reply) {
      const added = await request.write(addPerson, request.body);
      return reply.code(201).send(await afterInviting(added));
    },
  });

  app.patch('/users/:id', {
    schema: {
      summary: 'Change a person',
      params: idParams,
      body: personPatch,
      response: answers({ 200: editedUser }),
    },
    handler: async (request) =>
      afterInviting(await request.write(editPerson, request.params.id, request.body)),
  });

  app.post('/users/:id/invite', {
    schema: {
      summary: 'Send an invitation again',
      params: idParams,
      response: answers({ 200: invitationOutcome }),
    },
    handler: async (request) =>
      sendInvitation(app, await request.read(inviteAgain, request.params.id)),
  });
}
