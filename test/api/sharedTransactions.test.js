import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertWritesNothing, storedRows } from '../support/assertions.js';
import { openCompany } from '../support/fixtures.js';
import { DEFAULT_ENGINE } from '../support/postgres.js';

async function openWriters(t) {
  const company = await openCompany(t);

  /** Changes an Employee's own row, which is the only one in their scope, then calls `finish`. */
  const changeOwn = (person, changes, finish = () => person.name) =>
    company.server.database.write(person.id, async (db) => {
      await db.updateTable('users').set(changes).execute();
      return finish();
    });
  return { ...company, changeOwn };
}

test('of reads that arrive together, each has its own actor and fails alone', async (t) => {
  const { server, employee, teammate, outsider } = await openCompany(t);
  const namesIn = (view, actorId) =>
    server.database.read(actorId, (db) => db.selectFrom(view).select('name').execute());

  const outcomes = await Promise.allSettled([
    namesIn('users', employee.id),
    namesIn('no_such_view', teammate.id),
    namesIn('users', null),
    namesIn('users', outsider.id),
  ]);

  assert.deepEqual(
    outcomes.map(({ value, status }) => value ?? status),
    [[{ name: employee.name }], 'rejected', [], [{ name: outsider.name }]]
  );
});

test('of writes that arrive together, each has its own actor and fails alone', async (t) => {
  const { server, employee, teammate, outsider, changeOwn } = await openWriters(t);
  const refusal = new Error('Refused after writing');

  const outcomes = await Promise.allSettled([
    changeOwn(employee, { jobTitle: 'Baker' }),
    changeOwn(teammate, { jobTitle: 'Cook' }, () => Promise.reject(refusal)),
    changeOwn(outsider, { jobTitle: 'Driver' }),
  ]);

  assert.deepEqual(
    outcomes.map(({ value, reason }) => value ?? reason),
    [employee.name, refusal, outsider.name]
  );
  const titled = (await storedRows(server)).users.filter(({ jobTitle }) => jobTitle);
  assert.deepEqual(Object.fromEntries(titled.map(({ id, jobTitle }) => [jobTitle, id])), {
    Baker: employee.id,
    Driver: outsider.id,
  });
});

// PostgreSQL commits each write by itself.
if (DEFAULT_ENGINE === 'sqlite') {
  test('no write succeeds when the commit that it shares fails', async (t) => {
    const { server, employee, teammate, changeOwn } = await openWriters(t);

    await assertWritesNothing(server, () => {
      const writes = [
        changeOwn(employee, { jobTitle: 'Baker' }),
        // This reference is checked only at the commit.
        changeOwn(teammate, { supervisorId: 'nobody' }),
      ];
      return Promise.all(writes.map((write) => assert.rejects(write, /FOREIGN KEY/)));
    });
    assert.equal(await changeOwn(employee, { jobTitle: 'Baker' }), employee.name);
  });
}
