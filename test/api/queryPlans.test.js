import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CompiledQuery, SqliteQueryCompiler } from 'kysely';
import { createTaskJsonCache } from '../../server/tasks/jsonCache.js';
import { listTasks } from '../../server/tasks/lists.js';
import { openCompany } from '../support/fixtures.js';

// SQLite's statistics are fixed, so a small database gets the plans that a large one would.

/** The steps by which SQLite finds the tasks of a page, as `explain query plan` words them. */
function planOfPage(server, actor, query) {
  const statements = [];
  const recorder = {
    transformQuery({ node, queryId }) {
      statements.push(new SqliteQueryCompiler().compileQuery(node, queryId));
      return node;
    },
    transformResult: async ({ result }) => result,
  };

  return server.database.read(actor.id, async (db) => {
    const context = { db: db.withPlugin(recorder), actor, now: server.clock.now() };
    await listTasks(context, { sort: 'due', limit: 50, ...query }, createTaskJsonCache());
    const [{ sql, parameters }] = statements;
    const { rows } = await db.executeQuery(
      CompiledQuery.raw(`explain query plan ${sql}`, parameters)
    );
    return rows.map(({ detail }) => detail);
  });
}

test('each list is found in the index that narrows it most, and in no table', async (t) => {
  const { server, admin, manager, employee } = await openCompany(t, { engine: 'sqlite' });
  const cases = [
    [employee, { sort: 'priority' }, 'assignee'],
    [employee, { updatedFrom: 1 }, 'assignee'],
    [manager, {}, '(manager|assignee)'],
    [manager, { team: true, sort: 'submitted', q: 'stock' }, 'manager'],
    [manager, { team: true, completedFrom: 1 }, 'manager'],
    [admin, { managerId: manager.id, sort: 'priority' }, 'manager'],
    [admin, { assigneeInactive: true }, 'assignee'],
    [admin, { dueFrom: 1, dueTo: 2, sort: 'submitted' }, 'due'],
    [admin, { updatedFrom: 1 }, 'update'],
    [admin, { completedFrom: 1 }, 'update'],
  ];

  for (const [actor, query, index] of cases) {
    const reads = (await planOfPage(server, actor, query)).filter((step) => /all_tasks/.test(step));
    assert.notEqual(reads.length, 0);
    for (const read of reads) {
      assert.match(read, new RegExp(`^SEARCH .* COVERING INDEX tasks_by_${index} `));
    }
  }
});

test("a deep page of the Admin's starts at its cursor and sorts nothing", async (t) => {
  const { server, admin, assign } = await openCompany(t, { engine: 'sqlite' });
  await Promise.all([assign(), assign()]);

  for (const sort of ['due', 'priority', 'submitted']) {
    const { body } = await admin.api.get('/tasks', { sort, limit: 1 });
    const plan = (await planOfPage(server, admin, { sort, cursor: body.nextCursor })).join('\n');

    assert.match(plan, /dueAt,id\)>/);
    assert.doesNotMatch(plan, /TEMP B-TREE/);
  }
});
