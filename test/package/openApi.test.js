import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/run.js';
import { temporaryFolder } from '../support/fixtures.js';

const readDoc = (name) => readFile(path.join(ROOT, 'docs', name), 'utf8');

const committed = await readDoc('openapi.json');
const api = JSON.parse(committed);

test('docs/openapi.json is what the route schemas make of it today', async (t) => {
  const fresh = path.join(await temporaryFolder(t), 'openapi.json');

  execFileSync(process.execPath, ['scripts/writeOpenApi.js', fresh], { cwd: ROOT });

  assert.deepEqual(api, JSON.parse(await readFile(fresh)), 'It is stale. Run `npm run openapi`.');
});

test('every reference in docs/openapi.json leads somewhere', () => {
  const references = [...committed.matchAll(/"#\/components\/(\w+)\/(\w+)"/g)];

  assert.ok(references.length > 0);
  for (const [text, kind, name] of references) assert.ok(api.components[kind][name], text);
});

test('docs/api.md names every route and every error code', async () => {
  const page = await readDoc('api.md');
  const routes = Object.entries(api.paths).flatMap(([url, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${url}`)
  );
  const names = [...routes, ...api.components.schemas.Error.properties.code.enum];

  const missing = names.filter((name) => !page.includes(`\`${name}\``));

  assert.deepEqual(missing, []);
});
