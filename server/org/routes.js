import * as z from 'zod';
import { orgFields, orgPatch } from '../../rules/schemas/org.js';
import { answers, time } from '../http/schemas.js';
import { editOrg, readOrg } from './service.js';

const organization = z
  .object({ id: z.string(), ...orgFields.shape, createdAt: time })
  .meta({ id: 'Organization' });

export async function orgRoutes(app) {
  const response = answers({ 200: organization });

  app.get('/org', {
    schema: { summary: "Read the organization's settings", response },
    handler: (request) => request.read(readOrg),
  });

  app.patch('/org', {
    schema: { summary: "Change the organization's settings", body: orgPatch, response },
    handler: (request) => request.write(editOrg, request.body),
  });
}
