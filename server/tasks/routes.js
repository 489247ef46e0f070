import * as z from 'zod';
import { newEvent, newTask, taskPatch } from '../../rules/schemas/task.js';
import { answers, idParams, noContent, pageOf } from '../http/schemas.js';
import { pageOfJson } from '../http/serializer.js';
import { countTasks } from './counts.js';
import { listReopenReasons } from './events.js';
import { createTaskJsonCache } from './jsonCache.js';
import { listTasks } from './lists.js';
import {
  conflict,
  task,
  taskCounts,
  taskFilters,
  taskListQuery,
  taskWithEvents,
  versionQuery,
  writtenTask,
} from './schemas.js';
import { addEvent, createTask, editTask, readTask, removeTask } from './service.js';

export async function taskRoutes(app) {
  const jsonCache = createTaskJsonCache();

  app.get('/tasks', {
    schema: {
      summary: 'List the tasks in your scope',
      querystring: taskListQuery,
      response: answers({ 200: pageOf(task) }),
    },
    async handler(request, reply) {
      const page = await request.read(listTasks, request.query, jsonCache);
      return reply.type('application/json; charset=utf-8').send(pageOfJson(page));
    },
  });

  app.get('/tasks/counts', {
    schema: {
      summary: 'Count the tasks in your scope',
      description: 'Only `total` follows the filters `status`, `overdue` and `completedFrom`.',
      querystring: taskFilters,
      response: answers({ 200: taskCounts }),
    },
    handler: (request) => request.read(countTasks, request.query),
  });

  app.get('/tasks/:id', {
    schema: {
      summary: 'Read a task with its events, oldest first',
      params: idParams,
      response: answers({ 200: taskWithEvents }),
    },
    handler: (request) => request.read(readTask, request.params.id),
  });

  app.post('/tasks', {
    schema: { summary: 'Create a task', body: newTask, response: answers({ 201: writtenTask }) },
    handler: async (request, reply) =>
      reply.code(201).send(await request.write(createTask, request.body)),
  });

  app.patch('/tasks/:id', {
    schema: {
      summary: 'Edit or reassign a task',
      params: idParams,
      body: taskPatch,
      response: answers({ 200: writtenTask, 409: conflict }),
    },
    handler: (request) => request.write(editTask, request.params.id, request.body),
  });

  app.delete('/tasks/:id', {
    schema: {
      summary: 'Delete a task with its events',
      params: idParams,
      querystring: versionQuery,
      response: answers({ 204: noContent, 409: conflict }),
    },
    async handler(request, reply) {
      await request.write(removeTask, request.params.id, request.query);
      return reply.code(204).send();
    },
  });

  app.post('/tasks/:id/events', {
    schema: {
      summary: "Change a task's status or progress, or comment on it",
      params: idParams,
      body: newEvent,
      response: answers({ 201: writtenTask, 409: conflict }),
    },
    handler: async (request, reply) =>
      reply.code(201).send(await request.write(addEvent, request.params.id, request.body)),
  });

  app.get('/me/reopen-reasons', {
    schema: {
      summary: 'List your latest reasons for reopening a task, newest first',
      response: answers({ 200: pageOf(z.string()) }),
    },
    handler: (request) => request.read(listReopenReasons),
  });
}
