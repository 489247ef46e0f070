import { CODE_MINUTES } from '../../rules/inputs.js';

const message = (to, subject, paragraphs) => ({
  to,
  subject,
  text: `${paragraphs.join('\n\n')}\n`,
});

// The code stays out of the subject, which mail servers log and lock screens show.
export const codeMessage = (email, code) =>
  message(email, 'Your Doneby sign-in code', [
    `Your sign-in code is ${code}`,
    `It works once, in the next ${CODE_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this message.',
  ]);

export const invitationMessage = ({ person, inviter, org, serverUrl }) =>
  message(person.email, `Join ${org.name} on Doneby`, [
    `Hello ${person.name},`,
    `${inviter.name} has invited you to Doneby, where ${org.name} keeps its tasks.`,
    `Open this page and sign in as ${person.email}:\n${serverUrl}/app/`,
    `In the phone app, enter this as the server:\n${serverUrl}`,
  ]);

export const trialMessage = (email) =>
  message(email, 'Doneby can send mail', ['Invitations and sign-in codes will arrive like this.']);
