import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { foldText } from '../../rules/text.js';
import { narrowSearch } from '../../server/tasks/search.js';
import { assertHas, assertSameRows, storedRows } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { patchTask, reloadTask } from '../support/company.js';
import { addCopies } from '../support/copies.js';
import { openCompany } from '../support/fixtures.js';

// An Admin's search goes through the title index, which takes titles in batches of 64. A Manager's
// does not.

async function assertFound(people, q, expected) {
  for (const { api } of people) {
    assertSameRows(await api.list('/tasks', { q, limit: 200 }), expected, q);
    assertHas(await ok(api.get('/tasks/counts', { q })), { total: expected.length });
  }
}

test('search ignores case, accents and stray spaces, and takes wildcards as text', async (t) => {
  const { server, admin, manager, assign } = await openCompany(t);
  const cafe = await assign({ title: 'Clean the CAFÉ in Große Straße' });
  const discount = await assign({ title: "Put up Ana's 50% signs! 🎉" });
  const file = await assign({ title: 'Draft', instructions: 'cafe' });
  await ok(patchTask(manager, file, { title: 'Rename "C:\\price_list"' }));
  const others = await addCopies(server, 'Zzz', 64);

  const cases = [
    [['cafe', '  the   Café ', 'cafe\u0301', 'STRASSE'], [cafe]],
    [['%', '50% s', '!', '🎉', 'ana’s'], [discount]],
    [['_', '\\', 'e_l', '"c:', 'list"'], [file]],
    [['draft', 'c%e', "' or 1=1 --", 'cafe OR signs', 'caf*'], []],
    [
      ['', ' '],
      [cafe, discount, file, ...others],
    ],
  ];
  for (const [searches, expected] of cases) {
    for (const q of searches) await assertFound([manager, admin], q, expected);
  }
});

test('a word that most titles have is found as surely as a rare one', async (t) => {
  const { server, admin, assign } = await openCompany(t);
  const rare = await assign({ title: 'Pay invoice 4711' });
  const common = await addCopies(server, 'File the invoice', 600);

  await assertFound([admin], 'invoice', [rare, ...common]);
  await assertFound([admin], 'invoice 4711', [rare]);
});

test('the index rules out other titles, and forgets one that was changed or deleted', async (t) => {
  const { server, admin, assign } = await openCompany(t, { engine: 'sqlite' });
  const title = 'Pay invoice 4711';
  const [kept, renamed, deleted] = await Promise.all([1, 2, 3].map(() => assign({ title })));
  await addCopies(server, 'Sweep', 61);
  await ok(patchTask(admin, renamed, { title: 'Sweep' }));
  await ok(admin.api.delete(`/tasks/${deleted.id}`));
  await addCopies(server, 'Sweep', 63);

  const { candidateIds } = await server.database.read(admin.id, (db) =>
    narrowSearch({ db, actor: admin }, { q: '4711' })
  );
  const indexed = server.database.withoutActor.selectFrom('all_title_trigrams').select('rowid');

  assert.deepEqual(candidateIds, [kept.id]);
  assert.equal((await indexed.execute()).length, (await storedRows(server)).tasks.length);
});

test('random searches find exactly their titles, as tasks come, change and go', async (t) => {
  const { server, admin, assign } = await openCompany(t);
  const unit = fc.constantFrom(...'aAéß 倉📦"*\uffff');
  const texts = (seed, numRuns, maxLength) =>
    fc
      .sample(fc.string({ unit, minLength: 3, maxLength }), { seed, numRuns })
      .filter((text) => [...text.trim()].length >= 3);

  const tasks = [];
  for (const [step, title] of texts(1, 220, 12).entries()) {
    if (step % 10 === 9) await ok(admin.api.delete(`/tasks/${tasks.shift().id}`));
    if (step % 4 < 3) tasks.push(await assign({ title }));
    else await ok(patchTask(admin, await reloadTask(admin, tasks[step % tasks.length]), { title }));
  }

  const stored = (await storedRows(server)).tasks;
  const holders = (q) => stored.filter(({ title }) => foldText(title).includes(foldText(q)));
  const searches = texts(2, 80, 4);
  assert.ok(searches.filter((q) => holders(q).length > 0).length > 20);
  for (const q of searches) await assertFound([admin], q, holders(q));
});
