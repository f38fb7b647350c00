import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { ZodValidationPipe } from 'nestjs-zod';
import { applicationOn, openGround, type Substitutes } from './application';
import { StartError } from './common/config/settings';
import { createHttpAdapter } from './common/http/http-adapter';
import { ProblemFilter } from './common/http/problem.filter';
import { Jobs } from './common/jobs/jobs';
import { LiveBus } from './common/live/live-bus';
import { EventStreams } from './modules/notification/event-streams';
import { serveReference } from './modules/site/reference';
import { serveWebApp } from './modules/site/web-app';

export interface Server {
  url: string;
  app: NestFastifyApplication;
  /** Lets running requests and jobs finish, then closes everything. */
  stop(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 15_000;

export async function startServer(
  env: NodeJS.ProcessEnv,
  substitutes?: Substitutes,
): Promise<Server> {
  const ground = await openGround(env, substitutes);
  const { settings, log, db } = ground;
  const adapter = createHttpAdapter(settings, log);
  const app = await NestFactory.create<NestFastifyApplication>(applicationOn(ground), adapter, {
    logger: false,
    abortOnError: false,
    bodyParser: false,
  });
  app.useGlobalPipes(new ZodValidationPipe()).useGlobalFilters(new ProblemFilter(log));
  if (settings.env.WEB_APP_URL) {
    const origin = new URL(settings.webAppUrl).origin;
    app.enableCors({ origin, methods: 'GET,HEAD,POST,PUT,PATCH,DELETE', exposedHeaders: '*' });
  }
  serveReference(app);
  serveWebApp(adapter.getInstance(), settings);

  async function stop(): Promise<void> {
    const http = app.getHttpServer();
    app.get(EventStreams).closeAll();
    // A connection that was busy when the server closed would otherwise be kept alive.
    const idle = setInterval(() => http.closeIdleConnections(), 100);
    const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearInterval(idle);
    clearTimeout(deadline);
    await app.get(Jobs).stop();
    await app.get(LiveBus).stop();
    await db.close();
  }

  try {
    await app.init();
    await app.get(EventStreams).start();
    await app.get(Jobs).start();
    await app.listen(settings.env.PORT, settings.env.HOST).catch((error: Error) => {
      throw new StartError(`HOST, PORT: cannot listen there (${error.message}).`);
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { url: settings.publicUrl, app, stop };
}
