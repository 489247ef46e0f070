import path from 'node:path';
import { Argument } from 'commander';

export const fileArgument = (description) =>
  new Argument('<file>', description).argParser((text) => path.resolve(text));
