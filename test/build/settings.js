/** The environment of a build with these settings alone, whatever the developer's shell holds. */
export const buildSettings = (chosen) => ({
  APP_ID: undefined,
  PUSH_CHANNEL: undefined,
  SENTRY_DSN: undefined,
  SERVER_URL: undefined,
  ...chosen,
});
