const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('./app.config');

const root = path.dirname(__dirname);
const pushChannel = path.resolve(root, process.env.PUSH_CHANNEL ?? 'dev/push/localChannel.js');

const config = getDefaultConfig(__dirname);

// The web build inlines the app's config, and Metro's cache would keep an earlier version of it.
config.cacheVersion = JSON.stringify(appConfig);

config.watchFolders.push(path.join(root, 'rules'), path.dirname(pushChannel));

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'doneby-push-channel' ? pushChannel : name, platform);

module.exports = config;
