import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { STATUS_BY_CODE } from '../../server/errors.js';
import { anyBadValue, BAD_VALUES, valueOf } from './support/badValues.js';
import { goodRequests } from './support/goodRequests.js';
import { listRoutes } from './support/routes.js';
import { openOffice } from './support/servers.js';

const SEED = Number(process.env.SEED ?? 1);
const RANDOM_REQUESTS_PER_ROUTE = 60;
const HEADERS = [
  'accept-encoding',
  'authorization',
  'content-encoding',
  'content-type',
  'if-none-match',
  'range',
  'x-forwarded-for',
];
// Node itself refuses an address and headers of more than 16 KB.
const MAX_TEXT = 400;

const utf8 = ({ text }) => Buffer.from(text.slice(0, MAX_TEXT));
const inAddress = (value) => encodeURIComponent(utf8(value).toString());
const inHeader = (value) =>
  utf8(value)
    .toString('latin1')
    .replace(/[^ -~\x80-\xff]/g, '');

/** Sends a `good` request with each of `flaws` (`{ part, field, value }`) put into it. */
function send(api, { method, url }, good, flaws) {
  const entriesOf = (part) => [
    ...new Map([
      ...Object.entries(good[part] ?? {}).map(([field, value]) => [field, valueOf(value)]),
      ...flaws.filter((flaw) => flaw.part === part).map(({ field, value }) => [field, value]),
    ]),
  ];
  const path = entriesOf('params').reduce(
    (filled, [field, value]) => filled.replace(field, inAddress(value)),
    url
  );
  const query = entriesOf('query').map(([field, value]) => `${field}=${inAddress(value)}`);
  const body = entriesOf('body').map(([field, { json }]) => `"${field}":${json}`);
  const headers = entriesOf('headers').map(([field, value]) => [field, inHeader(value)]);

  return api.send(method, `${path}?${query.join('&')}`, {
    raw: body.length > 0 ? `{${body}}` : undefined,
    headers: Object.fromEntries(headers),
  });
}

/** Every bad value in each of a route's fields, then random ones in several places at once. */
function flawsFor({ fields }) {
  const placesIn = (parts) =>
    Object.entries(parts).flatMap(([part, names]) => names.map((field) => ({ part, field })));
  const ownPlaces = placesIn(fields);
  const anyFlaw = fc
    .tuple(
      fc.constantFrom(...ownPlaces, ...placesIn({ headers: HEADERS, query: ['unknown'] })),
      anyBadValue
    )
    .map(([place, value]) => ({ ...place, value }));

  return [
    ...ownPlaces.flatMap((place) => BAD_VALUES.map((value) => [{ ...place, value }])),
    ...fc.sample(fc.array(anyFlaw, { minLength: 1, maxLength: 3 }), {
      seed: SEED,
      numRuns: RANDOM_REQUESTS_PER_ROUTE,
    }),
  ];
}

const describeFlaw = ({ part, field, value }) => `${part} ${field}: ${value.json.slice(0, 80)}`;

test(`bad input never gets a 500, nor an error of another shape (seed ${SEED})`, async (t) => {
  const office = await openOffice(t, { env: { TRUST_PROXY: 'loopback' } });
  const { api } = office.admin;
  const welcome = office.server.output();
  const requests = await goodRequests(office);

  for (const route of await listRoutes()) {
    await t.test(route.name, async () => {
      const makeGood = requests[route.name];
      assert.ok(makeGood, 'Add this route to goodRequests.js.');
      assert.ok((await send(api, route, await makeGood(), [])).status < 400);

      let good = await makeGood();
      for (const flaws of flawsFor(route)) {
        const { status, body } = await send(api, route, good, flaws);
        const problem = `${status} for ${flaws.map(describeFlaw).join(' and ')}`;
        assert.ok(status < 500, problem);
        if (status >= 400) assert.equal(STATUS_BY_CODE[body.code], status, problem);
        // A request that went through may have used up its task or its session.
        else good = await makeGood();
      }
    });
  }
  assert.equal(office.server.output(), welcome, 'Bad input is not worth a line in the log.');
});
