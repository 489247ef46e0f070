import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { reachableUrl } from '../../server/addresses.js';
import { parseSettings } from '../../server/settings.js';
import { assertHas } from '../support/assertions.js';

test('with nothing set, the server keeps to this machine and trusts no proxy', () => {
  assertHas(parseSettings({ PORT: ' ', SMTP_URL: '', TRUST_PROXY: 'off' }), {
    host: '127.0.0.1',
    port: 8080,
    sqliteFile: path.resolve('data/doneby.sqlite'),
    smtpUrl: undefined,
    trustedProxies: [],
    rateLimit: 600,
  });
});

test('a bad value is refused by name', () => {
  const badValues = {
    HOST: ['http://example.com', 'example.com:80'],
    PORT: ['65536', '-1', '0x50'],
    PUBLIC_URL: ['example.com', 'ftp://example.com', 'https://example.com/tasks'],
    DATABASE_URL: ['mysql://localhost/doneby'],
    SMTP_URL: ['mail.example.com:587', 'https://mail.example.com', 'smtp://'],
    MAIL_FROM: ['Doneby'],
    SENTRY_DSN: ['key'],
    TRUST_PROXY: ['true', '1', '10.0.0.0/33', '0.0.0.0/0'],
    RATE_LIMIT: ['0', 'many'],
  };
  for (const [name, values] of Object.entries(badValues)) {
    for (const value of values) {
      const message = new RegExp(`^${name}: `);
      assert.throws(() => parseSettings({ [name]: value }), { message }, value);
    }
  }
  assert.throws(() => parseSettings({ SMTP_URL: 'smtp://localhost' }), { message: /^MAIL_FROM/ });
});

test('the default public address is one that a browser can open', () => {
  assert.equal(reachableUrl('::1', 8080), 'http://[::1]:8080');
  assert.match(reachableUrl('0.0.0.0', 8080), /^http:\/\/[1-9][\d.]+:8080$/);
});
