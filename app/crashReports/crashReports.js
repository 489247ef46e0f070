import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { scrubReport } from './scrubReport';

let sentry = null;
let user = null;

// The web app comes prebuilt, so its server says where reports go.
async function findDsn() {
  if (Platform.OS !== 'web') return Constants.expoConfig.extra?.sentryDsn;
  const served = await fetch('/app/config.json').then((answer) => answer.json());
  return served.sentryDsn;
}

/** Sentry is a large download, so it is loaded only when a DSN is set. */
export async function startCrashReports() {
  const dsn = await findDsn().catch(() => null);
  if (!dsn) return;
  sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    release: `doneby@${Constants.expoConfig.version}`,
    // Breadcrumbs would record tapped titles and searched words.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrubReport,
  });
  sentry.setUser(user);
}

export function identifyUser(id) {
  user = id ? { id } : null;
  sentry?.setUser(user);
}

export const reportCrash = (error) => sentry?.captureException(error);
