const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

const { withBlockedPermissions } = AndroidConfig.Permissions;

// From Expo's template, expo-file-system and NetInfo.
const UNUSED = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// From ShortcutBadger, which Gradle fetches for expo-notifications. The app sets no badge.
const LAUNCHER_BADGES = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// From Firebase Messaging, which comes the same way.
const REMOTE_PUSH = ['android.permission.WAKE_LOCK', 'com.google.android.c2dm.permission.RECEIVE'];

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

/** Takes out what libraries ask for on the app's behalf. Local notifications need no remote push. */
module.exports = (config, { usesRemotePush }) =>
  withBlockedPermissions(usesRemotePush ? config : withoutPushEntitlement(config), [
    ...UNUSED,
    ...LAUNCHER_BADGES,
    ...(usesRemotePush ? [] : REMOTE_PUSH),
  ]);
