import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { MEDIA } from '@ideas/contract';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { MINUTE_MS } from '../clock';
import type { Settings } from '../config/settings';
import type { Log } from '../log';
import { Problem } from '../problem';
import { sendProblem } from './problem.filter';
import { addSecurityHeaders } from './security-headers';

const BODY_LIMIT_BYTES = 256 * 1024;

function addBodyParsers(fastify: FastifyInstance): void {
  const asText = { parseAs: 'string' } as const;
  fastify.removeAllContentTypeParsers();
  // Clients often declare JSON on a request that has no body.
  fastify.addContentTypeParser<string>('application/json', asText, (_request, text, done) => {
    try {
      done(null, text ? JSON.parse(text) : undefined);
    } catch {
      done(new Problem('INVALID', { message: 'The body is not valid JSON.' }));
    }
  });
  fastify.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    asText,
    (_request, text, done) => done(null, Object.fromEntries(new URLSearchParams(text))),
  );
  fastify.register(multipart, {
    limits: { fileSize: MEDIA.maxBytes, files: 1, fields: 8, fieldSize: 1024 },
  });
}

export function createHttpAdapter(settings: Settings, log: Log): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: settings.env.TRUSTED_PROXIES ?? false,
    requestTimeout: 10 * MINUTE_MS,
    genReqId: () => randomUUID(),
    return503OnClosing: false,
    skipMiddie: true,
    frameworkErrors: (_error: Error, _request: unknown, reply: FastifyReply) =>
      sendProblem(reply, new Problem('INVALID')),
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  fastify.decorateRequest('viewer', null);
  addBodyParsers(fastify);
  addSecurityHeaders(fastify, settings);
  // The route's pattern, never the address: that holds ids, codes and search words.
  fastify.addHook('onResponse', (request, reply, done) => {
    log.info('request', {
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  return adapter;
}
