import { millisecondsInMinute } from 'date-fns/constants';
import { RECENT_SIGN_IN_MINUTES } from '../../rules/inputs.js';
import { isInvited } from '../../rules/people.js';
import { OperatorError, refusedField, unauthorized } from '../errors.js';
import { codeMessage } from '../mail/messages.js';
import { findPerson } from '../people/store.js';
import { findAccount } from './accounts.js';
import { forgiveAddress, forgiveAttempt, recordAttempt } from './attempts.js';
import { issueCode, redeemCode } from './codes.js';
import { matchesPassword, storePassword } from './passwords.js';
import { accountDisabled, endOtherSessions, endSession, startSession } from './sessions.js';
import { createOrganization, isSetupCode, needsSetup } from './setup.js';

const RECENT_SIGN_IN_MS = RECENT_SIGN_IN_MINUTES * millisecondsInMinute;

/** Sign-in comes before there is an actor, so it opens its own transactions. */
const write = ({ database, clock }, work) =>
  database.write(null, (db) => work({ db, now: clock.now() }));

export const readStatus = async ({ database, mailer }) => ({
  needsSetup: await database.lookUp(needsSetup),
  mailEnabled: mailer.enabled,
});

export async function readOwnRecord({ db, actor }) {
  const person = await findPerson(db, actor.id);
  if (!person) throw accountDisabled();
  const { passwordHash } = await findAccount(db, person.email);
  return { ...person, hasPassword: passwordHash !== null };
}

export async function mailCode(app, { email, ip }) {
  const code = await write(app, async (context) => {
    await recordAttempt(context, { kind: 'code_request', email, ip });
    const account = await findAccount(context.db, email);
    return account && app.mailer.enabled ? issueCode(context, account.id, 'mailed') : null;
  });
  if (!code) return;
  // Not awaited: the wait for the mail server would tell a stranger who has an account.
  app.mailer
    .send(codeMessage(email, code))
    .catch((err) => app.log.error({ err }, 'A sign-in code was not mailed'));
}

export const issuePrintedCode = (app, email) =>
  write(app, async (context) => {
    const account = await findAccount(context.db, email);
    if (!account) throw new OperatorError(`Nobody here has the address ${email}.`);
    await forgiveAddress(context.db, email);
    return issueCode(context, account.id, 'printed');
  });

async function admit(context, account) {
  if (!account.active) throw accountDisabled();
  const token = await startSession(context, account.id);
  return { actor: account, token, firstSignIn: isInvited(account) };
}

/** A wrong code gives null instead of throwing, so that the failure is committed. */
const admitByCode = (app, { email, ip, code, ...setup }) =>
  write(app, async (context) => {
    const { db } = context;
    if (await isSetupCode(db, code)) {
      return admit(context, await createOrganization(context, { email, ...setup }));
    }
    const attemptId = await recordAttempt(context, { kind: 'sign_in', email, ip });
    const account = await findAccount(db, email);
    if (!account || !(await redeemCode(context, account.id, code))) return null;
    await forgiveAttempt(db, attemptId);
    return admit(context, account);
  });

/** Gives the stored hash that `password` matches, or null. */
async function tryPassword(app, { email, ip, password }) {
  // Counted as a failure up front, so that guesses sent side by side cannot outrun the limit.
  const { attemptId, account } = await write(app, async (context) => ({
    attemptId: await recordAttempt(context, { kind: 'sign_in', email, ip }),
    account: await findAccount(context.db, email),
  }));
  if (!(await matchesPassword(account?.passwordHash, password))) return null;
  await write(app, ({ db }) => forgiveAttempt(db, attemptId));
  return account.passwordHash;
}

async function admitByPassword(app, input) {
  const matchedHash = await tryPassword(app, input);
  if (!matchedHash) return null;
  return write(app, async (context) => {
    // The password may have been changed or voided while it was being checked.
    const account = await findAccount(context.db, input.email);
    return account?.passwordHash === matchedHash ? admit(context, account) : null;
  });
}

export async function signInWith(app, input) {
  const [attempt, refusal] =
    input.password === undefined
      ? [admitByCode, 'That code is wrong or has expired. Check it, or get a new one.']
      : [admitByPassword, 'That e-mail address and password do not match.'];
  const admitted = await attempt(app, input);
  if (!admitted) throw unauthorized(refusal);

  const { actor, token, firstSignIn } = admitted;
  const user = await app.database.read(actor.id, (db) => readOwnRecord({ db, actor }));
  return { token, user, firstSignIn };
}

export const signOut = ({ db }, session) => endSession(db, session);

/** A token alone must not set a password, or whoever picks up a phone could keep the account. */
export async function confirmIdentity(app, session, { currentPassword: password, ip }) {
  const refused = (message) => refusedField('invalid', 'currentPassword', message);
  if (password === undefined) {
    if (app.clock.now() - session.signedInAt <= RECENT_SIGN_IN_MS) return;
    throw refused('Enter your current password, or sign in again with a code first.');
  }
  if (!(await tryPassword(app, { email: session.actor.email, ip, password }))) {
    throw refused('That is not your current password.');
  }
}

export async function replacePassword({ db, actor }, session, passwordHash) {
  await storePassword(db, actor.id, passwordHash);
  await endOtherSessions(db, session);
}
