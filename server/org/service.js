import { forbidden } from '../errors.js';
import { changesTo, isEmpty } from '../records.js';

export const readOrg = ({ db }) =>
  db.selectFrom('organization').selectAll().executeTakeFirstOrThrow(forbidden);

export async function editOrg(context, fields) {
  if (context.actor.role !== 'admin') throw forbidden();
  const org = await readOrg(context);
  const changes = changesTo(org, fields);
  if (!isEmpty(changes)) {
    await context.db.updateTable('administered_organization').set(changes).execute();
  }
  return { ...org, ...changes };
}
