import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './run.js';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the app, with no calls to Expo's own services. */
export const runExpo = (args, { env, cwd = path.join(ROOT, 'app') } = {}) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
