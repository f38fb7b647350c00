import { APP_ID } from '@ideas/contract';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../config/settings';

const ONE_YEAR_SEC = 31_536_000;

export function addSecurityHeaders(
  fastify: FastifyInstance,
  { production, webAppUrl }: Settings,
): void {
  const forEverything = {
    'x-content-type-options': 'nosniff',
    ...(production && { 'strict-transport-security': `max-age=${ONE_YEAR_SEC}` }),
  };
  const forDocuments = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'", 'blob:', 'data:'],
        // The web build's AAC encoder is WebAssembly in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Browsers apply this to the redirect that follows signing in.
        formAction: ["'self'", `${APP_ID}:`, new URL(webAppUrl).origin],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The sign-in popup answers the window that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: false,
  });

  fastify.addHook('onSend', (request, reply, payload, done) => {
    reply.headers(forEverything);
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    if (!String(reply.getHeader('content-type')).startsWith('text/html'))
      return done(null, payload);
    forDocuments(request.raw, reply.raw, () => done(null, payload));
  });
}
