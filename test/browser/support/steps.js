import { codeIn } from '../../support/mailer.js';

export async function signInByMail(device, smtp, email) {
  await device.fill({ 'E-mail': email });
  await device.tap('Send me a code');
  let code;
  while (!code) code = codeIn((await smtp.nextTo(email)).text);
  await device.fill({ 'Sign-in code': code });
}

export async function createOrganization(device, server) {
  await device.fill({ 'E-mail': 'ada@example.com', 'Setup code': server.setupCode.toLowerCase() });
  await device.tap('Continue');
  await device.fill({ 'Organization name': 'Acme Ops', 'Your name': 'Ada Okafor' });
  await device.tap('Create organization');
}

export async function startAddingPerson(device, name, email) {
  await device.goTo('People');
  await device.tap('Add person');
  await device.fill({ Name: name, 'E-mail': email });
}

export async function createTask(device, title, assigneeName) {
  await device.tap('New task');
  await device.fill({ Title: title });
  await device.tap('Assignee: Choose a person');
  await device.sheet.tap(new RegExp(`^${assigneeName}`));
  await device.tap('Save');
  await device.topCard.text(title).waitFor();
}
