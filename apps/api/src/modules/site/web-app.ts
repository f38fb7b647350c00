import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../../common/config/settings';

const WEB_BUILD = join(__dirname, '../../../../mobile/dist');
/** Files here carry a hash of their content in their name. */
const HASHED = /^(_expo|assets)\//;

/** The app's web build under /app. Any path that is no file is one of its routes. */
export function serveWebApp(
  fastify: FastifyInstance,
  { webAppUrl, publicUrl, env }: Settings,
): void {
  const publicHost = new URL(publicUrl).hostname;

  function serve(
    request: FastifyRequest<{ Params: { '*'?: string } }>,
    reply: FastifyReply,
  ): FastifyReply {
    // Signing in returns to the public address only, and browser storage is per address.
    if (request.hostname === 'localhost' && publicHost === '127.0.0.1') {
      return reply.redirect(publicUrl + request.url);
    }
    const path = request.params['*'] ?? '';
    if (HASHED.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(extname(path) ? path : 'index.html');
  }

  fastify.get('/', (_request, reply) => reply.redirect(env.WEB_APP_URL ? webAppUrl : '/app'));
  fastify.register(async (scope) => {
    // Assets of packages lie under a folder named .pnpm.
    await scope.register(fastifyStatic, { root: WEB_BUILD, serve: false, dotfiles: 'allow' });
    scope.get('/app', serve).get('/app/*', serve);
  });
}
