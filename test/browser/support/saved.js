import { expect } from '@playwright/test';
import { reloadTask } from '../../support/company.js';

/** An expectation on the task as the server has it, retried until it holds. */
export const expectSaved = (person, task) =>
  expect.poll(() => reloadTask(person, task), { timeout: 30_000 });

/** The same for what was logged after the task's creation: each event's value, else its text. */
export const expectLogged = (person, task) =>
  expect.poll(
    async () =>
      (await reloadTask(person, task)).events.slice(1).map((event) => event.toValue ?? event.text),
    { timeout: 30_000 }
  );
