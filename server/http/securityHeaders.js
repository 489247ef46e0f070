import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

export function sendSecurityHeaders(app) {
  const { publicUrl = '', sentryDsn } = app.settings;
  // Over plain HTTP on an office network, the headers meant for HTTPS stop the app from loading.
  const isHttps = publicUrl.startsWith('https:');

  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        // react-native-web writes its styles into elements that it creates.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        fontSrc: [SELF],
        connectSrc: sentryDsn ? [SELF, new URL(sentryDsn).origin] : [SELF],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    xFrameOptions: { action: 'deny' },
    // Only Internet Explorer and Flash read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });

  // Ahead of Fastify, which answers an unreadable address without running any hook.
  app.server.prependListener('request', (request, response) =>
    setHeaders(request, response, () => {})
  );
}
