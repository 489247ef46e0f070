import { Argument, InvalidArgumentError } from 'commander';
import { email } from '../../rules/schemas/fields.js';

export const emailArgument = (description) =>
  new Argument('<email>', description).argParser((text) => {
    const { data, error } = email.safeParse(text);
    if (error) throw new InvalidArgumentError(error.issues[0].message);
    return data;
  });
