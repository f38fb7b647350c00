import type { Person, Plan } from '@ideas/contract';
import { createParamDecorator, type ExecutionContext, SetMetadata } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';

/** The signed-in person, read from the database on every request. */
export interface Viewer {
  id: string;
  /** The name and handle are empty until the profile is set up. */
  person: Person;
  plan: Plan;
  deletionPending: boolean;
  tokenHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export type Admission = 'anyone' | 'also-while-deleting';
export const ADMISSION = 'admission';

/** Without this, a route needs a signed-in account whose deletion is not pending. */
export const Admit = (admission: Admission): MethodDecorator & ClassDecorator =>
  SetMetadata(ADMISSION, admission);

export const Me = createParamDecorator(
  (_: unknown, context: ExecutionContext): Viewer => context.getArgByIndex(0).viewer,
);

/** The caller's network address, for throttles. One IPv6 subscriber has a whole /64. */
export const Origin = createParamDecorator((_: unknown, context: ExecutionContext): string =>
  normalizeIp(context.getArgByIndex(0).ip, 64),
);
