import { Command } from 'commander';
import { createMailer } from '../mail/mailer.js';
import { trialMessage } from '../mail/messages.js';
import { loadSettings } from '../settings.js';
import { emailArgument } from './emailArgument.js';

export const mailTest = new Command('mail-test')
  .description('send one message, or say why it cannot be sent')
  .addArgument(emailArgument('where to send it'))
  .action(async (email) => {
    await createMailer(loadSettings()).send(trialMessage(email));
    console.log(`The mail server accepted a message for ${email}.`);
  });
