import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { runExpo } from '../../scripts/expo.js';
import { ROOT } from '../../scripts/run.js';
import { temporaryFolder } from '../support/fixtures.js';
import { buildSettings } from './settings.js';

const GRADLE = 'android/app/build.gradle';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const XCODE_PROJECT = 'ios/Doneby.xcodeproj/project.pbxproj';
const INFO = 'ios/Doneby/Info.plist';
const ENTITLEMENTS = 'ios/Doneby/Doneby.entitlements';
const IMAGES = 'ios/Doneby/Images.xcassets';

const readText = (...parts) => readFileSync(path.join(...parts), 'utf8');

const { version, packages } = JSON.parse(readText(ROOT, 'package-lock.json'));

/** Prebuild writes into the project, so it is given a copy. */
async function prebuild(t, settings) {
  const copy = await temporaryFolder(t);
  const earlierOutput = ['android', 'ios'].map((name) => path.join(ROOT, 'app', name));
  const filter = (source) => !earlierOutput.includes(source);
  for (const name of ['app', 'package.json']) {
    await cp(path.join(ROOT, name), path.join(copy, name), { recursive: true, filter });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');

  const cwd = path.join(copy, 'app');
  await runExpo(['prebuild', '--no-install'], { cwd, env: buildSettings(settings) });
  return { read: (file) => readText(cwd, file), has: (file) => existsSync(path.join(cwd, file)) };
}

function identifiersOf({ read }) {
  const [, android] = read(GRADLE).match(/applicationId '(.+)'/);
  const [, ios] = read(XCODE_PROJECT).match(/PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/);
  return { android, ios };
}

/** What is left once Gradle has merged in the manifests of the installed packages. */
function androidPermissionsOf({ read }) {
  const libraries = Object.keys(packages)
    .map((folder) => path.join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readText(file));
  const tags = [read(MANIFEST), ...libraries].join().match(/<uses-permission\b[^>]+>/g);
  const nameOf = (tag) => tag.match(/android:name="(?:android\.permission\.)?(.+?)"/)[1];
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const granted = [...new Set(tags.map(nameOf))].filter((name) => !blocked.includes(name));
  return { granted: granted.sort(), blocked };
}

const keysOf = (plist) => [...plist.matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);

const canReceiveRemotePush = (project) => ({
  android: !androidPermissionsOf(project).blocked.some((name) => name.includes('c2dm')),
  ios: keysOf(project.read(ENTITLEMENTS)).includes('aps-environment'),
});

test('the native projects', async (t) => {
  const project = await prebuild(t);
  const { read, has } = project;

  await t.test("carry the app's name, identifier and version", () => {
    assert.deepEqual(identifiersOf(project), {
      android: 'app.doneby.tasks',
      ios: 'app.doneby.tasks',
    });
    assert.match(read(`${RESOURCES}/values/strings.xml`), /"app_name">Doneby</);
    assert.match(read(INFO), /CFBundleDisplayName<\/key>\s*<string>Doneby</);
    assert.ok(read(GRADLE).includes(`versionName "${version}"`));
    assert.ok(read(INFO).includes(`<string>${version}</string>`));
  });

  await t.test('carry the icons and the splash', () => {
    const pictures = [
      `${RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
      `${RESOURCES}/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
      `${RESOURCES}/drawable-xxxhdpi/notification_icon.png`,
      `${RESOURCES}/drawable-xxxhdpi/splashscreen_logo.png`,
      `${IMAGES}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
      `${IMAGES}/SplashScreenLogo.imageset/image@3x.png`,
    ];
    assert.deepEqual(pictures.filter(has), pictures);
    assert.match(read(`${RESOURCES}/values/colors.xml`), /"splashscreen_background">#011F53</);
  });

  await t.test('ask Android only for what the app uses', () => {
    assert.deepEqual(androidPermissionsOf(project).granted, [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  await t.test('ask iOS for no entitlement, private data or background time', () => {
    assert.deepEqual(keysOf(read(ENTITLEMENTS)), []);
    assert.doesNotMatch(read(INFO), /UsageDescription|UIBackgroundModes/);
  });

  await t.test('leave out remote push, which the local channel does not need', () => {
    assert.deepEqual(canReceiveRemotePush(project), { android: false, ios: false });
  });

  await t.test("refuse plain HTTP, and stay out of Android's cloud backup", () => {
    assert.match(read(INFO), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    assert.match(read(MANIFEST), /android:usesCleartextTraffic="false"/);
    assert.match(read(MANIFEST), /android:allowBackup="false"/);
  });
});

test("a company's own build gets its identifier, and remote push for its own channel", async (t) => {
  const project = await prebuild(t, { APP_ID: 'com.acme.tasks', PUSH_CHANNEL: 'acme/channel.js' });

  assert.deepEqual(identifiersOf(project), { android: 'com.acme.tasks', ios: 'com.acme.tasks' });
  assert.deepEqual(canReceiveRemotePush(project), { android: true, ios: true });
});
