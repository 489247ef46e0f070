import * as z from 'zod';
import { id, instant, oneOf } from '../../rules/schemas/fields.js';
import { PRIORITIES, SORTS, STATUSES } from '../../rules/tasks.js';
import {
  commaList,
  count,
  errorAnswer,
  flagText,
  pageFields,
  searchText,
  time,
} from '../http/schemas.js';

export const taskFilters = z
  .strictObject({
    status: commaList(STATUSES),
    priority: commaList(PRIORITIES),
    assigneeId: id(),
    managerId: id(),
    dueFrom: instant,
    dueTo: instant,
    updatedFrom: instant,
    completedFrom: instant,
    overdue: flagText.describe('Only open tasks that are past their due time.'),
    assigneeInactive: flagText.describe('Only open tasks whose assignee is disabled.'),
    team: flagText.describe('Only the tasks that your Dashboard counts.'),
    q: searchText.describe('Part of the title, ignoring case and accents.'),
  })
  .partial();

export const taskListQuery = taskFilters.extend({
  sort: oneOf(SORTS).default('due'),
  ...pageFields,
});

export const versionQuery = z.strictObject({ updatedAt: instant.optional() });

const optionalText = z.string().nullable();

export const task = z
  .object({
    id: z.string(),
    orgId: z.string(),
    title: z.string(),
    instructions: z.string(),
    priority: z.enum(PRIORITIES),
    status: z.enum(STATUSES),
    progress: z.int().min(0).max(100),
    assigneeId: z.string(),
    assigneeName: z.string(),
    assigneeActive: z.boolean(),
    managerId: z.string(),
    createdBy: z.string(),
    creatorName: z.string(),
    dueAt: time,
    createdAt: time,
    updatedAt: time,
    submittedAt: time.nullable(),
    completedAt: time.nullable(),
    reopenReason: optionalText,
    reminderSent: z.boolean(),
  })
  .meta({ id: 'Task' });

const taskEvent = z
  .object({
    id: z.string(),
    taskId: z.string(),
    actorId: z.string(),
    actorName: z.string(),
    type: z.enum(['created', 'edited', 'status', 'progress', 'comment', 'reassigned']),
    field: optionalText,
    fromValue: optionalText,
    toValue: optionalText,
    fromName: optionalText,
    toName: optionalText,
    text: optionalText,
    at: time,
    requestId: optionalText.describe('That of the write which made the event, if it was yours.'),
  })
  .meta({ id: 'TaskEvent' });

export const taskWithEvents = task
  .extend({ events: z.array(taskEvent) })
  .meta({ id: 'TaskWithEvents' });

export const writtenTask = taskWithEvents
  .extend({
    appliedAt: time
      .nullable()
      .describe('The `updatedAt` that this write made; null for a comment.'),
  })
  .meta({ id: 'WrittenTask' });

export const conflict = errorAnswer.extend({ task: taskWithEvents }).meta({ id: 'Conflict' });

export const taskCounts = z.object({
  total: count,
  open: count,
  submitted: count,
  overdue: count,
  blocked: count,
});
