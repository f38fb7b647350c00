import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';

/** Swagger UI's own colours lack contrast. */
const ACCESSIBLE = `
  .swagger-ui .topbar, .swagger-ui .info .title small { display: none }
  .swagger-ui .opblock .opblock-summary-method { color: #1C1B19; text-shadow: none }
  .swagger-ui .btn.authorize, .swagger-ui .json-schema-2020-12__attribute--primary { color: #1D7044 }`;

/** The OpenAPI reference at /docs. The document is built when it is first asked for. */
export function serveReference(app: NestFastifyApplication): void {
  const about = new DocumentBuilder()
    .setTitle('Idea Sharing API')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup(
    'docs',
    app,
    () => cleanupOpenApiDoc(SwaggerModule.createDocument(app, about)),
    {
      customSiteTitle: 'Idea Sharing API',
      customCss: ACCESSIBLE,
      swaggerOptions: { validatorUrl: null, deepLinking: false },
    },
  );
}
