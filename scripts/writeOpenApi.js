// Describes the API from the schemas of its routes, in the file named on the command line.
import { readFile, writeFile } from 'node:fs/promises';
import { STATUS_CODES } from 'node:http';
import path from 'node:path';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { format, resolveConfig } from 'prettier';
import { buildApp } from '../server/app.js';
import { parseSettings } from '../server/settings.js';
import { ROOT } from './run.js';

const MANIFEST = path.join(ROOT, 'package.json');
const SHARED_ERROR = { $ref: '#/components/responses/Error' };

function describeRoute(route) {
  const { schema, url } = jsonSchemaTransform(route);
  return { url, schema: route.route.config?.public ? { ...schema, security: [] } : schema };
}

/** Names each answer, and states once the error that every route can give. */
function describeApi(draft) {
  const api = jsonSchemaTransformObject(draft);
  for (const { responses } of Object.values(api.paths).flatMap(Object.values)) {
    for (const [status, answer] of Object.entries(responses)) {
      answer.description = STATUS_CODES[status] ?? 'A refusal or a failure';
    }
    api.components.responses = { Error: responses.default };
    responses.default = SHARED_ERROR;
  }
  // Only answers have names, yet each name also gets a twin for input.
  const named = Object.entries(api.components.schemas).filter(([name]) => !name.endsWith('Input'));
  api.components.schemas = Object.fromEntries(named);
  return api;
}

/** Leaves out what zod spells out and a reader knows: the form of a time, the range of a number. */
function withoutNoise(key, value) {
  const isTime = (schema) => schema?.format === 'date-time';
  const isTimeInput = isTime(value?.anyOf?.[0]) && value.anyOf.every(({ pattern }) => pattern);
  if (isTime(value) || isTimeInput) return { type: 'string', format: 'date-time' };
  return Math.abs(value) === Number.MAX_SAFE_INTEGER ? undefined : value;
}

const { description, version } = JSON.parse(await readFile(MANIFEST));
const openapi = {
  openapi: '3.1.0',
  info: { title: 'Doneby', description, version },
  security: [{ token: [] }],
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
};
const app = buildApp({
  settings: parseSettings({}),
  plugins: [[swagger, { openapi, transform: describeRoute, transformObject: describeApi }]],
});
await app.ready();

const style = { ...(await resolveConfig(MANIFEST)), parser: 'json' };
await writeFile(process.argv[2], await format(JSON.stringify(app.swagger(), withoutNoise), style));
