import { MailError } from '../mail/mailer.js';
import { invitationMessage } from '../mail/messages.js';
import { readOrg } from '../org/service.js';

/** What an invitation needs from the database. It is sent once the transaction has ended. */
export const draftInvitation = async (context, person) => ({
  person,
  inviter: context.actor,
  org: await readOrg(context),
});

/** Reports a failure instead of throwing it, because the person is saved either way. */
export async function sendInvitation(app, invitation) {
  try {
    await app.mailer.send(invitationMessage({ ...invitation, serverUrl: app.publicUrl() }));
    return { invitationSent: true, invitationError: null };
  } catch (err) {
    if (!(err instanceof MailError)) throw err;
    if (app.mailer.enabled) app.log.error({ err }, 'An invitation was not mailed');
    return { invitationSent: false, invitationError: err.reason };
  }
}
