import helmet from 'helmet';

// Built once, where Fastify's plugin would build it for each request. Nothing here is a page, so the
// policy allows nothing, and no poll carries the headers that only protect pages.
const secure = helmet({
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
});

/** Tells browsers and proxies not to keep, frame, run or second-guess a reply. */
export const addSafeHeaders = app =>
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    secure(request.raw, reply.raw, done);
  });
