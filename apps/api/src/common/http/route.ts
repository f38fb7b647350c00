import { id, pageQuery } from '@ideas/contract';
import { applyDecorators, HttpCode, Param } from '@nestjs/common';
import { ApiOperation, ApiResponse } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { Problem } from '../problem';

const problem = z.toJSONSchema(z.object({ code: z.string(), message: z.string() }), {
  target: 'openapi-3.0',
});

/** A route's line in the OpenAPI reference. Without a reply schema the route answers 204. */
export function Describe(
  summary: string,
  reply?: z.ZodType,
  status = reply ? 200 : 204,
): MethodDecorator {
  const schema = reply && (z.toJSONSchema(reply, { target: 'openapi-3.0' }) as object);
  return applyDecorators(
    HttpCode(status),
    ApiOperation({ summary }),
    ApiResponse({ status, description: 'Done', ...(schema && { schema }) }),
    ApiResponse({ status: '4XX', description: 'Refused', schema: problem as object }),
  );
}

export { createZodDto as dto };

/** A path parameter that is an id. Any other text names nothing. */
export function Id(name = 'id'): ParameterDecorator {
  return Param(name, {
    transform(value: unknown): string {
      const parsed = id.safeParse(value);
      if (!parsed.success) throw new Problem('NOT_FOUND');
      return parsed.data;
    },
  });
}

/** A lower rate limit than the default, for a costly route. */
export function PerMinute(limit: number): MethodDecorator & ClassDecorator {
  return Throttle({ default: { limit } });
}

export class PageQuery extends createZodDto(pageQuery) {}
