import { bareCode } from '../../rules/inputs.js';
import { ApiError } from '../errors.js';
import { newPersonRow } from '../people/store.js';
import { newId } from '../records.js';
import { digest, randomText } from './secrets.js';

// Without 0, 1, I and O, which are easily misread.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const needsSetup = async (db) =>
  !(await db.selectFrom('all_organizations').select('id').executeTakeFirst());

/**
 * A code that lets its holder create the organization, or null once there is one. Earlier codes
 * stay good: each process on a shared database prints its own.
 */
export async function issueSetupCode(db) {
  if (!(await needsSetup(db))) return null;
  const code = Array.from({ length: 3 }, () => randomText(ALPHABET, 4)).join('-');
  await db
    .insertInto('all_setup_codes')
    .values({ hash: digest(bareCode(code)) })
    .execute();
  return code;
}

export async function isSetupCode(db, code) {
  const match = db.selectFrom('all_setup_codes').select('hash').where('hash', '=', digest(code));
  return Boolean(await match.executeTakeFirst());
}

export const voidSetupCodes = (db) => db.deleteFrom('all_setup_codes').execute();

/** Creates the organization and gives its first Admin. */
export async function createOrganization({ db, now }, { organizationName, name, email }) {
  if (!organizationName || !name) {
    const message = "Enter your organization's name and your own to finish setting up.";
    throw new ApiError({ code: 'setup_required', message });
  }
  const org = { id: newId(), name: organizationName, createdAt: now };
  const admin = newPersonRow({ orgId: org.id, name, email, role: 'admin' }, now);
  await db.insertInto('all_organizations').values(org).execute();
  await db.insertInto('all_users').values(admin).execute();
  await voidSetupCodes(db);
  return admin;
}
