import { existsSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { fieldErrors } from '../rules/schemas/fieldErrors.js';
import { wholeNumberText } from '../rules/schemas/fields.js';
import { OperatorError } from './errors.js';

const url = (protocol, example) =>
  z.url({ protocol, hostname: /./, error: `Must be an address like ${example}`, abort: true });

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  "Must be the proxy's IP address or range, like 127.0.0.1 or 10.0.0.0/8."
);

const environment = z
  .object({
    HOST: z
      .union([z.ipv6(), z.hostname()], 'Must be a host name or an IP address.')
      .default('127.0.0.1'),
    PORT: wholeNumberText(0, 65_535).default(8080),
    PUBLIC_URL: url(/^https?$/, 'https://tasks.example.com')
      .transform((text) => new URL(text))
      .refine(({ href, origin }) => href === `${origin}/`, 'Must end after the host and port.')
      .optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Must be an address like postgres://user:password@host/doneby')
      .optional(),
    SMTP_URL: url(/^smtps?$/, 'smtp://user:password@host:587').optional(),
    MAIL_FROM: z
      .string()
      .regex(/^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/, 'Must be an e-mail address.')
      .optional(),
    SENTRY_DSN: url(/^https?$/, 'https://key@sentry.example.com/1').optional(),
    TRUST_PROXY: z
      .string()
      .transform((text) => (text === 'off' ? [] : text.split(/\s*,\s*/)))
      .pipe(z.array(proxy.refine((range) => !range.endsWith('/0'), 'Must not cover everyone.')))
      .default([]),
    RATE_LIMIT: wholeNumberText(1, 1_000_000_000).default(600),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: "Must be the sender's address when SMTP_URL is set.",
  });

/** The settings in a set of environment variables. A blank variable counts as unset. */
export function parseSettings(variables) {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = Object.entries(fieldErrors(error));
    throw new OperatorError(problems.map(([name, problem]) => `${name}: ${problem}`).join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL?.origin,
    sqliteFile: path.resolve(data.DATA_DIR, 'doneby.sqlite'),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    sentryDsn: data.SENTRY_DSN,
    trustedProxies: data.TRUST_PROXY,
    rateLimit: data.RATE_LIMIT,
  };
}

/** The settings of this process: its environment first, then `.env` in the working directory. */
export function loadSettings() {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env);
}
