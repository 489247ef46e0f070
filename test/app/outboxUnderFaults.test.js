import { setImmediate as nextTurn } from 'node:timers/promises';
import { Platform } from 'react-native';
import { ok } from '../support/client';
import { patchTask, reloadTask } from '../support/company';
import { createRandom } from '../support/random';
import { leaveApp, returnToApp } from './phone/appState';
import { network } from './phone/network';
import { freezeProcess, killProcess, settle, startProcess, wait } from './phone/process';
import { storage } from './phone/storage';
import { makeRandomEdit } from './support/randomEdits';
import { isEdit, serveCompany, SERVER_URL } from './support/server';

// Drives the app's stores without its screens, which would make 1,000 edits take minutes. The
// phone belongs to an Admin with tasks of their own, who may both do and review them.

const SEED = Number(process.env.SEED ?? Platform.select({ ios: 1, android: 2 }));
const EDITS = 1000;

const GOOD_LINE = ['answered'];
const POOR_LINE = ['answered', 'answered', 'request lost', 'answer lost'];
const DEAD_LINE = ['request lost'];

const random = createRandom(SEED);
const made = [];
let app, admin, colleague, tasks, privateTasks, sharedTasks;
let killsBetweenWrites = 0;

function switchLine(fates = random.pick([GOOD_LINE, POOR_LINE, DEAD_LINE])) {
  network.fateOf = (request) => (isEdit(request) ? random.pick(fates) : 'answered');
}

const poll = ({ id } = random.pick(tasks)) => app.refresh(app.taskQuery(id));

async function launch() {
  app = startProcess(() => ({
    ...require('../../app/store/outbox'),
    ...require('../../app/store/outboxSender'),
    ...require('../../app/store/queries'),
    ...require('../../app/store/resources'),
    ...require('../../app/store/session'),
    ...require('../../app/store/shownTask'),
    ...require('../../app/store/taskActions'),
  }));
  await app.restoreSession();
}

const loadList = () => app.refresh(app.tasksQuery({}));

function edit() {
  made.push(makeRandomEdit(random, app, admin, app.shownTask(random.pick(tasks).id)));
}

async function editAsColleague() {
  await settle();
  const task = await reloadTask(colleague, random.pick(sharedTasks));
  await ok(patchTask(colleague, task, { title: `Renamed after edit ${made.length}` }));
}

async function leaveAndReturn() {
  await leaveApp();
  await returnToApp();
}

async function restart() {
  await settle();
  await killProcess();
  storage.afterWrite = () => {};
  await launch();
  await loadList();
}

async function restartBetweenWrites() {
  await settle();
  let writesLeft = random.between(0, 3);
  storage.afterWrite = () => {
    if (writesLeft-- > 0) return;
    killsBetweenWrites += 1;
    freezeProcess();
  };
  switchLine(GOOD_LINE);
  app.sendOutbox();
  await settle();
  switchLine();
  await restart();
}

const STEPS = [
  [40, edit],
  [30, nextTurn],
  [10, poll],
  [6, () => wait(random.between(0, 3000))],
  [4, switchLine],
  [3, editAsColleague],
  [2, restartBetweenWrites],
  [1, restart],
  [1, leaveAndReturn],
].flatMap(([weight, step]) => Array(weight).fill(step));

const idsOf = (edits, task) => edits.filter((one) => one.taskId === task.id).map(({ id }) => id);

test(`each of ${EDITS} edits is applied once or shown as refused (SEED=${SEED})`, async () => {
  const company = await serveCompany();
  admin = company.admin;
  colleague = await company.hire('Kim Sato', { role: 'admin' });
  tasks = await Promise.all(
    Array.from({ length: 10 }, () => company.assign({ by: admin, to: admin }))
  );
  [privateTasks, sharedTasks] = [tasks.slice(0, 5), tasks.slice(5)];
  await launch();
  await app.chooseServer(SERVER_URL);
  await app.signIn({ email: admin.email });
  await loadList();

  while (made.length < EDITS) await random.pick(STEPS)();
  switchLine(GOOD_LINE);
  await restart();
  await settle();

  const refused = app.allEdits();
  expect(refused.filter(app.isUnsent)).toEqual([]);
  for (const task of tasks) {
    const { events } = await reloadTask(admin, task);
    const applied = events.map((event) => event.requestId).filter(Boolean);
    expect(applied).toEqual(idsOf(made, task).filter((id) => !idsOf(refused, task).includes(id)));
  }
  // Nobody's edits conflict with their own.
  expect(privateTasks.flatMap((task) => idsOf(refused, task))).toEqual([]);
  // The run met the faults that it is there for.
  expect(refused.length).toBeGreaterThan(0);
  expect(killsBetweenWrites).toBeGreaterThan(0);
});
